import type { Stream } from '../src/api/liveApi';
import { createId } from './builders';
import { mockApi } from './mockApi';

export function buildStream(overrides: Partial<Stream> = {}): Stream {
  const id = overrides.id ?? createId();
  return {
    id,
    hostId: createId(),
    state: 'live',
    isPlayable: true,
    hasReplay: false,
    rotationDeg: 0,
    viewerCount: 0,
    segmentCount: 0,
    segmentDurationMs: 2000,
    playlistUrl: `https://api.example.com/live/${id}/playlist.m3u8`,
    pauses: [],
    endReason: null,
    startedAt: new Date().toISOString(),
    endedAt: null,
    ...overrides,
  };
}

/** Answers `GET /live/{id}` with the returned stream, which a test may change in place. */
export function mockStream(overrides: Partial<Stream> = {}): Stream {
  const stream = buildStream(overrides);
  mockApi('get', '/live/{id}', () => ({ ...stream }));
  return stream;
}
