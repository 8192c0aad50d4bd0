import { type Kysely, sql } from 'kysely';

/** For the posts on the edge of a view: as key columns, lat and lng are tested inside the scan. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX aggregated_posts_by_geohash ON posts (geohash_key, lat, lng)
      INCLUDE (rank) WHERE is_aggregated
  `.execute(database);
}
