import { sql } from 'kysely';

import { type Group, groupBy } from '../../common/group-by.js';
import type { Database } from '../../database/database.js';
import { isAnyUuid } from '../../database/expressions.js';
import { encloseBounds, getCenter } from '../bounds.js';
import { getGeometryBounds, toBoundsArray } from '../geometry.js';
import { HAS_POLYGON } from '../place.query.js';
import { toSearchText } from '../search-text.js';
import { SurroundingsRepository } from '../surroundings.repository.js';
import { SurroundingsService } from '../surroundings.service.js';
import type { NamedFeature } from './parse-geojson.js';

/** Ranks an imported place above a community place in search. */
const IMPORTED_IMPORTANCE = 4;
/** The extent of a neighbourhood that is given as a point. */
const NEIGHBOURHOOD_RADIUS_M = 500;
/** More than `NEIGHBOURHOOD_RADIUS_M` at every inhabited latitude. */
const LINK_MARGIN_DEGREES = 0.03;

/** Features of one name in one cell of about 1 km, such as the segments of a street, share a key. */
function createImportKey({ name, geometry }: NamedFeature): string {
  const { lat, lng } = getCenter(getGeometryBounds(geometry));
  return `${lat.toFixed(2)},${lng.toFixed(2)},${toSearchText(name)}`;
}

async function upsertPlace(
  database: Database,
  importKey: string,
  features: Group<NamedFeature>,
): Promise<string[]> {
  const [{ name, kind }] = features;
  const geometries = features.map(feature => feature.geometry);
  const bounds = encloseBounds(geometries.map(getGeometryBounds));
  const { context, searchContext, countryCode } = await new SurroundingsService(
    new SurroundingsRepository(database),
  ).getSurroundings(getCenter(bounds));
  const { rows } = await sql<{ id: string }>`
    WITH merged AS (
      -- Keeps the polygons if there are any, then the lines, then the points.
      SELECT ST_UnaryUnion(ST_CollectionExtract(ST_Collect(
        ST_MakeValid(ST_Force2D(ST_GeomFromGeoJSON(geojson)))
      ))) AS shape
      FROM unnest(${geometries}::text[]) AS geojson
    )
    INSERT INTO places (
      import_key, kind, name, search_name, context, search_context, country_code,
      importance, is_prominent, lat, lng, radius_m, bounds, shape
    )
    SELECT ${importKey}, ${kind}, ${name}, ${toSearchText(name)}, ${context}, ${searchContext},
      ${countryCode}, ${IMPORTED_IMPORTANCE}, true, ST_Y(center), ST_X(center),
      CASE WHEN ST_Dimension(shape) = 2 THEN sqrt(ST_Area(shape::geography) / pi())
        ELSE ${kind === 'neighbourhood' ? NEIGHBOURHOOD_RADIUS_M : 0}
      END,
      CASE WHEN ST_Dimension(shape) > 0 THEN ${toBoundsArray(bounds)}::double precision[] END,
      shape
    FROM merged, ST_PointOnSurface(shape) AS center
    ON CONFLICT (import_key) WHERE import_key IS NOT NULL DO UPDATE
    SET (kind, name, lat, lng, radius_m, bounds, shape) = (
      excluded.kind, excluded.name, excluded.lat, excluded.lng,
      excluded.radius_m, excluded.bounds, excluded.shape
    )
    RETURNING id
  `.execute(database.query);
  return rows.map(row => row.id);
}

/** Brings what depends on the places' shapes up to date: their posts and cached boundaries. */
async function relinkPlaces(
  database: Database,
  placeIds: string[],
): Promise<void> {
  await database.query
    .deleteFrom('placeBoundaries')
    .where(isAnyUuid('placeId', placeIds))
    .execute();
  await sql`
    DELETE FROM post_places USING posts
    WHERE ${isAnyUuid('postPlaces.placeId', placeIds)}
      AND posts.id = post_places.post_id AND posts.place_id IS DISTINCT FROM post_places.place_id
  `.execute(database.query);
  await sql`
    INSERT INTO post_places (post_id, place_id, post_created_at, post_geohash_key)
    SELECT posts.id, places.id, posts.created_at, posts.geohash_key
    FROM posts, ST_Point(posts.lng, posts.lat, 4326) AS point, places
    WHERE ${isAnyUuid('places.id', placeIds)}
      AND places.shape && ST_Expand(point, ${LINK_MARGIN_DEGREES})
      AND ST_DWithin(
        places.shape::geography, point::geography,
        CASE WHEN ${HAS_POLYGON} THEN 0 ELSE places.radius_m END, false
      )
    ON CONFLICT DO NOTHING
  `.execute(database.query);
}

/** Stores `features` as places, all or none, and returns their number. A repeat updates them. */
export function importPlaces(
  database: Database,
  features: NamedFeature[],
): Promise<number> {
  return database.runInTransaction(async () => {
    const placeIds: string[] = [];
    for (const [importKey, group] of groupBy(features, createImportKey)) {
      placeIds.push(...(await upsertPlace(database, importKey, group)));
    }
    await relinkPlaces(database, placeIds);
    return placeIds.length;
  });
}
