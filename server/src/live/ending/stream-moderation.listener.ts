import { Injectable } from '@nestjs/common';

import {
  type DomainEventMap,
  OnDomainEvent,
} from '../../domain-events/domain-events.js';
import { StreamsRepository } from '../streams.repository.js';
import { StreamEndingService } from './stream-ending.service.js';

/** Applies moderation and deletion to streams, in the transaction that causes them. */
@Injectable()
export class StreamModerationListener {
  constructor(
    private readonly ending: StreamEndingService,
    private readonly streams: StreamsRepository,
  ) {}

  @OnDomainEvent('posts.audienceChanged')
  async endRemovedStreams({
    postIds: ids,
  }: DomainEventMap['posts.audienceChanged']): Promise<void> {
    await this.ending.endStreams({ ids, isPostRemoved: true }, 'editor');
    await this.ending.endStreams(
      { ids, isDetachedFromEvent: true },
      'organizer',
    );
  }

  @OnDomainEvent('attendance.changed')
  async endExpelledAttendeeStreams({
    eventId,
    userId,
    state,
  }: DomainEventMap['attendance.changed']): Promise<void> {
    if (state === 'banned' || state === 'removed') {
      await this.ending.endStreams({ eventId, hostId: userId }, 'organizer');
    }
  }

  @OnDomainEvent('account.suspended')
  endSuspendedHostStreams({
    userId,
  }: DomainEventMap['account.suspended']): Promise<void> {
    return this.ending.endStreams({ hostId: userId }, 'editor');
  }

  /** Deleting an account deletes its posts, and so arrives here too. */
  @OnDomainEvent('posts.deleting')
  deleteStreams({ postIds }: DomainEventMap['posts.deleting']): Promise<void> {
    return this.streams.deleteStreamsOfPosts(postIds);
  }
}
