import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  expireJobLeases,
  listJobStates,
} from '../../test/faults/inject-faults.js';
import { createTestApplication } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';
import { Database } from '../database/database.js';
import { JobLeasesRepository } from './job-leases.repository.js';
import { JobQueue } from './job-queue.js';

// Its application never starts, so only the queues below maintain leases.
const server = await createTestApplication({});
const { clock, database } = server;

/** Each queue stands for one server process. */
function createQueue(queueDatabase = database): JobQueue {
  const leases = new JobLeasesRepository(queueDatabase);
  return new JobQueue(queueDatabase, leases, clock);
}

async function startQueue(queue: JobQueue): Promise<void> {
  await queue.onApplicationBootstrap();
  onTestFinished(() => queue.onModuleDestroy());
}

/** Starts a job that runs until `finishJob` is called or the test ends. */
async function startBlockedJob(queue = createQueue()) {
  const name = randomUUID();
  let finishJob;
  const completion = new Promise(resolve => (finishJob = resolve));
  const run = vi.fn(() => completion);
  const enqueueJob = queue.defineJob(name, run);
  await startQueue(queue);
  onTestFinished(finishJob);
  await enqueueJob({ name });
  await vi.waitUntil(() => run.mock.calls.length > 0, { timeout: 20_000 });
  const listStates = () => listJobStates(server, name, name);
  return { queue, finishJob, listStates };
}

/** Runs the checks of `queue` before and after a minute in which no process renews a lease. */
async function checkLeasesAfterOutage(queue: JobQueue): Promise<void> {
  await queue.maintainLeases();
  clock.advanceBy(MINUTE_MS);
  await expireJobLeases(server);
  await queue.maintainLeases();
}

/** pg-boss measures its grace period with `Date`. */
async function stopWithoutGracePeriod(queue: JobQueue): Promise<void> {
  const timer = setInterval(() => vi.setSystemTime(Date.now() + MINUTE_MS), 50);
  await queue.onModuleDestroy();
  clearInterval(timer);
  vi.useRealTimers();
}

describe('the lease of a job', () => {
  it('is renewed while the job runs', async () => {
    const { queue, listStates } = await startBlockedJob();
    await expireJobLeases(server);
    await queue.maintainLeases();
    expect(await listStates()).toEqual(['active']);
  });

  it('keeps another process from taking the job', async () => {
    const { listStates } = await startBlockedJob();
    await createQueue().maintainLeases();
    expect(await listStates()).toEqual(['active']);
  });

  it('outlasts a database outage that also stopped the other process', async () => {
    const { listStates } = await startBlockedJob();
    await checkLeasesAfterOutage(createQueue());
    expect(await listStates()).toEqual(['active']);
  });

  it('is deleted when the job completes', async () => {
    const { finishJob, listStates } = await startBlockedJob();
    finishJob();
    await expect.poll(listStates).toEqual(['completed']);
    const leases = database.query.selectFrom('jobLeases').selectAll();
    expect(await leases.execute()).toEqual([]);
  });
});

describe("a dead process's job", () => {
  it('is requeued once the checks are regular again after an outage', async () => {
    const otherQueue = createQueue();
    const { listStates } = await startBlockedJob();
    await database.query
      .updateTable('jobLeases')
      .set({ processId: randomUUID() })
      .execute();
    await checkLeasesAfterOutage(otherQueue);
    await expireJobLeases(server);
    await otherQueue.maintainLeases();
    expect(await listStates()).toEqual(['retry']);
  });
});

describe('starting the job queue', () => {
  it('replaces the options of an earlier release', async () => {
    for (const retryLimit of [1, 2]) {
      const queue = createQueue();
      queue.defineJob('changed-job', vi.fn(), { retryLimit });
      await startQueue(queue);
    }
    const { rows } =
      await sql`SELECT retry_limit FROM pgboss.queue WHERE name = 'changed-job'`.execute(
        database.query,
      );
    expect(rows).toEqual([{ retryLimit: 2 }]);
  });
});

describe('stopping the job queue', () => {
  it('leaves a job queued that ends after the database has closed', async () => {
    const queueDatabase = new Database(server.config.DATABASE_URL);
    const { queue, finishJob, listStates } = await startBlockedJob(
      createQueue(queueDatabase),
    );
    await stopWithoutGracePeriod(queue);
    await queueDatabase.close();
    finishJob();
    expect(await listStates()).toEqual(['retry']);
  });

  it('finishes a job whose fetch was in flight', async () => {
    const queue = createQueue();
    const run = vi.fn().mockResolvedValue(undefined);
    const enqueueJob = queue.defineJob('test-job', run);
    await queue.onApplicationBootstrap();
    const query = database.pool.query.bind(database.pool);
    const stopped = new Promise(resolve => {
      vi.spyOn(database.pool, 'query').mockImplementation(
        async (text, values) => {
          const result = await query(text, values);
          if (result.rows?.some(row => row.data?.isTestJob)) {
            resolve(queue.onModuleDestroy());
            // A round trip keeps the fetch in flight after the stop has begun.
            await query('SELECT 1');
          }
          return result;
        },
      );
    });

    await enqueueJob({ isTestJob: true });
    await stopped;

    expect(run).toHaveBeenCalledOnce();
  });
});
