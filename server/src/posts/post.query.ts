import { type InferResult, type Kysely, sql } from 'kysely';

import type { DB } from '../database/tables.generated.js';
import { selectUserSummary } from '../users/user-summary.query.js';
import {
  isEventVisible,
  selectEventCutoff,
} from '../visibility/event-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';

/** Selects what `PostMapper` needs, from all posts. The caller must add an access condition. */
export function selectUnfilteredPosts(query: Kysely<DB>, viewerId: string) {
  return query
    .selectFrom('posts')
    .innerJoin('media', 'media.id', 'posts.mediaId')
    .select([
      'posts.id',
      'posts.kind',
      'posts.isLive',
      'posts.mediaId',
      'posts.caption',
      'posts.lat',
      'posts.lng',
      'posts.accuracyM',
      'posts.fixAt',
      'posts.placeName',
      'posts.placeId',
      'posts.visibility',
      'posts.editorPick',
      'posts.isUnderReview',
      'posts.createdAt',
      'posts.editedAt',
      'media.thumbhash',
      'media.width',
      'media.height',
      'media.durationSec',
      'media.waveform',
      selectUserSummary('posts.authorId').as('author'),
      sql<string | null>`(
        SELECT events.id FROM events
        WHERE events.id = posts.event_id AND ${isEventVisible(viewerId)}
          AND posts.created_at <= ${selectEventCutoff(viewerId)}
      )`.as('eventId'),
      sql<boolean>`EXISTS (
        SELECT FROM saved_spots AS viewer_saves
        WHERE viewer_saves.user_id = ${viewerId} AND viewer_saves.post_id = posts.id
      )`.as('isSaved'),
    ]);
}

/** The base of every post list. */
export function selectVisiblePosts(query: Kysely<DB>, viewerId: string) {
  return selectUnfilteredPosts(query, viewerId).where(isPostVisible(viewerId));
}

export type PostRow = InferResult<
  ReturnType<typeof selectUnfilteredPosts>
>[number];

/** The `paginateByTime` order that `PostMapper.toPostPage` expects. */
export const NEWEST_POSTS_FIRST = {
  timeColumn: 'posts.createdAt',
  idColumn: 'posts.id',
  direction: 'desc',
} as const;
