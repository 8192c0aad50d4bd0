import { type RawBuilder, sql } from 'kysely';

import { isAnyUuid } from '../database/expressions.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { getKeyRanges, getParentGrid, type Grid } from './geohash-grid.js';
import {
  CELL_COLUMNS,
  isInView,
  selectCellPrefix,
  unnestKeyRanges,
} from './map-area.query.js';
import {
  type Condition,
  hasFilters,
  listFilterConditions,
  listFollowingBranches,
} from './map-filters.query.js';
import { isInRegions, isLinkedInGrid } from './map-regions.query.js';
import type { MapView, PostCell } from './map-view.js';

/** From this cell size, about 600 m, an area may hold fewer posts than a filter matches. */
const MIN_NARROW_BIT_COUNT = 31;
/** From this cell size, about 20 km, the view leaves out most posts of a Layer or of the followed places. */
const MIN_REGIONAL_BIT_COUNT = 21;
/** Few enough for the planner to weigh quickly against a filter's index. */
const MAX_COARSE_CELL_COUNT = 8;

/** Selects the columns that the map's indexes cover, for the visible posts of `view` in `source`. */
export function selectViewPosts(
  view: MapView,
  source: RawBuilder<unknown>,
  conditions: Condition[] = [],
): RawBuilder<unknown> {
  const allConditions = [
    ...conditions,
    isInView('posts', view),
    isPostVisible(view.viewerId),
  ];
  if (view.isLive !== undefined) {
    allConditions.push(sql`posts.is_live = ${sql.lit(view.isLive)}`);
  }
  return sql`
    SELECT posts.id, posts.geohash_key, posts.lat, posts.lng, posts.rank
    FROM ${source}
    WHERE ${sql.join(allConditions, sql` AND `)}
  `;
}

/** OFFSET 0 makes each range an index scan: as a plain join, the planner reads all posts. */
function joinKeyRanges(grid: Grid): RawBuilder<unknown> {
  return sql`
    ${unnestKeyRanges(grid)},
    LATERAL (SELECT * FROM posts WHERE geohash_key BETWEEN first_key AND last_key OFFSET 0) AS posts
  `;
}

/** A coarse test of a geohash key. It lets the planner start from an index on `keyColumn`. */
function isNearGrid(keyColumn: string, grid: Grid): Condition {
  if (grid.prefixes.length > MAX_COARSE_CELL_COUNT) {
    return isNearGrid(keyColumn, getParentGrid(grid));
  }
  const rangeTests = getKeyRanges(grid).map(
    ({ firstKey, lastKey }) =>
      sql`${sql.ref(keyColumn)} BETWEEN ${firstKey} AND ${lastKey}`,
  );
  return sql`(${sql.join(rangeTests, sql` OR `)})`;
}

export function unionAll(
  selections: RawBuilder<unknown>[],
): RawBuilder<unknown> {
  return sql.join(selections, sql` UNION ALL `);
}

/** Disjoint selections of the posts that pass the filters, without those in `view.regionIds`. */
function listFilterSelections(view: MapView): RawBuilder<unknown>[] {
  const { filters, viewerId, grid, area, regionIds } = view;
  // Live streams are few, so their query starts from them.
  const isNarrowed = !view.isLive && grid.bitCount >= MIN_REGIONAL_BIT_COUNT;
  const conditions = listFilterConditions(
    filters,
    viewerId,
    isNarrowed ? area.bounds : undefined,
  );
  const linkCondition = sql`
    NOT ${isAnyUuid('placeFollows.placeId', regionIds)}
    AND ${isNarrowed ? isNearGrid('postPlaces.postGeohashKey', grid) : sql`true`}
  `;
  if (grid.bitCount >= MIN_NARROW_BIT_COUNT) {
    conditions.push(isNearGrid('posts.geohashKey', grid));
  }
  if (regionIds.length > 0) {
    conditions.push(sql`NOT ${isInRegions(view)}`);
  }
  const branches = filters.following
    ? listFollowingBranches(viewerId, linkCondition).map(branch => [
        branch,
        ...conditions,
      ])
    : [conditions];
  return branches.map(branch => selectViewPosts(view, sql`posts`, branch));
}

/** Selects what Following matches outside `view.regionIds`, if the view has any. */
export function listSelectionsOutsideRegions(
  view: MapView,
): RawBuilder<unknown>[] {
  return view.regionIds.length > 0 && view.filters.following
    ? listFilterSelections(view)
    : [];
}

/** Selects every post of `view`, at a cost that grows with their number. */
export function selectMatchingPosts(view: MapView): RawBuilder<unknown> {
  if (view.regionIds.length > 0) {
    const isInRegion = view.isLive ? isInRegions(view) : isLinkedInGrid(view);
    return unionAll([
      selectViewPosts(view, sql`posts`, [isInRegion]),
      ...listSelectionsOutsideRegions(view),
    ]);
  }
  if (hasFilters(view.filters, view.viewerId)) {
    return unionAll(listFilterSelections(view));
  }
  return selectViewPosts(
    view,
    view.isLive ? sql`posts` : joinKeyRanges(view.grid),
  );
}

/** The direct read: groups the posts themselves. It is the reference for the aggregates. */
export function selectDirectCells(view: MapView): RawBuilder<PostCell> {
  return sql<PostCell>`
    SELECT ${selectCellPrefix('posts', view.grid)}::double precision AS prefix,
      ${CELL_COLUMNS}, max(rank) AS top_rank
    FROM (${selectMatchingPosts(view)}) AS posts
    GROUP BY 1
  `;
}
