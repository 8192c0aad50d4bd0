import { sql } from 'kysely';

import type { Database } from './database.js';

/**
 * Runs a bulk load in a transaction, with the non-unique indexes of `tableNames` dropped.
 * Building an index once takes a fraction of the time of updating it row by row.
 */
export async function runWithoutIndexes(
  database: Database,
  tableNames: string[],
  operation: () => Promise<void>,
): Promise<void> {
  await database.runInTransaction(async () => {
    const { rows: indexes } = await sql<{ name: string; definition: string }>`
      SELECT indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid) AS definition
      FROM pg_index WHERE indrelid = ANY(${tableNames}::regclass[]) AND NOT indisunique
    `.execute(database.query);
    for (const { name } of indexes) {
      await sql.raw(`DROP INDEX ${name}`).execute(database.query);
    }
    await operation();
    for (const { definition } of indexes) {
      await sql.raw(definition).execute(database.query);
    }
  });
}
