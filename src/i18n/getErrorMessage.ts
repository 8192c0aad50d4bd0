import { ApiError } from '../api/ApiError';
import { i18n } from '.';

/** The user text for any thrown value. The error's own message is technical and never shown. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unknown';
  // A newer server can send a code that this version of the app has no text for.
  return i18n.t([`errors.${code}`, 'errors.unknown']);
}
