import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../database/database.js';
import { ROW_COUNT } from '../../database/expressions.js';
import { isPostVisible } from '../../visibility/post-visibility.js';
import { isNotBlocked } from '../../visibility/relations.js';
import { selectPeople } from '../person.query.js';

export type ProfileKey = { id: string } | { handle: string };

/** Counts the active follows with `users.id` in `ownColumn`, leaving out the viewer's blocks. */
function countFollows(
  ownColumn: string,
  otherColumn: string,
  viewerId: string,
) {
  return sql<number>`(
    SELECT ${ROW_COUNT} FROM user_follows
    WHERE ${sql.ref(ownColumn)} = users.id
      AND user_follows.state = 'active'
      AND ${isNotBlocked(viewerId, otherColumn)}
  )`;
}

@Injectable()
export class ProfilesRepository {
  constructor(private readonly database: Database) {}

  findProfileHeader(key: ProfileKey, viewerId: string) {
    return selectPeople(this.database.query, viewerId)
      .select([
        isNotBlocked(viewerId, 'users.id').as('isOpen'),
        sql<boolean>`EXISTS (
          SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = users.id
        )`.as('isBlockedByViewer'),
      ])
      .where(user => user.and(key))
      .executeTakeFirst();
  }

  findProfileContent(userId: string, viewerId: string) {
    const follower = 'userFollows.followerId';
    const followee = 'userFollows.followeeId';
    const incomingRequests = sql`user_follows WHERE followee_id = ${viewerId} AND state = 'pending'`;
    return this.database.query
      .selectFrom('users')
      .select([
        'bio',
        'approvesFollowers',
        sql<number>`(
          SELECT ${ROW_COUNT} FROM posts
          WHERE posts.author_id = users.id AND ${isPostVisible(viewerId)}
        )`.as('postCount'),
        countFollows(followee, follower, viewerId).as('followerCount'),
        countFollows(follower, followee, viewerId).as('followingCount'),
        sql<boolean>`EXISTS (
          SELECT FROM ${incomingRequests} AND follower_id = users.id
        )`.as('hasRequestedToFollowViewer'),
        sql<number>`(
          SELECT ${ROW_COUNT} FROM ${incomingRequests} AND followee_id = users.id
        )`.as('followRequestCount'),
      ])
      .where('id', '=', userId)
      .executeTakeFirst();
  }
}
