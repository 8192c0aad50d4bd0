import { Injectable } from '@nestjs/common';

import { groupBy } from '../common/group-by.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import {
  RealtimeService,
  type RunOnEveryProcess,
} from '../realtime/realtime.service.js';
import type { SessionSocket } from '../realtime/socket.js';
import { ChatAccessRepository } from './chat-access.repository.js';
import { getSubscriberRoom } from './chat-room.js';
import { ChatSubscription } from './chat-subscription.js';
import type { ChatRoom, ChatStatus } from './chat.schemas.js';

const MAX_ROOM_COUNT_PER_SOCKET = 20;

/** The subscriptions whose access may have changed. */
type AccessScope =
  { rooms: ChatRoom[] } | { userIds: string[]; shouldReload?: boolean };

/**
 * Holds this process's subscriptions. Access is checked when a socket joins and when something
 * changes it, so that a broadcast needs no check per recipient.
 */
@Injectable()
export class ChatSubscriptionsService {
  /** Checks access again on every server process, after the current transaction commits. */
  readonly recheckAccess: RunOnEveryProcess<AccessScope>;
  private readonly subscriptionsBySocket = new Map<
    SessionSocket,
    Map<string, ChatSubscription>
  >();
  private checkCount = 0;

  constructor(
    private readonly accessRepository: ChatAccessRepository,
    realtime: RealtimeService,
  ) {
    this.recheckAccess = realtime.defineClusterTask(
      'chat:recheck-access',
      (scope: AccessScope) => this.recheckLocalAccess(scope),
    );
  }

  addSocket(socket: SessionSocket): void {
    this.subscriptionsBySocket.set(socket, new Map());
  }

  removeSocket(socket: SessionSocket): void {
    this.subscriptionsBySocket.delete(socket);
  }

  async subscribe(socket: SessionSocket, room: ChatRoom): Promise<ChatStatus> {
    this.unsubscribe(socket, room);
    const subscriptions = this.subscriptionsBySocket.get(socket);
    if (subscriptions?.size === MAX_ROOM_COUNT_PER_SOCKET) {
      throw new ApiError(
        'invalid_request',
        `A socket may join at most ${MAX_ROOM_COUNT_PER_SOCKET} rooms`,
      );
    }
    // Stored before the check, so that a ban during the check reaches it.
    const subscription = new ChatSubscription(socket, room);
    subscriptions?.set(getSubscriberRoom(room), subscription);
    await this.checkAccess(room, [subscription]);
    const { status } = subscription;
    if (!status || status.access === 'unavailable') {
      throw createNotFoundError('Chat', room.roomId);
    }
    return status;
  }

  unsubscribe(socket: SessionSocket, room: ChatRoom): void {
    const subscriptions = this.subscriptionsBySocket.get(socket);
    subscriptions?.get(getSubscriberRoom(room))?.close();
    subscriptions?.delete(getSubscriberRoom(room));
  }

  /** Lists the subscriptions of this process's sockets. */
  listLocalSubscriptions(): ChatSubscription[] {
    return [...this.subscriptionsBySocket.values()].flatMap(subscriptions => [
      ...subscriptions.values(),
    ]);
  }

  private async recheckLocalAccess(scope: AccessScope): Promise<void> {
    const subscriptions = this.listLocalSubscriptions().filter(
      createScopeFilter(scope),
    );
    const groups = groupBy(subscriptions, ({ room }) =>
      getSubscriberRoom(room),
    );
    try {
      for (const members of groups.values()) {
        await this.checkAccess(members[0].room, members);
      }
    } catch (error) {
      // Their access is unknown. The clients reconnect and join again.
      subscriptions.forEach(({ socket }) => {
        socket.conn.close();
      });
      throw error;
    }
    if ('userIds' in scope && scope.shouldReload) {
      subscriptions.forEach(({ socket, room }) =>
        socket.emit('chat:reload', room),
      );
    }
  }

  private async checkAccess(
    room: ChatRoom,
    subscriptions: ChatSubscription[],
  ): Promise<void> {
    const checkNumber = ++this.checkCount;
    const rows = await this.accessRepository.listAccess(
      room,
      subscriptions.map(subscription => subscription.userId),
    );
    const accessByUserId = new Map(rows.map(row => [row.userId, row]));
    for (const subscription of subscriptions) {
      const access = accessByUserId.get(subscription.userId);
      subscription.applyAccess(access, checkNumber);
      if (subscription.status?.access === 'unavailable') {
        this.removeSubscription(subscription);
      }
    }
  }

  /** Leaves alone a newer subscription of the same socket to the same room. */
  private removeSubscription(subscription: ChatSubscription): void {
    const subscriptions = this.subscriptionsBySocket.get(subscription.socket);
    const key = getSubscriberRoom(subscription.room);
    if (subscriptions?.get(key) === subscription) {
      subscriptions.delete(key);
    }
  }
}

function createScopeFilter(
  scope: AccessScope,
): (subscription: ChatSubscription) => boolean {
  if ('userIds' in scope) {
    return ({ userId }) => scope.userIds.includes(userId);
  }
  const keys = new Set(scope.rooms.map(getSubscriberRoom));
  return ({ room }) => keys.has(getSubscriberRoom(room));
}
