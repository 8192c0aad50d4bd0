import { describe, expect, it } from 'vitest';

import {
  createChatMessage,
  createEventChat,
  fetchHistoryTexts,
  getChatPath,
  joinChat,
  sendText,
} from '../../test/factories/chat.js';
import { createTestAttendee } from '../../test/factories/events.js';
import {
  connectSocket,
  type TestSocket,
} from '../../test/factories/sockets.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { SECOND_MS } from '../common/clock.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import type { ChatRoom } from './chat.schemas.js';

const server = await startTestServer();
const domainEvents = server.app.get(DomainEvents);

/** Sends a message, and tells whether `socket` received it. */
async function isMessageDelivered(
  room: ChatRoom,
  sender: TestUser,
  socket: TestSocket,
) {
  const senderSocket = await joinChat(server, room, sender);
  await createChatMessage(server, room, sender);
  await senderSocket.waitForEvents('chat:message');
  // The acknowledgement arrives after everything that the server has already sent.
  await socket.request('chat:leave', room);
  return socket.listPayloads('chat:message').length > 0;
}

describe("a public event's chat", () => {
  it.each([
    ['joined', 'writable'],
    ['left', 'not_joined'],
    ['removed', 'not_joined'],
    ['banned', 'banned'],
  ] as const)('gives a %s attendee the access %s', async (state, access) => {
    const { event, room, organizer } = await createEventChat(server);
    const user = await createTestAttendee(server, event, state);
    const socket = await connectSocket(server, user);
    expect(await socket.request('chat:join', room)).toEqual({
      ok: true,
      status: { ...room, access, moderatorId: organizer.id, slowModeSec: 0 },
    });
  });

  it('refuses a message from a user who has not joined', async () => {
    const { room } = await createEventChat(server);
    const socket = await joinChat(server, room, await createTestUser(server));
    expect(await sendText(socket, room)).toMatchObject({
      code: 'chat_read_only',
    });
  });

  it('delivers nothing after chat:leave', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const socket = await joinChat(server, room, reader);
    await socket.request('chat:leave', room);
    expect(await isMessageDelivered(room, sender, socket)).toBe(false);
  });

  it('refuses the next message of a connected attendee after a ban', async () => {
    const { event, room, organizer, sender } = await createEventChat(server);
    const socket = await joinChat(server, room, sender);
    await organizer.api.put(`/events/${event.id}/bans/${sender.id}`);
    expect(await sendText(socket, room)).toMatchObject({
      code: 'chat_read_only',
    });
  });

  it('stays readable after a ban', async () => {
    const { event, room, organizer, sender, reader } =
      await createEventChat(server);
    const socket = await joinChat(server, room, reader);
    await organizer.api.put(`/events/${event.id}/bans/${reader.id}`);
    expect(await isMessageDelivered(room, sender, socket)).toBe(true);
  });

  it('tells an open socket that slow mode began', async () => {
    const { event, room, organizer, reader } = await createEventChat(server);
    const socket = await joinChat(server, room, reader);
    await organizer.api.patch(`/events/${event.id}`).send({ slowModeSec: 30 });
    expect(await socket.waitForEvents('chat:status')).toMatchObject([
      { slowModeSec: 30 },
    ]);
  });

  it('drops a non-attendee when the event becomes private', async () => {
    const { event, room, organizer, sender } = await createEventChat(server);
    const socket = await joinChat(server, room, await createTestUser(server));
    await organizer.api
      .patch(`/events/${event.id}`)
      .send({ visibility: 'private' });
    expect(await isMessageDelivered(room, sender, socket)).toBe(false);
  });
});

