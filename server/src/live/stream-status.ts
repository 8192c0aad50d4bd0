import type { StreamStatus } from './live.schemas.js';
import { MIN_PLAYABLE_DURATION_MS } from './stream-timing.js';
import type { StreamRow } from './streams.repository.js';

export function isRunning({ state }: StreamRow): boolean {
  return state === 'starting' || state === 'live';
}

export function toStreamStatus(stream: StreamRow): StreamStatus {
  const { id, state, hasReplay, rotationDeg, durationMs } = stream;
  const isPlayable = durationMs >= MIN_PLAYABLE_DURATION_MS;
  return { id, state, isPlayable, hasReplay, rotationDeg };
}
