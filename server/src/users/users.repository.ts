import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import type { UserUpdate } from './users.schemas.js';

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  upsertUser(email: string, createdAt: Date) {
    return (
      this.database.query
        .insertInto('users')
        .values({ email, createdAt })
        // The update changes nothing; it makes RETURNING yield the existing row.
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow()
    );
  }

  findUser(id: string) {
    return this.database.query
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
  }

  async findUserIdByHandle(handle: string): Promise<string | undefined> {
    const row = await this.database.query
      .selectFrom('users')
      .select('id')
      .where('handle', '=', handle)
      .executeTakeFirst();
    return row?.id;
  }

  async updateUser(id: string, update: UserUpdate): Promise<void> {
    await this.database.query
      .updateTable('users')
      .set(update)
      .where('id', '=', id)
      .execute();
  }
}
