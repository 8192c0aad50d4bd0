import { ApiError } from '../api/ApiError';
import { getRemainingValidityMs } from '../location/fixRules';
import type { DeviceFix } from '../platform/types/location';
import type { Draft, DraftMedia } from './draftSchema';

const FIRST_RETRY_DELAY_MS = 1000;
/** Short, because a queued fix is valid for five minutes only. */
const MAX_RETRY_DELAY_MS = 30_000;
const PAYLOAD_TOO_LARGE_STATUS = 413;

export type UploadStep =
  | { type: 'upload'; media: DraftMedia; validityMs: number }
  | { type: 'publish'; mediaId: string; fix: DeviceFix }
  | { type: 'expire' };

/**
 * Uploaded media is always published, whatever the fix's age: only the server knows whether an earlier
 * request succeeded, and how much of the age the upload accounts for.
 */
export function getNextStep({ fix, media, mediaId }: Draft): UploadStep {
  if (fix && mediaId) {
    return { type: 'publish', mediaId, fix };
  }
  const validityMs = fix ? getRemainingValidityMs(fix) : 0;
  return media && validityMs > 0
    ? { type: 'upload', media, validityMs }
    : { type: 'expire' };
}

/** True unless the API itself judged the request. A proxy's answer or an expired session says nothing of the draft. */
function isInconclusive({ code, isTransient }: ApiError): boolean {
  return isTransient || code === 'unknown' || code === 'unauthenticated';
}

/** How a failed request changes its draft. A draft that stays `queued` is retried. */
export function getFailureChanges(error: unknown): Partial<Draft> {
  if (!(error instanceof ApiError)) {
    return {};
  }
  if (error.status === PAYLOAD_TOO_LARGE_STATUS) {
    return {
      status: 'refused',
      refusalCode: 'media_too_large',
      mayBePosted: false,
    };
  }
  if (isInconclusive(error)) {
    return {};
  }
  // The server answers a repeat before it checks anything, so each refusal proves that no post exists.
  switch (error.code) {
    case 'post_deleted':
      return { status: 'discarded', mayBePosted: false };
    case 'media_not_found':
      return { mediaId: null, mayBePosted: false };
    case 'fix_stale':
    case 'fix_invalid':
    case 'fix_inaccurate':
      return { status: 'expired', fix: null, mayBePosted: false };
    default:
      return { status: 'refused', refusalCode: error.code, mayBePosted: false };
  }
}

export function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : 0;
  return Math.max(backoffMs, (retryAfterSec ?? 0) * 1000);
}
