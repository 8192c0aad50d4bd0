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

/**
 * The time after which `viewer` may see nothing of an event: the time of their ban from a
 * private event, and otherwise infinity. The query must have `events` in scope.
 */
export function selectEventCutoff(viewer: UserRef): RawBuilder<Date> {
  return sql<Date>`coalesce(
    (
      SELECT viewer_bans.banned_at FROM attendances AS viewer_bans
      WHERE events.visibility = 'private'
        AND viewer_bans.event_id = events.id
        AND viewer_bans.user_id = ${viewer}
        AND viewer_bans.state = 'banned'
    ),
    'infinity'
  )`;
}

/** True when `viewer` may see the event as it is now. Lists, pins and live updates use this. */
export function isCurrentEventVisible(viewer: UserRef): RawBuilder<boolean> {
  return sql<boolean>`(${isEventVisible(viewer)} AND ${selectEventCutoff(viewer)} = 'infinity')`;
}
