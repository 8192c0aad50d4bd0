import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import type { EventRow } from './event.query.js';
import { EventsRepository } from './events.repository.js';

/** Loads an event for a viewer, or refuses. The `lock` methods need a transaction. */
@Injectable()
export class EventAccess {
  constructor(
    private readonly repository: EventsRepository,
    private readonly clock: Clock,
  ) {}

  async getVisibleEvent(id: string, viewerId: string): Promise<EventRow> {
    const now = this.clock.now();
    const event = await this.repository.findVisibleEvent(id, viewerId, now);
    if (!event) {
      throw createNotFoundError('Event', id);
    }
    return event;
  }

  async getOrganizedEvent(id: string, viewerId: string): Promise<EventRow> {
    const event = await this.getVisibleEvent(id, viewerId);
    if (event.organizerId !== viewerId) {
      throw new ApiError(
        'forbidden',
        `User ${viewerId} is not the organizer of event ${id}`,
      );
    }
    return event;
  }

  async lockVisibleEvent(id: string, viewerId: string): Promise<EventRow> {
    await this.repository.lockEvent(id);
    return this.getVisibleEvent(id, viewerId);
  }

  async lockOrganizedEvent(id: string, viewerId: string): Promise<EventRow> {
    await this.repository.lockEvent(id);
    return this.getOrganizedEvent(id, viewerId);
  }
}
