import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE report_target_type AS ENUM ('post', 'user', 'message', 'layer', 'event');
    CREATE TYPE report_reason AS ENUM ('spam', 'harassment', 'unsafe', 'other');
    CREATE TYPE report_state AS ENUM ('open', 'dismissed', 'actioned');
    CREATE TYPE moderation_action_type AS ENUM ('dismiss', 'remove', 'pick', 'unpick');

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_type report_target_type NOT NULL,
      target_id uuid NOT NULL,
      reason report_reason NOT NULL,
      note text,
      state report_state NOT NULL DEFAULT 'open',
      created_at timestamptz(3) NOT NULL,

      -- One foreign key per target type, so that deleting a target deletes its reports.
      post_id uuid REFERENCES posts ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'post' THEN target_id END) STORED,
      user_id uuid REFERENCES users ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'user' THEN target_id END) STORED,
      message_id uuid REFERENCES chat_messages ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'message' THEN target_id END) STORED,
      layer_id uuid REFERENCES layers ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'layer' THEN target_id END) STORED,
      event_id uuid REFERENCES events ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'event' THEN target_id END) STORED
    );
    CREATE UNIQUE INDEX ON reports (target_id, target_type, reporter_id) WHERE state = 'open';
    CREATE INDEX ON reports (target_id, target_type, created_at, id) WHERE state = 'open';
    CREATE INDEX ON reports (created_at, id) WHERE state = 'open';
    CREATE INDEX ON reports (reporter_id, target_id);
    CREATE INDEX ON reports (post_id) WHERE post_id IS NOT NULL;
    CREATE INDEX ON reports (user_id) WHERE user_id IS NOT NULL;
    CREATE INDEX ON reports (message_id) WHERE message_id IS NOT NULL;
    CREATE INDEX ON reports (layer_id) WHERE layer_id IS NOT NULL;
    CREATE INDEX ON reports (event_id) WHERE event_id IS NOT NULL;

    -- A target that is removed without losing its row leaves the queue, whoever removes it.
    CREATE FUNCTION close_target_reports() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE reports SET state = 'actioned'
      WHERE target_id = NEW.id AND target_type = TG_ARGV[0]::report_target_type AND state = 'open';
      RETURN NULL;
    END $$;
    CREATE TRIGGER close_reports AFTER UPDATE OF status ON posts
      FOR EACH ROW WHEN (NEW.status = 'removed') EXECUTE FUNCTION close_target_reports('post');
    CREATE TRIGGER close_reports AFTER UPDATE OF suspended_at ON users
      FOR EACH ROW WHEN (NEW.suspended_at IS NOT NULL) EXECUTE FUNCTION close_target_reports('user');
    CREATE TRIGGER close_reports AFTER UPDATE OF deleted ON chat_messages
      FOR EACH ROW WHEN (NEW.deleted) EXECUTE FUNCTION close_target_reports('message');
    CREATE TRIGGER close_reports AFTER UPDATE OF removed_at ON events
      FOR EACH ROW WHEN (NEW.removed_at IS NOT NULL) EXECUTE FUNCTION close_target_reports('event');

    CREATE TABLE moderation_actions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      editor_id uuid REFERENCES users ON DELETE SET NULL,
      type moderation_action_type NOT NULL,
      target_type report_target_type NOT NULL,
      target_id uuid NOT NULL,
      -- Null for an event whose organizer had deleted their account.
      target_owner_id uuid REFERENCES users ON DELETE CASCADE,
      report_count integer NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON moderation_actions (created_at, id);
    CREATE INDEX ON moderation_actions (editor_id);
    CREATE INDEX ON moderation_actions (target_owner_id);
  `.execute(database);
}
