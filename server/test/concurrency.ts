import { vi } from 'vitest';

import type { TestServer } from './test-server.js';

async function hasLockWaiter({ database }: TestServer): Promise<boolean> {
  const { rows } = await database.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

/** Resolves when `operation` has finished or a database connection waits for a lock. */
export async function waitUntilSettledOrBlocked(
  server: TestServer,
  operation: Promise<unknown>,
): Promise<void> {
  let isSettled = false;
  void Promise.allSettled([operation]).then(() => {
    isSettled = true;
  });
  await vi.waitUntil(() => isSettled || hasLockWaiter(server), {
    timeout: 20_000,
    interval: 10,
  });
}

/** Sends a request while the changes of `change` are written but not committed. */
export async function sendBeforeCommit<Response>(
  server: TestServer,
  change: () => Promise<unknown>,
  sendRequest: () => PromiseLike<Response>,
): Promise<Response> {
  const { response } = await server.database.runInTransaction(async () => {
    await change();
    const pendingResponse = Promise.resolve(sendRequest());
    await waitUntilSettledOrBlocked(server, pendingResponse);
    return { response: pendingResponse };
  });
  return response;
}
