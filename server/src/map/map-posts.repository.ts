import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Database } from '../database/database.js';
import { toPointBounds } from '../places/bounds.js';
import { type PostRow, selectVisiblePosts } from '../posts/post.query.js';
import {
  type AggregatedCell,
  canUseAggregates,
  selectAggregatedCells,
  selectPublicPostCount,
} from './aggregated-read.query.js';
import {
  type CoverRow,
  selectFallbackCovers,
  selectTopCovers,
} from './cover.query.js';
import {
  listSelectionsOutsideRegions,
  selectDirectCells,
  selectMatchingPosts,
  selectViewPosts,
  unionAll,
} from './direct-read.query.js';
import { getCellBounds } from './geohash-grid.js';
import { hasSkewedFilters } from './map-filters.query.js';
import { isInRegions, selectRegionIds } from './map-regions.query.js';
import type { RankPageQuery } from './map-request.schemas.js';
import type { MapView, PostCell } from './map-view.js';

/** From this many posts in view, walking the rank index fills a page sooner than sorting them. */
const MIN_RANK_SCAN_POST_COUNT = 4000;

/** Replaces bounds that could reveal where a blocked author posted. */
function concealHiddenPosts(
  { hasHiddenPosts, ...cell }: AggregatedCell,
  bitCount: number,
): PostCell {
  if (!hasHiddenPosts) {
    return cell;
  }
  const bounds =
    cell.itemCount === 1
      ? toPointBounds(cell)
      : getCellBounds(cell.prefix, bitCount);
  return { ...cell, ...bounds };
}

/** The first `limit + 1` of `posts` after the cursor, in parentheses. */
function selectTopPosts(
  posts: RawBuilder<unknown>,
  { cursor, limit }: RankPageQuery,
): RawBuilder<unknown> {
  const isAfterCursor = cursor
    ? sql`(rank, id) < (${cursor[0]}, ${cursor[1]})`
    : sql`true`;
  return sql`(
    SELECT * FROM (${posts}) AS candidates
    WHERE ${isAfterCursor}
    ORDER BY rank DESC, id DESC LIMIT ${limit + 1}
  )`;
}

@Injectable()
export class MapPostsRepository {
  constructor(private readonly database: Database) {}

  /** Returns `view` with its `regionIds`. */
  async resolveRegions(view: MapView): Promise<MapView> {
    const statement = selectRegionIds(view);
    const regions = statement
      ? await this.database.listPreparedRows(statement)
      : [];
    return { ...view, regionIds: regions.map(region => region.id) };
  }

  /** Groups the posts of `view` by cell. `view.isLive` must be set. */
  async listCells(view: MapView): Promise<PostCell[]> {
    if (!canUseAggregates(view)) {
      return this.listCellsDirectly(view);
    }
    const cells = await this.listCellRows(view, selectAggregatedCells(view));
    return cells.map(cell => concealHiddenPosts(cell, view.grid.bitCount));
  }

  listCellsDirectly(view: MapView): Promise<PostCell[]> {
    return this.listCellRows(view, selectDirectCells(view));
  }

  /** Returns the cover of each cell, unless its last post has gone since `listCells`. */
  async listCovers(view: MapView, cells: PostCell[]): Promise<CoverRow[]> {
    if (cells.length === 0) {
      return [];
    }
    const covers = await this.database.listPreparedRows(
      selectTopCovers(view, cells),
    );
    const uncoveredCells = cells.filter(
      cell => !covers.some(cover => cover.prefix === cell.prefix),
    );
    if (uncoveredCells.length > 0) {
      covers.push(
        ...(await this.listRows(selectFallbackCovers(view, uncoveredCells))),
      );
    }
    return covers;
  }

  /** Returns up to `limit + 1` posts, the top rank first. */
  async listRankedPosts(
    view: MapView,
    page: RankPageQuery,
  ): Promise<(PostRow & { rank: string })[]> {
    // OFFSET 0 keeps the planner from walking the rank index for an area with few posts.
    const candidates = (await this.isDense(view))
      ? unionAll([
          selectTopPosts(
            selectViewPosts(view, sql`posts`, [isInRegions(view)]),
            page,
          ),
          ...listSelectionsOutsideRegions(view),
        ])
      : sql`${selectMatchingPosts(view)} OFFSET 0`;
    return selectVisiblePosts(this.database.query, view.viewerId)
      .select('posts.rank')
      .where(
        sql<boolean>`posts.id = ANY(ARRAY(SELECT id FROM ${selectTopPosts(candidates, page)} AS top_posts))`,
      )
      .orderBy('posts.rank', 'desc')
      .orderBy('posts.id', 'desc')
      .execute();
  }

  private async isDense(view: MapView): Promise<boolean> {
    if (!canUseAggregates(view)) {
      return false;
    }
    const [row] = await this.listRows(selectPublicPostCount(view));
    return (row?.postCount ?? 0) >= MIN_RANK_SCAN_POST_COUNT;
  }

  /** Prepares `statement`, unless its best plan depends on the values of the view's filters or regions. */
  private listCellRows<Row>(
    view: MapView,
    statement: RawBuilder<Row>,
  ): Promise<Row[]> {
    return view.regionIds.length > 0 || hasSkewedFilters(view.filters)
      ? this.listRows(statement)
      : this.database.listPreparedRows(statement);
  }

  private async listRows<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    return (await statement.execute(this.database.query)).rows;
  }
}
