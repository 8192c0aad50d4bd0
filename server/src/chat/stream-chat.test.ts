import { describe, expect, it } from 'vitest';

import {
  createChatMessage,
  fetchHistoryTexts,
  joinChat,
  sendText,
} from '../../test/factories/chat.js';
import {
  createTestAttendee,
  insertEvent,
} from '../../test/factories/events.js';
import { insertPost } from '../../test/factories/posts.js';
import { connectSocket } from '../../test/factories/sockets.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { ChatSubscriptionsService } from './chat-subscriptions.service.js';
import type { ChatRoom } from './chat.schemas.js';

const server = await startTestServer();
const host = await createTestUser(server);
const viewer = await createTestUser(server);

async function createStreamRoom(
  overrides: Parameters<typeof insertPost>[2] = {},
): Promise<ChatRoom> {
  const { id, createdAt } = await insertPost(server, host, {
    kind: 'live',
    isLive: true,
    ...overrides,
  });
  await server.database.query
    .insertInto('liveStreams')
    .values({
      id,
      postId: id,
      hostId: host.id,
      state: 'live',
      startedAt: createdAt,
    })
    .execute();
  return { roomType: 'stream', roomId: id };
}

async function endStream(room: ChatRoom): Promise<void> {
  await server.database.query
    .updateTable('liveStreams')
    .set({ state: 'ended' })
    .where('id', '=', room.roomId)
    .execute();
  await server.app
    .get(ChatSubscriptionsService)
    .recheckAccess({ rooms: [room] });
}

describe("a stream's chat", () => {
  it('is open to anyone who may see the post', async () => {
    const room = await createStreamRoom();
    const socket = await joinChat(server, room, viewer);
    expect(await sendText(socket, room)).toMatchObject({ ok: true });
  });

  it('is hidden from a user who may not see the post', async () => {
    const room = await createStreamRoom({ visibility: 'followers' });
    const socket = await connectSocket(server, viewer);
    expect(await socket.request('chat:join', room)).toMatchObject({
      code: 'not_found',
    });
  });

  it('drops a viewer when the post becomes private', async () => {
    const room = await createStreamRoom();
    const socket = await joinChat(server, room, viewer);
    await host.api
      .patch(`/posts/${room.roomId}`)
      .send({ visibility: 'private' });
    expect(await socket.waitForEvents('chat:status')).toMatchObject([
      { access: 'unavailable' },
    ]);
  });

  it('is read-only for an attendee banned from its event', async () => {
    const event = await insertEvent(server, host);
    const bannedUser = await createTestAttendee(server, event, 'banned');
    const room = await createStreamRoom({ eventId: event.id });
    const socket = await joinChat(server, room, bannedUser);
    expect(await sendText(socket, room)).toMatchObject({
      code: 'chat_read_only',
    });
  });

  it("lets the host delete a viewer's message", async () => {
    const room = await createStreamRoom();
    const { id } = await createChatMessage(server, room, viewer);
    const socket = await connectSocket(server, host);
    await socket.request('chat:delete', { messageId: id });
    expect(await fetchHistoryTexts(viewer, room)).toEqual([]);
  });

  it('closes when the stream ends', async () => {
    const room = await createStreamRoom();
    const socket = await joinChat(server, room, viewer);
    await endStream(room);
    expect(await socket.waitForEvents('chat:status')).toMatchObject([
      { access: 'closed' },
    ]);
  });

  it('is kept for the replay in time order', async () => {
    const room = await createStreamRoom();
    await createChatMessage(server, room, viewer, 'First');
    await createChatMessage(server, room, host, 'Second');
    await endStream(room);
    expect(await fetchHistoryTexts(viewer, room, { order: 'oldest' })).toEqual([
      'First',
      'Second',
    ]);
  });
});
