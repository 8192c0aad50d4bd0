import { Injectable } from '@nestjs/common';
import type { Updateable } from 'kysely';

import { Database } from '../database/database.js';
import type { Events } from '../database/tables.generated.js';

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  async updateEvent(id: string, update: Updateable<Events>): Promise<void> {
    await this.database.query
      .updateTable('events')
      .set(update)
      .where('id', '=', id)
      .execute();
  }
}
