import { type RawBuilder, sql } from 'kysely';

import { isPostVisible } from '../visibility/post-visibility.js';
import { selectBlockedUserIds } from '../visibility/relations.js';
import { listSelectionsOutsideRegions, unionAll } from './direct-read.query.js';
import { MAX_STORED_BIT_COUNT } from './geohash-grid.js';
import {
  CELL_KEY_RANGE,
  compareCellWithArea,
  isInArea,
  isInView,
  selectCellPrefix,
} from './map-area.query.js';
import { hasFilters } from './map-filters.query.js';
import { compareCellWithRegions, isInRegions } from './map-regions.query.js';
import type { MapView, PostCell } from './map-view.js';

/** Reading this many posts costs less than descending to a cell's children. */
const MAX_SCANNED_POST_COUNT = 128;
/** Lower, because each post then takes a lookup of its regions. */
const MAX_SCANNED_REGION_POST_COUNT = 32;

export interface AggregatedCell extends PostCell {
  /** True when the bounds and `topRank` may come from a blocked author's post. */
  hasHiddenPosts: boolean;
}

const CELL_TOTALS = sql`post_count, lat_sum, lng_sum, west, south, east, north, top_rank`;
/** The `CELL_TOTALS` of a group of posts. */
const POST_TOTALS = sql`
  count(*), sum(lat), sum(lng), min(lng), min(lat), max(lng), max(lat), max(rank)
`;

export function canUseAggregates(view: MapView): boolean {
  return (
    view.grid.bitCount <= MAX_STORED_BIT_COUNT &&
    view.isLive !== true &&
    (view.regionIds.length > 0 || !hasFilters(view.filters, view.viewerId))
  );
}

/** Walks down from the grid's cells, splitting those that an edge of the area or the regions crosses. */
function selectVisitedCells(view: MapView): RawBuilder<unknown> {
  const { grid } = view;
  const area = compareCellWithArea(view.area);
  const regions = compareCellWithRegions(view);
  const maxScannedCount =
    view.regionIds.length > 0
      ? MAX_SCANNED_REGION_POST_COUNT
      : MAX_SCANNED_POST_COUNT;
  const action = sql`CASE
    WHEN ${area.isInside} AND ${regions.isInside} THEN 'count'
    WHEN ${area.isOutside} OR (NOT ${regions.isInside} AND ${regions.isOutside}) THEN 'skip'
    WHEN post_count > ${sql.lit(maxScannedCount)}
      AND bit_count < ${sql.lit(MAX_STORED_BIT_COUNT)} THEN 'split'
    ELSE 'scan'
  END`;
  return sql`
    SELECT prefix AS grid_prefix, bit_count, prefix, ${CELL_TOTALS}, ${action} AS action
    FROM map_cells
    WHERE bit_count = ${grid.bitCount} AND prefix = ANY(${grid.prefixes}::bigint[])
    UNION ALL
    SELECT parents.grid_prefix, children.*
    FROM visited_cells AS parents, LATERAL (
      SELECT bit_count, prefix, ${CELL_TOTALS}, ${action} AS action FROM map_cells
      WHERE bit_count = parents.bit_count + 2
        AND prefix >= parents.prefix << 2 AND prefix < (parents.prefix + 1) << 2
      LIMIT 4
    ) AS children
    WHERE parents.action = 'split' AND children.action <> 'skip'
  `;
}

const INTERIOR_TOTALS = sql`
  SELECT grid_prefix, ${CELL_TOTALS} FROM visited_cells WHERE action = 'count'
`;

function selectEdgeTotals(view: MapView): RawBuilder<unknown> {
  return sql`
    SELECT grid_prefix, totals.*
    FROM visited_cells, LATERAL (
      SELECT ${POST_TOTALS} FROM posts
      WHERE posts.is_aggregated AND posts.geohash_key BETWEEN ${CELL_KEY_RANGE}
        AND ${isInArea('posts', view.area)} AND ${isInRegions(view)}
      HAVING count(*) > 0
    ) AS totals
    WHERE action = 'scan'
  `;
}

/**
 * The posts that `map_cells` leaves out, but this viewer may see. The inner OFFSET 0 keeps it to
 * one index scan for each author. The outer one applies the predicate to all rows at once,
 * so the planner hashes the viewer's follows and blocks instead of probing them for each row.
 */
function selectRestrictedTotals(view: MapView): RawBuilder<unknown> {
  const candidates = sql`
    SELECT posts.*
    FROM (
      SELECT ${view.viewerId}::uuid
      UNION ALL SELECT followee_id FROM user_follows WHERE follower_id = ${view.viewerId}
    ) AS authors (id), LATERAL (
      SELECT id, author_id, status, visibility, is_under_review, geohash_key, lat, lng, rank FROM posts
      WHERE author_id = authors.id AND NOT is_aggregated AND NOT is_live AND ${isInView('posts', view)}
      OFFSET 0
    ) AS posts
    OFFSET 0
  `;
  return sql`
    SELECT ${selectCellPrefix('posts', view.grid)}, ${POST_TOTALS} FROM (${candidates}) AS posts
    WHERE ${isPostVisible(view.viewerId)} AND ${isInRegions(view)}
    GROUP BY 1
  `;
}

function selectCellTotals(
  view: MapView,
  posts: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`SELECT ${selectCellPrefix('posts', view.grid)}, ${POST_TOTALS} FROM (${posts}) AS posts GROUP BY 1`;
}

/** The posts that `map_cells` counts, but a block hides from this viewer, as negative totals. */
function selectHiddenTotals(view: MapView): RawBuilder<unknown> {
  return sql`
    SELECT ${selectCellPrefix('posts', view.grid)}, -count(*), -sum(lat), -sum(lng),
      NULL, NULL, NULL, NULL, NULL
    FROM posts
    WHERE posts.author_id = ANY(ARRAY(${selectBlockedUserIds(view.viewerId)}))
      AND posts.is_aggregated AND ${isInView('posts', view)} AND ${isInRegions(view)}
    GROUP BY 1
  `;
}

/** Returns the counts and centroids of the direct read, without reading the posts of interior cells. */
export function selectAggregatedCells(
  view: MapView,
): RawBuilder<AggregatedCell> {
  const parts = [
    INTERIOR_TOTALS,
    selectEdgeTotals(view),
    selectRestrictedTotals(view),
    selectHiddenTotals(view),
    ...listSelectionsOutsideRegions(view).map(posts =>
      selectCellTotals(view, posts),
    ),
  ];
  return sql<AggregatedCell>`
    WITH RECURSIVE visited_cells AS (${selectVisitedCells(view)})
    SELECT grid_prefix::double precision AS prefix, sum(post_count)::integer AS item_count,
      sum(lat_sum) / sum(post_count) AS lat, sum(lng_sum) / sum(post_count) AS lng,
      min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north,
      max(top_rank) AS top_rank, min(post_count) < 0 AS has_hidden_posts
    FROM (${unionAll(parts)}) AS totals
    GROUP BY grid_prefix
    HAVING sum(post_count) > 0
  `;
}

/** Counts the public posts of `view`, which is enough to choose how to list them. */
export function selectPublicPostCount(
  view: MapView,
): RawBuilder<{ postCount: number }> {
  return sql<{ postCount: number }>`
    WITH RECURSIVE visited_cells AS (${selectVisitedCells(view)})
    SELECT coalesce(sum(post_count), 0)::integer AS post_count
    FROM visited_cells WHERE action = 'count'
  `;
}
