import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE visibility AS ENUM ('public', 'followers', 'private');
    CREATE TYPE attendance_state AS ENUM ('joined', 'left', 'removed', 'banned');

    CREATE TABLE events (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      -- Null after the organizer deletes their account.
      organizer_id uuid REFERENCES users ON DELETE SET NULL,
      title text NOT NULL,
      description text NOT NULL DEFAULT '',
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      place_name text NOT NULL,
      time_zone text NOT NULL,
      start_at timestamptz(3) NOT NULL,
      end_at timestamptz(3),
      rules text NOT NULL DEFAULT '',
      visibility visibility NOT NULL,
      slow_mode_sec integer NOT NULL DEFAULT 0,
      cancelled_at timestamptz(3),
      -- Set when an editor removes the event.
      removed_at timestamptz(3),
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON events (organizer_id);

    CREATE TABLE attendances (
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      state attendance_state NOT NULL,
      joined_at timestamptz(3) NOT NULL,
      banned_at timestamptz(3),
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX ON attendances (user_id);

    -- Users who opened the current invite link. Revoking the link deletes the rows.
    CREATE TABLE event_invitees (
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX ON event_invitees (user_id);
  `.execute(database);
}
