import { type Expression, type RawBuilder, sql } from 'kysely';

import { isAnyUuid } from '../database/expressions.js';
import { selectAreas } from '../layers/layer-areas.query.js';
import type { Bounds } from '../places/bounds.js';
import {
  isEventVisible,
  selectEventCutoff,
} from '../visibility/event-visibility.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import { isFollowing } from '../visibility/relations.js';
import type { MapFilters } from './map-request.schemas.js';

export type Condition = RawBuilder<unknown>;

function isInLayers(
  viewerId: string,
  isChosen: Expression<unknown>,
  bounds: Bounds | undefined,
): Condition {
  const isNearBounds = bounds
    ? sql`post_area = ANY(${selectAreas(bounds)})`
    : sql`true`;
  return sql`posts.id IN (
    SELECT post_id FROM layer_submissions
    WHERE layer_id = ANY(ARRAY(SELECT id FROM layers WHERE ${isChosen} AND ${isLayerVisible(viewerId)}))
      AND state = 'approved' AND ${isNearBounds}
  )`;
}

function isInEvent(viewerId: string, eventId: string): Condition {
  return sql`posts.event_id = ${eventId} AND posts.created_at <= (
    SELECT ${selectEventCutoff(viewerId)} FROM events
    WHERE events.id = ${eventId} AND ${isEventVisible(viewerId)}
  )`;
}

/** Tests one post. Without OFFSET 0, the planner may read every link of the places instead. */
export function isLinkedToPlace(
  placeCondition: Expression<unknown>,
): Condition {
  return sql`EXISTS (SELECT FROM post_places WHERE post_id = posts.id AND ${placeCondition} OFFSET 0)`;
}

export function selectFollowedPlaceIds(viewerId: string): RawBuilder<string> {
  return sql<string>`SELECT place_id FROM place_follows WHERE follower_id = ${viewerId}`;
}

/** Tests one post against the Following filter. IS TRUE keeps the followed places in a hash. */
function isFollowedPost(viewerId: string): Condition {
  const isFollowedPlace = sql`(place_id IN (${selectFollowedPlaceIds(viewerId)})) IS TRUE`;
  return sql`(${isFollowing(viewerId, 'posts.authorId')} OR ${isLinkedToPlace(isFollowedPlace)})`;
}

/** The conditions of the filters. They may omit the posts outside `bounds`. */
export function listFilterConditions(
  filters: MapFilters,
  viewerId: string,
  bounds?: Bounds,
): Condition[] {
  const { since, layerIds, authorId, placeId, eventId } = filters;
  const isFollowedLayer = sql`layers.id IN (SELECT layer_id FROM layer_follows WHERE follower_id = ${viewerId})`;
  return [
    filters.picks && sql`posts.editor_pick`,
    since && sql`posts.created_at >= ${since}`,
    filters.followedLayers && isInLayers(viewerId, isFollowedLayer, bounds),
    layerIds && isInLayers(viewerId, isAnyUuid('layers.id', layerIds), bounds),
    filters.saved &&
      sql`posts.id IN (SELECT post_id FROM saved_spots WHERE user_id = ${viewerId})`,
    authorId && sql`posts.author_id = ${authorId}`,
    placeId &&
      sql`posts.id IN (SELECT post_id FROM post_places WHERE place_id = ${placeId})`,
    eventId && isInEvent(viewerId, eventId),
    filters.following && isFollowedPost(viewerId),
  ].filter(condition => typeof condition === 'object');
}

/** The conditions of every filter, for a query that starts from few posts and tests each. */
export function listPostTests(
  { placeId, ...otherFilters }: MapFilters,
  viewerId: string,
): Condition[] {
  return [
    ...listFilterConditions(otherFilters, viewerId),
    ...(placeId ? [isLinkedToPlace(sql`place_id = ${placeId}`)] : []),
  ];
}

/** True when the best plan depends on a filter's value: one place has a million posts, and another one. */
export function hasSkewedFilters(filters: MapFilters): boolean {
  const { since, authorId, placeId, eventId } = filters;
  return [since, authorId, placeId, eventId].some(value => value !== undefined);
}

export function hasFilters(filters: MapFilters, viewerId: string): boolean {
  return listFilterConditions(filters, viewerId).length > 0;
}

export function isFollowingOnly(
  { following, ...otherFilters }: MapFilters,
  viewerId: string,
): boolean {
  return following === true && !hasFilters(otherFilters, viewerId);
}
