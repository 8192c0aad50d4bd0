import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row per running job. Its process renews the row, so an expired one means a dead process.
    CREATE TABLE job_leases (
      job_id uuid PRIMARY KEY,
      job_name text NOT NULL,
      process_id uuid NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `.execute(database);
}
