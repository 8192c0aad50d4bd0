import { type RawBuilder, sql } from 'kysely';

import type { PostKind } from '../database/tables.generated.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { selectViewPosts } from './direct-read.query.js';
import { selectCellPrefix, selectShift } from './map-area.query.js';
import { listPostTests } from './map-filters.query.js';
import type { MapView, PostCell } from './map-view.js';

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

/** `isCover` chooses one of `posts`, and may refer to `cells.prefix` and `cells.top_rank`. */
function selectCovers(
  cells: PostCell[],
  isCover: RawBuilder<unknown>,
): RawBuilder<CoverRow> {
  return sql<CoverRow>`
    SELECT cells.prefix::double precision, covers.*
    FROM unnest(
      ${cells.map(cell => cell.prefix)}::bigint[],
      ${cells.map(cell => cell.topRank)}::bigint[]
    ) AS cells (prefix, top_rank), LATERAL (
      SELECT id AS post_id, kind, editor_pick, media_id,
        (SELECT thumbhash FROM media WHERE media.id = media_id)
      FROM posts WHERE ${isCover} LIMIT 1
    ) AS covers
  `;
}

/** Selects the post with each cell's top rank, unless it is hidden or its rank has changed. */
export function selectTopCovers(
  view: MapView,
  cells: PostCell[],
): RawBuilder<CoverRow> {
  return selectCovers(
    cells,
    sql`posts.rank = cells.top_rank AND ${selectCellPrefix('posts', view.grid)} = cells.prefix
      AND ${isPostVisible(view.viewerId)}`,
  );
}

/** Selects the top-ranked of the first posts of `view` in each cell. */
export function selectFallbackCovers(
  view: MapView,
  cells: PostCell[],
): RawBuilder<CoverRow> {
  const shift = selectShift(view.grid);
  const cellPosts = selectViewPosts(view, sql`posts`, [
    sql`posts.geohash_key >= cells.prefix << ${shift}`,
    sql`posts.geohash_key < (cells.prefix + 1) << ${shift}`,
    ...listPostTests(view.filters, view.viewerId),
  ]);
  return selectCovers(
    cells,
    sql`posts.id = (
      SELECT id
      FROM (${cellPosts} ORDER BY geohash_key LIMIT ${sql.lit(MAX_FALLBACK_COVER_COUNT)}) AS cell_posts
      ORDER BY rank DESC LIMIT 1
    )`,
  );
}
