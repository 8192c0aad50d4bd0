import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../test/test-server.js';
import { Database } from './database.js';
import { MAX_PREPARED_STATEMENT_COUNT } from './prepared-statements.js';

const { config } = await startTestServer();

/** With one connection, every statement of a test is in `pg_prepared_statements`. */
function openDatabase(): Database {
  const database = new Database(config.DATABASE_URL, 1);
  onTestFinished(() => database.close());
  return database;
}

async function countPreparedStatements(database: Database): Promise<number> {
  const { rows } = await sql`SELECT FROM pg_prepared_statements`.execute(
    database.query,
  );
  return rows.length;
}

describe('listPreparedRows', () => {
  it('returns camel-case columns', async () => {
    const statement = sql`SELECT ${3}::integer AS post_count`;
    expect(await openDatabase().listPreparedRows(statement)).toEqual([
      { postCount: 3 },
    ]);
  });

  it('prepares a statement once for all parameters', async () => {
    const database = openDatabase();
    await database.listPreparedRows(sql`SELECT ${1}::integer`);
    await database.listPreparedRows(sql`SELECT ${2}::integer`);
    expect(await countPreparedStatements(database)).toBe(1);
  });

  it('runs the statements beyond the maximum without preparing them', async () => {
    const database = openDatabase();
    for (let index = 0; index <= MAX_PREPARED_STATEMENT_COUNT; index++) {
      await database.listPreparedRows(sql`SELECT ${sql.lit(index)}`);
    }
    expect(await countPreparedStatements(database)).toBe(
      MAX_PREPARED_STATEMENT_COUNT,
    );
  });

  it('recovers from a migration that changes the type of a result column', async () => {
    const database = openDatabase();
    const statement = sql`SELECT value FROM migrated`;
    await database.pool.query('CREATE TABLE migrated AS SELECT 1 AS value');
    await database.listPreparedRows(statement);
    await database.pool.query('ALTER TABLE migrated ALTER value TYPE text');
    await expect(database.listPreparedRows(statement)).rejects.toThrow(
      'cached plan must not change result type',
    );
    expect(await database.listPreparedRows(statement)).toEqual([
      { value: '1' },
    ]);
  });

  it('sees the uncommitted rows of the current transaction', async () => {
    const database = openDatabase();
    const rows = await database.runInTransaction(async () => {
      await sql`CREATE TEMPORARY TABLE numbers AS SELECT 1 AS value`.execute(
        database.query,
      );
      return database.listPreparedRows(sql`SELECT value FROM numbers`);
    });
    expect(rows).toEqual([{ value: 1 }]);
  });
});
