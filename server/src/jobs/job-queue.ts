import { setImmediate, setTimeout } from 'node:timers/promises';

import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';

import { SECOND_MS } from '../common/clock.js';
import { isTransientDatabaseError } from '../database/database-errors.js';
import { Database } from '../database/database.js';

const RETRY_OPTIONS = { retryLimit: 10, retryDelay: 2, retryBackoff: true };
const RECONNECT_DELAY_MS = SECOND_MS;

type WorkerOptions = Pick<PgBoss.Queue, 'expireInSeconds' | 'retryLimit'>;

interface Worker {
  run: (data: never) => Promise<void>;
  options: WorkerOptions;
  cron?: string;
  id?: string;
}

/** Adds a job. Inside a transaction, the job commits or rolls back with it. */
export type EnqueueJob<Data> = (data: Data) => Promise<void>;

/** Durable background jobs on pg-boss. A job may run more than once, so handlers are idempotent. */
@Injectable()
export class JobQueue implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, Worker>();
  private readonly logger = new Logger(JobQueue.name);
  private readonly pendingQueries = new Set<Promise<unknown>>();
  private isStopping = false;

  constructor(private readonly database: Database) {
    this.boss = new PgBoss({
      db: {
        executeSql: (text, values) =>
          this.trackQuery(this.executeWithRetry(text, values)),
      },
    });
    this.boss.on('error', error => {
      this.logger.warn(`Job queue error: ${error.message}`);
    });
  }

  /** Declares a job type. Call it from a constructor. */
  defineJob<Data extends object>(
    name: string,
    run: (data: Data) => Promise<void>,
    options: WorkerOptions = {},
  ): EnqueueJob<Data> {
    this.workers.set(name, { run, options });
    return data => this.enqueueJob(name, data);
  }

  /** Declares a task that one server process runs at each `cron` time. Call it from a constructor. */
  defineSchedule(name: string, cron: string, run: () => Promise<void>): void {
    this.workers.set(name, { run, cron, options: { retryLimit: 0 } });
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.boss.start();
    for (const [name, worker] of this.workers) {
      await this.startWorker(name, worker);
    }
  }

  /** pg-boss waits for running jobs, but not for the queries that fetch a job or record its outcome. */
  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    for (const name of this.workers.keys()) {
      await this.boss.offWork(name);
    }
    await this.waitForPendingQueries();
    await this.boss.stop({ graceful: true, wait: true });
    await this.waitForPendingQueries();
  }

  private async trackQuery<Result>(query: Promise<Result>): Promise<Result> {
    this.pendingQueries.add(query);
    try {
      return await query;
    } finally {
      this.pendingQueries.delete(query);
    }
  }

  private async waitForPendingQueries(): Promise<void> {
    while (this.pendingQueries.size > 0) {
      await Promise.allSettled(this.pendingQueries);
      // Lets pg-boss act on the results, which can start further queries.
      await setImmediate();
    }
  }

  /**
   * Waits out a database outage. pg-boss does not await the query that records a job's outcome,
   * so its rejection would end the process and leave the job active until it expires.
   */
  private async executeWithRetry(
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    for (;;) {
      try {
        return await this.database.pool.query(text, values);
      } catch (error) {
        if (this.isStopping || !isTransientDatabaseError(error)) {
          throw error;
        }
      }
      await setTimeout(RECONNECT_DELAY_MS);
    }
  }

  private async startWorker(name: string, worker: Worker): Promise<void> {
    await this.boss.createQueue(name, {
      name,
      ...RETRY_OPTIONS,
      ...worker.options,
    });
    worker.id = await this.boss.work<never>(name, async jobs => {
      try {
        for (const job of jobs) {
          await worker.run(job.data);
        }
      } catch (error) {
        this.logger.error(new Error(`Job ${name} failed`, { cause: error }));
        throw error;
      } finally {
        // pg-boss otherwise waits a polling interval between queued jobs.
        this.wakeWorker(name);
      }
    });
    if (worker.cron) {
      await this.boss.schedule(name, worker.cron);
    }
  }

  private async enqueueJob(name: string, data: object): Promise<void> {
    await this.boss.send(name, data, {
      db: {
        executeSql: (text, values) =>
          this.database.query.executeQuery(CompiledQuery.raw(text, values)),
      },
    });
    await this.database.runAfterCommit(() => {
      this.wakeWorker(name);
    });
  }

  private wakeWorker(name: string): void {
    const workerId = this.workers.get(name)?.id;
    if (workerId) {
      this.boss.notifyWorker(workerId);
    }
  }
}
