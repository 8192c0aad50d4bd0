import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(session: {
    userId: string;
    tokenHash: Buffer;
    expiresAt: Date;
  }): Promise<void> {
    await this.database.query.insertInto('sessions').values(session).execute();
  }

  findActiveSession(tokenHash: Buffer, now: Date) {
    return this.database.query
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'userId', 'expiresAt', 'handle', 'isEditor'])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', now)
      .where('suspendedAt', 'is', null)
      .executeTakeFirst();
  }

  async hasSession(id: string): Promise<boolean> {
    const row = await this.database.query
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    return row !== undefined;
  }

  async extendSession(id: string, expiresAt: Date): Promise<void> {
    await this.database.query
      .updateTable('sessions')
      .set({ expiresAt })
      .where('id', '=', id)
      .execute();
  }

  async deleteSession(id: string): Promise<void> {
    await this.database.query
      .deleteFrom('sessions')
      .where('id', '=', id)
      .execute();
  }

  async deleteExpiredSessions(now: Date): Promise<void> {
    await this.database.query
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now)
      .execute();
  }
}
