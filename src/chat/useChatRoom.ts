import { useMemo } from 'react';

import type { ChatMessage, ChatRoom } from '../api/chatApi';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useChatDraftField, type UnsentMessage } from './chatDraftStore';
import type { Timeline } from './timeline';
import { useChatSending } from './useChatSending';
import { useRoomMembership } from './useRoomMembership';
import { useTimeline } from './useTimeline';

export type ChatItem = ChatMessage | UnsentMessage;

export function isUnsent(item: ChatItem): item is UnsentMessage {
  return 'state' in item;
}

/** A message can reach the timeline although its acknowledgement was lost. */
function listItems(
  timeline: Timeline | undefined,
  unsentMessages: UnsentMessage[],
): ChatItem[] {
  const messages = timeline?.messages ?? [];
  const isStored = (id: string) =>
    timeline?.deletedIds.has(id) || messages.some(message => message.id === id);
  return [...messages, ...unsentMessages.filter(({ id }) => !isStored(id))];
}

/** The live chat of an event or a stream. Pass the result to the components of this directory. */
export function useChatRoom(roomType: ChatRoom['roomType'], roomId: string) {
  const room = useMemo(() => ({ roomType, roomId }), [roomType, roomId]);
  const { status, joinToken } = useRoomMembership(room);
  const timeline = useTimeline(room, joinToken);
  const isModerator = useCurrentUser().id === status?.moderatorId;
  const sendIntervalSec = isModerator ? 0 : (status?.slowModeSec ?? 0);
  const sending = useChatSending(room, sendIntervalSec);
  const unsentMessages = useChatDraftField(sending.draftKey, 'unsentMessages');
  const { data } = timeline.query;
  const items = useMemo(
    () => listItems(data, unsentMessages),
    [data, unsentMessages],
  );

  return {
    ...timeline,
    ...sending,
    room,
    status,
    /** Oldest first, with the user's unsent messages at the end. */
    items,
    isModerator,
    isJoined: joinToken !== null,
    sendIntervalSec,
  };
}

export type Chat = ReturnType<typeof useChatRoom>;
