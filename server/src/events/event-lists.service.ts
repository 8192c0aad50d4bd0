import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/common.schemas.js';
import type { Page } from '../common/pagination.js';
import { LIMITS } from '../config/limits.js';
import { EventListsRepository } from './event-lists.repository.js';
import { EventMapper } from './event.mapper.js';
import type {
  EventDetails,
  JoinedEventsQuery,
  NearbyEventsQuery,
  PostableEventList,
} from './events.schemas.js';

@Injectable()
export class EventListsService {
  constructor(
    private readonly repository: EventListsRepository,
    private readonly mapper: EventMapper,
    private readonly clock: Clock,
  ) {}

  async listNearbyEvents(
    viewerId: string,
    query: NearbyEventsQuery,
  ): Promise<Page<EventDetails>> {
    const now = this.clock.now();
    const rows = await this.repository.listNearbyEvents(viewerId, query, now);
    return this.mapper.toEventPage(rows, query.limit, viewerId);
  }

  async listJoinedEvents(
    viewerId: string,
    query: JoinedEventsQuery,
  ): Promise<Page<EventDetails>> {
    const now = this.clock.now();
    const rows = await this.repository.listJoinedEvents(viewerId, query, now);
    return this.mapper.toEventPage(rows, query.limit, viewerId);
  }

  /** Lists the ongoing events that the viewer has joined, nearest first. */
  async listPostableEvents(
    viewerId: string,
    coordinate: Coordinate,
  ): Promise<PostableEventList> {
    const rows = await this.repository.listJoinedOngoingEvents(
      viewerId,
      coordinate,
      this.clock.now(),
    );
    return {
      items: rows.map(({ distanceM, ...row }) => ({
        event: this.mapper.toEvent(row, viewerId),
        distanceM,
        isInRange: distanceM <= LIMITS.eventPostRadiusM,
      })),
    };
  }
}
