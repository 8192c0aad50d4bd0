import type { Database } from './database.js';
import { migrateDatabase } from './migrate.js';

/** Brings a database to the state that the server needs. Safe to repeat. */
export async function prepareDatabase(database: Database): Promise<void> {
  await migrateDatabase(database);
}
