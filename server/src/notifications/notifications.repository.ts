import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Database } from '../database/database.js';
import type { NotificationType } from '../database/tables.generated.js';
import { IS_NOTIFICATION_VISIBLE } from './notification-visibility.js';

export interface NotificationContent {
  type: NotificationType;
  actorId?: string | null;
  postId?: string | null;
  layerId?: string | null;
  eventId?: string | null;
}

/** Creates notifications. Each method runs one statement and returns the ids of the users notified. */
@Injectable()
export class NotificationsRepository {
  constructor(private readonly database: Database) {}

  insertForUsers(
    userIds: readonly string[],
    content: NotificationContent,
    now: Date,
  ): Promise<string[]> {
    const recipientIds = sql`SELECT unnest(${userIds}::uuid[])`;
    return this.insertNotifications(recipientIds, content, now);
  }

  insertForFollowers(
    followeeId: string,
    content: NotificationContent,
    now: Date,
  ): Promise<string[]> {
    const recipientIds = sql`
      SELECT follower_id FROM user_follows
      WHERE followee_id = ${followeeId} AND state = 'active'`;
    return this.insertNotifications(recipientIds, content, now);
  }

  async deleteNotificationsBefore(time: Date): Promise<void> {
    await this.database.query
      .deleteFrom('notifications')
      .where('createdAt', '<', time)
      .execute();
  }

  private async insertNotifications(
    recipientIds: RawBuilder<unknown>,
    content: NotificationContent,
    now: Date,
  ): Promise<string[]> {
    const { rows } = await sql<{ recipientId: string }>`
      INSERT INTO notifications
        (recipient_id, type, actor_id, post_id, layer_id, event_id, created_at)
      SELECT * FROM (
        SELECT
          users.id AS recipient_id,
          ${content.type}::notification_type AS type,
          ${content.actorId ?? null}::uuid AS actor_id,
          ${content.postId ?? null}::uuid AS post_id,
          ${content.layerId ?? null}::uuid AS layer_id,
          ${content.eventId ?? null}::uuid AS event_id,
          ${now}::timestamptz AS created_at
        FROM users WHERE users.id IN (${recipientIds})
      ) AS notifications
      WHERE notifications.recipient_id IS DISTINCT FROM notifications.actor_id
        AND ${IS_NOTIFICATION_VISIBLE}
        AND NOT EXISTS (
          SELECT FROM muted_notification_types AS muted
          WHERE muted.user_id = notifications.recipient_id AND muted.type = notifications.type
        )
      ON CONFLICT DO NOTHING
      RETURNING recipient_id
    `.execute(this.database.query);
    return rows.map(row => row.recipientId);
  }
}
