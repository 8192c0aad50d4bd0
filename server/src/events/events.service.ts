import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { EventsRepository } from './events.repository.js';

@Injectable()
export class EventsService {
  constructor(
    private readonly repository: EventsRepository,
    private readonly domainEvents: DomainEvents,
    private readonly clock: Clock,
  ) {}

  /** Hides the event from everyone, on an editor's decision. Its posts stay on the map. */
  async removeEvent(eventId: string): Promise<void> {
    await this.repository.updateEvent(eventId, { removedAt: this.clock.now() });
    await this.domainEvents.publish('event.changed', { eventId });
  }
}
