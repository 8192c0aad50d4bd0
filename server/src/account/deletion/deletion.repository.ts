import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Database } from '../../database/database.js';
import { ROW_COUNT } from '../../database/expressions.js';
import { isEventOpen } from '../../events/event-expressions.js';
import { IS_USER_ACTIVE } from '../../visibility/user-visibility.js';
import type { DeletionSummary } from './deletion.schemas.js';

const HAS_CO_MODERATOR = sql`EXISTS (
  SELECT FROM layer_moderators JOIN users ON users.id = user_id
  WHERE layer_id = layers.id AND role = 'co' AND state = 'active' AND ${IS_USER_ACTIVE}
)`;

function countRows(table: string, condition: RawBuilder<unknown>) {
  return sql<number>`(SELECT ${ROW_COUNT} FROM ${sql.table(table)} WHERE ${condition})`;
}

function hashUserId(userId: string) {
  return sql<Buffer>`sha256(uuid_send(${userId}::uuid))`;
}

@Injectable()
export class DeletionRepository {
  constructor(private readonly database: Database) {}

  getSummary(userId: string, now: Date): Promise<DeletionSummary> {
    return this.database.query
      .selectNoFrom([
        countRows('posts', sql`author_id = ${userId} AND status = 'active'`).as(
          'postCount',
        ),
        countRows(
          'chatMessages',
          sql`sender_id = ${userId} AND NOT deleted`,
        ).as('messageCount'),
        countRows(
          'userFollows',
          sql`followee_id = ${userId} AND state = 'active'`,
        ).as('followerCount'),
        countRows(
          'userFollows',
          sql`follower_id = ${userId} AND state = 'active'`,
        ).as('followingCount'),
        countRows('savedSpots', sql`user_id = ${userId}`).as('savedSpotCount'),
        countRows(
          'layers',
          sql`owner_id = ${userId} AND NOT ${HAS_CO_MODERATOR}`,
        ).as('deletedLayerCount'),
        countRows(
          'layers',
          sql`owner_id = ${userId} AND ${HAS_CO_MODERATOR}`,
        ).as('transferredLayerCount'),
        countRows(
          'events',
          sql`organizer_id = ${userId} AND removed_at IS NULL AND ${isEventOpen(now)}`,
        ).as('openEventCount'),
      ])
      .executeTakeFirstOrThrow();
  }

  async insertTombstone(userId: string): Promise<void> {
    await this.database.query
      .insertInto('deletedAccounts')
      .values({ userIdHash: hashUserId(userId) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async hasTombstone(userId: string): Promise<boolean> {
    const row = await this.database.query
      .selectFrom('deletedAccounts')
      .select('userIdHash')
      .where('userIdHash', '=', hashUserId(userId))
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Also releases the address, so that its owner can sign up again before the erasure ends. */
  async markForDeletion(
    userId: string,
    deletionRequestedAt: Date,
  ): Promise<void> {
    await this.database.query
      .deleteFrom('emailCodes')
      .using('users')
      .whereRef('emailCodes.email', '=', 'users.email')
      .where('users.id', '=', userId)
      .execute();
    await this.database.query
      .updateTable('users')
      .set({ deletionRequestedAt, email: `${userId}@deleted.invalid` })
      .where('id', '=', userId)
      .execute();
  }

  /** Returns a user who awaits erasure and whom no other process is erasing. */
  async lockNextMarkedUserId(): Promise<string | undefined> {
    const row = await this.database.query
      .selectFrom('users')
      .select('id')
      .where('deletionRequestedAt', 'is not', null)
      .orderBy('deletionRequestedAt')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    return row?.id;
  }

  async listPostIds(userId: string, limit: number): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('posts')
      .select('id')
      .where('authorId', '=', userId)
      .limit(limit)
      .execute();
    return rows.map(row => row.id);
  }

  /** Returns the number of deleted rows. */
  async deleteSaves(userId: string, limit: number): Promise<number> {
    const batch = this.database.query
      .selectFrom('savedSpots')
      .select('postId')
      .where('userId', '=', userId)
      .limit(limit);
    const { numDeletedRows } = await this.database.query
      .deleteFrom('savedSpots')
      .where('userId', '=', userId)
      .where('postId', 'in', batch)
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  }

  async deleteUser(userId: string): Promise<void> {
    await this.database.query
      .deleteFrom('users')
      .where('id', '=', userId)
      .execute();
  }
}
