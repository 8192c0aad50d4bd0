import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://hereabouts:hereabouts@127.0.0.1:5432/hereabouts';

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Names a new database on the server of `DATABASE_URL`. The development API creates it at start-up. */
export function reserveTemporaryDatabase() {
  const databaseName = `hereabouts_e2e_${randomBytes(6).toString('hex')}`;
  return {
    url: buildDatabaseUrl(databaseName),
    async drop() {
      const client = new Client(buildDatabaseUrl('postgres'));
      await client.connect();
      try {
        await client.query(
          `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
        );
      } finally {
        await client.end();
      }
    },
  };
}
