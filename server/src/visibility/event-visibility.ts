import { type RawBuilder, sql } from 'kysely';

import { isFollowing, isNotBlocked, type UserRef } from './relations.js';

/** The one rule for who may see an event. The query must have `events` in scope. */
export function isEventVisible(viewer: UserRef): RawBuilder<boolean> {
  const isAttendee = sql`EXISTS (
    SELECT FROM attendances AS viewer_attendances
    WHERE viewer_attendances.event_id = events.id
      AND viewer_attendances.user_id = ${viewer}
      AND viewer_attendances.state IN ('joined', 'banned')
  )`;
  const isInvitee = sql`EXISTS (
    SELECT FROM event_invitees
    WHERE event_invitees.event_id = events.id AND event_invitees.user_id = ${viewer}
  )`;
  return sql<boolean>`(
    events.removed_at IS NULL
    AND ${isNotBlocked(viewer, 'events.organizerId')}
    AND (
      events.visibility = 'public'
      OR events.organizer_id IS NOT DISTINCT FROM ${viewer}
      OR (events.visibility = 'followers' AND ${isFollowing(viewer, 'events.organizerId')})
      OR ${isAttendee}
      OR ${isInvitee}
    )
  )`;
}
