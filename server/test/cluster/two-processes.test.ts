import { beforeEach, describe, expect, it } from 'vitest';

import {
  createEventChat,
  fetchHistory,
  joinChat,
  sendText,
} from '../factories/chat.js';
import { postCodeRequest } from '../factories/email-codes.js';
import {
  decodeMarkers,
  fetchStream,
  finishStream,
  startLiveStream,
  startStream,
  uploadSegments,
  waitForReplay,
} from '../factories/live.js';
import { listItemIds } from '../factories/people.js';
import { buildPostCreation } from '../factories/posts.js';
import { createTestUser } from '../factories/users.js';
import {
  listJobStates,
  runStorageOutage,
  waitForJobRetry,
} from '../faults/inject-faults.js';
import { createTestDeployment } from '../test-deployment.js';

const { server, primary, secondary } = await createTestDeployment();

beforeEach(async () => {
  await Promise.all([primary.start(), secondary.start()]);
});

describe('two server processes', () => {
  it('deliver the concurrent messages of both once', async () => {
    const { room, organizer, sender, reader } = await createEventChat(server);
    const readerSocket = await joinChat(secondary, room, reader);
    const senderSockets = [
      await joinChat(primary, room, organizer),
      await joinChat(secondary, room, sender),
    ];
    await Promise.all(
      senderSockets.flatMap(socket =>
        ['a', 'b', 'c'].map(text => sendText(socket, room, text)),
      ),
    );
    const messages = await readerSocket.waitForEvents('chat:message', 6);
    const { items } = await fetchHistory(reader, room);
    expect(new Set(messages)).toEqual(new Set(items));
  });

  it("refuse a banned attendee's message at once", async () => {
    const { event, room, organizer, sender } = await createEventChat(server);
    const socket = await joinChat(secondary, room, sender);
    await organizer.api.put(`/events/${event.id}/bans/${sender.id}`);
    expect(await sendText(socket, room)).toMatchObject({ ok: false });
  });

  it('share a rate limit', async () => {
    const user = await createTestUser(server);
    for (let requestCount = 0; requestCount < 5; requestCount++) {
      await postCodeRequest(server, user.email).expect(204);
    }
    const response = await secondary
      .routeUser(user)
      .api.post('/auth/email-codes')
      .send({ email: user.email });
    expect(response.body).toMatchObject({ code: 'rate_limited' });
  });

  it('create a post once when both receive it', async () => {
    const author = await createTestUser(server);
    const creation = await buildPostCreation(server, author);
    await Promise.all(
      [author, secondary.routeUser(author)].map(({ api }) =>
        api.post('/posts').send(creation).expect(201),
      ),
    );
    expect(await listItemIds(author, `/users/${author.id}/posts`)).toEqual([
      creation.id,
    ]);
  });

  it('join alternate segments into one replay', async () => {
    const stream = await startLiveStream(server);
    const peerStream = { ...stream, host: secondary.routeUser(stream.host) };
    await uploadSegments(peerStream, [1]);
    await uploadSegments(stream, [2]);
    await uploadSegments(peerStream, [3]);
    const { mediaUrl } = await finishStream(peerStream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0, 1, 2, 3]);
  });

  it('run one job when both end a stream', async () => {
    const { id, host } = await startLiveStream(server);
    await Promise.all(
      [host, secondary.routeUser(host)].map(({ api }) =>
        api.post(`/live/${id}/end`).expect(200),
      ),
    );
    await expect
      .poll(() => listJobStates(server, 'finalize-stream', id))
      .toEqual(['completed']);
  });
});

describe('when one of two processes stops', () => {
  it('the other stops counting its viewers', async () => {
    const stream = await startStream(server);
    const countViewers = async () => (await fetchStream(stream)).viewerCount;
    await joinChat(primary, stream.room, await createTestUser(server));
    await joinChat(secondary, stream.room, await createTestUser(server));
    await expect.poll(countViewers).toBe(2);
    await secondary.kill();
    await expect.poll(countViewers).toBe(1);
  });

  it('the other runs the job that it enqueued', async () => {
    const stream = await startLiveStream(server);
    const { api } = secondary.routeUser(stream.host);
    await runStorageOutage(server, async () => {
      await api.post(`/live/${stream.id}/end`).expect(200);
      await waitForJobRetry(server, 'finalize-stream', stream.id);
      await secondary.process.stop('SIGTERM');
    });
    const { mediaUrl } = await waitForReplay(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0]);
  });
});
