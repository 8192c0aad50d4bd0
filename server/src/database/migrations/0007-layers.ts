import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE layer_type AS ENUM ('thematic', 'regional');
    CREATE TYPE approval_mode AS ENUM ('auto', 'manual');
    CREATE TYPE moderator_role AS ENUM ('owner', 'co');
    CREATE TYPE moderator_state AS ENUM ('invited', 'active');
    CREATE TYPE submission_state AS ENUM ('pending', 'approved', 'rejected', 'removed');

    CREATE TABLE layers (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      type layer_type NOT NULL,
      theme text NOT NULL,
      rules text NOT NULL DEFAULT '',
      approval_mode approval_mode NOT NULL,
      boundary geometry(MultiPolygon, 4326),
      created_at timestamptz(3) NOT NULL,
      CHECK ((type = 'regional') = (boundary IS NOT NULL))
    );
    CREATE INDEX ON layers (owner_id);
    CREATE INDEX ON layers USING gist (boundary);

    CREATE TABLE layer_moderators (
      layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      role moderator_role NOT NULL,
      state moderator_state NOT NULL,
      -- When the row entered its current state.
      since timestamptz(3) NOT NULL,
      PRIMARY KEY (layer_id, user_id)
    );
    CREATE INDEX ON layer_moderators (user_id);

    CREATE TABLE layer_submissions (
      layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      submitter_id uuid REFERENCES users ON DELETE SET NULL,
      state submission_state NOT NULL,
      decided_by uuid REFERENCES users ON DELETE SET NULL,
      decided_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (layer_id, post_id)
    );
    CREATE INDEX ON layer_submissions (layer_id, state, created_at, post_id);
    CREATE INDEX ON layer_submissions (post_id);
    CREATE INDEX ON layer_submissions (submitter_id);
    CREATE INDEX ON layer_submissions (decided_by);

    CREATE TABLE layer_follows (
      follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (follower_id, layer_id)
    );
    CREATE INDEX ON layer_follows (layer_id);
  `.execute(database);
}
