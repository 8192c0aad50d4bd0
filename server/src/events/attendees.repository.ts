import { Injectable } from '@nestjs/common';
import { type SelectQueryBuilder, sql } from 'kysely';

import { type PageQuery, paginateByTime } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { containsText } from '../database/expressions.js';
import type { AttendanceState, DB } from '../database/tables.generated.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../users/user-summary.query.js';
import type { ModeratedAttendeesQuery } from './attendees.schemas.js';
import { isAttendeeVisible } from './event.query.js';

export interface AttendeeRow {
  user: UserSummaryRow;
  joinedAt: Date;
}

const JOIN_COLUMNS = {
  timeColumn: 'attendances.joinedAt',
  idColumn: 'attendances.userId',
};

function matchesName(searchText: string) {
  const text = searchText.replace(/^@/, '');
  return sql<boolean>`EXISTS (
    SELECT FROM users WHERE users.id = attendances.user_id AND ${containsText('users.searchText', text)}
  )`;
}

@Injectable()
export class AttendeesRepository {
  constructor(private readonly database: Database) {}

  async findAttendanceState(
    eventId: string,
    userId: string,
  ): Promise<AttendanceState | undefined> {
    const row = await this.database.query
      .selectFrom('attendances')
      .select('state')
      .where('eventId', '=', eventId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    return row?.state;
  }

  /** Lists the ids of the joined attendees other than the organizer. */
  async listNonOrganizerIds(eventId: string): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('attendances')
      .innerJoin('events', 'events.id', 'attendances.eventId')
      .select('userId')
      .where('eventId', '=', eventId)
      .where('state', '=', 'joined')
      .whereRef('userId', 'is distinct from', 'organizerId')
      .execute();
    return rows.map(row => row.userId);
  }

  listVisibleAttendees(
    eventId: string,
    viewerId: string,
    query: PageQuery,
  ): Promise<AttendeeRow[]> {
    const attendees = this.selectAttendees(eventId)
      .innerJoin('events', 'events.id', 'attendances.eventId')
      .where(isAttendeeVisible(viewerId));
    return paginateByTime(
      attendees,
      { ...JOIN_COLUMNS, direction: 'asc' },
      query,
    ).execute();
  }

  /** Ignores blocks: blocking the organizer must not shield anyone from moderation. */
  listModeratedAttendees(
    eventId: string,
    { state, query: searchText, ...pageQuery }: ModeratedAttendeesQuery,
  ): Promise<AttendeeRow[]> {
    const attendees = this.selectAttendees(eventId).where('state', '=', state);
    return paginateByTime(
      searchText ? attendees.where(matchesName(searchText)) : attendees,
      { ...JOIN_COLUMNS, direction: 'desc' },
      pageQuery,
    ).execute();
  }

  async upsertJoinedAttendance(
    eventId: string,
    userId: string,
    joinedAt: Date,
  ): Promise<void> {
    await this.database.query
      .insertInto('attendances')
      .values({ eventId, userId, state: 'joined', joinedAt })
      .onConflict(conflict =>
        conflict
          .columns(['eventId', 'userId'])
          .doUpdateSet({ state: 'joined', joinedAt }),
      )
      .execute();
  }

  async endAttendance(
    eventId: string,
    userId: string,
    state: 'left' | 'removed',
  ): Promise<void> {
    await this.updateAttendance(eventId, userId)
      .set({ state, bannedAt: null, eventSnapshot: null })
      .execute();
  }

  async banAttendee(
    eventId: string,
    userId: string,
    bannedAt: Date,
  ): Promise<void> {
    await this.updateAttendance(eventId, userId)
      .set({ state: 'banned', bannedAt })
      .execute();
    // A second statement, so that the snapshot's attendee_count excludes the user.
    await this.updateAttendance(eventId, userId)
      .set({
        // Without organizer_id, which must not outlive the organizer's account.
        eventSnapshot: sql`(SELECT to_jsonb(events) - 'organizer_id' FROM events WHERE id = ${eventId})`,
      })
      .execute();
  }

  async leaveAllEvents(userId: string): Promise<void> {
    await this.database.query
      .updateTable('attendances')
      .set({ state: 'left' })
      .where('userId', '=', userId)
      .where('state', '=', 'joined')
      .execute();
  }

  private selectAttendees(
    eventId: string,
  ): SelectQueryBuilder<DB, 'attendances', AttendeeRow> {
    return this.database.query
      .selectFrom('attendances')
      .select([
        selectUserSummary('attendances.userId').as('user'),
        'attendances.joinedAt',
      ])
      .where('attendances.eventId', '=', eventId);
  }

  private updateAttendance(eventId: string, userId: string) {
    return this.database.query
      .updateTable('attendances')
      .where('eventId', '=', eventId)
      .where('userId', '=', userId);
  }
}
