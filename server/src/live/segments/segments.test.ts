import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import {
  decodeMarkers,
  fetchStream,
  finishStream,
  generateSegment,
  sendSegment,
  startLiveStream,
  startStream,
  type TestStream,
  uploadSegments,
} from '../../../test/factories/live.js';
import { generateVideo, generateVoice } from '../../../test/factories/media.js';
import { startPeerServer } from '../../../test/factories/sockets.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { SECOND_MS } from '../../common/clock.js';
import { MAX_SEGMENT_BYTES } from '../live.controller.js';
import { GAP_TIMEOUT_MS } from './held-segments.service.js';
import { MAX_SEQUENCE_LEAD } from './segments.service.js';

const server = await startTestServer();
const peerServer = await startPeerServer(server);

function connectToPeer(stream: TestStream): TestStream {
  const api = supertest
    .agent(peerServer.url)
    .auth(stream.host.token, { type: 'bearer' });
  return { ...stream, host: { ...stream.host, api } };
}

async function listReplayMarkers(stream: TestStream): Promise<number[]> {
  return decodeMarkers((await finishStream(stream)).mediaUrl);
}

async function countSegments(stream: TestStream): Promise<number> {
  return (await fetchStream(stream)).segmentCount;
}

/** The container stays valid, so only a decoder notices. */
async function generateDamagedSegment(): Promise<Buffer> {
  const file = await generateVideo({
    durationSec: 2,
    hasAudio: false,
    encoderArguments: ['-c:v', 'libx264', '-vf', 'noise=alls=60'],
  });
  const offset = file.indexOf('mdat') + 2000;
  return file.fill(0xff, offset, offset + 200);
}

const CORRUPT_FILES = {
  'arbitrary bytes': () => Promise.resolve(Buffer.from('not a video')),
  'an empty file': () => Promise.resolve(Buffer.alloc(0)),
  'a truncated file': async () => (await generateSegment()).subarray(0, -2000),
  'damaged frames': generateDamagedSegment,
  'audio only': () => generateVoice(),
  'an overlong recording': () => generateVideo({ durationSec: 11 }),
};

