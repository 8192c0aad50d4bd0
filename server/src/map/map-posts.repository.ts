import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Database } from '../database/database.js';
import type { PostKind } from '../database/tables.generated.js';
import { toPointBounds } from '../places/bounds.js';
import { type PostRow, selectVisiblePosts } from '../posts/post.query.js';
import {
  type AggregatedCell,
  canUseAggregates,
  selectAggregatedCells,
  selectPublicPostCount,
} from './aggregated-read.query.js';
import {
  listSelectionsOutsideRegions,
  selectDirectCells,
  selectMatchingPosts,
  selectViewPosts,
  unionAll,
} from './direct-read.query.js';
import { getCellBounds, KEY_BIT_COUNT } from './geohash-grid.js';
import { isInRegions, selectRegionIds } from './map-regions.query.js';
import type { RankPageQuery } from './map-request.schemas.js';
import type { MapView, PostCell } from './map-view.js';

/** From this many posts in view, walking the rank index fills a page sooner than sorting them. */
const MIN_RANK_SCAN_POST_COUNT = 4000;
/** Bounds the search for a cover when the top post of a cell is hidden. */
const MAX_FALLBACK_COVER_COUNT = 100;

export interface CoverRow {
  prefix: number;
  postId: string;
  kind: PostKind;
  editorPick: boolean;
  mediaId: string;
  thumbhash: string | null;
}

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

/** The post with the cell's top rank or, when that one is hidden, another post of the cell. */
function selectCoverId(view: MapView): RawBuilder<string> {
  const shift = sql.lit(KEY_BIT_COUNT - view.grid.bitCount);
  const topPosts = selectViewPosts(view, sql`posts`, [
    sql`posts.rank = cells.top_rank`,
    sql`posts.geohash_key >> ${shift} = cells.prefix`,
  ]);
  const cellPosts = selectViewPosts(view, sql`posts`, [
    sql`posts.geohash_key >= cells.prefix << ${shift}`,
    sql`posts.geohash_key < (cells.prefix + 1) << ${shift}`,
    isInRegions(view),
  ]);
  return sql<string>`coalesce(
    (SELECT id FROM (${topPosts}) AS top_posts LIMIT 1),
    (
      SELECT id
      FROM (${cellPosts} ORDER BY geohash_key LIMIT ${sql.lit(MAX_FALLBACK_COVER_COUNT)}) AS cell_posts
      ORDER BY rank DESC LIMIT 1
    )
  )`;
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
    const regions = statement ? await this.listRows(statement) : [];
    return { ...view, regionIds: regions.map(region => region.id) };
  }

  /** Groups the posts of `view` by cell. `view.isLive` must be set. */
  async listCells(view: MapView): Promise<PostCell[]> {
    if (!canUseAggregates(view)) {
      return this.listCellsDirectly(view);
    }
    const cells = await this.listRows(selectAggregatedCells(view));
    return cells.map(cell => concealHiddenPosts(cell, view.grid.bitCount));
  }

  listCellsDirectly(view: MapView): Promise<PostCell[]> {
    return this.listRows(selectDirectCells(view));
  }

  /** Returns the cover of each cell, unless its last post has gone since `listCells`. */
  async listCovers(view: MapView, cells: PostCell[]): Promise<CoverRow[]> {
    if (cells.length === 0) {
      return [];
    }
    return this.listRows(sql<CoverRow>`
      SELECT cells.prefix::double precision, covers.*
      FROM unnest(
        ${cells.map(cell => cell.prefix)}::bigint[],
        ${cells.map(cell => cell.topRank)}::bigint[]
      ) AS cells (prefix, top_rank), LATERAL (
        SELECT id AS post_id, kind, editor_pick, media_id,
          (SELECT thumbhash FROM media WHERE media.id = media_id)
        FROM posts AS cover_posts WHERE id = ${selectCoverId(view)} LIMIT 1
      ) AS covers
    `);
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

  private async listRows<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    return (await statement.execute(this.database.query)).rows;
  }
}
