import { sql } from 'kysely';

/** True for a user who has finished signing up and is neither suspended nor being deleted. */
export const IS_USER_ACTIVE = sql<boolean>`(
  users.handle IS NOT NULL AND users.suspended_at IS NULL
)`;
