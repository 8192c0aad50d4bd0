import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../database/database.js';
import { isAnyUuid } from '../../database/expressions.js';
import type { ReportTarget } from '../report-target.js';
import type { ReportInput } from './reports.schemas.js';

@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  async hasOpenReport(
    { targetType, targetId }: ReportTarget,
    reporterId: string,
  ): Promise<boolean> {
    const row = await this.database.query
      .selectFrom('reports')
      .select('id')
      .where(report =>
        report.and({ targetType, targetId, reporterId, state: 'open' }),
      )
      .executeTakeFirst();
    return row !== undefined;
  }

  async insertReport(
    { note, ...input }: ReportInput,
    reporterId: string,
    createdAt: Date,
  ): Promise<void> {
    await this.database.query
      .insertInto('reports')
      .values({ ...input, note: note || null, reporterId, createdAt })
      .execute();
  }

  /** Returns the number of reports that were open. */
  async closeReports(
    { targetType, targetId }: ReportTarget,
    state: 'dismissed' | 'actioned',
  ): Promise<number> {
    const { numUpdatedRows } = await this.database.query
      .updateTable('reports')
      .set({ state })
      .where(report => report.and({ targetType, targetId, state: 'open' }))
      .executeTakeFirstOrThrow();
    return Number(numUpdatedRows);
  }

  async closeReportsOnOwnedLayers(ownerId: string): Promise<void> {
    await this.database.query
      .updateTable('reports')
      .from('layers')
      .set({ state: 'actioned' })
      .whereRef('layers.id', '=', 'reports.layerId')
      .where('layers.ownerId', '=', ownerId)
      .where('reports.state', '=', 'open')
      .execute();
  }

  /** Returns the ids of the posts that the deleted reports were about. */
  async deleteOpenReports(reporterId: string): Promise<string[]> {
    const rows = await this.database.query
      .deleteFrom('reports')
      .where(report => report.and({ reporterId, state: 'open' }))
      .returning('postId')
      .execute();
    return rows.flatMap(row => row.postId ?? []);
  }

  /**
   * Sets `isUnderReview` from the open reports, and returns the ids of the posts that changed.
   * A reporter whose earlier report on the post was dismissed does not count.
   */
  async updateReviewStates(
    postIds: string[],
    minReporterCount: number,
  ): Promise<string[]> {
    const isUnderReview = sql<boolean>`(
      SELECT count(*) >= ${minReporterCount} FROM reports
      WHERE reports.post_id = posts.id AND reports.state = 'open' AND NOT EXISTS (
        SELECT FROM reports AS earlier
        WHERE earlier.reporter_id = reports.reporter_id
          AND earlier.target_id = reports.target_id
          AND earlier.target_type = 'post'
          AND earlier.state = 'dismissed'
      )
    )`;
    const rows = await this.database.query
      .updateTable('posts')
      .set({ isUnderReview })
      .where(isAnyUuid('posts.id', postIds))
      .where('isUnderReview', '<>', isUnderReview)
      .returning('id')
      .execute();
    return rows.map(row => row.id);
  }
}
