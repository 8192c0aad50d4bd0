import { type RawBuilder, sql } from 'kysely';

import { type Bounds, splitAtAntimeridian } from '../places/bounds.js';

/** An area is a four-character geohash, so there are this many along each axis. */
const AREA_COUNT = 1024;
/** Keeps a position on the border of two areas, however PostGIS rounds it. */
const MARGIN_DEGREES = 1e-9;

/** Selects the center of each area between two coordinates of an axis that spans `spanDegrees`. */
function selectAreaCenters(
  from: number,
  to: number,
  spanDegrees: number,
): RawBuilder<number> {
  const sizeDegrees = spanDegrees / AREA_COUNT;
  const firstIndex = Math.max(
    Math.floor((from - MARGIN_DEGREES) / sizeDegrees),
    -AREA_COUNT / 2,
  );
  const lastIndex = Math.min(
    Math.floor((to + MARGIN_DEGREES) / sizeDegrees),
    AREA_COUNT / 2 - 1,
  );
  const centers = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset + 0.5) * sizeDegrees,
  );
  return sql<number>`unnest(${centers}::double precision[])`;
}

/** Selects an array of the values of `layer_submissions.post_area` that overlap `bounds`. */
export function selectAreas(bounds: Bounds): RawBuilder<string[]> {
  const selections = splitAtAntimeridian(bounds).map(
    ({ west, south, east, north }) => sql`
      SELECT ST_GeoHash(ST_Point(area_lng, area_lat), 4)
      FROM ${selectAreaCenters(west, east, 360)} AS area_lng, ${selectAreaCenters(south, north, 180)} AS area_lat`,
  );
  return sql<string[]>`ARRAY(${sql.join(selections, sql` UNION ALL `)})`;
}
