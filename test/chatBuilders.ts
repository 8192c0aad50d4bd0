import type { ChatMessage, ChatRoom, ChatStatus } from '../src/api/chatApi';
import type { Notification } from '../src/api/notificationsApi';
import type { Schemas } from '../src/api/types';
import { buildUserSummary, createId } from './builders';
import { FakeRealtimeClient } from './FakeRealtimeClient';
import { mockApi } from './mockApi';

export function buildChatMessage(
  room: ChatRoom,
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    ...room,
    id: createId(),
    sequence: 1,
    sender: buildUserSummary(),
    text: 'Hello',
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

interface MockChatOptions {
  /** Oldest first. */
  messages?: ChatMessage[];
  olderCursor?: string;
  status?: Partial<ChatStatus>;
  /** Produces the acknowledgement of `chat:send`. It may throw an `ApiError`. */
  onSend?: (request: Schemas['ChatSendRequest']) => unknown;
}

/** Answers a chat's routes and socket events. Pass the result to `renderScreen` as `realtime`. */
export function mockChat({
  messages = [],
  olderCursor,
  status,
  onSend = () => ({ ok: true, chatMessage: null }),
}: MockChatOptions = {}): FakeRealtimeClient {
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  mockApi('get', '/chats/{roomType}/{roomId}/messages', ({ query }) => ({
    items: query.order === 'oldest' ? messages : [...messages].reverse(),
    nextCursor: olderCursor ?? null,
    lastSequence,
  }));
  mockApi('get', '/chats/{roomType}/{roomId}/changes', {
    messages: [],
    deletedMessageIds: [],
    lastSequence,
    hasMore: false,
  });

  const realtime = new FakeRealtimeClient();
  realtime.acknowledge = (event, payload) => {
    if (event === 'chat:send') {
      return onSend(payload as Schemas['ChatSendRequest']);
    }
    const defaults = { access: 'writable', moderatorId: null, slowModeSec: 0 };
    return event === 'chat:join'
      ? {
          ok: true,
          status: { ...(payload as ChatRoom), ...defaults, ...status },
        }
      : { ok: true };
  };
  return realtime;
}

export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: createId(),
    type: 'follow',
    actor: buildUserSummary(),
    post: null,
    layer: null,
    event: null,
    removedEvent: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
