import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE follow_state AS ENUM ('pending', 'active');

    CREATE TABLE user_follows (
      follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      state follow_state NOT NULL,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (follower_id, followee_id),
      CHECK (follower_id <> followee_id)
    );
    CREATE INDEX ON user_follows (followee_id, state, created_at, follower_id);
    CREATE INDEX ON user_follows (follower_id, state, created_at, followee_id);

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);
    CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);

    CREATE TABLE saved_spots (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, post_id)
    );
    CREATE INDEX ON saved_spots (user_id, created_at, post_id);
    CREATE INDEX ON saved_spots (post_id);

    -- A trigger keeps posts.save_count right for cascading deletes too.
    CREATE FUNCTION update_save_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE posts
      SET save_count = save_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
      FROM (SELECT post_id, count(*) AS row_count FROM changed_saves GROUP BY post_id) AS changes
      WHERE posts.id = changes.post_id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER increment_save_counts AFTER INSERT ON saved_spots
      REFERENCING NEW TABLE AS changed_saves EXECUTE FUNCTION update_save_counts();
    CREATE TRIGGER decrement_save_counts AFTER DELETE ON saved_spots
      REFERENCING OLD TABLE AS changed_saves EXECUTE FUNCTION update_save_counts();

    CREATE TABLE privacy_zones (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      radius_m integer NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON privacy_zones (user_id);
  `.execute(database);
}
