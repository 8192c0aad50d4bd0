import { type RawBuilder, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { toPoint } from '../database/expressions.js';
import type { EventState } from './events.schemas.js';

/** The one definition of an event's state at `time`. `table` names the row to read. */
export function selectEventState(
  time: Date,
  table = 'events',
): RawBuilder<EventState> {
  const event = sql.table(table);
  return sql<EventState>`(
    CASE
      WHEN ${event}.cancelled_at IS NOT NULL THEN 'cancelled'
      WHEN ${event}.end_at <= ${time} THEN 'ended'
      WHEN ${event}.start_at <= ${time} THEN 'ongoing'
      ELSE 'upcoming'
    END
  )`;
}

/** True for an upcoming or ongoing event. Unlike a test of the state, it can use an index. */
export function isEventOpen(time: Date): RawBuilder<boolean> {
  return sql<boolean>`(events.cancelled_at IS NULL AND coalesce(events.end_at, 'infinity') > ${time})`;
}

/** The pin, in the form that the index on `events` has. */
const EVENT_GEOGRAPHY = sql`geography(ST_Point(events.lng, events.lat, 4326))`;

function toGeography(coordinate: Coordinate): RawBuilder<unknown> {
  return sql`geography(${toPoint(coordinate)})`;
}

export function isEventWithin(
  coordinate: Coordinate,
  radiusM: number,
): RawBuilder<boolean> {
  return sql<boolean>`ST_DWithin(${EVENT_GEOGRAPHY}, ${toGeography(coordinate)}, ${radiusM}, false)`;
}

/** Measures on a sphere, as the app does, so that both agree at the edge of a radius. */
export function selectEventDistanceM(
  coordinate: Coordinate,
): RawBuilder<number> {
  return sql<number>`ST_Distance(${EVENT_GEOGRAPHY}, ${toGeography(coordinate)}, false)`;
}
