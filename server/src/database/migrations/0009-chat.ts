import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE chat_messages (
      id uuid PRIMARY KEY,
      event_id uuid REFERENCES events ON DELETE CASCADE,
      stream_id uuid REFERENCES live_streams ON DELETE CASCADE,
      sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      text text NOT NULL,
      sent_at timestamptz(3) NOT NULL,
      deleted boolean NOT NULL DEFAULT false,
      CHECK (num_nonnulls(event_id, stream_id) = 1)
    );
    CREATE INDEX ON chat_messages (sender_id);

    -- The Socket.IO adapter stores payloads here when they exceed the NOTIFY limit.
    CREATE TABLE socket_io_attachments (
      id bigserial PRIMARY KEY,
      created_at timestamptz NOT NULL DEFAULT now(),
      payload bytea
    );
  `.execute(database);
}
