import { type InferResult, type Kysely, sql } from 'kysely';

import type { DB } from '../database/tables.generated.js';
import { IS_USER_ACTIVE } from '../visibility/user-visibility.js';
import type { FollowState } from './people.schemas.js';

/** The base of every people list. It does not apply blocks. */
export function selectPeople(query: Kysely<DB>, viewerId: string) {
  return query
    .selectFrom('users')
    .select([
      'users.id',
      'users.handle',
      'users.displayName',
      'users.avatarMediaId',
      sql<FollowState>`coalesce((
        SELECT outgoing.state::text FROM user_follows AS outgoing
        WHERE outgoing.follower_id = ${viewerId} AND outgoing.followee_id = users.id
      ), 'none')`.as('followState'),
      sql<boolean>`EXISTS (
        SELECT FROM user_follows AS incoming
        WHERE incoming.follower_id = users.id
          AND incoming.followee_id = ${viewerId}
          AND incoming.state = 'active'
      )`.as('followsViewer'),
    ])
    .where(IS_USER_ACTIVE)
    .$narrowType<{ handle: string }>();
}

export type PersonRow = InferResult<ReturnType<typeof selectPeople>>[number];
