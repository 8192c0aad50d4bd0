import { rename, rm, writeFile } from 'node:fs/promises';

import { sql } from 'kysely';
import { vi } from 'vitest';

import type { TestServer } from '../test-server.js';

const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

/** Returns the PostgreSQL process that waits to write to `table`. */
function waitForBlockedWriter(server: TestServer, table: string) {
  return vi.waitUntil(async () => {
    const { rows } = await sql<{ pid: number }>`
      SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
      WHERE datname = current_database() AND relation = ${table}::regclass AND NOT granted
    `.execute(server.database.query);
    return rows[0]?.pid;
  }, WAIT_OPTIONS);
}

/**
 * Sends a request, and runs `injectFault` while the server waits to write to `table`.
 * Returns the response, or the error of a request that got none.
 */
export async function interruptWrite(
  server: TestServer,
  table: string,
  request: PromiseLike<unknown>,
  injectFault: (backendProcessId: number) => Promise<unknown>,
): Promise<unknown> {
  const { database } = server;
  const { outcome } = await database.runInTransaction(async () => {
    await sql`LOCK TABLE ${sql.table(table)} IN SHARE MODE`.execute(
      database.query,
    );
    const outcome = Promise.resolve(request).catch((error: unknown) => error);
    await injectFault(await waitForBlockedWriter(server, table));
    return { outcome };
  });
  return outcome;
}

/** Replaces the media directory with a file while `operation` runs, which fails root too. */
export async function runStorageOutage<Result>(
  server: TestServer,
  operation: () => Promise<Result>,
): Promise<Result> {
  const mediaDirectory = server.config.MEDIA_DIRECTORY;
  const backupDirectory = `${mediaDirectory}-backup`;
  await rename(mediaDirectory, backupDirectory);
  await writeFile(mediaDirectory, '');
  try {
    return await operation();
  } finally {
    await rm(mediaDirectory);
    await rename(backupDirectory, mediaDirectory);
  }
}

/** Returns the pg-boss state of each job called `name` whose data mentions `id`. */
export async function listJobStates(
  server: TestServer,
  name: string,
  id: string,
): Promise<string[]> {
  const { rows } = await sql<{ state: string }>`
    SELECT state FROM pgboss.job WHERE name = ${name} AND strpos(data::text, ${id}) > 0
  `.execute(server.database.query);
  return rows.map(row => row.state);
}

/** Stands for the time that a lease takes to expire. */
export async function expireJobLeases(server: TestServer): Promise<void> {
  await server.database.query
    .updateTable('jobLeases')
    .set({ expiresAt: new Date(0) })
    .execute();
}

export async function waitForJobRetry(
  server: TestServer,
  name: string,
  id: string,
): Promise<void> {
  await vi.waitUntil(
    async () => (await listJobStates(server, name, id)).includes('retry'),
    WAIT_OPTIONS,
  );
}
