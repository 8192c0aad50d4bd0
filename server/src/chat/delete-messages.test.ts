import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createChatMessage,
  createEventChat,
  fetchHistoryTexts,
  getChatPath,
  joinChat,
} from '../../test/factories/chat.js';
import { connectSocket } from '../../test/factories/sockets.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DomainEvents } from '../domain-events/domain-events.js';

const server = await startTestServer();

describe('chat:delete', () => {
  it.each(['organizer', 'sender'] as const)(
    'by the %s takes the message off open screens',
    async role => {
      const chat = await createEventChat(server);
      const { id } = await createChatMessage(server, chat.room, chat.sender);
      const readerSocket = await joinChat(server, chat.room, chat.reader);
      const socket = await connectSocket(server, chat[role]);
      await socket.request('chat:delete', { messageId: id });
      expect(await readerSocket.waitForEvents('chat:delete')).toEqual([
        { ...chat.room, sequence: 2, messageIds: [id] },
      ]);
    },
  );

  it('refuses another attendee', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const { id } = await createChatMessage(server, room, sender);
    const socket = await connectSocket(server, reader);
    expect(
      await socket.request('chat:delete', { messageId: id }),
    ).toMatchObject({
      code: 'forbidden',
    });
  });

  it("answers for a private event's message as for a missing one", async () => {
    const { room, sender } = await createEventChat(server, {
      visibility: 'private',
    });
    const { id } = await createChatMessage(server, room, sender);
    const socket = await connectSocket(server, await createTestUser(server));
    for (const messageId of [id, randomUUID()]) {
      expect(await socket.request('chat:delete', { messageId })).toEqual({
        ok: false,
        code: 'not_found',
        message: `Message ${messageId} was not found`,
      });
    }
  });
});

describe("deleting a sender's messages", () => {
  it('takes them off open screens after a ban', async () => {
    const { event, room, organizer, sender, reader } =
      await createEventChat(server);
    const readerSocket = await joinChat(server, room, reader);
    const first = await createChatMessage(server, room, sender);
    const second = await createChatMessage(server, room, sender);

    await organizer.api.put(`/events/${event.id}/bans/${sender.id}`);
    await organizer.api.delete(
      `${getChatPath(room)}/senders/${sender.id}/messages`,
    );

    expect(await readerSocket.waitForEvents('chat:delete')).toMatchObject([
      { messageIds: expect.arrayContaining([first.id, second.id]) as unknown },
    ]);
  });

  it("keeps other senders' messages", async () => {
    const { room, organizer, sender, reader } = await createEventChat(server);
    await createChatMessage(server, room, sender, 'Spam');
    await createChatMessage(server, room, reader, 'Hello');
    await organizer.api.delete(
      `${getChatPath(room)}/senders/${sender.id}/messages`,
    );
    expect(await fetchHistoryTexts(reader, room)).toEqual(['Hello']);
  });

  it('is refused to an attendee', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const response = await reader.api.delete(
      `${getChatPath(room)}/senders/${sender.id}/messages`,
    );
    expect(response.body).toMatchObject({ code: 'forbidden' });
  });

  it('follows a suspension', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const { id } = await createChatMessage(server, room, sender);
    const socket = await joinChat(server, room, reader);
    await server.app
      .get(DomainEvents)
      .publish('account.suspended', { userId: sender.id });
    expect(await socket.waitForEvents('chat:delete')).toMatchObject([
      { messageIds: [id] },
    ]);
  });
});
