import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import { ChatSendingService } from '../../src/chat/chat-sending.service.js';
import {
  type ChatHistory,
  chatHistorySchema,
  chatJoinResultSchema,
  type ChatMessage,
  type ChatRoom,
} from '../../src/chat/chat.schemas.js';
import type { Events } from '../../src/database/tables.generated.js';
import type { TestServer } from '../test-server.js';
import { createTestAttendee, insertEvent } from './events.js';
import { connectSocket, type TestSocket } from './sockets.js';
import { createTestUser, type TestUser } from './users.js';

/** Creates an event with an organizer and two attendees. */
export async function createEventChat(
  server: TestServer,
  overrides: Partial<Insertable<Events>> = {},
) {
  const organizer = await createTestUser(server);
  const event = await insertEvent(server, organizer, overrides);
  const sender = await createTestAttendee(server, event);
  const reader = await createTestAttendee(server, event);
  const room: ChatRoom = { roomType: 'event', roomId: event.id };
  return { event, room, organizer, sender, reader };
}

/** Sends a message through the service, without a socket or a rate limit. */
export async function createChatMessage(
  server: TestServer,
  room: ChatRoom,
  sender: TestUser,
  text = 'A test message',
): Promise<ChatMessage> {
  const message = await server.app
    .get(ChatSendingService)
    .sendMessage({ ...room, id: randomUUID(), text }, sender.id);
  if (!message) {
    throw new Error('sendMessage returned null for a new id');
  }
  return message;
}

export async function joinChat(
  server: { url: string },
  room: ChatRoom,
  user: TestUser,
): Promise<TestSocket> {
  const socket = await connectSocket(server, user);
  chatJoinResultSchema.parse(await socket.request('chat:join', room));
  return socket;
}

export function sendText(
  socket: TestSocket,
  room: ChatRoom,
  text = 'Hello',
): Promise<unknown> {
  return socket.request('chat:send', { ...room, id: randomUUID(), text });
}

export function getChatPath({ roomType, roomId }: ChatRoom): string {
  return `/chats/${roomType}/${roomId}`;
}

export async function fetchHistory(
  user: TestUser,
  room: ChatRoom,
  query: object = {},
): Promise<ChatHistory> {
  const response = await user.api
    .get(`${getChatPath(room)}/messages`)
    .query(query);
  return chatHistorySchema.parse(response.body);
}

export async function fetchHistoryTexts(
  user: TestUser,
  room: ChatRoom,
  query: object = {},
): Promise<string[]> {
  const { items } = await fetchHistory(user, room, query);
  return items.map(message => message.text);
}