describe("a private event's chat", () => {
  const createPrivateChat = () =>
    createEventChat(server, { visibility: 'private' });

  it.each(['chat:join', 'chat:send'])(
    'refuses %s without an invite',
    async name => {
      const { room } = await createPrivateChat();
      const socket = await connectSocket(server, await createTestUser(server));
      const payload = { ...room, id: room.roomId, text: 'Hello' };
      expect(await socket.request(name, payload)).toMatchObject({
        code: 'not_found',
      });
    },
  );

  it.each(['messages', 'changes?afterSequence=0'])(
    'refuses GET %s without an invite',
    async path => {
      const { room } = await createPrivateChat();
      const stranger = await createTestUser(server);
      const response = await stranger.api.get(`${getChatPath(room)}/${path}`);
      expect(response.status).toBe(404);
    },
  );

  it('becomes unavailable to a removed attendee', async () => {
    const { event, room, organizer, reader } = await createPrivateChat();
    const socket = await joinChat(server, room, reader);
    await organizer.api.delete(`/events/${event.id}/attendees/${reader.id}`);
    expect(await socket.waitForEvents('chat:status')).toMatchObject([
      { access: 'unavailable' },
    ]);
  });

  it("delivers nothing to a banned attendee's open socket", async () => {
    const { event, room, organizer, sender, reader } =
      await createPrivateChat();
    const socket = await joinChat(server, room, reader);
    await organizer.api.put(`/events/${event.id}/bans/${reader.id}`);
    expect(await isMessageDelivered(room, sender, socket)).toBe(false);
  });

  it("tells a banned attendee's screen to reload when the event becomes public", async () => {
    const { event, room, organizer } = await createPrivateChat();
    const bannedUser = await createTestAttendee(server, event, 'banned');
    const socket = await joinChat(server, room, bannedUser);
    await organizer.api
      .patch(`/events/${event.id}`)
      .send({ visibility: 'public' });
    expect(await socket.waitForEvents('chat:reload')).toEqual([room]);
  });

  it('lists nothing newer than the ban', async () => {
    const { event, room, organizer, sender, reader } =
      await createPrivateChat();
    await createChatMessage(server, room, sender, 'Before');
    await organizer.api.put(`/events/${event.id}/bans/${reader.id}`);
    server.clock.advanceBy(SECOND_MS);
    await createChatMessage(server, room, sender, 'After');
    expect(await fetchHistoryTexts(reader, room)).toEqual(['Before']);
  });
});

describe("a followers event's chat", () => {
  it('drops a non-attendee who stops following the organizer', async () => {
    const { room, organizer, sender } = await createEventChat(server, {
      visibility: 'followers',
    });
    const follower = await createTestUser(server);
    await insertFollow(server, follower, organizer);
    const socket = await joinChat(server, room, follower);
    await server.database.query
      .deleteFrom('userFollows')
      .where('followerId', '=', follower.id)
      .execute();
    await domainEvents.publish('follow.removed', {
      followerId: follower.id,
      followeeId: organizer.id,
    });
    expect(await isMessageDelivered(room, sender, socket)).toBe(false);
  });
});

describe.each([
  ['sender', 'reader'],
  ['reader', 'sender'],
] as const)('when the %s blocks the %s', (blocker, blocked) => {
  it('a message is not delivered', async () => {
    const chat = await createEventChat(server);
    const socket = await joinChat(server, chat.room, chat.reader);
    await insertBlock(server, chat[blocker], chat[blocked]);
    expect(await isMessageDelivered(chat.room, chat.sender, socket)).toBe(
      false,
    );
  });

  it('the history omits earlier messages', async () => {
    const chat = await createEventChat(server);
    await createChatMessage(server, chat.room, chat.sender);
    await insertBlock(server, chat[blocker], chat[blocked]);
    expect(await fetchHistoryTexts(chat.reader, chat.room)).toEqual([]);
  });

  it('an open screen is told to reload', async () => {
    const chat = await createEventChat(server);
    const socket = await joinChat(server, chat.room, chat.reader);
    await domainEvents.publish('block.created', {
      blockerId: chat[blocker].id,
      blockedId: chat[blocked].id,
    });
    expect(await socket.waitForEvents('chat:reload')).toEqual([chat.room]);
  });
});
