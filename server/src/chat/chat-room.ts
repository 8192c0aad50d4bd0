import type { ChatRoom } from './chat.schemas.js';

export interface RoomColumns {
  eventId: string | null;
  streamId: string | null;
}

/** The Socket.IO room of every subscriber. It also serves as the room's key. */
export function getSubscriberRoom({ roomType, roomId }: ChatRoom): string {
  return `chat:${roomType}:${roomId}`;
}

/** The Socket.IO room of the subscribers who may see no new message. */
export function getCutoffRoom(room: ChatRoom): string {
  return `${getSubscriberRoom(room)}:cutoff`;
}

/** The column of `chat_messages` and `chat_deletions` that holds the id of `room`. */
export function getRoomColumn({ roomType }: ChatRoom): keyof RoomColumns {
  return roomType === 'event' ? 'eventId' : 'streamId';
}

export function toChatRoom({ eventId, streamId }: RoomColumns): ChatRoom {
  if (eventId) {
    return { roomType: 'event', roomId: eventId };
  }
  if (streamId) {
    return { roomType: 'stream', roomId: streamId };
  }
  throw new Error('eventId and streamId are both null');
}
