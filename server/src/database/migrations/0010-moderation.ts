import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE report_target_type AS ENUM ('post', 'user', 'message', 'layer', 'event');
    CREATE TYPE report_reason AS ENUM ('spam', 'harassment', 'unsafe', 'other');
    CREATE TYPE report_state AS ENUM ('open', 'dismissed', 'actioned');

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_type report_target_type NOT NULL,
      target_id uuid NOT NULL,
      reason report_reason NOT NULL,
      note text,
      state report_state NOT NULL DEFAULT 'open',
      created_at timestamptz(3) NOT NULL
    );
    CREATE UNIQUE INDEX ON reports (target_id, target_type, reporter_id) WHERE state = 'open';
    CREATE INDEX ON reports (reporter_id);
  `.execute(database);
}
