import { loadBundledPlaces } from '../places/bundled/load-bundled-places.js';
import type { Database } from './database.js';
import { migrateDatabase } from './migrate.js';

/** Brings a database to the state that the server needs. Safe to repeat, also concurrently. */
export async function prepareDatabase(database: Database): Promise<void> {
  await migrateDatabase(database);
  await loadBundledPlaces(database);
}
