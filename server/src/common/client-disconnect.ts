/** Rethrows any error of a streamed response, except that the client closed the connection. */
export function ignoreClientDisconnect(error: unknown): void {
  if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}
