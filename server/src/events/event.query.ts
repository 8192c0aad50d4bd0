import {
  type InferResult,
  type Kysely,
  type RawBuilder,
  type Selectable,
  sql,
} from 'kysely';

import type { DB, Events } from '../database/tables.generated.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../users/user-summary.query.js';
import {
  isEventVisible,
  selectEventCutoff,
} from '../visibility/event-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { isNotBlocked, selectBlockedUserIds } from '../visibility/relations.js';
import { selectEventState } from './event-expressions.js';

const ATTENDEE_PREVIEW_COUNT = 4;

/** The row as the viewer may see it: its snapshot, after a ban from a private event. */
const SHOWN_EVENT = sql<Selectable<Events>>`jsonb_populate_record(
  events,
  CASE WHEN events.visibility = 'private' THEN viewer_attendance.event_snapshot END
)`;

/** The query must have `events` and `attendances` in scope. */
export function isAttendeeVisible(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    attendances.state = 'joined'
    AND attendances.joined_at <= ${selectEventCutoff(viewerId)}
    AND ${isNotBlocked(viewerId, 'attendances.userId')}
  )`;
}

/** Subtracts the viewer's blocks from the stored count, so its cost does not grow with the event. */
function selectAttendeeCount(viewerId: string): RawBuilder<number> {
  return sql<number>`(
    SELECT shown.attendee_count - count(*)::integer
    FROM attendances
    WHERE attendances.event_id = events.id
      AND attendances.state = 'joined'
      AND attendances.joined_at <= ${selectEventCutoff(viewerId)}
      AND attendances.user_id = ANY(ARRAY(${selectBlockedUserIds(viewerId)}))
  )`;
}

function selectAttendeePreview(viewerId: string): RawBuilder<UserSummaryRow[]> {
  return sql<UserSummaryRow[]>`to_json(ARRAY(
    SELECT ${selectUserSummary('attendances.userId')}
    FROM attendances
    WHERE attendances.event_id = events.id AND ${isAttendeeVisible(viewerId)}
    ORDER BY attendances.joined_at, attendances.user_id
    LIMIT ${ATTENDEE_PREVIEW_COUNT}
  ))`;
}

interface CoverRow {
  mediaId: string;
  thumbhash: string;
}

function selectCover(viewerId: string): RawBuilder<CoverRow | null> {
  return sql<CoverRow | null>`(
    SELECT json_build_object('mediaId', media.id, 'thumbhash', media.thumbhash)
    FROM posts JOIN media ON media.id = posts.media_id
    WHERE posts.event_id = events.id
      AND posts.created_at <= ${selectEventCutoff(viewerId)}
      AND media.thumbhash IS NOT NULL
      AND ${isPostVisible(viewerId)}
    ORDER BY posts.created_at DESC
    LIMIT 1
  )`;
}

/** Selects what `EventMapper` needs, from the events that the viewer may see. */
export function selectVisibleEvents(
  query: Kysely<DB>,
  viewerId: string,
  now: Date,
) {
  return query
    .selectFrom('events')
    .leftJoin('attendances as viewerAttendance', join =>
      join
        .onRef('viewerAttendance.eventId', '=', 'events.id')
        .on('viewerAttendance.userId', '=', viewerId),
    )
    .crossJoinLateral(SHOWN_EVENT.as('shown'))
    .select([
      'events.id',
      'events.organizerId',
      'events.visibility',
      'events.inviteVersion',
      'shown.title',
      'shown.description',
      'shown.lat',
      'shown.lng',
      'shown.placeName',
      'shown.timeZone',
      'shown.startAt',
      'shown.endAt',
      'shown.rules',
      'shown.slowModeSec',
      'viewerAttendance.state as attendanceState',
      selectEventState(now, 'shown').as('state'),
      selectUserSummary('events.organizerId')
        .$castTo<UserSummaryRow | null>()
        .as('organizer'),
      selectAttendeeCount(viewerId).as('attendeeCount'),
      selectAttendeePreview(viewerId).as('attendeePreview'),
      selectCover(viewerId).as('cover'),
    ])
    .where(isEventVisible(viewerId));
}

export type EventRow = InferResult<
  ReturnType<typeof selectVisibleEvents>
>[number];
