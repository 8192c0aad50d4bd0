import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';

@Injectable()
export class EmailCodesRepository {
  constructor(private readonly database: Database) {}

  /** Stores the only valid code of `email`. */
  async replaceCode(
    email: string,
    codeHash: string,
    expiresAt: Date,
  ): Promise<void> {
    const code = { codeHash, expiresAt, attemptCount: 0 };
    await this.database.query
      .insertInto('emailCodes')
      .values({ email, ...code })
      .onConflict(conflict => conflict.column('email').doUpdateSet(code))
      .execute();
  }

  /** Counts an attempt in one statement, so that concurrent attempts get distinct counts. */
  recordAttempt(email: string) {
    return this.database.query
      .updateTable('emailCodes')
      .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where('email', '=', email)
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirst();
  }

  /** Returns true for the one caller that deletes the matching code. */
  async deleteMatchingCode(email: string, codeHash: string): Promise<boolean> {
    const { numDeletedRows } = await this.database.query
      .deleteFrom('emailCodes')
      .where('email', '=', email)
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  async deleteCodesExpiredBefore(time: Date): Promise<void> {
    await this.database.query
      .deleteFrom('emailCodes')
      .where('expiresAt', '<', time)
      .execute();
  }
}
