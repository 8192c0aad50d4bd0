import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE media_kind AS ENUM ('photo', 'voice', 'video');

    CREATE TABLE media (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind media_kind NOT NULL,
      width integer,
      height integer,
      duration_sec double precision,
      -- Null when the media has no thumbnail.
      thumbhash text,
      waveform smallint[],
      upload_duration_ms integer NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON media (owner_id);

    ALTER TABLE users
      ADD avatar_media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL;
  `.execute(database);
}
