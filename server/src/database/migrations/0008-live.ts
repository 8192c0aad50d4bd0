import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE stream_state AS ENUM ('starting', 'live', 'ended', 'failed');
    CREATE TYPE stream_end_reason AS ENUM
      ('host', 'timeout', 'duration_limit', 'organizer', 'editor');
    CREATE TYPE segment_state AS ENUM ('held', 'refused', 'appended');

    -- A stream shares its id with its post, which holds the audience, pin and event.
    CREATE TABLE live_streams (
      id uuid PRIMARY KEY,
      host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- Null for a failed stream, which leaves no post.
      post_id uuid UNIQUE REFERENCES posts ON DELETE SET NULL,
      -- The event at the start. It differs from the post's once the organizer removes the stream.
      event_id uuid REFERENCES events ON DELETE SET NULL,
      state stream_state NOT NULL,
      end_reason stream_end_reason,
      viewer_count integer NOT NULL DEFAULT 0,

      -- The position at which the next segment is appended.
      next_sequence_number integer NOT NULL DEFAULT 0,
      segment_count integer NOT NULL DEFAULT 0,
      duration_ms integer NOT NULL DEFAULT 0,
      continuity_counters smallint[] NOT NULL DEFAULT '{}',
      -- The stored frame size and clockwise rotation, set by the first segment.
      width integer NOT NULL DEFAULT 0,
      height integer NOT NULL DEFAULT 0,
      rotation_deg smallint NOT NULL DEFAULT 0,

      started_at timestamptz(3) NOT NULL,
      last_received_at timestamptz(3),
      last_appended_at timestamptz(3),
      ended_at timestamptz(3),
      -- Set when the replay exists, and cleared once the segments are deleted.
      segments_expire_at timestamptz(3)
    );
    CREATE INDEX ON live_streams (host_id);
    CREATE INDEX ON live_streams (event_id) WHERE event_id IS NOT NULL;
    CREATE INDEX ON live_streams (started_at) WHERE state IN ('starting', 'live');
    CREATE INDEX ON live_streams (segments_expire_at) WHERE segments_expire_at IS NOT NULL;

    CREATE TABLE live_segments (
      stream_id uuid REFERENCES live_streams ON DELETE CASCADE,
      sequence_number integer,
      state segment_state NOT NULL,
      -- Names the stored file: the upload while held, the MPEG-TS file once appended.
      file_id uuid NOT NULL,
      -- The wall-clock time that the segment covers.
      interval_ms integer NOT NULL,
      -- The time that it occupies in the video. 0 unless appended.
      duration_ms integer NOT NULL DEFAULT 0,
      updated_at timestamptz(3) NOT NULL,
      PRIMARY KEY (stream_id, sequence_number)
    );
    CREATE INDEX ON live_segments (stream_id, sequence_number) WHERE state = 'held';

    -- Wall-clock time that the video omits, for example while the host's app was in the background.
    CREATE TABLE live_pauses (
      stream_id uuid REFERENCES live_streams ON DELETE CASCADE,
      position_ms integer,
      duration_ms integer NOT NULL,
      PRIMARY KEY (stream_id, position_ms)
    );

    -- Each server process reports its own sockets. Losing the table loses nothing.
    CREATE UNLOGGED TABLE live_viewer_reports (
      stream_id uuid,
      process_id uuid,
      viewer_count integer NOT NULL,
      reported_at timestamptz(3) NOT NULL,
      PRIMARY KEY (stream_id, process_id)
    );
  `.execute(database);
}
