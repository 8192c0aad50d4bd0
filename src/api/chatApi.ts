import { useMutation } from '@tanstack/react-query';

import { api } from './client';
import type { RequestQuery } from './operationTypes';
import type { Schemas } from './types';

export type ChatRoom = Schemas['ChatRoom'];
export type ChatMessage = Schemas['ChatMessage'];
export type ChatStatus = Schemas['ChatStatus'];

const HISTORY_PAGE_SIZE = 50;

export function getRoomKey({ roomType, roomId }: ChatRoom): string {
  return `${roomType}:${roomId}`;
}

export const chatKeys = {
  timeline: (room: ChatRoom) =>
    ['chats', getRoomKey(room), 'timeline'] as const,
  catchUp: (room: ChatRoom, ...triggers: unknown[]) =>
    ['chats', getRoomKey(room), 'catchUp', ...triggers] as const,
  replay: (room: ChatRoom) => ['chats', getRoomKey(room), 'replay'] as const,
};

export function fetchChatHistory(
  room: ChatRoom,
  query: RequestQuery<'get', '/chats/{roomType}/{roomId}/messages'>,
  signal?: AbortSignal,
) {
  return api.get('/chats/{roomType}/{roomId}/messages', {
    path: room,
    query: { limit: HISTORY_PAGE_SIZE, ...query },
    signal,
  });
}

export function fetchChatChanges(
  room: ChatRoom,
  afterSequence: number,
  signal: AbortSignal,
) {
  return api.get('/chats/{roomType}/{roomId}/changes', {
    path: room,
    query: { afterSequence },
    signal,
  });
}

/** For the room's moderator. Open chats learn of the deletion through their socket. */
export function useDeleteSenderMessages(room: ChatRoom) {
  return useMutation({
    mutationFn: (senderId: string) =>
      api.delete('/chats/{roomType}/{roomId}/senders/{senderId}/messages', {
        path: { ...room, senderId },
      }),
  });
}
