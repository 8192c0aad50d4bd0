import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { Updateable } from 'kysely';

import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import type { Events } from '../database/tables.generated.js';
import {
  type DomainEventMap,
  DomainEvents,
  OnDomainEvent,
} from '../domain-events/domain-events.js';
import { ApiError } from '../errors/api-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersService } from '../users/users.service.js';
import { AttendeesRepository } from './attendees.repository.js';
import { EventAccess } from './event-access.js';
import { assertEventState } from './event-errors.js';
import {
  assertValidSchedule,
  hasScheduleOrPinChanged,
} from './event-schedule.js';
import { EventMapper } from './event.mapper.js';
import { EventsRepository } from './events.repository.js';
import type {
  EventCreation,
  EventDetails,
  EventUpdate,
} from './events.schemas.js';
import { findTimeZone } from './time-zone.js';

@Injectable()
export class EventsService {
  constructor(
    private readonly repository: EventsRepository,
    private readonly attendees: AttendeesRepository,
    private readonly access: EventAccess,
    private readonly mapper: EventMapper,
    private readonly users: UsersService,
    private readonly notifications: NotificationsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getEvent(id: string, viewerId: string): Promise<EventDetails> {
    const row = await this.access.getVisibleEvent(id, viewerId);
    return this.mapper.toEvent(row, viewerId);
  }

  createEvent(
    organizerId: string,
    { id = randomUUID(), ...fields }: EventCreation,
  ): Promise<EventDetails> {
    const now = this.clock.now();
    return this.database.runInTransaction(async () => {
      await this.users.lockActiveUser(organizerId);
      const isInserted = await this.repository.insertEvent({
        ...fields,
        id,
        organizerId,
        timeZone: findTimeZone(fields),
        createdAt: now,
      });
      if (isInserted) {
        assertValidSchedule(fields, now);
        await this.attendees.upsertJoinedAttendance(id, organizerId, now);
      }
      const row = await this.repository.findVisibleEvent(id, organizerId, now);
      if (row?.organizerId !== organizerId) {
        throw new ApiError('id_conflict', `Event id ${id} is already in use`);
      }
      return this.mapper.toEvent(row, organizerId);
    });
  }

  /** The time and pin are fixed once the event has ended or is cancelled. */
  updateEvent(
    id: string,
    organizerId: string,
    update: EventUpdate,
  ): Promise<EventDetails> {
    return this.database.runInTransaction(async () => {
      const event = await this.access.lockOrganizedEvent(id, organizerId);
      const updatedEvent = { ...event, ...update };
      if (hasScheduleOrPinChanged(event, updatedEvent)) {
        assertEventState(event, 'open');
        assertValidSchedule(updatedEvent, this.clock.now());
        await this.notifications.notify({
          type: 'event_changed',
          recipientIds: await this.attendees.listNonOrganizerIds(id),
          actorId: organizerId,
          eventId: id,
        });
      }
      await this.applyChange(id, {
        ...update,
        timeZone: findTimeZone(updatedEvent),
      });
      return this.getEvent(id, organizerId);
    });
  }

  cancelEvent(id: string, organizerId: string): Promise<EventDetails> {
    return this.database.runInTransaction(async () => {
      const event = await this.access.lockOrganizedEvent(id, organizerId);
      assertEventState(event, 'upcoming');
      await this.notifyOfCancellation(id);
      await this.applyChange(id, { cancelledAt: this.clock.now() });
      return this.getEvent(id, organizerId);
    });
  }

  endEvent(id: string, organizerId: string): Promise<EventDetails> {
    return this.database.runInTransaction(async () => {
      const event = await this.access.lockOrganizedEvent(id, organizerId);
      assertEventState(event, 'ongoing');
      await this.applyChange(id, { endAt: this.clock.now() });
      return this.getEvent(id, organizerId);
    });
  }

  /** Hides the event from everyone, on an editor's decision. Its posts stay on the map. */
  async removeEvent(eventId: string): Promise<void> {
    const now = this.clock.now();
    if (await this.repository.isEventOpen(eventId, now)) {
      // First, while the attendees can still see the event.
      await this.notifyOfCancellation(eventId);
    }
    await this.applyChange(eventId, { removedAt: now });
  }

  @OnDomainEvent('account.deleting')
  async closeOrganizedEvents({
    userId,
  }: DomainEventMap['account.deleting']): Promise<void> {
    const now = this.clock.now();
    const events = await this.repository.lockOrganizedEvents(userId, now);
    for (const { id, state } of events) {
      if (state === 'upcoming' || state === 'ongoing') {
        await this.notifyOfCancellation(id);
        await this.applyChange(
          id,
          state === 'upcoming' ? { cancelledAt: now } : { endAt: now },
        );
      }
    }
  }

  @OnDomainEvent('account.suspended')
  async removeSuspendedUser({
    userId,
  }: DomainEventMap['account.suspended']): Promise<void> {
    const now = this.clock.now();
    const events = await this.repository.lockOrganizedEvents(userId, now);
    for (const { id } of events) {
      await this.removeEvent(id);
    }
    await this.attendees.leaveAllEvents(userId);
  }

  private async applyChange(
    eventId: string,
    update: Updateable<Events>,
  ): Promise<void> {
    await this.repository.updateEvent(eventId, update);
    await this.domainEvents.publish('event.changed', { eventId });
  }

  /** The notification has no actor, so it outlives the organizer's suspension or deletion. */
  private async notifyOfCancellation(eventId: string): Promise<void> {
    await this.notifications.notify({
      type: 'event_cancelled',
      recipientIds: await this.attendees.listNonOrganizerIds(eventId),
      eventId,
    });
  }
}