describe('the order of segments', () => {
  it('holds 0-7 once each after an outage, a swap and a repeat', async () => {
    const stream = await startStream(server);
    await uploadSegments(stream, [0, 1, 2, 3, 4]);
    server.clock.advanceBy(20 * SECOND_MS);
    await uploadSegments(stream, [6, 5, 5, 7]);
    expect(await listReplayMarkers(stream)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it('is kept when two servers take the segments alternately', async () => {
    const stream = await startLiveStream(server);
    await uploadSegments(connectToPeer(stream), [2]);
    await uploadSegments(stream, [1]);
    await uploadSegments(connectToPeer(stream), [3]);
    expect(await listReplayMarkers(stream)).toEqual([0, 1, 2, 3]);
  });

  it('is kept when two servers take every segment at once', async () => {
    const stream = await startStream(server);
    await Promise.all(
      [stream, connectToPeer(stream)].flatMap(target =>
        [2, 1, 0].map(number => uploadSegments(target, [number])),
      ),
    );
    expect(await listReplayMarkers(stream)).toEqual([0, 1, 2]);
  });

  it('ignores a repeat that has other content', async () => {
    const stream = await startLiveStream(server);
    await sendSegment(stream, 0, await generateSegment(5)).expect(204);
    expect(await listReplayMarkers(stream)).toEqual([0]);
  });

  it('holds an early segment while the previous one is missing', async () => {
    const stream = await startLiveStream(server);
    await uploadSegments(stream, [2]);
    expect(await countSegments(stream)).toBe(1);
  });

  it('skips a segment that never arrives', async () => {
    const stream = await startLiveStream(server);
    await uploadSegments(stream, [2]);
    server.clock.advanceBy(GAP_TIMEOUT_MS);
    await uploadSegments(stream, [3]);
    expect(await countSegments(stream)).toBe(3);
  });

  it('does not skip ahead while segments arrive in order', async () => {
    const stream = await startLiveStream(server);
    await uploadSegments(stream, [5]);
    server.clock.advanceBy(GAP_TIMEOUT_MS);
    await uploadSegments(stream, [1]);
    expect(await countSegments(stream)).toBe(2);
  });

  it('adds the segments that are still held to the replay', async () => {
    const stream = await startStream(server);
    await uploadSegments(stream, [3, 1]);
    expect(await listReplayMarkers(stream)).toEqual([1, 3]);
  });
});

describe('a corrupt segment', () => {
  it.each(Object.entries(CORRUPT_FILES))(
    'is refused: %s',
    async (_name, generateFile) => {
      const stream = await startLiveStream(server);
      const response = await sendSegment(stream, 1, await generateFile());
      expect(response.body).toMatchObject({ code: 'segment_corrupt' });
    },
  );

  it.each(Object.entries(CORRUPT_FILES))(
    'does not delay the next segment: %s',
    async (_name, generateFile) => {
      const stream = await startLiveStream(server);
      await sendSegment(stream, 1, await generateFile()).expect(422);
      await uploadSegments(stream, [2]);
      expect(await countSegments(stream)).toBe(2);
    },
  );

  it('leaves its number free for a valid one', async () => {
    const stream = await startStream(server);
    await sendSegment(stream, 0, Buffer.from('not a video')).expect(422);
    await uploadSegments(stream, [0, 1]);
    expect(await listReplayMarkers(stream)).toEqual([0, 1]);
  });

  it('is skipped when its damage shows only after it was held', async () => {
    const stream = await startLiveStream(server);
    await sendSegment(stream, 2, await generateDamagedSegment()).expect(204);
    await uploadSegments(stream, [3, 1]);
    expect(await listReplayMarkers(stream)).toEqual([0, 1, 3]);
  });
});

describe('POST /live/:id/segments', () => {
  it('refuses an oversized file', async () => {
    const file = Buffer.alloc(MAX_SEGMENT_BYTES + 1);
    const response = await sendSegment(await startStream(server), 0, file);
    expect(response.body).toMatchObject({ code: 'media_too_large' });
  });

  it('continues the stream after an oversized file', async () => {
    const stream = await startLiveStream(server);
    const file = Buffer.alloc(MAX_SEGMENT_BYTES + 1);
    await sendSegment(stream, 1, file).expect(413);
    await uploadSegments(stream, [2]);
    expect(await listReplayMarkers(stream)).toEqual([0, 2]);
  });

  it.each([
    ['public', 403],
    ['private', 404],
  ])(
    "refuses another user's segment on a %s stream",
    async (visibility, expectedStatus) => {
      const stream = await startStream(server, { visibility });
      const host = await createTestUser(server);
      const file = await generateSegment();
      await sendSegment({ ...stream, host }, 0, file).expect(expectedStatus);
      expect(await countSegments(stream)).toBe(0);
    },
  );

  it.each([-1, 0.5, MAX_SEQUENCE_LEAD + 1])(
    'refuses the sequenceNumber %d',
    async sequenceNumber => {
      const stream = await startStream(server);
      const file = await generateSegment();
      const response = await sendSegment(stream, sequenceNumber, file);
      expect(response.body).toMatchObject({
        code: 'invalid_request',
        message: expect.stringContaining('sequenceNumber') as string,
      });
    },
  );

  it('refuses a segment after the end', async () => {
    const stream = await startLiveStream(server);
    await finishStream(stream);
    const response = await sendSegment(stream, 1, await generateSegment(1));
    expect(response.body).toMatchObject({ code: 'stream_ended' });
  });

  it('omits a long pause from the video and reports it', async () => {
    const stream = await startLiveStream(server);
    await sendSegment(stream, 1, await generateSegment(1), 12_490).expect(204);
    expect((await fetchStream(stream)).pauses).toEqual([
      { positionMs: 2000, durationMs: 10_000 },
    ]);
  });
});
