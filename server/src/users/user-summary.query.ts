import { type RawBuilder, sql } from 'kysely';

export interface UserSummaryRow {
  id: string;
  handle: string;
  displayName: string;
  avatarMediaId: string | null;
}

/** Selects the user whose id is in `userIdColumn`. The result is null when the column is null. */
export function selectUserSummary(
  userIdColumn: string,
): RawBuilder<UserSummaryRow> {
  return sql<UserSummaryRow>`(
    SELECT json_build_object(
      'id', summarized.id,
      'handle', summarized.handle,
      'displayName', summarized.display_name,
      'avatarMediaId', summarized.avatar_media_id
    )
    FROM users AS summarized
    WHERE summarized.id = ${sql.ref(userIdColumn)}
  )`;
}
