import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Clock, DAY_MS } from '../common/clock.js';
import { type PageQuery, paginateByTime } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { isEventOpen, selectEventState } from '../events/event-expressions.js';
import type { EventState } from '../events/events.schemas.js';
import { isCurrentEventVisible } from '../visibility/event-visibility.js';
import { isFollowing } from '../visibility/relations.js';
import { CELL_COLUMNS, isInView, selectCellPrefix } from './map-area.query.js';
import { hasFilters } from './map-filters.query.js';
import type { MapCell, MapView } from './map-view.js';

/** With the fields of the event that starts first. */
export interface EventCell extends MapCell {
  eventId: string;
  title: string;
  state: EventState;
  startAt: Date;
}

/** Following and Today apply to events too. Every other filter leaves posts only. */
function matchesFilters({ filters, viewerId }: MapView): RawBuilder<unknown> {
  const { following, since, ...postFilters } = filters;
  if (hasFilters(postFilters, viewerId)) {
    return sql`false`;
  }
  const isFollowed = sql`(
    ${isFollowing(viewerId, 'events.organizerId')}
    OR events.id IN (SELECT event_id FROM attendances WHERE user_id = ${viewerId} AND state = 'joined')
  )`;
  const isToday =
    since && sql`events.start_at < ${new Date(since.getTime() + DAY_MS)}`;
  return sql`${following ? isFollowed : sql`true`} AND ${isToday ?? sql`true`}`;
}

function isEventInView(view: MapView, now: Date): RawBuilder<boolean> {
  return sql<boolean>`(
    ${isEventOpen(now)} AND ${isInView('events', view)}
    AND ${matchesFilters(view)} AND ${isCurrentEventVisible(view.viewerId)}
  )`;
}

@Injectable()
export class MapEventsRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  listCells(view: MapView): Promise<EventCell[]> {
    const now = this.clock.now();
    return this.database.listPreparedRows(sql<EventCell>`
      SELECT cells.*, events.title, events.start_at, ${selectEventState(now)} AS state
      FROM (
        SELECT ${selectCellPrefix('events', view.grid)}::double precision AS prefix,
          ${CELL_COLUMNS}, (array_agg(id ORDER BY start_at, id))[1] AS event_id
        FROM events WHERE ${isEventInView(view, now)}
        GROUP BY 1
      ) AS cells
      JOIN events ON events.id = cells.event_id
    `);
  }

  listEvents(view: MapView, page: PageQuery) {
    const now = this.clock.now();
    const events = this.database.query
      .selectFrom('events')
      .select(['id', 'title', 'lat', 'lng', 'placeName'])
      .select(['timeZone', 'startAt', 'endAt'])
      .select(selectEventState(now).as('state'))
      .where(isEventInView(view, now));
    return paginateByTime(
      events,
      { timeColumn: 'events.startAt', idColumn: 'events.id', direction: 'asc' },
      page,
    ).execute();
  }
}
