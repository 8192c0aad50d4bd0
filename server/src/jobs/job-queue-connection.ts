import { setImmediate, setTimeout } from 'node:timers/promises';

import type pg from 'pg';
import type PgBoss from 'pg-boss';

import { SECOND_MS } from '../common/clock.js';
import { isTransientDatabaseError } from '../database/database-errors.js';

const RECONNECT_DELAY_MS = SECOND_MS;

/**
 * Runs pg-boss's own queries. pg-boss does not await the query that records a job's outcome, so
 * a rejection would end the process and leave the job active until it expires.
 */
export class JobQueueConnection implements PgBoss.Db {
  private readonly pendingQueries = new Set<Promise<unknown>>();
  private state: 'open' | 'draining' | 'closed' = 'open';

  constructor(private readonly pool: pg.Pool) {}

  async executeSql(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (this.state === 'closed') {
      // The late outcome of a job that the stop has requeued must not affect the next attempt.
      return new Promise(() => undefined);
    }
    const query = this.executeWithRetry(text, values);
    this.pendingQueries.add(query);
    try {
      return await query;
    } finally {
      this.pendingQueries.delete(query);
    }
  }

  /** Stops waiting out database outages, and waits for the queries in flight. */
  async drain(): Promise<void> {
    this.state = 'draining';
    while (this.pendingQueries.size > 0) {
      await Promise.allSettled(this.pendingQueries);
      // Lets pg-boss act on the results, which can start further queries.
      await setImmediate();
    }
  }

  async close(): Promise<void> {
    await this.drain();
    this.state = 'closed';
  }

  private async executeWithRetry(
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    for (;;) {
      try {
        return await this.pool.query(text, values);
      } catch (error) {
        if (this.state !== 'open' || !isTransientDatabaseError(error)) {
          throw error;
        }
      }
      await setTimeout(RECONNECT_DELAY_MS);
    }
  }
}
