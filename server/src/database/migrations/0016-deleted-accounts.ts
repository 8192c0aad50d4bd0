import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The SHA-256 of each deleted user's id. It distinguishes a deletion from an id that this database never had.
    CREATE TABLE deleted_accounts (user_id_hash bytea PRIMARY KEY);
  `.execute(database);
}
