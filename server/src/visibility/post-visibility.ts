import { type RawBuilder, sql } from 'kysely';

import { isFollowing, isNotBlocked, type UserRef } from './relations.js';

/** The one rule for who may see a post. The query must have `posts` in scope. */
export function isPostVisible(viewer: UserRef): RawBuilder<boolean> {
  return sql<boolean>`(
    posts.status = 'active'
    AND (
      posts.author_id = ${viewer}
      OR (
        NOT posts.is_under_review
        AND (
          posts.visibility = 'public'
          OR (posts.visibility = 'followers' AND ${isFollowing(viewer, 'posts.authorId')})
        )
        AND ${isNotBlocked(viewer, 'posts.authorId')}
      )
    )
  )`;
}

/** The one exception: an editor may review a post while it has an open report. */
export function isPostReviewable(viewer: UserRef): RawBuilder<boolean> {
  return sql<boolean>`(
    EXISTS (SELECT FROM users AS editors WHERE editors.id = ${viewer} AND editors.is_editor)
    AND EXISTS (
      SELECT FROM reports AS open_reports
      WHERE open_reports.target_id = posts.id
        AND open_reports.target_type = 'post'
        AND open_reports.state = 'open'
    )
  )`;
}
