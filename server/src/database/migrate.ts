import { Migrator, sql } from 'kysely';

import { StartupError } from '../errors/startup-error.js';
import type { Database } from './database.js';
import { MIGRATIONS } from './migrations/index.js';

export function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.query.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

/** Throws a `StartupError` when the server is unreachable or has no PostGIS. */
export async function verifyDatabaseServer(database: Database): Promise<void> {
  const { rows } =
    await sql`SELECT FROM pg_available_extensions WHERE name = 'postgis'`
      .execute(database.query)
      .catch((error: unknown) => {
        const { message, code = '' } = error as NodeJS.ErrnoException;
        throw new StartupError(
          `Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`,
        );
      });
  if (rows.length === 0) {
    throw new StartupError(
      'The PostgreSQL server at DATABASE_URL has no PostGIS extension. Install PostGIS on it.',
    );
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  await verifyDatabaseServer(database);
  const { error } = await createMigrator(database).migrateToLatest();
  if (error instanceof Error) {
    throw new StartupError(
      `Migration failed (${error.message}). The role in DATABASE_URL must be able to create extensions and tables.`,
    );
  }
}

/** Throws a `StartupError` unless every migration has run. */
export async function verifyMigrations(database: Database): Promise<void> {
  await verifyDatabaseServer(database);
  const migrations = await createMigrator(database).getMigrations();
  const pendingMigration = migrations.find(({ executedAt }) => !executedAt);
  if (pendingMigration) {
    throw new StartupError(
      `Migration ${pendingMigration.name} is pending. Run "npm run migrate".`,
    );
  }
}
