import { type RawBuilder, sql } from 'kysely';

import { isAnyUuid } from '../database/expressions.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { isFollowing } from '../visibility/relations.js';
import {
  coverBounds,
  getKeyRanges,
  getParentGrid,
  type Grid,
} from './geohash-grid.js';
import {
  CELL_COLUMNS,
  isInView,
  selectCellPrefix,
  unnestKeyRanges,
} from './map-area.query.js';
import {
  type Condition,
  hasFilters,
  isFollowingOnly,
  listFilterConditions,
  listPostTests,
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

/** In a narrow view, lets the planner start from the area instead of from a filter's index. */
function listAreaConditions({ grid }: MapView): Condition[] {
  return grid.bitCount >= MIN_NARROW_BIT_COUNT
    ? [isNearGrid('posts.geohashKey', grid)]
    : [];
}

/**
 * The posts of the followed places other than `view.regionIds`. A link's geohash key finds its post
 * in a covering index, where those of one place are adjacent. Each OFFSET 0 fixes the join order.
 */
function joinFollowedPlaces({
  viewerId,
  grid,
  regionIds,
}: MapView): RawBuilder<unknown> {
  const isNearView =
    grid.bitCount >= MIN_REGIONAL_BIT_COUNT
      ? isNearGrid('postGeohashKey', grid)
      : sql`true`;
  return sql`(
    SELECT DISTINCT place_links.* FROM place_follows, LATERAL (
      SELECT post_geohash_key, post_id FROM post_places
      WHERE place_id = place_follows.place_id AND ${isNearView} OFFSET 0
    ) AS place_links
    WHERE follower_id = ${viewerId} AND NOT ${isAnyUuid('placeId', regionIds)}
  ) AS links, LATERAL (
    SELECT * FROM posts WHERE geohash_key = post_geohash_key AND id = post_id OFFSET 0
  ) AS posts`;
}

/**
 * Following as two disjoint selections, without the posts of `view.regionIds`.
 * Joined by OR, neither could use its index.
 */
function listFollowingSelections(view: MapView): RawBuilder<unknown>[] {
  const isByFollowedUser = isFollowing(view.viewerId, 'posts.authorId');
  const isOutsideRegions =
    view.regionIds.length > 0 ? sql`NOT ${isInRegions(view)}` : sql`true`;
  return [
    selectViewPosts(view, sql`posts`, [
      isByFollowedUser,
      isOutsideRegions,
      ...listAreaConditions(view),
    ]),
    selectViewPosts(view, joinFollowedPlaces(view), [
      sql`NOT ${isByFollowedUser}`,
      isOutsideRegions,
    ]),
  ];
}

function selectFilteredPosts(view: MapView): RawBuilder<unknown> {
  const { bounds } = view.area;
  // Not `view.grid`: a cluster's cells can be small in a view of any size.
  const isRegional = coverBounds(bounds).bitCount >= MIN_REGIONAL_BIT_COUNT;
  return selectViewPosts(view, sql`posts`, [
    ...listFilterConditions(
      view.filters,
      view.viewerId,
      isRegional ? bounds : undefined,
    ),
    ...listAreaConditions(view),
  ]);
}

/** Selects what Following matches outside `view.regionIds`, if the view has any. */
export function listSelectionsOutsideRegions(
  view: MapView,
): RawBuilder<unknown>[] {
  return view.regionIds.length > 0 && view.filters.following
    ? listFollowingSelections(view)
    : [];
}

/** Selects every post of `view`, at a cost that grows with their number. */
export function selectMatchingPosts(view: MapView): RawBuilder<unknown> {
  if (view.isLive) {
    return selectViewPosts(
      view,
      sql`posts`,
      listPostTests(view.filters, view.viewerId),
    );
  }
  if (view.regionIds.length > 0) {
    return unionAll([
      selectViewPosts(view, sql`posts`, [isLinkedInGrid(view)]),
      ...listSelectionsOutsideRegions(view),
    ]);
  }
  if (isFollowingOnly(view.filters, view.viewerId)) {
    return unionAll(listFollowingSelections(view));
  }
  return hasFilters(view.filters, view.viewerId)
    ? selectFilteredPosts(view)
    : selectViewPosts(view, joinKeyRanges(view.grid));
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
