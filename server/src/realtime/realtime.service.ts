import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';

import { Database } from '../database/database.js';
import {
  type DomainEventMap,
  OnDomainEvent,
} from '../domain-events/domain-events.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { getSessionRoom, getUserRoom } from './socket.js';

interface Broadcast {
  rooms: string[];
  exceptRooms?: string[];
  eventName: string;
  payload?: object;
}

/** Runs a handler on every server process. It resolves when this process has run it. */
export type RunOnEveryProcess<Data> = (data: Data) => Promise<void>;

/** Reaches sockets on every server process. Inside a transaction, it acts after the commit. */
@Injectable()
export class RealtimeService implements OnApplicationBootstrap {
  private readonly logger = new Logger(RealtimeService.name);
  private readonly clusterHandlers = new Map<
    string,
    (data: unknown) => Promise<void>
  >();

  constructor(
    private readonly database: Database,
    private readonly gateway: RealtimeGateway,
  ) {}

  onApplicationBootstrap(): void {
    for (const [name, handle] of this.clusterHandlers) {
      this.gateway.server.on(name, (data: unknown) => {
        handle(data).catch((error: unknown) => {
          this.logger.error(error);
        });
      });
    }
  }

  async broadcast(broadcast: Broadcast): Promise<void> {
    const { rooms, exceptRooms = [], eventName, payload = {} } = broadcast;
    // Socket.IO takes an empty list of rooms to mean every socket.
    if (rooms.length === 0) {
      return;
    }
    await this.database.runAfterCommit(() => {
      this.gateway.server
        .to(rooms)
        .except(exceptRooms)
        .emit(eventName, payload);
    });
  }

  /** Declares work on each process's own sockets. Call it from a constructor. */
  defineClusterTask<Data extends object>(
    name: string,
    handle: (data: Data) => Promise<void>,
  ): RunOnEveryProcess<Data> {
    this.clusterHandlers.set(name, data => handle(data as Data));
    return data =>
      this.database.runAfterCommit(() => {
        this.gateway.server.serverSideEmit(name, data);
        return handle(data);
      });
  }

  @OnDomainEvent('session.revoked')
  async disconnectSession({
    sessionId,
  }: DomainEventMap['session.revoked']): Promise<void> {
    await this.disconnectRoom(getSessionRoom(sessionId));
  }

  @OnDomainEvent('account.suspended')
  @OnDomainEvent('account.deleting')
  async disconnectUser({ userId }: { userId: string }): Promise<void> {
    await this.disconnectRoom(getUserRoom(userId));
  }

  private async disconnectRoom(room: string): Promise<void> {
    await this.database.runAfterCommit(() => {
      this.gateway.server.in(room).disconnectSockets(true);
    });
  }
}
