import { AsyncLocalStorage } from 'node:async_hooks';

import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type RawBuilder,
  sql,
} from 'kysely';
import pg from 'pg';

import { isDeadlock } from './database-errors.js';
import { runPreparedQuery } from './prepared-statements.js';
import type { DB } from './tables.generated.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;
const CAMEL_CASE_PLUGIN = new CamelCasePlugin({
  maintainNestedObjectKeys: true,
});

type CommitCallback = () => void | Promise<void>;

interface TransactionContext {
  transaction: Kysely<DB>;
  commitCallbacks: CommitCallback[];
}

/** The connection pool, and the transaction that the current call chain runs in. */
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly root: Kysely<DB>;
  private readonly context = new AsyncLocalStorage<TransactionContext>();
  private readonly logger = new Logger(Database.name);

  constructor(connectionString: string, poolSize?: number) {
    this.pool = new pg.Pool({
      connectionString,
      max: poolSize,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // Compiling a query takes longer than running any of ours.
      options: '-c jit=off',
    });
    // An `error` event without a listener ends the process. The pool discards a
    // failed client and re-emits its error only while the client is idle.
    this.pool.on('error', () => undefined);
    this.pool.on('connect', client => {
      client.on('error', error => {
        this.logger.warn(`Database connection lost: ${error.message}`);
      });
    });
    this.root = new Kysely<DB>({
      dialect: new PostgresDialect({ pool: this.pool }),
      plugins: [CAMEL_CASE_PLUGIN],
    });
  }

  /** The query builder: bound to the current transaction, if there is one. */
  get query(): Kysely<DB> {
    return this.context.getStore()?.transaction ?? this.root;
  }

  /**
   * For a frequent read that takes long to plan. After five runs on a connection, PostgreSQL may
   * keep one plan for all parameters, so the best plan must not depend on them.
   */
  async listPreparedRows<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    if (this.context.getStore()) {
      return (await statement.execute(this.query)).rows;
    }
    const query = statement.compile(this.root);
    const { rows } = await CAMEL_CASE_PLUGIN.transformResult({
      queryId: query.queryId,
      result: { rows: await runPreparedQuery(this.pool, query) },
    });
    return rows as Row[];
  }

  /**
   * Runs `operation` in a transaction. A nested call joins the outer transaction.
   * After a deadlock `operation` runs again, so its other side effects belong in `runAfterCommit`.
   */
  async runInTransaction<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (this.context.getStore()) {
      return operation();
    }
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await this.attemptTransaction(operation);
      } catch (error) {
        if (
          !isDeadlock(error) ||
          attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT
        ) {
          throw error;
        }
        this.logger.warn(`Deadlock in transaction attempt ${attemptCount}`);
      }
    }
  }

  /**
   * Defers a side effect, such as a socket message, until the current transaction commits.
   * Outside a transaction it runs at once. A failure is logged: the data is already stored.
   */
  async runAfterCommit(callback: CommitCallback): Promise<void> {
    const context = this.context.getStore();
    if (context) {
      context.commitCallbacks.push(callback);
    } else {
      await this.runCommitCallback(callback);
    }
  }

  /** Makes other transactions that lock `key` wait until the current one ends. */
  async lockKey(key: string): Promise<void> {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
      this.query,
    );
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.close();
  }

  private async attemptTransaction<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const commitCallbacks: CommitCallback[] = [];
    const result = await this.root
      .transaction()
      .execute(transaction =>
        this.context.run({ transaction, commitCallbacks }, operation),
      );
    for (const callback of commitCallbacks) {
      await this.runCommitCallback(callback);
    }
    return result;
  }

  private async runCommitCallback(callback: CommitCallback): Promise<void> {
    try {
      await callback();
    } catch (error) {
      this.logger.error(error);
    }
  }
}

/** Opens a pool for the duration of `operation`, for code that runs outside the application. */
export async function withDatabase<Result>(
  connectionString: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = new Database(connectionString);
  try {
    return await operation(database);
  } finally {
    await database.close();
  }
}
