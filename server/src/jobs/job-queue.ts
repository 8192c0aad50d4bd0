import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';

import { Clock } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { Database } from '../database/database.js';
import {
  JobLeasesRepository,
  LEASE_RENEWAL_INTERVAL_MS,
} from './job-leases.repository.js';
import { JobQueueConnection } from './job-queue-connection.js';

const RETRY_OPTIONS = { retryLimit: 10, retryDelay: 2, retryBackoff: true };
/** With the exponential back-off above, this outlasts a storage outage of a day. */
export const STORAGE_JOB_OPTIONS = { retryLimit: 16 };
/** A longer time between two renewals means that the database was unreachable or stalled. */
const MAX_RENEWAL_GAP_MS = 2 * LEASE_RENEWAL_INTERVAL_MS;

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
  private readonly connection: JobQueueConnection;
  private readonly workers = new Map<string, Worker>();
  private readonly logger = new Logger(JobQueue.name);
  private readonly leaseMaintenance = new PeriodicTask(
    'Job lease maintenance',
    LEASE_RENEWAL_INTERVAL_MS,
    () => this.maintainLeases(),
  );
  private leasesRenewedAt: Date | undefined;
  /** Makes a pg-boss call part of the current transaction. */
  private readonly inTransaction: PgBoss.ConnectionOptions = {
    db: {
      executeSql: (text, values) =>
        this.database.query.executeQuery(CompiledQuery.raw(text, values)),
    },
  };

  constructor(
    private readonly database: Database,
    private readonly leases: JobLeasesRepository,
    private readonly clock: Clock,
  ) {
    this.connection = new JobQueueConnection(database.pool);
    this.boss = new PgBoss({ db: this.connection });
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
    this.leaseMaintenance.start();
  }

  /** pg-boss waits for running jobs, but not for the queries that fetch a job or record its outcome. */
  async onModuleDestroy(): Promise<void> {
    for (const name of this.workers.keys()) {
      await this.boss.offWork(name);
    }
    await this.connection.drain();
    await this.boss.stop({ graceful: true, wait: true });
    await this.leaseMaintenance.stop();
    await this.connection.close();
  }

  /** Keeps this process's running jobs, and returns those of dead processes to the queue. */
  async maintainLeases(): Promise<void> {
    await this.renewLeases();
    await this.database.runInTransaction(async () => {
      const expiredLeases = await this.leases.deleteExpiredLeases();
      for (const { jobId, jobName } of expiredLeases) {
        const message = `The process that ran job ${jobName} stopped renewing its lease`;
        this.logger.warn(message);
        await this.boss.fail(jobName, jobId, { message }, this.inTransaction);
      }
    });
  }

  /** No process can renew during a database outage, so the first one back renews every lease. */
  private async renewLeases(): Promise<void> {
    await this.leases.renewOwnLeases();
    const gapStart = this.clock.getOffsetTime(-MAX_RENEWAL_GAP_MS);
    if (this.leasesRenewedAt && this.leasesRenewedAt < gapStart) {
      await this.leases.renewAllLeases();
    }
    this.leasesRenewedAt = this.clock.now();
  }

  private async startWorker(name: string, worker: Worker): Promise<void> {
    const queue = { name, ...RETRY_OPTIONS, ...worker.options };
    await this.boss.createQueue(name, queue);
    // `createQueue` leaves an existing queue with the options of an earlier release.
    await this.boss.updateQueue(name, queue);
    worker.id = await this.boss.work<never>(name, async jobs => {
      try {
        for (const job of jobs) {
          await this.runJob(worker, job);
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

  private async runJob(worker: Worker, job: PgBoss.Job<never>): Promise<void> {
    await this.leases.acquireLease(job.id, job.name);
    try {
      await worker.run(job.data);
    } finally {
      await this.leases.releaseLease(job.id);
    }
  }

  private async enqueueJob(name: string, data: object): Promise<void> {
    await this.boss.send(name, data, this.inTransaction);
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
