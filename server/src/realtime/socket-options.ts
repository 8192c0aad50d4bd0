import { applyDecorators, UseFilters } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';

import { SocketErrorFilter } from './socket-error.filter.js';

/** Holds the longest valid chat message. A larger packet closes the connection. */
const MAX_PACKET_BYTES = 256 * 1024;

/** Options of NestJS's `IoAdapter`. One handler at a time keeps a client's events of one name in order. */
export const SOCKET_ADAPTER_OPTIONS = {
  maxConcurrentMessages: 1,
  maxWaitingMessages: 100,
  gracefulShutdown: true,
  gracePeriod: 3000,
};

/** Declares a gateway on the one Socket.IO server. Its errors become acknowledgements. */
export function SocketGateway(): ClassDecorator {
  return applyDecorators(
    // Without HTTP polling, a load balancer needs no sticky sessions.
    WebSocketGateway({
      transports: ['websocket'],
      maxHttpBufferSize: MAX_PACKET_BYTES,
      serveClient: false,
    }),
    UseFilters(SocketErrorFilter),
  );
}
