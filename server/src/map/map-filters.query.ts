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

/** The conditions of every filter but Following. They may omit the posts outside `bounds`. */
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
  ].filter(condition => typeof condition === 'object');
}

/**
 * The Following filter as two disjoint conditions. Joined by OR, neither could use its index.
 * `linkCondition` narrows the `post_places` rows that are read, and OFFSET 0 reads them by place.
 */
export function listFollowingBranches(
  viewerId: string,
  linkCondition: Condition = sql`true`,
): Condition[] {
  const isByFollowedUser = isFollowing(viewerId, 'posts.authorId');
  const isInFollowedPlace = sql`posts.id IN (
    SELECT post_id FROM place_follows, LATERAL (
      SELECT post_id FROM post_places WHERE place_id = place_follows.place_id AND ${linkCondition} OFFSET 0
    ) AS links
    WHERE place_follows.follower_id = ${viewerId}
  )`;
  return [
    isByFollowedUser,
    sql`${isInFollowedPlace} AND NOT ${isByFollowedUser}`,
  ];
}

export function hasFilters(filters: MapFilters, viewerId: string): boolean {
  return (
    filters.following === true ||
    listFilterConditions(filters, viewerId).length > 0
  );
}
