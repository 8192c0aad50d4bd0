import { type RawBuilder, sql } from 'kysely';

import {
  isPostReviewable,
  isPostVisible,
} from '../visibility/post-visibility.js';
import { isNotBlocked } from '../visibility/relations.js';

/** Media is as visible as whatever claimed it. The query must have `media` in scope. */
export function isMediaVisible(viewerId: string): RawBuilder<boolean> {
  const isOwnUnclaimedUpload = sql`(
    media.owner_id = ${viewerId} AND media.expires_at IS NOT NULL
  )`;
  const belongsToVisiblePost = sql`EXISTS (
    SELECT FROM posts
    WHERE posts.media_id = media.id
      AND (${isPostVisible(viewerId)} OR ${isPostReviewable(viewerId)})
  )`;
  const isVisibleAvatar = sql`EXISTS (
    SELECT FROM users
    WHERE users.avatar_media_id = media.id
      AND users.suspended_at IS NULL
      AND ${isNotBlocked(viewerId, 'users.id')}
  )`;
  // A viewer token outlives the sessions that a suspension revokes.
  const isViewerSuspended = sql`EXISTS (
    SELECT FROM users WHERE users.id = ${viewerId} AND users.suspended_at IS NOT NULL
  )`;
  return sql<boolean>`(
    (${isOwnUnclaimedUpload} OR ${belongsToVisiblePost} OR ${isVisibleAvatar})
    AND NOT ${isViewerSuspended}
  )`;
}
