import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketServer,
} from '@nestjs/websockets';

import { assertHasHandle } from '../auth/session.js';
import { SessionsService } from '../auth/sessions.service.js';
import { MINUTE_MS } from '../common/clock.js';
import { ApiError } from '../errors/api-error.js';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter.js';
import { ClusterConnection } from './cluster-connection.js';
import { acknowledgeError, toSocketFailure } from './socket-error.filter.js';
import { SocketGateway } from './socket-options.js';
import {
  getSessionRoom,
  getUserRoom,
  type SessionSocket,
  type SocketServer,
} from './socket.js';

const CONNECTION_LIMIT: RateLimit = {
  name: 'socket connections',
  maxCount: 120,
  windowMs: MINUTE_MS,
};

/** Sets up the Socket.IO server: its adapter, and the handshake `auth: { token }`. */
@SocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer() readonly server!: SocketServer;

  constructor(
    private readonly cluster: ClusterConnection,
    private readonly rateLimiter: RateLimiter,
    private readonly sessions: SessionsService,
  ) {}

  afterInit(server: SocketServer): void {
    server.adapter(this.cluster.createSocketAdapter());
    server.use((socket, next) => {
      this.authenticateSocket(socket).then(
        () => {
          next();
        },
        (error: unknown) => {
          const data = toSocketFailure(error);
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });
    // Until it listens again, this process misses messages, bans and sign-outs. Its clients
    // reconnect, which checks their access again and makes them catch up.
    this.cluster.onConnectionLost(() => {
      server.sockets.sockets.forEach(socket => {
        socket.conn.close();
      });
    });
  }

  /** A revocation reaches only connected sockets, so it misses one that is in its handshake. */
  async handleConnection(socket: SessionSocket): Promise<void> {
    try {
      if (await this.sessions.isSessionRevoked(socket.data.id)) {
        socket.disconnect(true);
      }
    } catch {
      // The client reconnects, and its handshake reports the database's failure.
      socket.conn.close();
    }
  }

  private async authenticateSocket(socket: SessionSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    // `fetchSockets` sends handshakes to other processes through a database table.
    socket.handshake.auth = {};
    await this.cluster.waitUntilListening();
    const session = await this.sessions.authenticateToken(
      typeof token === 'string' ? token : '',
    );
    assertHasHandle(session);
    await this.rateLimiter.consume(CONNECTION_LIMIT, session.userId);
    socket.data = session;
    await socket.join([
      getUserRoom(session.userId),
      getSessionRoom(session.id),
    ]);
    refuseUnknownEvents(socket);
  }
}

function refuseUnknownEvents(socket: SessionSocket): void {
  socket.use(([eventName, ...eventArguments], next) => {
    // Socket.IO has an `error` listener of its own, which acknowledges nothing.
    if (eventName !== 'error' && socket.listenerCount(eventName) > 0) {
      next();
    } else {
      acknowledgeError(
        eventArguments,
        new ApiError('not_found', 'The server has no such socket event'),
      );
    }
  });
}
