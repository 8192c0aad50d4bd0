import { type Kysely, sql } from 'kysely';

/** A suspension deletes the account's Layer follows. Release 1.0 kept them, and counted them. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DELETE FROM layer_follows
    WHERE follower_id IN (SELECT id FROM users WHERE suspended_at IS NOT NULL);
  `.execute(database);
}
