import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TYPE notification_type ADD VALUE 'layer_removed';
    ALTER TYPE notification_type ADD VALUE 'submission_cancelled';
  `.execute(database);
}
