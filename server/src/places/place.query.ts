import { type InferResult, type Kysely, sql } from 'kysely';

import type { DB } from '../database/tables.generated.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { getBoundsAround } from './bounds.js';
import type { PlaceSummary } from './places.schemas.js';

/** The camera shows at least this much around a place that has no bounds of its own. */
const MIN_VIEW_RADIUS_M = 250;

export const HAS_POLYGON = sql<boolean>`coalesce(ST_Dimension(places.shape) = 2, false)`;

/**
 * A community place takes its name and position from its oldest public post that the viewer
 * may see, so it shows nothing of any other post, and is invisible without one.
 */
function selectFirstPost(viewerId: string) {
  return sql<{ placeName: string; lat: number; lng: number }>`(
    SELECT posts.place_name, posts.lat, posts.lng FROM posts
    WHERE places.kind = 'community' AND posts.place_id = places.id
      AND posts.visibility = 'public' AND ${isPostVisible(viewerId)}
    ORDER BY posts.created_at, posts.id LIMIT 1
  )`.as('firstPost');
}

/** The base of every read of places for a viewer. */
export function selectVisiblePlaces(query: Kysely<DB>, viewerId: string) {
  return query
    .selectFrom('places')
    .leftJoinLateral(selectFirstPost(viewerId), join => join.onTrue())
    .where(
      sql<boolean>`(places.kind <> 'community' OR first_post.lat IS NOT NULL)`,
    )
    .select(({ fn }) => [
      'places.id',
      'places.kind',
      'places.context',
      'places.radiusM',
      'places.bounds',
      fn.coalesce('firstPost.placeName', 'places.name').as('name'),
      fn.coalesce('firstPost.lat', 'places.lat').as('lat'),
      fn.coalesce('firstPost.lng', 'places.lng').as('lng'),
    ]);
}

export type PlaceRow = InferResult<
  ReturnType<typeof selectVisiblePlaces>
>[number];

export function toPlaceSummary(row: PlaceRow): PlaceSummary {
  const { id, kind, name, context, lat, lng } = row;
  const [west = 0, south = 0, east = 0, north = 0] = row.bounds ?? [];
  const bounds = row.bounds
    ? { west, south, east, north }
    : getBoundsAround(row, Math.max(row.radiusM, MIN_VIEW_RADIUS_M));
  return { id, kind, name, context, lat, lng, bounds };
}
