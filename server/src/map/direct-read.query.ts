import { type RawBuilder, sql } from 'kysely';

import { isPostVisible } from '../visibility/post-visibility.js';
import { getKeyRanges, getParentGrid, type Grid } from './geohash-grid.js';
import { CELL_COLUMNS, isInView, selectCellPrefix } from './map-area.query.js';
import {
  type Condition,
  hasFilters,
  listFilterConditions,
  listFollowingBranches,
} from './map-filters.query.js';
import type { MapView, PostCell } from './map-view.js';

/** From this cell size, about 600 m, an area may hold fewer posts than a filter matches. */
const MIN_NARROW_BIT_COUNT = 31;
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
  const ranges = getKeyRanges(grid);
  return sql`
    unnest(
      ${ranges.map(range => range.firstKey)}::bigint[],
      ${ranges.map(range => range.lastKey)}::bigint[]
    ) AS key_ranges (first_key, last_key),
    LATERAL (SELECT * FROM posts WHERE geohash_key BETWEEN first_key AND last_key OFFSET 0) AS posts
  `;
}

/** Lets the planner start from the geohash index when the area is narrower than the filters. */
function isNearGrid(grid: Grid): Condition {
  if (grid.prefixes.length > MAX_COARSE_CELL_COUNT) {
    return isNearGrid(getParentGrid(grid));
  }
  const rangeTests = getKeyRanges(grid).map(
    ({ firstKey, lastKey }) =>
      sql`posts.geohash_key BETWEEN ${firstKey} AND ${lastKey}`,
  );
  return sql`(${sql.join(rangeTests, sql` OR `)})`;
}

/** Selects every post of `view`, at a cost that grows with their number. */
export function selectMatchingPosts(view: MapView): RawBuilder<unknown> {
  const { filters, viewerId, grid } = view;
  if (!hasFilters(filters, viewerId)) {
    return selectViewPosts(
      view,
      view.isLive ? sql`posts` : joinKeyRanges(grid),
    );
  }
  const conditions = listFilterConditions(filters, viewerId);
  if (grid.bitCount >= MIN_NARROW_BIT_COUNT) {
    conditions.push(isNearGrid(grid));
  }
  const branches = filters.following
    ? listFollowingBranches(viewerId).map(branch => [branch, ...conditions])
    : [conditions];
  return sql.join(
    branches.map(branch => selectViewPosts(view, sql`posts`, branch)),
    sql` UNION ALL `,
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
