import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../database/database.js';

@Injectable()
export class RateLimitsRepository {
  constructor(private readonly database: Database) {}

  /** Counts a hit in the window of `key`, or opens a window that ends at `expiresAt`. */
  recordHit(key: string, now: Date, expiresAt: Date) {
    const isOpen = sql`rate_limit_windows.expires_at > ${now}`;
    return this.database.query
      .insertInto('rateLimitWindows')
      .values({ key, hitCount: 1, expiresAt })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          hitCount: sql`CASE WHEN ${isOpen} THEN rate_limit_windows.hit_count + 1 ELSE 1 END`,
          expiresAt: sql`CASE WHEN ${isOpen} THEN rate_limit_windows.expires_at ELSE excluded.expires_at END`,
        }),
      )
      .returning(['hitCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
  }

  async deleteExpiredWindows(now: Date): Promise<void> {
    await this.database.query
      .deleteFrom('rateLimitWindows')
      .where('expiresAt', '<=', now)
      .execute();
  }
}
