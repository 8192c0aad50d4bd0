import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Database } from '../database/database.js';
import {
  isEventVisible,
  selectEventCutoff,
} from '../visibility/event-visibility.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { isNotBlocked } from '../visibility/relations.js';
import { IS_USER_ACTIVE } from '../visibility/user-visibility.js';
import type { ReportTarget, TargetType } from './report-target.js';

function isMessageVisible(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    NOT chat_messages.deleted
    AND ${isNotBlocked(viewerId, 'chatMessages.senderId')}
    AND (
      EXISTS (
        SELECT FROM events
        WHERE events.id = chat_messages.event_id
          AND ${isEventVisible(viewerId)}
          AND chat_messages.sent_at <= ${selectEventCutoff(viewerId)}
      )
      OR EXISTS (
        SELECT FROM posts WHERE posts.id = chat_messages.stream_id AND ${isPostVisible(viewerId)}
      )
    )
  )`;
}

interface TargetTable {
  table: string;
  ownerColumn: string;
  isVisible: (viewerId: string) => RawBuilder<boolean>;
}

const TARGET_TABLES: Record<TargetType, TargetTable> = {
  post: { table: 'posts', ownerColumn: 'authorId', isVisible: isPostVisible },
  // A profile opens despite a block, so a user can block first and report afterwards.
  user: { table: 'users', ownerColumn: 'id', isVisible: () => IS_USER_ACTIVE },
  message: {
    table: 'chatMessages',
    ownerColumn: 'senderId',
    isVisible: isMessageVisible,
  },
  layer: { table: 'layers', ownerColumn: 'ownerId', isVisible: isLayerVisible },
  event: {
    table: 'events',
    ownerColumn: 'organizerId',
    isVisible: isEventVisible,
  },
};

export interface LockedTarget {
  /** Null for an event whose organizer deleted their account. */
  ownerId: string | null;
  isVisible: boolean;
}

@Injectable()
export class TargetsRepository {
  constructor(private readonly database: Database) {}

  /** Locks the target's row until the transaction ends, which serializes reports and decisions on it. */
  async lockTarget(
    { targetType, targetId }: ReportTarget,
    viewerId: string,
  ): Promise<LockedTarget | undefined> {
    const { table, ownerColumn, isVisible } = TARGET_TABLES[targetType];
    const { rows } = await sql<LockedTarget>`
      SELECT ${sql.ref(ownerColumn)} AS owner_id, ${isVisible(viewerId)} AS is_visible
      FROM ${sql.table(table)} WHERE id = ${targetId} FOR NO KEY UPDATE
    `.execute(this.database.query);
    return rows[0];
  }

  async markPostRemoved(postId: string): Promise<void> {
    await this.database.query
      .updateTable('posts')
      .set({ status: 'removed', isUnderReview: false, editorPick: false })
      .where('id', '=', postId)
      .execute();
  }
}
