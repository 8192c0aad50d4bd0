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
      -- True while a video is served as uploaded, until its H.264 rendition exists.
      needs_rendition boolean NOT NULL DEFAULT false,
      upload_duration_ms integer NOT NULL DEFAULT 0,
      -- Null once a post or an avatar has claimed the upload.
      expires_at timestamptz(3),
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON media (owner_id);
    CREATE INDEX ON media (expires_at) WHERE expires_at IS NOT NULL;

    ALTER TABLE users
      ADD avatar_media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL;
  `.execute(database);
}
