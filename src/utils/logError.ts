/** Records a failure that the user cannot act on. This is the one place to attach a crash reporter. */
export function logError(error: unknown): void {
  console.error(error);
}
