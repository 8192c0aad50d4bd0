import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE stream_state AS ENUM ('starting', 'live', 'ended', 'failed');

    -- A stream shares its id with its post, which holds the audience, pin and event.
    CREATE TABLE live_streams (
      id uuid PRIMARY KEY,
      host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- Null for a failed stream, which leaves no post.
      post_id uuid UNIQUE REFERENCES posts ON DELETE SET NULL,
      state stream_state NOT NULL,
      segment_count integer NOT NULL DEFAULT 0,
      started_at timestamptz(3) NOT NULL,
      ended_at timestamptz(3)
    );
    CREATE INDEX ON live_streams (host_id);
  `.execute(database);
}
