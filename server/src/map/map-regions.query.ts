import { type RawBuilder, sql } from 'kysely';

import { CELL_KEY_RANGE, unnestKeyRanges } from './map-area.query.js';
import {
  type Condition,
  hasFilters,
  isLinkedToPlace,
  selectFollowedPlaceIds,
} from './map-filters.query.js';
import type { MapView } from './map-view.js';

/** Selects the ids for `MapView.regionIds`. Returns undefined unless the one filter is by place. */
export function selectRegionIds({
  filters,
  viewerId,
}: MapView): RawBuilder<{ id: string }> | undefined {
  const { following, placeId, ...otherFilters } = filters;
  if (hasFilters(otherFilters, viewerId) || !following === !placeId) {
    return undefined;
  }
  const isChosen = following
    ? sql`id IN (${selectFollowedPlaceIds(viewerId)})`
    : sql`id = ${placeId}`;
  return sql`SELECT id FROM places WHERE ${isChosen} AND is_region(kind)`;
}

/** Tests one post. Its key lets the planner use the index in which nearby posts are adjacent. */
export function isInRegions({ regionIds }: MapView): Condition {
  return regionIds.length > 0
    ? isLinkedToPlace(
        sql`place_id = ANY(${regionIds}::uuid[]) AND post_geohash_key = posts.geohash_key`,
      )
    : sql`true`;
}

/** Like `isInRegions`, but makes the query start from the regions' links inside the grid. */
export function isLinkedInGrid({ regionIds, grid }: MapView): Condition {
  return sql`posts.id = ANY(ARRAY(
    SELECT post_id FROM ${unnestKeyRanges(grid)}, LATERAL (
      SELECT post_id FROM post_places
      WHERE place_id = ANY(${regionIds}::uuid[]) AND post_geohash_key BETWEEN first_key AND last_key
      OFFSET 0
    ) AS links
  ))`;
}

/** Tests a `map_cells` row. One that passes neither test may have posts inside and outside. */
export function compareCellWithRegions({ regionIds }: MapView) {
  if (regionIds.length === 0) {
    return { isInside: sql`true`, isOutside: sql`false` };
  }
  return {
    isInside: sql`map_cells.common_region_ids && ${regionIds}::uuid[]`,
    isOutside: sql`NOT EXISTS (
      SELECT FROM post_places
      WHERE place_id = ANY(${regionIds}::uuid[]) AND post_geohash_key BETWEEN ${CELL_KEY_RANGE}
    )`,
  };
}
