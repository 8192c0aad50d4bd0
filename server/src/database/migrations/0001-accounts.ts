import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS postgis;
    CREATE EXTENSION IF NOT EXISTS pg_trgm;
    CREATE EXTENSION IF NOT EXISTS unaccent;

    -- The form in which text is searched. unaccent alone is not immutable, so it cannot be indexed.
    CREATE FUNCTION fold_text(value text) RETURNS text
      LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN lower(public.unaccent('public.unaccent', value));

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      -- Null until the user finishes signing up.
      handle text UNIQUE,
      display_name text NOT NULL DEFAULT '',
      bio text NOT NULL DEFAULT '',
      is_editor boolean NOT NULL DEFAULT false,
      approves_followers boolean NOT NULL DEFAULT false,
      -- Every word follows a space, so that a search can match the start of any word.
      search_text text GENERATED ALWAYS AS (' ' || handle || ' ' || display_name) STORED,
      -- Set by a suspension and by a deletion request.
      suspended_at timestamptz(3),
      -- Set from the deletion request until the row is erased.
      deletion_requested_at timestamptz(3),
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON users USING gin (fold_text(search_text) gin_trgm_ops);
    CREATE INDEX ON users (handle COLLATE "C");
    CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash bytea NOT NULL UNIQUE,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

    CREATE TABLE email_codes (
      email text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );

    -- Unlogged: every request writes here, and a crash may safely reset the counters.
    CREATE UNLOGGED TABLE rate_limit_windows (
      key text PRIMARY KEY,
      hit_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `.execute(database);
}
