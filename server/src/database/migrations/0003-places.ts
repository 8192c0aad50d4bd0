import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE place_kind AS ENUM
      ('country', 'state', 'city', 'neighbourhood', 'landmark', 'community');

    CREATE TABLE places (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      kind place_kind NOT NULL,
      name text NOT NULL,
      -- The enclosing places, as shown under the name.
      context text NOT NULL,
      search_name text COLLATE "C" NOT NULL,
      search_context text NOT NULL,
      -- Orders search results. For a city it is log10 of the population.
      importance real NOT NULL,
      -- Only prominent places match a short prefix, an inner word or a misspelling.
      is_prominent boolean NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      -- The extent of a place that has no polygon.
      radius_m integer NOT NULL,
      country_code text,
      -- West, south, east and north. Null when the radius gives the bounds.
      bounds double precision[],
      -- The source geometry of a state or of an imported place.
      shape geometry(Geometry, 4326),
      -- Identifies an imported feature, so that a repeated import updates it.
      import_key text
    );
    -- Coordinates hardly compress, and each point test would have to decompress them.
    ALTER TABLE places ALTER shape SET STORAGE EXTERNAL;
    CREATE INDEX ON places (search_name);
    CREATE INDEX ON places (lat, lng) WHERE kind IN ('city', 'neighbourhood');
    CREATE INDEX ON places (search_name) WHERE is_prominent;
    CREATE INDEX ON places USING gin (search_name gin_trgm_ops)
      WHERE is_prominent;
    CREATE INDEX ON places (lat, lng) WHERE kind = 'community';
    CREATE INDEX ON places (country_code) WHERE kind IN ('country', 'state');
    CREATE INDEX ON places USING gist (shape) WHERE shape IS NOT NULL;
    CREATE UNIQUE INDEX ON places (import_key) WHERE import_key IS NOT NULL;

    -- Other names of bundled places. Those are never deleted, and a foreign key would slow the load.
    CREATE TABLE place_aliases (
      search_name text COLLATE "C" NOT NULL,
      place_id uuid NOT NULL
    );
    CREATE INDEX ON place_aliases (search_name);

    -- Caches the Layer boundary that is derived from a place's polygon.
    CREATE TABLE place_boundaries (
      place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      boundary geometry(MultiPolygon, 4326) NOT NULL
    );

    CREATE TABLE place_follows (
      follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (follower_id, place_id)
    );
    CREATE INDEX ON place_follows (follower_id, created_at, place_id);
    CREATE INDEX ON place_follows (place_id);
  `.execute(database);
}
