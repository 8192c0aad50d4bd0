import { Injectable } from '@nestjs/common';

import {
  type DomainEventMap,
  OnDomainEvent,
} from '../domain-events/domain-events.js';
import { ChatSubscriptionsService } from './chat-subscriptions.service.js';

/** Applies every change of access to the sockets that are already in a room. */
@Injectable()
export class ChatAccessListener {
  constructor(private readonly subscriptions: ChatSubscriptionsService) {}

  @OnDomainEvent('attendance.changed')
  recheckAttendee({ userId }: { userId: string }): Promise<void> {
    return this.subscriptions.recheckAccess({ userIds: [userId] });
  }

  @OnDomainEvent('follow.removed')
  recheckFollower({ followerId }: { followerId: string }): Promise<void> {
    return this.subscriptions.recheckAccess({ userIds: [followerId] });
  }

  /** A block also changes which earlier messages each of the two users may see. */
  @OnDomainEvent('block.created')
  @OnDomainEvent('block.removed')
  recheckBlockedPair({
    blockerId,
    blockedId,
  }: DomainEventMap['block.created']): Promise<void> {
    return this.subscriptions.recheckAccess({
      userIds: [blockerId, blockedId],
      shouldReload: true,
    });
  }

  @OnDomainEvent('event.changed')
  recheckEvent({ eventId }: { eventId: string }): Promise<void> {
    return this.subscriptions.recheckAccess({
      rooms: [{ roomType: 'event', roomId: eventId }],
    });
  }

  @OnDomainEvent('posts.audienceChanged')
  @OnDomainEvent('posts.deleting')
  recheckStreams({ postIds }: { postIds: string[] }): Promise<void> {
    return this.subscriptions.recheckAccess({
      rooms: postIds.map(roomId => ({ roomType: 'stream', roomId })),
    });
  }
}
