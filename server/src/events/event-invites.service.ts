import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { EventAccess } from './event-access.js';
import { EventsRepository } from './events.repository.js';
import type { EventDetails } from './events.schemas.js';
import { EventsService } from './events.service.js';
import { InviteTokens } from './invite-tokens.js';

@Injectable()
export class EventInvitesService {
  constructor(
    private readonly repository: EventsRepository,
    private readonly events: EventsService,
    private readonly access: EventAccess,
    private readonly inviteTokens: InviteTokens,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
  ) {}

  /** An invalid token grants nothing: the event still opens for a viewer who has other access. */
  redeemInvite(
    eventId: string,
    viewerId: string,
    token: string,
  ): Promise<EventDetails> {
    return this.database.runInTransaction(async () => {
      const event = await this.repository.lockEvent(eventId);
      if (event && this.inviteTokens.verifyToken(event, token)) {
        await this.repository.insertInvitee(eventId, viewerId);
      }
      return this.events.getEvent(eventId, viewerId);
    });
  }

  /** Replaces the link. Whoever opened the old one without joining loses access. */
  revokeInvite(eventId: string, organizerId: string): Promise<EventDetails> {
    return this.database.runInTransaction(async () => {
      const event = await this.access.lockOrganizedEvent(eventId, organizerId);
      await this.repository.updateEvent(eventId, {
        inviteVersion: event.inviteVersion + 1,
      });
      await this.repository.deleteInvitees(eventId);
      await this.domainEvents.publish('event.changed', { eventId });
      return this.events.getEvent(eventId, organizerId);
    });
  }
}
