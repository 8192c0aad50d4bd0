import { useEffect, useState } from 'react';

import { hasErrorCode } from '../api/ApiError';
import type { ChatRoom, ChatStatus } from '../api/chatApi';
import {
  useIsRealtimeConnected,
  useRealtimeEmit,
} from '../realtime/useRealtime';
import { getRoomMemberships } from './RoomMemberships';
import { useRoomEvent } from './useRoomEvent';

const JOIN_RETRY_DELAY_MS = 3000;

interface RoomMembership {
  /** Undefined until the first join. It keeps its last value while the socket is down. */
  status: ChatStatus | undefined;
  /** Differs for each join, and is null while the socket is not in the room. */
  joinToken: number | null;
}

let joinCount = 0;

/** Keeps the socket in `room`, across reconnections, while the component is mounted. */
export function useRoomMembership(room: ChatRoom): RoomMembership {
  const memberships = getRoomMemberships(useRealtimeEmit());
  const isConnected = useIsRealtimeConnected();
  const [status, setStatus] = useState<ChatStatus>();
  const [joinToken, setJoinToken] = useState<number | null>(null);

  useRoomEvent(room, 'chat:status', setStatus);
  useEffect(() => memberships.holdRoom(room), [memberships, room]);

  useEffect(() => {
    if (!isConnected) {
      return undefined;
    }
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function joinRoom() {
      try {
        const joinedStatus = await memberships.joinRoom(room);
        if (isCurrent) {
          setStatus(joinedStatus);
          setJoinToken(++joinCount);
        }
      } catch (error) {
        if (isCurrent && hasErrorCode(error, 'not_found')) {
          setStatus({
            ...room,
            access: 'unavailable',
            moderatorId: null,
            slowModeSec: 0,
          });
        } else if (isCurrent) {
          retryTimer = setTimeout(() => void joinRoom(), JOIN_RETRY_DELAY_MS);
        }
      }
    }

    void joinRoom();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
      setJoinToken(null);
    };
  }, [isConnected, memberships, room]);

  return {
    status,
    joinToken: status?.access === 'unavailable' ? null : joinToken,
  };
}
