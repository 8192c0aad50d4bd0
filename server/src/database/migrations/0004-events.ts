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
      -- Signed into the invite link. Incrementing it revokes the link.
      invite_version integer NOT NULL DEFAULT 1,
      -- The number of joined attendees, maintained by update_attendee_count.
      attendee_count integer NOT NULL DEFAULT 0,
      cancelled_at timestamptz(3),
      -- Set when an editor removes the event or suspends its organizer.
      removed_at timestamptz(3),
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON events (organizer_id);
    CREATE INDEX ON events USING gist (ST_Point(lng, lat, 4326));
    CREATE INDEX ON events USING gist (geography(ST_Point(lng, lat, 4326)));
    CREATE INDEX ON events (coalesce(end_at, 'infinity')) WHERE cancelled_at IS NULL;

    CREATE TABLE attendances (
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      state attendance_state NOT NULL,
      joined_at timestamptz(3) NOT NULL,
      banned_at timestamptz(3),
      -- The events row at banned_at: what a private event shows to a banned attendee.
      event_snapshot jsonb,
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX ON attendances (user_id, state);
    CREATE INDEX ON attendances (event_id, state, joined_at, user_id);

    CREATE FUNCTION update_attendee_count() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      delta integer :=
        (NEW.state IS NOT DISTINCT FROM 'joined')::integer
        - (OLD.state IS NOT DISTINCT FROM 'joined')::integer;
    BEGIN
      UPDATE events SET attendee_count = attendee_count + delta
      WHERE id = coalesce(NEW.event_id, OLD.event_id) AND delta <> 0;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_attendee_count
      AFTER INSERT OR UPDATE OF state OR DELETE ON attendances
      FOR EACH ROW EXECUTE FUNCTION update_attendee_count();

    -- Users who opened the current invite link. Revoking the link deletes the rows.
    CREATE TABLE event_invitees (
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX ON event_invitees (user_id);
  `.execute(database);
}
