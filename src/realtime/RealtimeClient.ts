import { io } from 'socket.io-client';

import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/types';

const ACK_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** The untyped transport beneath the hooks of `useRealtime.ts`. */
export interface RealtimeClient {
  isConnected: () => boolean;
  /** Also takes `connect` and `disconnect`. Returns the unsubscribe function. */
  subscribe: (
    event: string,
    listener: (payload: unknown) => void,
  ) => () => void;
  /** Resolves to the acknowledgement, or rejects with an `ApiError`. */
  emit: (event: string, payload: unknown) => Promise<unknown>;
}

export interface RealtimeConnection extends RealtimeClient {
  connect: () => void;
  disconnect: () => void;
}

function isRefusal(
  acknowledgement: unknown,
): acknowledgement is Schemas['SocketFailure'] {
  return (
    typeof acknowledgement === 'object' &&
    acknowledgement !== null &&
    'ok' in acknowledgement &&
    acknowledgement.ok === false
  );
}

/** `onRefused` reports that the server refused or closed the socket, after which Socket.IO does not reconnect. */
export function createRealtimeConnection(
  apiUrl: string,
  token: string,
  onRefused: () => void,
): RealtimeConnection {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  socket.on(
    'disconnect',
    reason => reason === 'io server disconnect' && onRefused(),
  );
  socket.on('connect_error', () => !socket.active && onRefused());

  async function emit(event: string, payload: unknown): Promise<unknown> {
    // Socket.IO would buffer the event and send it after the caller has reported a failure.
    if (!socket.connected) {
      throw new ApiError(
        'network',
        `Cannot emit ${event}: the socket is not connected`,
      );
    }
    const acknowledgement: unknown = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch((error: unknown) => {
        throw new ApiError(
          socket.connected ? 'timeout' : 'network',
          `${event} failed: ${String(error)}`,
        );
      });
    if (isRefusal(acknowledgement)) {
      const { code, message, retryAfterSec } = acknowledgement;
      throw new ApiError(code, message, null, retryAfterSec);
    }
    return acknowledgement;
  }

  return {
    emit,
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    isConnected: () => socket.connected,
    subscribe: (event, listener) => {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
  };
}
