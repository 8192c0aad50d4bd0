import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { SECOND_MS } from '../common/clock.js';
import { Database } from '../database/database.js';

export const LEASE_RENEWAL_INTERVAL_MS = 5 * SECOND_MS;
/** Outlasts three missed renewals. It uses the database's clock, as pg-boss does. */
const LEASE_EXPIRY = sql<Date>`now() + ${4 * LEASE_RENEWAL_INTERVAL_MS} * interval '1 millisecond'`;

/**
 * Records which process runs which job. pg-boss 10 notices a dead process only when its job
 * expires; its own heartbeats came with version 12, which needs Node 22.
 */
@Injectable()
export class JobLeasesRepository {
  private readonly processId = randomUUID();

  constructor(private readonly database: Database) {}

  /** Replaces the lease of an earlier attempt. */
  async acquireLease(jobId: string, jobName: string): Promise<void> {
    const lease = { processId: this.processId, expiresAt: LEASE_EXPIRY };
    await this.database.query
      .insertInto('jobLeases')
      .values({ jobId, jobName, ...lease })
      .onConflict(conflict => conflict.column('jobId').doUpdateSet(lease))
      .execute();
  }

  async renewOwnLeases(): Promise<void> {
    await this.database.query
      .updateTable('jobLeases')
      .set({ expiresAt: LEASE_EXPIRY })
      .where('processId', '=', this.processId)
      .execute();
  }

  async renewAllLeases(): Promise<void> {
    await this.database.query
      .updateTable('jobLeases')
      .set({ expiresAt: LEASE_EXPIRY })
      .execute();
  }

  async releaseLease(jobId: string): Promise<void> {
    await this.database.query
      .deleteFrom('jobLeases')
      .where('jobId', '=', jobId)
      .where('processId', '=', this.processId)
      .execute();
  }

  /** Of several concurrent callers, one gets each lease. */
  deleteExpiredLeases() {
    return this.database.query
      .deleteFrom('jobLeases')
      .where('expiresAt', '<=', sql<Date>`now()`)
      .returning(['jobId', 'jobName'])
      .execute();
  }
}
