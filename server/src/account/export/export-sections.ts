import { type Kysely, type RawBuilder, sql } from 'kysely';

import type { DB } from '../../database/tables.generated.js';
import type { MediaLocator } from '../../media/media-files.js';
import { IS_NOTIFICATION_VISIBLE } from '../../notifications/notification-visibility.js';
import { selectVisiblePlaces } from '../../places/place.query.js';
import { isCurrentEventVisible } from '../../visibility/event-visibility.js';
import { isLayerVisible } from '../../visibility/layer-visibility.js';
import { isPostVisible } from '../../visibility/post-visibility.js';

export interface ExportRow {
  /** Unique in its section, and the pagination key. */
  id: string;
}

/** Selects one user's rows. */
export type SectionQuery<Row = ExportRow> = (
  userId: string,
  query: Kysely<DB>,
) => RawBuilder<Row>;

/**
 * One JSON file of the export per key. Columns are listed explicitly, and other people's content
 * appears only as far as the user may see it now.
 */
export const EXPORT_SECTIONS: Record<string, SectionQuery> = {
  account: userId => sql`
    SELECT id, email, handle, display_name, bio, avatar_media_id, is_editor, approves_followers, created_at,
      ARRAY(SELECT type::text FROM muted_notification_types WHERE user_id = users.id) AS muted_notification_types
    FROM users WHERE id = ${userId}`,

  posts: userId => sql`
    SELECT id, kind, media_id, caption, lat, lng, accuracy_m, fix_at, place_name, visibility,
      event_id, status, editor_pick, created_at, edited_at
    FROM posts WHERE author_id = ${userId}`,

  streams: userId => sql`
    SELECT id, post_id, state, end_reason, duration_ms, started_at, ended_at
    FROM live_streams WHERE host_id = ${userId}`,

  following: userId => sql`
    SELECT followee_id AS id, handle, state, user_follows.created_at
    FROM user_follows JOIN users ON users.id = followee_id WHERE follower_id = ${userId}`,

  followers: userId => sql`
    SELECT follower_id AS id, handle, state, user_follows.created_at
    FROM user_follows JOIN users ON users.id = follower_id WHERE followee_id = ${userId}`,

  blocks: userId => sql`
    SELECT blocked_id AS id, handle, blocks.created_at
    FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = ${userId}`,

  'followed-places': (userId, query) => sql`
    SELECT place_id AS id, place_follows.created_at, name, lat, lng
    FROM place_follows LEFT JOIN ${selectVisiblePlaces(query, userId)} AS places ON places.id = place_id
    WHERE follower_id = ${userId}`,

  'saved-spots': userId => sql`
    SELECT post_id AS id, saved_spots.created_at, caption, place_name, lat, lng
    FROM saved_spots LEFT JOIN posts ON posts.id = post_id AND ${isPostVisible(userId)}
    WHERE user_id = ${userId}`,

  'privacy-zones': userId => sql`
    SELECT id, name, lat, lng, radius_m, created_at FROM privacy_zones WHERE user_id = ${userId}`,

  reports: userId => sql`
    SELECT id, target_type, target_id, reason, note, state, created_at
    FROM reports WHERE reporter_id = ${userId}`,

  layers: userId => sql`
    SELECT id, name, type, theme, rules, approval_mode, ST_AsGeoJSON(boundary)::json AS boundary, created_at
    FROM layers WHERE owner_id = ${userId}`,

  'moderated-layers': userId => sql`
    SELECT layer_id AS id, role, state, since,
      (SELECT name FROM layers WHERE id = layer_id AND ${isLayerVisible(userId)}) AS name
    FROM layer_moderators WHERE user_id = ${userId}`,

  'followed-layers': userId => sql`
    SELECT layer_id AS id, created_at,
      (SELECT name FROM layers WHERE id = layer_id AND ${isLayerVisible(userId)}) AS name
    FROM layer_follows WHERE follower_id = ${userId}`,

  'layer-submissions': userId => sql`
    SELECT layer_id || '/' || post_id AS id, layer_id, post_id, state, created_at, decided_at
    FROM layer_submissions WHERE submitter_id = ${userId}`,

  events: userId => sql`
    SELECT id, title, description, lat, lng, place_name, time_zone, start_at, end_at, rules,
      visibility, cancelled_at, removed_at, created_at
    FROM events WHERE organizer_id = ${userId}`,

  attendance: userId => sql`
    SELECT event_id AS id, state, joined_at,
      (SELECT title FROM events WHERE id = attendances.event_id AND ${isCurrentEventVisible(userId)}) AS title
    FROM attendances WHERE user_id = ${userId}`,

  messages: userId => sql`
    SELECT id, event_id, stream_id, text, sent_at
    FROM chat_messages WHERE sender_id = ${userId} AND NOT deleted`,

  notifications: userId => sql`
    SELECT id, type, actor_id, post_id, layer_id, event_id, is_read, created_at
    FROM notifications
    WHERE recipient_id = ${userId} AND ${IS_NOTIFICATION_VISIBLE}`,
};

export const selectOwnedMedia: SectionQuery<MediaLocator> = userId => sql`
  SELECT id, kind, needs_rendition FROM media WHERE owner_id = ${userId}`;
