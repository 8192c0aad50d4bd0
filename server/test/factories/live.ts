import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type supertest from 'supertest';
import { vi } from 'vitest';

import type { ChatRoom } from '../../src/chat/chat.schemas.js';
import { type Stream, streamSchema } from '../../src/live/live.schemas.js';
import { type Post, postSchema } from '../../src/posts/posts.schemas.js';
import type { TestServer } from '../test-server.js';
import { generateVideo } from './media.js';
import { buildFix } from './posts.js';
import { createTestUser, type TestUser } from './users.js';

const execFileAsync = promisify(execFile);

const WAIT_OPTIONS = { timeout: 40_000, interval: 50 };
const MIN_LUMA = 30;
const LUMA_STEP = 20;

export interface TestStream extends Stream {
  host: TestUser;
  room: ChatRoom;
}

const segmentsByMarker = new Map<number, Promise<Buffer>>();

/** A 2 s recording of one shade of grey, which `decodeMarkers` maps back to `marker` (0 to 9). */
export function generateSegment(marker = 0): Promise<Buffer> {
  const filter = `lutyuv=y=${MIN_LUMA + marker * LUMA_STEP}`;
  const segment =
    segmentsByMarker.get(marker) ??
    generateVideo({
      durationSec: 2,
      encoderArguments: ['-c:v', 'libx264', '-vf', filter],
    });
  segmentsByMarker.set(marker, segment);
  return segment;
}

export function buildStreamCreation(server: TestServer, overrides = {}) {
  const fix = buildFix(server);
  return { id: randomUUID(), visibility: 'public', fix, ...overrides };
}

/** Starts a stream through the API. The host is a new user by default. */
export async function startStream(
  server: TestServer,
  options: { host?: TestUser } & Record<string, unknown> = {},
): Promise<TestStream> {
  const { host = await createTestUser(server), ...overrides } = options;
  const response = await host.api
    .post('/live')
    .send(buildStreamCreation(server, overrides))
    .expect(201);
  const stream = streamSchema.parse(response.body);
  return { ...stream, host, room: { roomType: 'stream', roomId: stream.id } };
}

export function sendSegment(
  { id, host }: Pick<TestStream, 'id' | 'host'>,
  sequenceNumber: number,
  file: Buffer,
  segmentIntervalMs = 2000,
): supertest.Test {
  return host.api
    .post(`/live/${id}/segments`)
    .field({ sequenceNumber, segmentIntervalMs })
    .attach('file', file, 'segment.mp4');
}

/** Uploads valid segments in the given order. Each one's marker is its sequence number. */
export async function uploadSegments(
  stream: Pick<TestStream, 'id' | 'host'>,
  sequenceNumbers: number[],
): Promise<void> {
  for (const number of sequenceNumbers) {
    const file = await generateSegment(number);
    await sendSegment(stream, number, file).expect(204);
  }
}

/** Starts a stream and uploads its first segment. */
export async function startLiveStream(
  server: TestServer,
  options: Parameters<typeof startStream>[1] = {},
): Promise<TestStream> {
  const stream = await startStream(server, options);
  await uploadSegments(stream, [0]);
  return stream;
}

export async function fetchStream(
  { id, host }: TestStream,
  viewer = host,
): Promise<Stream> {
  return streamSchema.parse((await viewer.api.get(`/live/${id}`)).body);
}

export async function waitForReplay(stream: TestStream): Promise<Post> {
  const hasReplay = async () => (await fetchStream(stream)).hasReplay;
  await vi.waitUntil(hasReplay, WAIT_OPTIONS);
  const response = await stream.host.api.get(`/posts/${stream.id}`);
  return postSchema.parse(response.body);
}

/** Ends the stream as its host, and returns the replay post. */
export async function finishStream(stream: TestStream): Promise<Post> {
  await stream.host.api.post(`/live/${stream.id}/end`).expect(200);
  return waitForReplay(stream);
}

export async function fetchPlaylist(stream: Stream): Promise<string> {
  return (await fetch(stream.playlistUrl)).text();
}

export async function listSegmentUrls(stream: Stream): Promise<string[]> {
  const uris = (await fetchPlaylist(stream)).match(/^[^#\n].*$/gm) ?? [];
  return uris.map(uri => new URL(uri, stream.playlistUrl).href);
}

/**
 * Decodes the video and audio at `url`, and returns the luma of each upright frame, scaled to
 * `size`. Rejects if FFmpeg reports an error.
 */
export async function decodeFrames(url: string, size = '2x2'): Promise<Buffer> {
  const { stdout, stderr } = await execFileAsync(
    'ffmpeg',
    [
      ...['-v', 'error', '-i', url, '-map', '0:v', '-vsync', 'passthrough'],
      ...['-vf', `extractplanes=y,scale=${size}:flags=neighbor`],
      ...['-f', 'rawvideo', 'pipe:1', '-map', '0:a', '-f', 'null', '-'],
    ],
    { encoding: 'buffer' },
  );
  if (stderr.length > 0) {
    throw new Error(`ffmpeg reported: ${stderr.toString()}`);
  }
  return stdout;
}

/** Returns the marker of each segment of `generateSegment` in the video at `url`. */
export async function decodeMarkers(url: string): Promise<number[]> {
  const FRAMES_PER_SEGMENT = 10;
  return [...(await decodeFrames(url, '1x1'))]
    .filter((_luma, index) => index % FRAMES_PER_SEGMENT === 0)
    .map(luma => Math.abs(Math.round((luma - MIN_LUMA) / LUMA_STEP)));
}
