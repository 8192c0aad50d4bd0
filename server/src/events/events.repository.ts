import { Injectable } from '@nestjs/common';
import type { Insertable, Updateable } from 'kysely';

import { Database } from '../database/database.js';
import type { Events } from '../database/tables.generated.js';
import { isEventOpen, selectEventState } from './event-expressions.js';
import { type EventRow, selectVisibleEvents } from './event.query.js';

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when an event with that id exists. */
  async insertEvent(event: Insertable<Events>): Promise<boolean> {
    const row = await this.database.query
      .insertInto('events')
      .values(event)
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    return row !== undefined;
  }

  findVisibleEvent(
    id: string,
    viewerId: string,
    now: Date,
  ): Promise<EventRow | undefined> {
    return selectVisibleEvents(this.database.query, viewerId, now)
      .where('events.id', '=', id)
      .executeTakeFirst();
  }

  async isEventOpen(id: string, now: Date): Promise<boolean> {
    const row = await this.database.query
      .selectFrom('events')
      .select('id')
      .where('id', '=', id)
      .where(isEventOpen(now))
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Serializes the changes to an event and its attendances until the transaction ends. */
  lockEvent(id: string) {
    return this.database.query
      .selectFrom('events')
      .select(['id', 'inviteVersion'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  lockOrganizedEvents(organizerId: string, now: Date) {
    return this.database.query
      .selectFrom('events')
      .select(['id', selectEventState(now).as('state')])
      .where('organizerId', '=', organizerId)
      .where('removedAt', 'is', null)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }

  async updateEvent(id: string, update: Updateable<Events>): Promise<void> {
    await this.database.query
      .updateTable('events')
      .set(update)
      .where('id', '=', id)
      .execute();
  }

  async insertInvitee(eventId: string, userId: string): Promise<void> {
    await this.database.query
      .insertInto('eventInvitees')
      .values({ eventId, userId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async deleteInvitees(eventId: string): Promise<void> {
    await this.database.query
      .deleteFrom('eventInvitees')
      .where('eventId', '=', eventId)
      .execute();
  }
}
