/** A fault that the operator can fix. Its message is one line that names the cause and the fix. */
export class StartupError extends Error {}

/** Runs an entry point, and reports a `StartupError` without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
