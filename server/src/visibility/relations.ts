import { type Expression, type RawBuilder, sql } from 'kysely';

/** A user's id, or a column that holds one (`sql.ref`), to test many viewers in one query. */
export type UserRef = string | Expression<unknown>;

/** A viewer who follows, blocks and owns nothing, and so sees public content only. */
export const ANONYMOUS_VIEWER_ID = '00000000-0000-0000-0000-000000000000';

/** True when neither `viewer` nor the user in `userIdColumn` blocks the other. */
export function isNotBlocked(
  viewer: UserRef,
  userIdColumn: string,
): RawBuilder<boolean> {
  const user = sql.ref(userIdColumn);
  return sql<boolean>`(
    NOT EXISTS (SELECT FROM blocks AS outgoing WHERE outgoing.blocker_id = ${viewer} AND outgoing.blocked_id = ${user})
    AND NOT EXISTS (SELECT FROM blocks AS incoming WHERE incoming.blocked_id = ${viewer} AND incoming.blocker_id = ${user})
  )`;
}

/** True when `viewer` is an approved follower of the user in `userIdColumn`. */
export function isFollowing(
  viewer: UserRef,
  userIdColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`EXISTS (
    SELECT FROM user_follows AS viewer_follows
    WHERE viewer_follows.follower_id = ${viewer}
      AND viewer_follows.followee_id = ${sql.ref(userIdColumn)}
      AND viewer_follows.state = 'active'
  )`;
}

/** Selects each user who blocks `viewerId` or whom `viewerId` blocks, once. */
export function selectBlockedUserIds(viewerId: string): RawBuilder<string> {
  return sql<string>`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}`;
}
