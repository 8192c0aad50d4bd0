import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE notification_type AS ENUM (
      'follow', 'follow_request', 'follow_accepted',
      'layer_invitation', 'layer_submission', 'layer_transferred',
      'submission_approved', 'submission_rejected', 'submission_removed',
      'event_changed', 'event_cancelled', 'event_reminder',
      'attendee_removed', 'attendee_banned', 'event_post_removed',
      'post_picked', 'content_removed', 'live_started'
    );

    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      type notification_type NOT NULL,
      actor_id uuid REFERENCES users ON DELETE CASCADE,
      post_id uuid REFERENCES posts ON DELETE CASCADE,
      layer_id uuid REFERENCES layers ON DELETE CASCADE,
      event_id uuid REFERENCES events ON DELETE CASCADE,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON notifications (recipient_id, created_at, id);
    CREATE INDEX ON notifications (recipient_id, created_at, id) WHERE NOT is_read;
    CREATE INDEX ON notifications (created_at);
    CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
    CREATE INDEX ON notifications (post_id) WHERE post_id IS NOT NULL;
    CREATE INDEX ON notifications (layer_id) WHERE layer_id IS NOT NULL;
    CREATE INDEX ON notifications (event_id) WHERE event_id IS NOT NULL;
    -- These come from toggles: repeating the action notifies once.
    CREATE UNIQUE INDEX ON notifications (recipient_id, type, coalesce(post_id, actor_id))
      WHERE type IN ('follow', 'follow_request', 'follow_accepted', 'post_picked', 'live_started');

    CREATE TABLE muted_notification_types (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      type notification_type NOT NULL,
      PRIMARY KEY (user_id, type)
    );

    -- A copy of the app that displays notifications. Signing out removes it.
    CREATE TABLE installations (
      session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      token text NOT NULL,
      registered_at timestamptz(3) NOT NULL
    );

    CREATE TABLE displayed_notifications (
      notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
      session_id uuid NOT NULL REFERENCES installations ON DELETE CASCADE,
      PRIMARY KEY (notification_id, session_id)
    );
    CREATE INDEX ON displayed_notifications (session_id);
  `.execute(database);
}
