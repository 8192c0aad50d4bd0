import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../database/database.js';
import type { SectionQuery } from './export-sections.js';

export const EXPORT_BATCH_SIZE = 500;

@Injectable()
export class ExportRepository {
  constructor(private readonly database: Database) {}

  async findSessionUserId(sessionId: string): Promise<string | undefined> {
    const row = await this.database.query
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    return row?.userId;
  }

  /** Reads in batches, so that a slow download holds neither a connection nor all of the rows. */
  async *iterateRows<Row extends { id: string }>(
    selectRows: SectionQuery<Row>,
    userId: string,
  ): AsyncGenerator<Row> {
    const source = selectRows(userId, this.database.query);
    let lastId: string | undefined;
    do {
      const { rows }: { rows: Row[] } = await sql<Row>`
        SELECT * FROM (${source}) AS source
        WHERE ${lastId === undefined ? sql`true` : sql`id > ${lastId}`}
        ORDER BY id LIMIT ${EXPORT_BATCH_SIZE}
      `.execute(this.database.query);
      yield* rows;
      lastId = rows[EXPORT_BATCH_SIZE - 1]?.id;
    } while (lastId !== undefined);
  }
}
