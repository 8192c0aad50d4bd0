import { getRoomKey, type ChatRoom } from '../api/chatApi';
import type { ServerEvents } from '../realtime/socketEvents';
import { useRealtimeEvent } from '../realtime/useRealtime';

type RoomEventName = Extract<keyof ServerEvents, `chat:${string}`>;

/** Listens to the events of one room. The socket carries those of every open room. */
export function useRoomEvent<Name extends RoomEventName>(
  room: ChatRoom,
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  useRealtimeEvent(name, payload => {
    if (getRoomKey(payload) === getRoomKey(room)) {
      listener(payload);
    }
  });
}
