import { describe, expect, it } from 'vitest';

import { joinChat } from '../../test/factories/chat.js';
import {
  createTestAttendee,
  insertEvent,
} from '../../test/factories/events.js';
import { createTestLayer } from '../../test/factories/layers.js';
import {
  buildStreamCreation,
  fetchStream,
  finishStream,
  startLiveStream,
  startStream,
  uploadSegments,
} from '../../test/factories/live.js';
import { fetchNotifications } from '../../test/factories/notifications.js';
import { buildFix, insertPost } from '../../test/factories/posts.js';
import { createTestUser, insertFollow } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';

const server = await startTestServer();

async function createHostWithFollower() {
  const host = await createTestUser(server);
  const follower = await createTestUser(server);
  await insertFollow(server, follower, host);
  return { host, follower };
}

async function createEventAttendee(overrides = {}) {
  const organizer = await createTestUser(server);
  const event = await insertEvent(server, organizer, overrides);
  return { eventId: event.id, host: await createTestAttendee(server, event) };
}

describe('POST /live', () => {
  it('creates a starting stream', async () => {
    expect((await startStream(server)).state).toBe('starting');
  });

  it('creates a live post', async () => {
    const { id, host } = await startStream(server, { caption: 'Kites' });
    expect((await host.api.get(`/posts/${id}`)).body).toMatchObject({
      kind: 'live',
      isLive: true,
      caption: 'Kites',
    });
  });

  it('returns the same running stream for a repeat', async () => {
    const { id, host } = await startLiveStream(server);
    expect(await startStream(server, { host, id })).toMatchObject({
      state: 'live',
      segmentCount: 1,
    });
  });

  it('refuses the id of a post that is not a stream', async () => {
    const host = await createTestUser(server);
    const { id } = await insertPost(server, host);
    const body = buildStreamCreation(server, { id });
    const response = await host.api.post('/live').send(body);
    expect(response.body).toMatchObject({ code: 'id_conflict' });
  });

  it('refuses an inaccurate fix', async () => {
    const host = await createTestUser(server);
    const fix = buildFix(server, { accuracyM: 300 });
    const body = buildStreamCreation(server, { fix });
    const response = await host.api.post('/live').send(body);
    expect(response.body).toMatchObject({ code: 'fix_inaccurate' });
  });

  it('refuses an event that has ended since the fix', async () => {
    const { host, eventId } = await createEventAttendee({
      endAt: server.clock.getOffsetTime(MINUTE_MS),
    });
    const body = buildStreamCreation(server, { eventId });
    server.clock.advanceBy(2 * MINUTE_MS);
    const response = await host.api.post('/live').send(body);
    expect(response.body).toMatchObject({ code: 'event_not_ongoing' });
  });

  it('submits the stream to its Layer', async () => {
    const host = await createTestUser(server);
    const layer = await createTestLayer(host);
    const { id } = await startStream(server, { host, layerId: layer.id });
    const response = await host.api.get(`/layers/${layer.id}/posts`);
    expect(response.body).toMatchObject({ items: [{ id }] });
  });

  it("ends the host's previous stream", async () => {
    const previousStream = await startLiveStream(server);
    await startStream(server, { host: previousStream.host });
    expect(await fetchStream(previousStream)).toMatchObject({ state: 'ended' });
  });
});

describe('the first segment', () => {
  it('gives the post a poster', async () => {
    const { id, host } = await startLiveStream(server);
    expect((await host.api.get(`/posts/${id}`)).body).toMatchObject({
      thumbUrl: expect.stringContaining('/thumbnail') as string,
      width: 128,
    });
  });

  it('notifies each follower once', async () => {
    const { host, follower } = await createHostWithFollower();
    await uploadSegments(await startStream(server, { host }), [0, 0, 1]);
    expect(await fetchNotifications(follower)).toMatchObject([
      { type: 'live_started' },
    ]);
  });

  it('notifies no follower of a private stream', async () => {
    const { host, follower } = await createHostWithFollower();
    await startLiveStream(server, { host, visibility: 'private' });
    expect(await fetchNotifications(follower)).toEqual([]);
  });
});

describe('live:state', () => {
  it('reports each change, from the first segment to the replay', async () => {
    const stream = await startStream(server);
    const viewer = await createTestUser(server);
    const socket = await joinChat(server, stream.room, viewer);
    await uploadSegments(stream, [0, 1, 2, 3]);
    await finishStream(stream);
    expect(await socket.waitForEvents('live:state', 4)).toMatchObject([
      { id: stream.id, state: 'live', isPlayable: false },
      { state: 'live', isPlayable: true },
      { state: 'ended', hasReplay: false },
      { state: 'ended', hasReplay: true },
    ]);
  });
});

describe('POST /live/:id/end', () => {
  it('turns the post into a replay with a duration', async () => {
    const stream = await startStream(server);
    await uploadSegments(stream, [0, 1]);
    expect(await finishStream(stream)).toMatchObject({
      isLive: false,
      durationSec: 4,
    });
  });

  it('keeps the replay in its event', async () => {
    const { host, eventId } = await createEventAttendee();
    const stream = await startLiveStream(server, { host, eventId });
    await finishStream(stream);
    const response = await host.api.get(`/events/${eventId}/streams`);
    expect(response.body).toMatchObject({
      items: [{ id: stream.id, isLive: false }],
    });
  });

  it('closes the chat', async () => {
    const stream = await startLiveStream(server);
    const socket = await joinChat(server, stream.room, stream.host);
    await finishStream(stream);
    expect(await socket.waitForEvents('chat:status')).toMatchObject([
      { access: 'closed' },
    ]);
  });

  it('succeeds when repeated', async () => {
    const stream = await startLiveStream(server);
    const replay = await finishStream(stream);
    expect(await finishStream(stream)).toEqual(replay);
  });

  it('refuses anyone but the host', async () => {
    const { id } = await startStream(server);
    const viewer = await createTestUser(server);
    expect((await viewer.api.post(`/live/${id}/end`)).status).toBe(403);
  });
});
