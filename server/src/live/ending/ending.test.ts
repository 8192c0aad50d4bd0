import { describe, expect, it } from 'vitest';

import { createChatMessage } from '../../../test/factories/chat.js';
import {
  createTestAttendee,
  insertEvent,
} from '../../../test/factories/events.js';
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
  waitForReplay,
} from '../../../test/factories/live.js';
import {
  getResponseStatus,
  listStoredFiles,
} from '../../../test/factories/media.js';
import {
  createReporters,
  postRemoval,
  toPostTarget,
} from '../../../test/factories/moderation.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { createApplication } from '../../application.js';
import { HOUR_MS, SECOND_MS } from '../../common/clock.js';
import type { ReportTarget } from '../../moderation/report-target.js';
import { StreamsRepository } from '../streams.repository.js';
import { StreamsService } from '../streams.service.js';
import { ReplaysService } from './replays.service.js';
import { StreamEndingService } from './stream-ending.service.js';

const TIMEOUT_MS = 30 * SECOND_MS;

const server = await startTestServer();
const streams = server.app.get(StreamsRepository);

async function getState(stream: TestStream) {
  return (await streams.findStream(stream.id))?.state;
}

async function getMediaId(stream: TestStream): Promise<string> {
  return String((await streams.findStream(stream.id))?.mediaId);
}

async function startEventStream() {
  const organizer = await createTestUser(server);
  const event = await insertEvent(server, organizer);
  const host = await createTestAttendee(server, event);
  const stream = await startLiveStream(server, { host, eventId: event.id });
  return { stream, host, organizer, eventPath: `/events/${event.id}` };
}

async function removeAsEditor(target: ReportTarget): Promise<void> {
  await createReporters(server, target);
  const editor = await createTestUser(server, { isEditor: true });
  await postRemoval(editor, target).expect(204);
}

describe('the timeout', () => {
  it('ends a stream with the segments that it has', async () => {
    const stream = await startLiveStream(server);
    server.clock.advanceBy(TIMEOUT_MS);
    const { mediaUrl } = await waitForReplay(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0]);
  });

  it('is reported to the host as the end reason', async () => {
    const stream = await startStream(server);
    server.clock.advanceBy(TIMEOUT_MS);
    await expect
      .poll(() => fetchStream(stream))
      .toMatchObject({ endReason: 'timeout' });
  });

  it('counts from the latest segment', async () => {
    const stream = await startStream(server);
    server.clock.advanceBy(TIMEOUT_MS - 1);
    await uploadSegments(stream, [0]);
    server.clock.advanceBy(TIMEOUT_MS - 1);
    await server.app.get(StreamEndingService).endExpiredStreams();
    expect(await getState(stream)).toBe('live');
  });

  it('refuses a segment that arrives after it', async () => {
    const stream = await startLiveStream(server);
    server.clock.advanceBy(TIMEOUT_MS);
    const response = await sendSegment(stream, 1, await generateSegment());
    expect(response.body).toMatchObject({ code: 'stream_ended' });
  });

  it('fails a stream without a segment', async () => {
    const stream = await startStream(server);
    server.clock.advanceBy(TIMEOUT_MS);
    await expect
      .poll(() => fetchStream(stream))
      .toMatchObject({ state: 'failed' });
  });

  it('leaves no post of a stream without a segment', async () => {
    const { id, host } = await startStream(server);
    server.clock.advanceBy(TIMEOUT_MS);
    await expect
      .poll(() => host.api.get(`/posts/${id}`))
      .toMatchObject({ status: 404 });
  });

  it('holds when the process that started the stream has stopped', async () => {
    const { id: hostId } = await createTestUser(server);
    const { config, clock, googleTokenIssuer: googleKeySource } = server;
    const app = await createApplication({ config, clock, googleKeySource });
    await app.init();
    const { id } = await app.get(StreamsService).startStream(hostId, {
      id: crypto.randomUUID(),
      caption: '',
      visibility: 'public',
      fix: { lat: 1, lng: 1, accuracyM: 5, fixAt: clock.now() },
    });
    await app.close();
    clock.advanceBy(TIMEOUT_MS);
    await expect
      .poll(() => streams.findStream(id))
      .toMatchObject({ state: 'failed' });
  });
});

