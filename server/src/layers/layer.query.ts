import { type InferResult, type Kysely, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { toPoint } from '../database/expressions.js';
import type { DB, ModeratorRole } from '../database/tables.generated.js';
import { selectUserSummary } from '../users/user-summary.query.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { selectBlockedUserIds } from '../visibility/relations.js';

const COVER_COUNT = 3;

/** Continues a `FROM` clause: the approved posts of `layers` that the viewer may see. */
export function fromVisiblePosts(viewerId: string) {
  return sql`
    FROM layer_submissions AS approved
    JOIN posts ON posts.id = approved.post_id
    WHERE approved.layer_id = layers.id AND approved.state = 'approved' AND ${isPostVisible(viewerId)}`;
}

function isFollowedBy(viewerId: string) {
  return sql<boolean>`EXISTS (
    SELECT FROM layer_follows WHERE layer_id = layers.id AND follower_id = ${viewerId}
  )`;
}

/** The viewer's role as an active moderator, or null. */
export function selectViewerRole(viewerId: string) {
  return sql<ModeratorRole | null>`(
    SELECT role FROM layer_moderators
    WHERE layer_id = layers.id AND user_id = ${viewerId} AND state = 'active'
  )`;
}

/** The edge is inside. `&&` compares bounding boxes before the point-in-polygon test. */
export function isInsideBoundary(coordinate: Coordinate) {
  const point = toPoint(coordinate);
  return sql<boolean>`(layers.boundary && ${point} AND ST_Covers(layers.boundary, ${point}))`;
}

function selectDistance(origin: Coordinate) {
  const point = toPoint(origin);
  // The copies a turn away find the nearest edge across the antimeridian.
  const copies = sql`ST_Collect(ARRAY[${point}, ST_Translate(${point}, 360, 0), ST_Translate(${point}, -360, 0)])`;
  return sql<number | null>`CASE
    WHEN layers.boundary IS NULL THEN NULL
    WHEN ${isInsideBoundary(origin)} THEN 0
    ELSE greatest(1, round(ST_DistanceSphere(ST_ClosestPoint(layers.boundary, ${copies}), ${point})))
  END`;
}

/** Corrects the stored count of public posts for the viewer, without reading every post. */
function selectPostCount(viewerId: string) {
  const blockedPublicCount = sql`(
    SELECT count(*) FROM layer_submissions
    WHERE layer_id = layers.id AND state = 'approved' AND is_post_public
      AND post_author_id = ANY(ARRAY(${selectBlockedUserIds(viewerId)}))
  )`;
  // Only the viewer and the people they follow can have a restricted post that they may see.
  const visibleRestrictedCount = sql`(
    SELECT count(*) ${fromVisiblePosts(viewerId)}
      AND NOT approved.is_post_public
      AND approved.post_author_id IN (
        SELECT followee_id FROM user_follows WHERE follower_id = ${viewerId}
        UNION ALL SELECT ${viewerId}::uuid
      )
  )`;
  return sql<number>`(layers.public_post_count - ${blockedPublicCount} + ${visibleRestrictedCount})::integer`;
}

function selectFollowerCount(viewerId: string) {
  return sql<number>`(
    SELECT layers.follower_count - count(*)::integer FROM layer_follows
    WHERE layer_id = layers.id AND follower_id = ANY(ARRAY(${selectBlockedUserIds(viewerId)}))
  )`;
}

function selectPendingCount(viewerId: string) {
  return sql<number>`(
    SELECT count(*)::integer FROM layer_submissions AS pending
    JOIN posts ON posts.id = pending.post_id AND posts.status = 'active'
    WHERE pending.layer_id = layers.id AND pending.state = 'pending'
      AND ${selectViewerRole(viewerId)} IS NOT NULL
  )`;
}

function selectCovers(viewerId: string) {
  const thumbhash = sql`(SELECT thumbhash FROM media WHERE media.id = posts.media_id)`;
  return sql<{ mediaId: string; thumbhash: string }[]>`to_json(ARRAY(
    SELECT json_build_object('mediaId', posts.media_id, 'thumbhash', ${thumbhash})
    ${fromVisiblePosts(viewerId)} AND ${thumbhash} IS NOT NULL
    ORDER BY approved.created_at DESC, approved.post_id DESC
    LIMIT ${sql.lit(COVER_COUNT)}
  ))`;
}

/** Selects what `LayerMapper` needs, from the Layers that the viewer may see. */
export function selectVisibleLayers(
  query: Kysely<DB>,
  viewerId: string,
  origin?: Coordinate,
) {
  return query
    .selectFrom('layers')
    .select([
      'layers.id',
      'layers.name',
      'layers.type',
      'layers.theme',
      'layers.rules',
      'layers.approvalMode',
      'layers.followerCount as totalFollowerCount',
      'layers.createdAt',
      selectUserSummary('layers.ownerId').as('owner'),
      selectCovers(viewerId).as('covers'),
      selectFollowerCount(viewerId).as('followerCount'),
      selectPostCount(viewerId).as('postCount'),
      selectPendingCount(viewerId).as('pendingCount'),
      isFollowedBy(viewerId).as('isFollowed'),
      selectViewerRole(viewerId).as('viewerRole'),
      (origin ? selectDistance(origin) : sql<number | null>`NULL`).as(
        'distanceM',
      ),
    ])
    .where(isLayerVisible(viewerId));
}

export type LayerRow = InferResult<
  ReturnType<typeof selectVisibleLayers>
>[number];
