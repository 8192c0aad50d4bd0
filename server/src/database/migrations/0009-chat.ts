import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A room is an event or a stream. Its messages and deletions share one gap-free sequence.
    CREATE TABLE chat_messages (
      id uuid PRIMARY KEY,
      event_id uuid REFERENCES events ON DELETE CASCADE,
      stream_id uuid REFERENCES live_streams ON DELETE CASCADE,
      sequence integer NOT NULL,
      sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      text text NOT NULL,
      sent_at timestamptz(3) NOT NULL,
      deleted boolean NOT NULL DEFAULT false,
      CHECK (num_nonnulls(event_id, stream_id) = 1)
    );
    CREATE UNIQUE INDEX ON chat_messages (event_id, sequence) WHERE event_id IS NOT NULL;
    CREATE UNIQUE INDEX ON chat_messages (stream_id, sequence) WHERE stream_id IS NOT NULL;
    CREATE INDEX ON chat_messages (sender_id, event_id, sent_at);

    -- Outlives the messages, so that a client that reconnects learns of a deleted account's too.
    CREATE TABLE chat_deletions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      event_id uuid REFERENCES events ON DELETE CASCADE,
      stream_id uuid REFERENCES live_streams ON DELETE CASCADE,
      sequence integer NOT NULL,
      message_ids uuid[] NOT NULL,
      CHECK (num_nonnulls(event_id, stream_id) = 1)
    );
    CREATE UNIQUE INDEX ON chat_deletions (event_id, sequence) WHERE event_id IS NOT NULL;
    CREATE UNIQUE INDEX ON chat_deletions (stream_id, sequence) WHERE stream_id IS NOT NULL;

    -- The Socket.IO adapter stores payloads here when they exceed the NOTIFY limit.
    CREATE TABLE socket_io_attachments (
      id bigserial PRIMARY KEY,
      created_at timestamptz NOT NULL DEFAULT now(),
      payload bytea
    );
  `.execute(database);
}
