import type { Stream } from '../api/liveApi';

/** Returns the wall-clock time at which the frame at `positionSec` of a replay was recorded. */
export function getRecordingTimeMs(
  { startedAt, pauses }: Pick<Stream, 'startedAt' | 'pauses'>,
  positionSec: number,
): number {
  const positionMs = positionSec * 1000;
  return pauses
    .filter(pause => pause.positionMs <= positionMs)
    .reduce(
      (timeMs, pause) => timeMs + pause.durationMs,
      Date.parse(startedAt) + positionMs,
    );
}
