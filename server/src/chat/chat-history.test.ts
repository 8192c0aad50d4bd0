import { describe, expect, it } from 'vitest';

import {
  createChatMessage,
  createEventChat,
  fetchHistory,
  fetchHistoryTexts,
  getChatPath,
} from '../../test/factories/chat.js';
import type { TestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { ChatDeletionService } from './chat-deletion.service.js';
import { chatChangesSchema, type ChatRoom } from './chat.schemas.js';

const server = await startTestServer();

function listNumbers(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String(first + index),
  );
}

async function sendTexts(room: ChatRoom, sender: TestUser, texts: string[]) {
  const ids = new Map<string, string>();
  for (const text of texts) {
    ids.set(text, (await createChatMessage(server, room, sender, text)).id);
  }
  return ids;
}

async function fetchAllChanges(
  user: TestUser,
  room: ChatRoom,
  afterSequence: number,
) {
  const texts: string[] = [];
  const deletedIds: string[] = [];
  let position = { lastSequence: afterSequence, hasMore: true };
  while (position.hasMore) {
    const response = await user.api
      .get(`${getChatPath(room)}/changes`)
      .query({ afterSequence: position.lastSequence });
    const changes = chatChangesSchema.parse(response.body);
    texts.push(...changes.messages.map(message => message.text));
    deletedIds.push(...changes.deletedMessageIds);
    position = changes;
  }
  return { texts, deletedIds };
}

describe('GET /chats/:roomType/:roomId/messages', async () => {
  const { room, sender, reader } = await createEventChat(server);
  await sendTexts(room, sender, listNumbers(1, 5));

  it.each([
    ['newest', ['3', '2']],
    ['oldest', ['3', '4']],
  ])('pages from the %s message', async (order, expectedTexts) => {
    const query = { order, limit: 2 };
    const { nextCursor: cursor } = await fetchHistory(reader, room, query);
    expect(await fetchHistoryTexts(reader, room, { ...query, cursor })).toEqual(
      expectedTexts,
    );
  });

  it.each(['messages?cursor=x', 'changes', 'changes?afterSequence=9999999999'])(
    'refuses %s',
    async path => {
      const response = await reader.api.get(`${getChatPath(room)}/${path}`);
      expect(response.body).toMatchObject({ code: 'invalid_request' });
    },
  );
});

describe('GET /chats/:roomType/:roomId/changes', () => {
  describe('after 120 missed messages and a deletion', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const ids = await sendTexts(room, sender, listNumbers(1, 10));
    const { lastSequence } = await fetchHistory(reader, room);
    await sendTexts(room, sender, listNumbers(11, 130));
    await server.app.get(ChatDeletionService).removeMessage(ids.get('7') ?? '');

    it('yields each message once, in order', async () => {
      const { texts } = await fetchAllChanges(reader, room, lastSequence);
      expect(texts).toEqual(listNumbers(11, 130));
    });

    it('yields the deletion', async () => {
      const { deletedIds } = await fetchAllChanges(reader, room, lastSequence);
      expect(deletedIds).toEqual([ids.get('7')]);
    });
  });

  it('omits a message that was sent and deleted meanwhile', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const { id } = await createChatMessage(server, room, sender);
    await server.app.get(ChatDeletionService).removeMessage(id);
    expect((await fetchAllChanges(reader, room, 0)).texts).toEqual([]);
  });

  it('reports the messages of a deleted account as deleted', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const { id, sequence } = await createChatMessage(server, room, sender);
    await server.app
      .get(DomainEvents)
      .publish('account.deleting', { userId: sender.id });
    await server.database.query
      .deleteFrom('users')
      .where('id', '=', sender.id)
      .execute();
    expect((await fetchAllChanges(reader, room, sequence)).deletedIds).toEqual([
      id,
    ]);
  });
});
