import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import type { Session } from '../auth/session.js';
import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import type { NotificationType } from '../database/tables.generated.js';

/** Which types a user receives, and which installations display them. */
@Injectable()
export class NotificationSettingsRepository {
  constructor(private readonly database: Database) {}

  async listMutedTypes(userId: string): Promise<NotificationType[]> {
    const rows = await this.database.query
      .selectFrom('mutedNotificationTypes')
      .select('type')
      .where('userId', '=', userId)
      .orderBy('type')
      .execute();
    return rows.map(row => row.type);
  }

  async muteTypes(userId: string, types: NotificationType[]): Promise<void> {
    await this.database.query
      .insertInto('mutedNotificationTypes')
      .values(types.map(type => ({ userId, type })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async unmuteTypes(userId: string, types: NotificationType[]): Promise<void> {
    await this.database.query
      .deleteFrom('mutedNotificationTypes')
      .where('userId', '=', userId)
      .where('type', 'in', types)
      .execute();
  }

  /** Registering again keeps `registeredAt`, so that the installation gets what it missed. */
  async upsertInstallation(
    sessionId: string,
    token: string,
    registeredAt: Date,
  ): Promise<void> {
    await this.database.query
      .insertInto('installations')
      .values({ sessionId, token, registeredAt })
      .onConflict(conflict =>
        conflict.column('sessionId').doUpdateSet({ token }),
      )
      .execute();
  }

  async insertDisplayReceipts(
    session: Session,
    notificationIds: string[],
  ): Promise<void> {
    await sql`
      INSERT INTO displayed_notifications (notification_id, session_id)
      SELECT notifications.id, installations.session_id
      FROM notifications, installations
      WHERE ${isAnyUuid('notifications.id', notificationIds)}
        AND notifications.recipient_id = ${session.userId}
        AND installations.session_id = ${session.id}
      ON CONFLICT DO NOTHING
    `.execute(this.database.query);
  }
}
