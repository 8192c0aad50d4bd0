import { type RawBuilder, sql } from 'kysely';

import type { NotificationType } from '../database/tables.generated.js';
import { isCurrentEventVisible } from '../visibility/event-visibility.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { isNotBlocked } from '../visibility/relations.js';

/**
 * Types that say nothing without their post or event. The others report a decision about the
 * recipient, such as a removal, and are shown without a target that the recipient may not see.
 */
const POST_ANNOUNCEMENTS: NotificationType[] = ['live_started', 'post_picked'];
const EVENT_ANNOUNCEMENTS: NotificationType[] = [
  'event_changed',
  'event_cancelled',
];

const RECIPIENT_ID = sql.ref('notifications.recipientId');

export const VISIBLE_POST_SOURCE = sql`
  FROM posts WHERE posts.id = notifications.post_id AND ${isPostVisible(RECIPIENT_ID)}`;

export const VISIBLE_EVENT_SOURCE = sql`
  FROM events WHERE events.id = notifications.event_id AND ${isCurrentEventVisible(RECIPIENT_ID)}`;

/** A cancellation outlives the removal of its event, so that attendees do not travel to it. */
export const REMOVED_EVENT_SOURCE = sql`
  FROM events WHERE events.id = notifications.event_id
    AND events.removed_at IS NOT NULL AND notifications.type = 'event_cancelled'`;

export const VISIBLE_LAYER_SOURCE = sql`
  FROM layers WHERE layers.id = notifications.layer_id AND ${isLayerVisible(RECIPIENT_ID)}`;

/** The one rule for creating and for listing a notification. `notifications` must be in scope. */
export const IS_NOTIFICATION_VISIBLE: RawBuilder<boolean> = sql`(
  ${isNotBlocked(RECIPIENT_ID, 'notifications.actorId')}
  AND NOT EXISTS (
    SELECT FROM users AS actors
    WHERE actors.id = notifications.actor_id AND actors.suspended_at IS NOT NULL
  )
  AND (notifications.type <> ALL(${POST_ANNOUNCEMENTS}) OR EXISTS (SELECT ${VISIBLE_POST_SOURCE}))
  AND (
    notifications.type <> ALL(${EVENT_ANNOUNCEMENTS})
    OR EXISTS (SELECT ${VISIBLE_EVENT_SOURCE})
    OR EXISTS (SELECT ${REMOVED_EVENT_SOURCE})
  )
  AND (notifications.layer_id IS NULL OR EXISTS (SELECT ${VISIBLE_LAYER_SOURCE}))
)`;
