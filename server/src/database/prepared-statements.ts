import type { CompiledQuery } from 'kysely';
import type pg from 'pg';

/** Bounds the memory that PostgreSQL spends on the plans of one connection. */
export const MAX_PREPARED_STATEMENT_COUNT = 40;

/** The statement names of each connection, by their SQL. */
const namesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

/** Returns undefined for a new statement once the connection has its maximum. */
function getStatementName(
  client: pg.PoolClient,
  text: string,
): string | undefined {
  const names = namesByClient.get(client) ?? new Map<string, string>();
  namesByClient.set(client, names);
  if (!names.has(text) && names.size < MAX_PREPARED_STATEMENT_COUNT) {
    names.set(text, `statement_${names.size}`);
  }
  return names.get(text);
}

/** Runs `query` as a named statement, which Kysely's driver cannot do. */
export async function runPreparedQuery(
  pool: pg.Pool,
  { sql: text, parameters }: CompiledQuery,
): Promise<pg.QueryResultRow[]> {
  const client = await pool.connect();
  try {
    const name = getStatementName(client, text);
    const values = [...parameters];
    const result = await client.query<pg.QueryResultRow>({
      name,
      text,
      values,
    });
    client.release();
    return result.rows;
  } catch (error) {
    // Closes the connection: a statement whose result type a migration changed fails on every run.
    client.release(true);
    throw error;
  }
}
