import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE places (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL
    );

    CREATE TABLE place_follows (
      follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (follower_id, place_id)
    );
    CREATE INDEX ON place_follows (place_id);
  `.execute(database);
}
