import { EventEmitter, once } from 'node:events';

import { Inject, Injectable, Logger } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * The PostgreSQL connection on which this process hears the other server processes.
 * The adapter never releases a connection that failed, so it gets one outside the pool.
 */
@Injectable()
export class ClusterConnection {
  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly logger = new Logger(ClusterConnection.name);
  private isListening = false;

  constructor(
    private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Returns the adapter for `Server.adapter`. It reconnects by itself. */
  createSocketAdapter() {
    const { pool } = this.database;
    // The adapter calls only these two methods: `connect` to listen, `query` to publish.
    const connectionSource: Pick<pg.Pool, 'connect' | 'query'> = {
      connect: () => this.openListener(),
      query: pool.query.bind(pool),
    };
    return createAdapter(connectionSource as pg.Pool, {
      errorHandler: error => {
        this.logger.warn(`Socket.IO adapter error: ${error.message}`);
      },
    });
  }

  async waitUntilListening(): Promise<void> {
    if (!this.isListening) {
      await once(this.events, 'listening');
    }
  }

  onConnectionLost(listener: () => void): void {
    this.events.on('lost', listener);
  }

  private async openListener(): Promise<pg.PoolClient> {
    const client = new pg.Client({
      connectionString: this.config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', error => {
      this.logger.warn(`Listener connection lost: ${error.message}`);
      this.isListening = false;
      this.events.emit('lost');
    });
    await client.connect();
    // The adapter's LISTEN is the only query on this connection.
    client.once('drain', () => {
      this.isListening = true;
      this.events.emit('listening');
    });
    return Object.assign(client, { release: () => void client.end() });
  }
}
