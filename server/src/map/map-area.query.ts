import { type RawBuilder, sql } from 'kysely';

import { LIMITS } from '../config/limits.js';
import {
  isInBounds,
  METRES_PER_DEGREE,
  selectDistanceM,
  splitAtAntimeridian,
} from '../places/bounds.js';
import { getKeyRanges, type Grid, KEY_BIT_COUNT } from './geohash-grid.js';
import type { MapArea, MapView } from './map-view.js';

type MapTable = 'posts' | 'events';

/** The number of geohash key bits below a prefix of `grid`. */
export function selectShift(grid: Grid): RawBuilder<number> {
  return sql<number>`${KEY_BIT_COUNT - grid.bitCount}::integer`;
}

export function selectCellPrefix(table: MapTable, grid: Grid) {
  return sql`(${sql.table(table)}.geohash_key >> ${selectShift(grid)})`;
}

/** The table `key_ranges (first_key, last_key)` of the grid's geohash keys. */
export function unnestKeyRanges(grid: Grid): RawBuilder<unknown> {
  const ranges = getKeyRanges(grid);
  return sql`unnest(
    ${ranges.map(range => range.firstKey)}::bigint[],
    ${ranges.map(range => range.lastKey)}::bigint[]
  ) AS key_ranges (first_key, last_key)`;
}

const CELL_SHIFT = sql`(${sql.lit(KEY_BIT_COUNT)} - bit_count)`;
/** The operands of BETWEEN for the geohash keys of a `map_cells` row. */
export const CELL_KEY_RANGE = sql`(prefix << ${CELL_SHIFT}) AND ((prefix + 1) << ${CELL_SHIFT}) - 1`;

export function isInArea(
  table: MapTable,
  { bounds, localCenter }: MapArea,
): RawBuilder<boolean> {
  if (!localCenter) {
    return isInBounds(table, bounds);
  }
  const row = sql.table(table);
  const distanceM = selectDistanceM(
    localCenter,
    sql`${row}.lat`,
    sql`${row}.lng`,
  );
  return sql<boolean>`(${isInBounds(table, bounds)} AND ${distanceM} <= ${LIMITS.localRadiusM})`;
}

/**
 * The exact position test. The planner would multiply the selectivities of its correlated parts,
 * and expect almost no rows. `coalesce` hides the parts from that estimate.
 */
export function isInView(table: MapTable, view: MapView): RawBuilder<boolean> {
  const isInCluster = view.isCluster
    ? sql`${selectCellPrefix(table, view.grid)} = ANY(${view.grid.prefixes}::bigint[])`
    : sql`true`;
  return sql<boolean>`coalesce(${isInArea(table, view.area)} AND ${isInCluster}, false)`;
}

/** No post of a `map_cells` row is farther than this from the middle of its bounds. */
const CELL_RADIUS_M = sql`(${METRES_PER_DEGREE} * sqrt((east - west) ^ 2 + (north - south) ^ 2) / 2)`;

/**
 * Tests a `map_cells` row against the area. Both tests are conservative:
 * a row that passes neither may have posts on both sides of the edge.
 */
export function compareCellWithArea({ bounds, localCenter }: MapArea) {
  const boxes = splitAtAntimeridian(bounds);
  const insideTests = boxes.map(
    box =>
      sql`west >= ${box.west} AND east <= ${box.east} AND south >= ${box.south} AND north <= ${box.north}`,
  );
  const outsideTests = boxes.map(
    box =>
      sql`(east < ${box.west} OR west > ${box.east} OR north < ${box.south} OR south > ${box.north})`,
  );
  const isInside = sql`(${sql.join(insideTests, sql` OR `)})`;
  const isOutside = sql`(${sql.join(outsideTests, sql` AND `)})`;
  if (!localCenter) {
    return { isInside, isOutside };
  }
  const distanceM = selectDistanceM(
    localCenter,
    sql`(south + north) / 2`,
    sql`(west + east) / 2`,
  );
  return {
    isInside: sql`(${isInside} AND ${distanceM} + ${CELL_RADIUS_M} <= ${LIMITS.localRadiusM})`,
    isOutside: sql`(${isOutside} OR ${distanceM} - ${CELL_RADIUS_M} > ${LIMITS.localRadiusM})`,
  };
}

/** The count, centroid and bounds of a group of rows, as the fields of `MapCell`. */
export const CELL_COLUMNS = sql`
  count(*)::integer AS item_count, avg(lat) AS lat, avg(lng) AS lng,
  min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
`;
