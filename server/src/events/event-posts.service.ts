import { Injectable } from '@nestjs/common';

import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { LIMITS } from '../config/limits.js';
import { Database } from '../database/database.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PostMapper } from '../posts/post.mapper.js';
import type { Post } from '../posts/posts.schemas.js';
import { EventAccess } from './event-access.js';
import { assertEventState, createBannedError } from './event-errors.js';
import {
  type EventPostAttempt,
  type EventPostCategory,
  EventPostsRepository,
} from './event-posts.repository.js';
import type { ModeratedEventPost } from './event-posts.schemas.js';

@Injectable()
export class EventPostsService {
  constructor(
    private readonly repository: EventPostsRepository,
    private readonly access: EventAccess,
    private readonly postMapper: PostMapper,
    private readonly notifications: NotificationsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
  ) {}

  /** Call it in the transaction that inserts the post. */
  async assertCanPost(attempt: EventPostAttempt): Promise<void> {
    const { eventId, userId } = attempt;
    const eligibility = await this.repository.findEligibility(attempt);
    if (!eligibility) {
      throw new ApiError('event_not_found', `Event ${eventId} was not found`);
    }
    const { attendanceState, state, distanceM } = eligibility;
    if (attendanceState === 'banned') {
      throw createBannedError(eventId, userId);
    }
    if (attendanceState !== 'joined') {
      throw new ApiError(
        'event_not_joined',
        `User ${userId} has not joined event ${eventId}`,
      );
    }
    assertEventState({ id: eventId, state }, 'ongoing');
    if (distanceM > LIMITS.eventPostRadiusM) {
      throw new ApiError(
        'event_too_far',
        `fix is ${Math.ceil(distanceM)} m from event ${eventId}; the maximum is ${LIMITS.eventPostRadiusM}`,
      );
    }
  }

  async listPosts(
    eventId: string,
    viewerId: string,
    category: EventPostCategory,
    query: PageQuery,
  ): Promise<Page<Post>> {
    await this.access.getVisibleEvent(eventId, viewerId);
    const rows = await this.repository.listVisiblePosts(
      eventId,
      viewerId,
      category,
      query,
    );
    return this.postMapper.toPostPage(rows, query.limit, viewerId);
  }

  async listModeratedPosts(
    eventId: string,
    organizerId: string,
    query: PageQuery,
  ): Promise<Page<ModeratedEventPost>> {
    await this.access.getOrganizedEvent(eventId, organizerId);
    const rows = await this.repository.listModeratedPosts(
      eventId,
      organizerId,
      query,
    );
    return buildPage(
      rows,
      query.limit,
      row => [row.createdAt, row.id],
      ({ isVisible, ...row }) => {
        const post = this.postMapper.toPost(row, organizerId);
        const { id, author, createdAt } = post;
        return { id, author, createdAt, post: isVisible ? post : null };
      },
    );
  }

  /** Removes a post or stream from the event only: it stays on the map and its author's profile. */
  removePost(
    eventId: string,
    organizerId: string,
    postId: string,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.access.getOrganizedEvent(eventId, organizerId);
      const authorId = await this.repository.detachPost(eventId, postId);
      if (!authorId) {
        throw createNotFoundError('Post', postId);
      }
      await this.domainEvents.publish('posts.audienceChanged', {
        postIds: [postId],
      });
      await this.notifications.notify({
        type: 'event_post_removed',
        recipientIds: [authorId],
        actorId: organizerId,
        eventId,
        postId,
      });
    });
  }
}
