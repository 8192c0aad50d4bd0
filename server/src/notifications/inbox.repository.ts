import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { type PageQuery, paginateByTime } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { ROW_COUNT } from '../database/expressions.js';
import type { NotificationType } from '../database/tables.generated.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../users/user-summary.query.js';
import {
  IS_NOTIFICATION_VISIBLE,
  REMOVED_EVENT_SOURCE,
  VISIBLE_EVENT_SOURCE,
  VISIBLE_LAYER_SOURCE,
  VISIBLE_POST_SOURCE,
} from './notification-visibility.js';
import {
  MAX_UNREAD_COUNT,
  type Notification,
} from './notifications.schemas.js';

interface PostTargetRow {
  id: string;
  caption: string;
  isLive: boolean;
  mediaId: string;
  thumbhash: string | null;
}

export interface NotificationRow extends Pick<
  Notification,
  'layer' | 'event' | 'removedEvent'
> {
  id: string;
  type: NotificationType;
  actor: UserSummaryRow | null;
  post: PostTargetRow | null;
  isRead: boolean;
  createdAt: Date;
}

const NOTIFICATION_SELECTION = [
  'notifications.id',
  'notifications.type',
  'notifications.isRead',
  'notifications.createdAt',
  selectUserSummary('notifications.actorId').as('actor'),
  sql<PostTargetRow | null>`(
    SELECT json_build_object(
      'id', posts.id,
      'caption', posts.caption,
      'isLive', posts.is_live,
      'mediaId', posts.media_id,
      'thumbhash', (SELECT thumbhash FROM media WHERE media.id = posts.media_id)
    ) ${VISIBLE_POST_SOURCE}
  )`.as('post'),
  sql<Notification['layer']>`(
    SELECT json_build_object('id', layers.id, 'name', layers.name) ${VISIBLE_LAYER_SOURCE}
  )`.as('layer'),
  sql<Notification['event']>`(
    SELECT json_build_object('id', events.id, 'title', events.title) ${VISIBLE_EVENT_SOURCE}
  )`.as('event'),
  sql<Notification['removedEvent']>`(
    SELECT json_build_object('startAt', events.start_at, 'timeZone', events.time_zone)
    ${REMOVED_EVENT_SOURCE}
  )`.as('removedEvent'),
] as const;

const NEWEST_FIRST = {
  timeColumn: 'notifications.createdAt',
  idColumn: 'notifications.id',
  direction: 'desc',
} as const;

/** Reads a user's notifications, under the visibility and blocks that hold now. */
@Injectable()
export class InboxRepository {
  constructor(private readonly database: Database) {}

  listNotifications(
    userId: string,
    page: PageQuery,
  ): Promise<NotificationRow[]> {
    const query = this.selectVisible(userId).select(NOTIFICATION_SELECTION);
    return paginateByTime(query, NEWEST_FIRST, page).execute();
  }

  /** Lists the unread notifications since an installation registered that it has not displayed. */
  listUndisplayed(
    userId: string,
    sessionId: string,
    page: PageQuery,
  ): Promise<NotificationRow[]> {
    const query = this.selectUnread(userId)
      .select(NOTIFICATION_SELECTION)
      .where(
        sql<boolean>`notifications.created_at >= (
          SELECT registered_at FROM installations WHERE session_id = ${sessionId}
        ) AND NOT EXISTS (
          SELECT FROM displayed_notifications
          WHERE notification_id = notifications.id AND session_id = ${sessionId}
        )`,
      );
    return paginateByTime(
      query,
      { ...NEWEST_FIRST, direction: 'asc' },
      page,
    ).execute();
  }

  async countUnread(userId: string): Promise<number> {
    const unread = this.selectUnread(userId)
      .select('id')
      .limit(MAX_UNREAD_COUNT);
    const { count } = await this.database.query
      .selectFrom(unread.as('unread'))
      .select(ROW_COUNT.as('count'))
      .executeTakeFirstOrThrow();
    return count;
  }

  async markRead(userId: string, newestId: string): Promise<void> {
    await this.database.query
      .updateTable('notifications')
      .set({ isRead: true })
      .where('recipientId', '=', userId)
      .where(sql<boolean>`NOT is_read`)
      .where(
        sql<boolean>`(created_at, id) <= (
          SELECT newest.created_at, newest.id FROM notifications AS newest
          WHERE newest.id = ${newestId} AND newest.recipient_id = ${userId}
        )`,
      )
      .execute();
  }

  private selectVisible(userId: string) {
    return this.database.query
      .selectFrom('notifications')
      .where('notifications.recipientId', '=', userId)
      .where(IS_NOTIFICATION_VISIBLE);
  }

  private selectUnread(userId: string) {
    return this.selectVisible(userId).where(
      sql<boolean>`NOT notifications.is_read`,
    );
  }
}
