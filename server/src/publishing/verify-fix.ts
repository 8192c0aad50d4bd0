import { SECOND_MS } from '../common/clock.js';
import { LIMITS } from '../config/limits.js';
import { ApiError } from '../errors/api-error.js';
import type { Fix } from './publishing.schemas.js';

const MAX_CLOCK_SKEW_SEC = 60;

/** The time that the server spent receiving and storing the post's media. */
interface UploadInterval {
  startedAt: Date;
  durationMs: number;
}

/** Only the part of the upload that followed the fix has aged it. */
function getExemptMs(fixAt: Date, upload: UploadInterval): number {
  const endedAtMs = upload.startedAt.getTime() + upload.durationMs;
  return Math.max(0, Math.min(upload.durationMs, endedAtMs - fixAt.getTime()));
}

/** Throws unless `fix` is plausible, accurate and recent. The upload does not count toward its age. */
export function verifyFix(fix: Fix, now: Date, upload?: UploadInterval): void {
  if (fix.lat === 0 && fix.lng === 0) {
    throw new ApiError(
      'fix_invalid',
      'fix is (0, 0), which a receiver reports when it has no position',
    );
  }
  if (fix.accuracyM > LIMITS.maxFixAccuracyM) {
    throw new ApiError(
      'fix_inaccurate',
      `fix.accuracyM is ${fix.accuracyM}; the maximum is ${LIMITS.maxFixAccuracyM}`,
    );
  }
  const leadSec = (fix.fixAt.getTime() - now.getTime()) / SECOND_MS;
  if (leadSec > MAX_CLOCK_SKEW_SEC) {
    throw new ApiError(
      'fix_invalid',
      `fix.fixAt is ${Math.ceil(leadSec)} s in the future; the maximum is ${MAX_CLOCK_SKEW_SEC} s`,
    );
  }
  const exemptMs = upload ? getExemptMs(fix.fixAt, upload) : 0;
  const ageSec = (now.getTime() - fix.fixAt.getTime() - exemptMs) / SECOND_MS;
  if (ageSec > LIMITS.maxFixAgeAtUploadSec) {
    throw new ApiError(
      'fix_stale',
      `fix.fixAt is ${Math.ceil(ageSec)} s old; the maximum is ${LIMITS.maxFixAgeAtUploadSec} s`,
    );
  }
}
