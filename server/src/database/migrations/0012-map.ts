import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE posts SET (autovacuum_vacuum_insert_scale_factor = 0.01);
  `.execute(database);
}
