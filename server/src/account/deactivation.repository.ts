import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';

@Injectable()
export class DeactivationRepository {
  constructor(private readonly database: Database) {}

  async markSuspended(userId: string, suspendedAt: Date): Promise<void> {
    await this.database.query
      .updateTable('users')
      .set({ suspendedAt })
      .where('id', '=', userId)
      .execute();
  }

  async listSessionIds(userId: string): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', userId)
      .execute();
    return rows.map(row => row.id);
  }

  async deleteFollows(userId: string): Promise<void> {
    await this.database.query
      .deleteFrom('userFollows')
      .where(follow => follow.or({ followerId: userId, followeeId: userId }))
      .execute();
  }

  /** Returns the ids of the posts that were active. */
  async markPostsRemoved(userId: string): Promise<string[]> {
    const rows = await this.database.query
      .updateTable('posts')
      .set({ status: 'removed', editorPick: false })
      .where('authorId', '=', userId)
      .where('status', '=', 'active')
      .returning('id')
      .execute();
    return rows.map(row => row.id);
  }
}