describe('the duration limit', () => {
  it('ends a stream 60 minutes after its start', async () => {
    const stream = await startLiveStream(server);
    const startedAt = server.clock.getOffsetTime(-HOUR_MS);
    await streams.updateStream(stream.id, { startedAt });
    await expect
      .poll(() => fetchStream(stream))
      .toMatchObject({ endReason: 'duration_limit', hasReplay: true });
  });

  it('ends a stream that has 60 minutes of video', async () => {
    const stream = await startLiveStream(server);
    await streams.updateStream(stream.id, { durationMs: HOUR_MS });
    await sendSegment(stream, 1, await generateSegment()).expect(409);
    expect((await fetchStream(stream)).endReason).toBe('duration_limit');
  });
});

describe('a stream in an event', () => {
  it.each([
    ['bans its host', 'put', (hostId: string) => `bans/${hostId}`],
    ['removes its host', 'delete', (hostId: string) => `attendees/${hostId}`],
    ['removes it', 'delete', (_hostId: string, id: string) => `posts/${id}`],
  ] as const)('ends when the organizer %s', async (_name, method, getPath) => {
    const { stream, host, organizer, eventPath } = await startEventStream();
    const path = `${eventPath}/${getPath(host.id, stream.id)}`;
    await organizer.api[method](path).expect(204);
    expect(await fetchStream(stream)).toMatchObject({
      state: 'ended',
      endReason: 'organizer',
    });
  });

  it('tells only its host why it ended', async () => {
    const { stream, host, organizer, eventPath } = await startEventStream();
    await organizer.api.put(`${eventPath}/bans/${host.id}`);
    const viewer = await createTestUser(server);
    expect((await fetchStream(stream, viewer)).endReason).toBeNull();
  });

  it('continues when the event ends', async () => {
    const { stream, organizer, eventPath } = await startEventStream();
    await organizer.api.post(`${eventPath}/end`).expect(200);
    await uploadSegments(stream, [1]);
    expect(await getState(stream)).toBe('live');
  });

  it('continues when its host changes the visibility', async () => {
    const { stream, host } = await startEventStream();
    await host.api.patch(`/posts/${stream.id}`).send({ visibility: 'private' });
    expect(await getState(stream)).toBe('live');
  });
});

describe('a running stream', () => {
  it('stops when an editor removes it', async () => {
    const stream = await startLiveStream(server);
    await removeAsEditor(toPostTarget(stream));
    expect(await fetchStream(stream)).toMatchObject({ endReason: 'editor' });
  });

  it('has no playlist once an editor removes it', async () => {
    const stream = await startLiveStream(server);
    await removeAsEditor(toPostTarget(stream));
    expect(await getResponseStatus(stream.playlistUrl)).toBe(404);
  });

  it('stops when its host is suspended', async () => {
    const stream = await startLiveStream(server);
    await removeAsEditor({ targetType: 'user', targetId: stream.host.id });
    expect(await getState(stream)).toBe('ended');
  });

  it('is erased with its post', async () => {
    const stream = await startLiveStream(server);
    const mediaId = await getMediaId(stream);
    await createChatMessage(server, stream.room, stream.host);
    await stream.host.api.delete(`/posts/${stream.id}`).expect(204);
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });

  it('refuses a segment once its post is deleted', async () => {
    const stream = await startStream(server);
    await stream.host.api.delete(`/posts/${stream.id}`).expect(204);
    const response = await sendSegment(stream, 0, await generateSegment());
    expect(response.status).toBe(404);
  });

  it('stops when its host deletes their account', async () => {
    const stream = await startLiveStream(server);
    await stream.host.api.delete('/me').expect(204);
    expect(await getState(stream)).not.toBe('live');
  });

  it("is erased with its host's account", async () => {
    const stream = await startLiveStream(server);
    const mediaId = await getMediaId(stream);
    await stream.host.api.delete('/me').expect(204);
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });
});

describe('an hour after the end', () => {
  async function deleteExpiredSegments(): Promise<void> {
    server.clock.advanceBy(HOUR_MS);
    await server.app.get(ReplaysService).deleteExpiredSegments();
  }

  it('only the replay and its poster are stored', async () => {
    const stream = await startLiveStream(server);
    await finishStream(stream);
    await deleteExpiredSegments();
    const fileNames = await listStoredFiles(server, await getMediaId(stream));
    expect(fileNames.toSorted()).toEqual(['file.mp4', 'thumbnail.jpg']);
  });

  it('a failed stream is gone', async () => {
    const stream = await startStream(server);
    await stream.host.api.post(`/live/${stream.id}/end`).expect(200);
    await expect
      .poll(() => streams.findStream(stream.id))
      .toMatchObject({ postId: null });
    await deleteExpiredSegments();
    expect(await streams.findStream(stream.id)).toBeUndefined();
  });
});
