import { describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/test-server.js';
import { JobQueue } from './job-queue.js';

const { database } = await startTestServer();

describe('stopping the job queue', () => {
  it('finishes a job whose fetch was in flight', async () => {
    const queue = new JobQueue(database);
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
