import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE post_kind AS ENUM ('photo', 'voice', 'video', 'live');
    CREATE TYPE post_status AS ENUM ('active', 'removed');

    CREATE TABLE posts (
      id uuid PRIMARY KEY,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind post_kind NOT NULL,
      media_id uuid NOT NULL UNIQUE REFERENCES media,
      caption text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      accuracy_m double precision NOT NULL,
      fix_at timestamptz(3) NOT NULL,
      place_name text,
      place_id uuid REFERENCES places ON DELETE SET NULL,
      geohash text NOT NULL
        GENERATED ALWAYS AS (ST_GeoHash(ST_MakePoint(lng, lat), 10)) STORED,
      visibility visibility NOT NULL,
      event_id uuid REFERENCES events ON DELETE SET NULL,
      status post_status NOT NULL DEFAULT 'active',
      -- True while reports hide the post from everyone but its author.
      is_under_review boolean NOT NULL DEFAULT false,
      -- True from the start of a stream until its replay exists.
      is_live boolean NOT NULL DEFAULT false,
      editor_pick boolean NOT NULL DEFAULT false,
      save_count integer NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3),
      CONSTRAINT only_public_posts_are_picks
        CHECK (NOT editor_pick OR visibility = 'public')
    );
    CREATE INDEX ON posts (author_id, created_at, id);
    CREATE INDEX ON posts (event_id, created_at, id) WHERE event_id IS NOT NULL;
    CREATE INDEX ON posts (place_id, created_at, id) WHERE place_id IS NOT NULL;
    CREATE INDEX ON posts (created_at, id) WHERE editor_pick;

    -- Keeps a repeated upload from restoring a deleted post.
    CREATE TABLE deleted_posts (
      id uuid PRIMARY KEY,
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
    );
    CREATE INDEX ON deleted_posts (author_id);
  `.execute(database);
}
