import { Injectable } from '@nestjs/common';

import type { Coordinate } from '../common/common.schemas.js';
import { type PageQuery, paginateByTime } from '../common/pagination.js';
import { Database } from '../database/database.js';
import {
  NEWEST_POSTS_FIRST,
  type PostRow,
  selectUnfilteredPosts,
  selectVisiblePosts,
} from '../posts/post.query.js';
import {
  isEventVisible,
  selectEventCutoff,
} from '../visibility/event-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { selectEventDistanceM, selectEventState } from './event-expressions.js';

export interface EventPostAttempt {
  eventId: string;
  userId: string;
  coordinate: Coordinate;
  /** The time at which the event must be ongoing. */
  fixAt: Date;
}

/** `streams` holds running streams and their replays; `posts` holds every other kind. */
export type EventPostCategory = 'posts' | 'streams';

@Injectable()
export class EventPostsRepository {
  constructor(private readonly database: Database) {}

  /** Locks the attendance, so that a concurrent ban waits for the post and then acts on it. */
  findEligibility({ eventId, userId, coordinate, fixAt }: EventPostAttempt) {
    return this.database.query
      .selectFrom('events')
      .select(builder => [
        selectEventState(fixAt).as('state'),
        selectEventDistanceM(coordinate).as('distanceM'),
        builder
          .selectFrom('attendances')
          .select('state')
          .where('eventId', '=', eventId)
          .where('userId', '=', userId)
          .forShare()
          .as('attendanceState'),
      ])
      .where('events.id', '=', eventId)
      .where(isEventVisible(userId))
      .executeTakeFirst();
  }

  listVisiblePosts(
    eventId: string,
    viewerId: string,
    category: EventPostCategory,
    query: PageQuery,
  ): Promise<PostRow[]> {
    const posts = selectVisiblePosts(this.database.query, viewerId)
      .innerJoin('events', 'events.id', 'posts.eventId')
      .where('events.id', '=', eventId)
      .where('posts.kind', category === 'streams' ? '=' : '<>', 'live')
      .where('posts.createdAt', '<=', selectEventCutoff(viewerId));
    return paginateByTime(posts, NEWEST_POSTS_FIRST, query).execute();
  }

  /** The caller must redact each row whose `isVisible` is false. */
  listModeratedPosts(eventId: string, organizerId: string, query: PageQuery) {
    const posts = selectUnfilteredPosts(this.database.query, organizerId)
      .select(isPostVisible(organizerId).as('isVisible'))
      .where('posts.eventId', '=', eventId)
      .where('posts.status', '=', 'active');
    return paginateByTime(posts, NEWEST_POSTS_FIRST, query).execute();
  }

  /** Returns the author's id, or undefined when the post is not in the event. */
  async detachPost(
    eventId: string,
    postId: string,
  ): Promise<string | undefined> {
    const row = await this.database.query
      .updateTable('posts')
      .set({ eventId: null })
      .where('id', '=', postId)
      .where('eventId', '=', eventId)
      .returning('authorId')
      .executeTakeFirst();
    return row?.authorId;
  }
}
