import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import type { AttendanceState } from '../database/tables.generated.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UserMapper } from '../users/user.mapper.js';
import { UsersService } from '../users/users.service.js';
import {
  type AttendeeRow,
  AttendeesRepository,
} from './attendees.repository.js';
import type { Attendee, ModeratedAttendeesQuery } from './attendees.schemas.js';
import { EventAccess } from './event-access.js';
import { assertEventState, createBannedError } from './event-errors.js';

export interface AttendeeAction {
  eventId: string;
  organizerId: string;
  userId: string;
}

function assertNotOrganizer(userId: string, organizerId: string | null): void {
  if (userId === organizerId) {
    throw new ApiError(
      'forbidden',
      `User ${userId} is the organizer, whose attendance cannot end`,
    );
  }
}

/** Every change is idempotent: repeating it succeeds and notifies nobody twice. */
@Injectable()
export class AttendeesService {
  constructor(
    private readonly repository: AttendeesRepository,
    private readonly access: EventAccess,
    private readonly users: UsersService,
    private readonly userMapper: UserMapper,
    private readonly notifications: NotificationsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listAttendees(
    eventId: string,
    viewerId: string,
    query: PageQuery,
  ): Promise<Page<Attendee>> {
    await this.access.getVisibleEvent(eventId, viewerId);
    const rows = await this.repository.listVisibleAttendees(
      eventId,
      viewerId,
      query,
    );
    return this.toAttendeePage(rows, query.limit, viewerId);
  }

  async listModeratedAttendees(
    eventId: string,
    organizerId: string,
    query: ModeratedAttendeesQuery,
  ): Promise<Page<Attendee>> {
    await this.access.getOrganizedEvent(eventId, organizerId);
    const rows = await this.repository.listModeratedAttendees(eventId, query);
    return this.toAttendeePage(rows, query.limit, organizerId);
  }

  joinEvent(eventId: string, userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.users.lockActiveUser(userId);
      const event = await this.access.lockVisibleEvent(eventId, userId);
      if (event.attendanceState === 'banned') {
        throw createBannedError(eventId, userId);
      }
      if (event.attendanceState !== 'joined') {
        assertEventState(event, 'open');
        const now = this.clock.now();
        await this.repository.upsertJoinedAttendance(eventId, userId, now);
        await this.publishChange(eventId, userId, 'joined');
      }
    });
  }

  leaveEvent(eventId: string, userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const event = await this.access.lockVisibleEvent(eventId, userId);
      assertNotOrganizer(userId, event.organizerId);
      if (event.attendanceState === 'joined') {
        await this.repository.endAttendance(eventId, userId, 'left');
        await this.publishChange(eventId, userId, 'left');
      }
    });
  }

  removeAttendee(action: AttendeeAction): Promise<void> {
    const { eventId, userId } = action;
    return this.database.runInTransaction(async () => {
      if ((await this.lockAttendance(action)) === 'joined') {
        // First, while the user can still see a restricted event.
        await this.notifyAttendee('attendee_removed', action);
        await this.repository.endAttendance(eventId, userId, 'removed');
        await this.publishChange(eventId, userId, 'removed');
      }
    });
  }

  /** Also bans someone who has already left. */
  banAttendee(action: AttendeeAction): Promise<void> {
    const { eventId, userId } = action;
    return this.database.runInTransaction(async () => {
      if ((await this.lockAttendance(action)) !== 'banned') {
        await this.notifyAttendee('attendee_banned', action);
        await this.repository.banAttendee(eventId, userId, this.clock.now());
        await this.publishChange(eventId, userId, 'banned');
      }
    });
  }

  /** The user may rejoin, as a removed attendee may. */
  unbanAttendee(action: AttendeeAction): Promise<void> {
    const { eventId, userId } = action;
    return this.database.runInTransaction(async () => {
      if ((await this.lockAttendance(action)) === 'banned') {
        await this.repository.endAttendance(eventId, userId, 'removed');
        await this.publishChange(eventId, userId, 'removed');
      }
    });
  }

  private async lockAttendance({
    eventId,
    organizerId,
    userId,
  }: AttendeeAction): Promise<AttendanceState> {
    await this.access.lockOrganizedEvent(eventId, organizerId);
    assertNotOrganizer(userId, organizerId);
    const state = await this.repository.findAttendanceState(eventId, userId);
    if (!state) {
      throw createNotFoundError('Attendee', userId);
    }
    return state;
  }

  private publishChange(
    eventId: string,
    userId: string,
    state: AttendanceState,
  ): Promise<void> {
    return this.domainEvents.publish('attendance.changed', {
      eventId,
      userId,
      state,
    });
  }

  private notifyAttendee(
    type: 'attendee_removed' | 'attendee_banned',
    { eventId, organizerId, userId }: AttendeeAction,
  ): Promise<void> {
    return this.notifications.notify({
      type,
      recipientIds: [userId],
      actorId: organizerId,
      eventId,
    });
  }

  private toAttendeePage(
    rows: AttendeeRow[],
    limit: number,
    viewerId: string,
  ): Page<Attendee> {
    return buildPage(
      rows,
      limit,
      row => [row.joinedAt, row.user.id],
      row => ({
        user: this.userMapper.toUserSummary(row.user, viewerId),
        joinedAt: row.joinedAt.toISOString(),
      }),
    );
  }
}
