import type { Schemas } from '../api/types';
import { LIMITS } from '../config/limits';
import type { DeviceFix } from '../platform/types/location';
import { getDistanceM } from '../utils/geo';
import type { Coordinate } from '../utils/geoTypes';
import { getServerClockOffsetMs } from '../utils/serverClock';

export const MAX_FIX_AGE_MS = LIMITS.maxFixAgeAtSubmitSec * 1000;
export const MAX_ORIGIN_DISTANCE_M = 250;

export type FixProblem = 'mocked' | 'invalid' | 'stale' | 'inaccurate';

/** Where a post's media was captured. */
export type Origin = Coordinate & { accuracyM: number };

export function isAccurate({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM <= LIMITS.maxFixAccuracyM;
}

/** Returns null for a fix that may be posted. The age compares two readings of the device's clock. */
export function findFixProblem(
  fix: DeviceFix,
  allowsMockedFixes: boolean,
): FixProblem | null {
  if (fix.isMocked && !allowsMockedFixes) {
    return 'mocked';
  }
  // A receiver without a position reports (0, 0), and iOS a negative accuracy.
  if ((fix.lat === 0 && fix.lng === 0) || fix.accuracyM < 0) {
    return 'invalid';
  }
  if (Date.now() - fix.timestampMs > MAX_FIX_AGE_MS) {
    return 'stale';
  }
  return isAccurate(fix) ? null : 'inaccurate';
}

/** An inaccurate origin widens the limit by its error, since the media may come from anywhere within it. */
export function isNearOrigin(position: Coordinate, origin: Origin): boolean {
  const toleranceM = isAccurate(origin) ? 0 : origin.accuracyM;
  return getDistanceM(position, origin) <= MAX_ORIGIN_DISTANCE_M + toleranceM;
}

/** The time left, by the device's clock, in which an upload for `fix` may start. */
export function getRemainingValidityMs(fix: DeviceFix): number {
  return fix.timestampMs + LIMITS.maxFixAgeAtUploadSec * 1000 - Date.now();
}

/** Call it when sending: a phone that started offline learns the clock offset from its first response. */
export function convertToServerFix(fix: DeviceFix): Schemas['Fix'] {
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    fixAt: new Date(fix.timestampMs + getServerClockOffsetMs()).toISOString(),
  };
}
