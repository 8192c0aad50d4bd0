import { Injectable } from '@nestjs/common';

import type { Coordinate } from '../common/common.schemas.js';
import { paginateByTime } from '../common/pagination.js';
import { LIMITS } from '../config/limits.js';
import { Database } from '../database/database.js';
import { isCurrentEventVisible } from '../visibility/event-visibility.js';
import {
  isEventOpen,
  isEventWithin,
  selectEventDistanceM,
  selectEventState,
} from './event-expressions.js';
import { type EventRow, selectVisibleEvents } from './event.query.js';
import type { JoinedEventsQuery, NearbyEventsQuery } from './events.schemas.js';

const MAX_POSTABLE_EVENT_COUNT = 20;

const START_COLUMNS = { timeColumn: 'events.startAt', idColumn: 'events.id' };

@Injectable()
export class EventListsRepository {
  constructor(private readonly database: Database) {}

  listNearbyEvents(
    viewerId: string,
    query: NearbyEventsQuery,
    now: Date,
  ): Promise<EventRow[]> {
    const events = selectVisibleEvents(this.database.query, viewerId, now)
      .where(isCurrentEventVisible(viewerId))
      .where(isEventOpen(now))
      .where(isEventWithin(query, LIMITS.localRadiusM));
    return paginateByTime(
      events,
      { ...START_COLUMNS, direction: 'asc' },
      query,
    ).execute();
  }

  listJoinedEvents(
    viewerId: string,
    query: JoinedEventsQuery,
    now: Date,
  ): Promise<EventRow[]> {
    const isCurrent = query.period === 'current';
    return paginateByTime(
      this.selectJoinedEvents(viewerId, now).where(
        isEventOpen(now),
        '=',
        isCurrent,
      ),
      { ...START_COLUMNS, direction: isCurrent ? 'asc' : 'desc' },
      query,
    ).execute();
  }

  listJoinedOngoingEvents(viewerId: string, coordinate: Coordinate, now: Date) {
    return this.selectJoinedEvents(viewerId, now)
      .select(selectEventDistanceM(coordinate).as('distanceM'))
      .where(selectEventState(now), '=', 'ongoing')
      .orderBy('distanceM')
      .limit(MAX_POSTABLE_EVENT_COUNT)
      .execute();
  }

  private selectJoinedEvents(viewerId: string, now: Date) {
    return selectVisibleEvents(this.database.query, viewerId, now).where(
      'viewerAttendance.state',
      '=',
      'joined',
    );
  }
}
