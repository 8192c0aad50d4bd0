import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { type Database, withDatabase } from '../src/database/database.js';
import { verifyDatabaseServer } from '../src/database/migrate.js';

/** The development database. Temporary databases are created on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://hereabouts:hereabouts@127.0.0.1:5432/hereabouts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the maintenance database of the server that holds `databaseUrl`. */
function withServer(
  databaseUrl: string,
  operation: (server: Database) => Promise<unknown>,
): Promise<void> {
  const serverUrl = replaceDatabaseName(databaseUrl, 'postgres');
  return withDatabase(serverUrl, async server => {
    await verifyDatabaseServer(server);
    await operation(server);
  });
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await withServer(databaseUrl, async server => {
    const query = server.query.withoutPlugins();
    const { rows } =
      await sql`SELECT FROM pg_database WHERE datname = ${name}`.execute(query);
    if (rows.length === 0) {
      await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE ${sql.id(template)} ENCODING 'UTF8'`.execute(
        query,
      );
    }
  });
}

/** Creates an empty database, or a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `hereabouts_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfAbsent(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  await withServer(databaseUrl, server =>
    sql`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`.execute(
      server.query.withoutPlugins(),
    ),
  );
}
