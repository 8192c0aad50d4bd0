import { type Kysely, sql } from 'kysely';

const createTables = sql`
  CREATE TYPE layer_type AS ENUM ('thematic', 'regional');
  CREATE TYPE approval_mode AS ENUM ('auto', 'manual');
  CREATE TYPE moderator_role AS ENUM ('owner', 'co');
  CREATE TYPE moderator_state AS ENUM ('invited', 'active');
  CREATE TYPE submission_state AS ENUM ('pending', 'approved', 'rejected', 'removed');

  CREATE TABLE layers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    type layer_type NOT NULL,
    theme text NOT NULL,
    rules text NOT NULL DEFAULT '',
    approval_mode approval_mode NOT NULL,
    -- Split at the antimeridian, so that planar tests apply.
    boundary geometry(MultiPolygon, 4326),
    -- Triggers maintain both counts.
    follower_count integer NOT NULL DEFAULT 0,
    public_post_count integer NOT NULL DEFAULT 0,
    created_at timestamptz(3) NOT NULL,
    CHECK ((type = 'regional') = (boundary IS NOT NULL))
  );
  CREATE INDEX ON layers (owner_id);
  CREATE INDEX ON layers (follower_count, id);
  CREATE INDEX ON layers USING gist (boundary);
  CREATE INDEX ON layers USING gin (fold_text(name) gin_trgm_ops);
  CREATE INDEX ON layers USING gin (fold_text(theme) gin_trgm_ops);

  CREATE TABLE layer_moderators (
    layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role moderator_role NOT NULL,
    state moderator_state NOT NULL,
    -- When the row entered its current state.
    since timestamptz(3) NOT NULL,
    PRIMARY KEY (layer_id, user_id)
  );
  CREATE INDEX ON layer_moderators (user_id);

  CREATE TABLE layer_submissions (
    layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    submitter_id uuid REFERENCES users ON DELETE SET NULL,
    state submission_state NOT NULL,
    decided_by uuid REFERENCES users ON DELETE SET NULL,
    decided_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    -- Triggers copy these from the post.
    post_author_id uuid,
    post_area text,
    is_post_public boolean,
    PRIMARY KEY (layer_id, post_id)
  );
  CREATE INDEX ON layer_submissions (layer_id, state, created_at, post_id);
  CREATE INDEX ON layer_submissions (layer_id, is_post_public, post_author_id)
    INCLUDE (post_id) WHERE state = 'approved';
  CREATE INDEX ON layer_submissions (layer_id, post_area) INCLUDE (post_id) WHERE state = 'approved';
  CREATE INDEX ON layer_submissions (post_id);
  CREATE INDEX ON layer_submissions (submitter_id);
  CREATE INDEX ON layer_submissions (decided_by);

  -- The four-character geohash cells in which a Layer has had an approved post. They narrow the
  -- search for nearby Layers, which then checks the posts themselves.
  CREATE TABLE layer_areas (
    layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
    area text NOT NULL,
    -- Not ST_GeomFromGeoHash: it fails under the empty search_path of pg_restore.
    extent geometry NOT NULL
      GENERATED ALWAYS AS (ST_SetSRID(ST_Box2dFromGeoHash(area)::geometry, 4326)) STORED,
    PRIMARY KEY (layer_id, area)
  );
  CREATE INDEX ON layer_areas USING gist (extent);

  CREATE TABLE layer_follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    layer_id uuid NOT NULL REFERENCES layers ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL,
    PRIMARY KEY (follower_id, layer_id)
  );
  CREATE INDEX ON layer_follows (layer_id);
`;

const createGeometryFunctions = sql`
  -- Cuts an area at the antimeridian and moves the parts into longitudes -180 to 180.
  CREATE FUNCTION wrap_longitudes(area geometry) RETURNS geometry
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN CASE
      WHEN ST_XMin(area) >= -180 AND ST_XMax(area) <= 180 THEN area
      ELSE (
        SELECT ST_Union(ST_CollectionExtract(
          ST_Intersection(ST_Translate(area, shift, 0), ST_MakeEnvelope(-180, -90, 180, 90, 4326)),
          3
        ))
        FROM generate_series(-720, 720, 360) AS shift
      )
    END;

  -- A circle on the globe as a planar polygon. A degree of latitude is 111,195 m.
  CREATE FUNCTION build_circle(lat float8, lng float8, radius_m float8) RETURNS geometry
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN wrap_longitudes(ST_Translate(
      ST_Scale(
        ST_Buffer(ST_Point(0, 0, 4326), radius_m / 111195, 16),
        1 / greatest(cosd(lat), 0.002),
        1
      ),
      lng,
      lat
    ));
`;

const createTriggers = sql`
  CREATE FUNCTION is_post_public(post posts) RETURNS boolean LANGUAGE sql IMMUTABLE
    RETURN post.visibility = 'public' AND post.status = 'active' AND NOT post.is_under_review;

  CREATE FUNCTION copy_post_to_submission() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- The lock makes a concurrent visibility change wait until this row exists.
    SELECT author_id, left(geohash, 4), is_post_public(posts)
      INTO NEW.post_author_id, NEW.post_area, NEW.is_post_public
      FROM posts WHERE id = NEW.post_id FOR SHARE;
    RETURN NEW;
  END $$;
  CREATE TRIGGER copy_post BEFORE INSERT ON layer_submissions
    FOR EACH ROW EXECUTE FUNCTION copy_post_to_submission();

  CREATE FUNCTION update_submission_publicity() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE layer_submissions SET is_post_public = is_post_public(NEW) WHERE post_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER update_submission_publicity AFTER UPDATE ON posts
    FOR EACH ROW WHEN (
      (OLD.visibility, OLD.status, OLD.is_under_review)
        IS DISTINCT FROM (NEW.visibility, NEW.status, NEW.is_under_review)
    )
    EXECUTE FUNCTION update_submission_publicity();

  -- OLD is null on insert, and NEW is null on delete.
  CREATE FUNCTION summarize_submission() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    difference integer :=
      ((NEW.state = 'approved' AND NEW.is_post_public) IS TRUE)::integer
      - ((OLD.state = 'approved' AND OLD.is_post_public) IS TRUE)::integer;
  BEGIN
    IF difference <> 0 THEN
      UPDATE layers SET public_post_count = public_post_count + difference
        WHERE id = coalesce(NEW.layer_id, OLD.layer_id);
    END IF;
    IF NEW.state = 'approved' THEN
      INSERT INTO layer_areas (layer_id, area) VALUES (NEW.layer_id, NEW.post_area)
        ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER summarize_submission
    AFTER INSERT OR DELETE OR UPDATE OF state, is_post_public ON layer_submissions
    FOR EACH ROW EXECUTE FUNCTION summarize_submission();

  CREATE FUNCTION count_layer_follow() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE layers SET follower_count = follower_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
      WHERE id = coalesce(NEW.layer_id, OLD.layer_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_layer_follow AFTER INSERT OR DELETE ON layer_follows
    FOR EACH ROW EXECUTE FUNCTION count_layer_follow();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables.execute(database);
  await createGeometryFunctions.execute(database);
  await createTriggers.execute(database);
}
