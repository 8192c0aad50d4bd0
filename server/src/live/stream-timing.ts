import { SECOND_MS } from '../common/clock.js';

/** The recording length that the app is told to use. */
export const SEGMENT_DURATION_MS = 2 * SECOND_MS;
export const MAX_SEGMENT_DURATION_SEC = 10;
/** Players start three target durations behind the end, and stall on a shorter playlist. */
export const MIN_PLAYABLE_DURATION_MS = 3 * SEGMENT_DURATION_MS;

const MIN_SLOT_DURATION_MS = 250;
/** The longest duration that still rounds to the playlist's target duration. */
const MAX_PADDED_DURATION_MS = SEGMENT_DURATION_MS + 490;

/**
 * Returns the time that a segment occupies in the stream. It follows the wall clock through the
 * recorder's short gaps, omits longer pauses, and never cuts recorded video.
 */
export function getSlotDurationMs(
  videoDurationSec: number,
  intervalMs: number,
): number {
  return Math.max(
    MIN_SLOT_DURATION_MS,
    Math.round(videoDurationSec * SECOND_MS),
    Math.min(intervalMs, MAX_PADDED_DURATION_MS),
  );
}
