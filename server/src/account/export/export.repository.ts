import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import { Database } from '../../database/database.js';
import type { ExportRow, SectionQuery } from './export-sections.js';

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

  /**
   * Reads the first batch now and each further one on demand, so that a slow download holds
   * neither a connection nor all of the rows.
   */
  async openBatches<Row extends ExportRow>(
    selectRows: SectionQuery<Row>,
    userId: string,
  ): Promise<AsyncIterable<Row[]>> {
    const source = selectRows(userId, this.database.query);
    return this.iterateBatches(source, await this.listBatch(source));
  }

  private async *iterateBatches<Row extends ExportRow>(
    source: RawBuilder<Row>,
    firstBatch: Row[],
  ): AsyncGenerator<Row[]> {
    let batch = firstBatch;
    while (batch.length > 0) {
      yield batch;
      const lastRow = batch[EXPORT_BATCH_SIZE - 1];
      batch = lastRow ? await this.listBatch(source, lastRow.id) : [];
    }
  }

  private async listBatch<Row>(
    source: RawBuilder<Row>,
    afterId?: string,
  ): Promise<Row[]> {
    const { rows } = await sql<Row>`
      SELECT * FROM (${source}) AS source
      WHERE ${afterId === undefined ? sql`true` : sql`id > ${afterId}`}
      ORDER BY id LIMIT ${EXPORT_BATCH_SIZE}
    `.execute(this.database.query);
    return rows;
  }
}
