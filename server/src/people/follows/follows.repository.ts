import { Injectable } from '@nestjs/common';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { FollowState } from '../../database/tables.generated.js';
import { isNotBlocked } from '../../visibility/relations.js';
import { selectPeople } from '../person.query.js';

export interface FollowKey {
  followerId: string;
  followeeId: string;
}

/** Each list of one user: the column that holds that user, and the column of the listed people. */
const FOLLOW_LISTS = {
  followers: { own: 'followeeId', listed: 'followerId', state: 'active' },
  following: { own: 'followerId', listed: 'followeeId', state: 'active' },
  requests: { own: 'followeeId', listed: 'followerId', state: 'pending' },
} as const;

export type FollowListName = keyof typeof FOLLOW_LISTS;

@Injectable()
export class FollowsRepository {
  constructor(private readonly database: Database) {}

  async findFollowState(key: FollowKey): Promise<FollowState | undefined> {
    const row = await this.database.query
      .selectFrom('userFollows')
      .select('state')
      .where(follow => follow.and({ ...key }))
      .executeTakeFirst();
    return row?.state;
  }

  async insertFollow(
    key: FollowKey,
    state: FollowState,
    createdAt: Date,
  ): Promise<void> {
    await this.database.query
      .insertInto('userFollows')
      .values({ ...key, state, createdAt })
      .execute();
  }

  /** Activates the pending follows that match `filter`, and returns their followers' ids. */
  async activateFollows(
    filter: FollowKey | { followeeId: string },
    createdAt: Date,
  ): Promise<string[]> {
    const rows = await this.database.query
      .updateTable('userFollows')
      .set({ state: 'active', createdAt })
      .where(follow => follow.and({ ...filter, state: 'pending' }))
      .returning('followerId')
      .execute();
    return rows.map(row => row.followerId);
  }

  /** Returns the state that the follow had, or undefined when nothing matched. */
  async deleteFollow(
    filter: FollowKey & { state?: FollowState },
  ): Promise<FollowState | undefined> {
    const row = await this.database.query
      .deleteFrom('userFollows')
      .where(follow => follow.and({ ...filter }))
      .returning('state')
      .executeTakeFirst();
    return row?.state;
  }

  listPeople(
    listName: FollowListName,
    userId: string,
    viewerId: string,
    page: PageQuery,
  ) {
    const { own, listed, state } = FOLLOW_LISTS[listName];
    const listedColumn = `userFollows.${listed}` as const;
    const people = selectPeople(this.database.query, viewerId)
      .innerJoin('userFollows', listedColumn, 'users.id')
      .select('userFollows.createdAt as relatedAt')
      .where(`userFollows.${own}`, '=', userId)
      .where('userFollows.state', '=', state)
      .where(isNotBlocked(viewerId, 'users.id'));
    return paginateByTime(
      people,
      {
        timeColumn: 'userFollows.createdAt',
        idColumn: listedColumn,
        direction: 'desc',
      },
      page,
    ).execute();
  }
}
