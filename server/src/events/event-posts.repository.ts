import { Injectable } from '@nestjs/common';

import type { Coordinate } from '../common/common.schemas.js';
import { Database } from '../database/database.js';
import { isEventVisible } from '../visibility/event-visibility.js';
import { selectEventDistanceM, selectEventState } from './event-expressions.js';

export interface EventPostAttempt {
  eventId: string;
  userId: string;
  coordinate: Coordinate;
  /** The time at which the event must be ongoing. */
  fixAt: Date;
}

@Injectable()
export class EventPostsRepository {
  constructor(private readonly database: Database) {}

  /** Locks the attendance, so that a concurrent ban waits for the post and then acts on it. */
  findEligibility({ eventId, userId, coordinate, fixAt }: EventPostAttempt) {
    return this.database.query
      .selectFrom('events')
      .select(({ selectFrom }) => [
        selectEventState(fixAt).as('state'),
        selectEventDistanceM(coordinate).as('distanceM'),
        selectFrom('attendances')
          .select('state')
          .where('eventId', '=', eventId)
          .where('userId', '=', userId)
          .forShare()
          .as('attendanceState'),
      ])
      .where('events.id', '=', eventId)
      .where(isEventVisible(userId))
      .executeTakeFirst();
  }
}
