import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../database/database.js';
import type { StreamViewers } from '../live.schemas.js';
import { IS_STREAM_RUNNING } from '../streams.repository.js';

@Injectable()
export class ViewerCountsRepository {
  constructor(private readonly database: Database) {}

  /** Replaces the reports of one process, and deletes those of any process from before `expiredAt`. */
  replaceReports(
    processId: string,
    counts: StreamViewers[],
    { reportedAt, expiredAt }: { reportedAt: Date; expiredAt: Date },
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.database.query
        .deleteFrom('liveViewerReports')
        .where(({ eb }) =>
          eb('processId', '=', processId).or('reportedAt', '<', expiredAt),
        )
        .execute();
      if (counts.length > 0) {
        const reports = counts.map(({ id, viewerCount }) => ({
          streamId: id,
          processId,
          viewerCount,
          reportedAt,
        }));
        await this.database.query
          .insertInto('liveViewerReports')
          .values(reports)
          .execute();
      }
    });
  }

  /** Sums the reports into each running stream, and returns the totals that changed. */
  updateTotals(): Promise<StreamViewers[]> {
    const total = sql<number>`(
      SELECT coalesce(sum(reports.viewer_count), 0)
      FROM live_viewer_reports AS reports WHERE reports.stream_id = live_streams.id
    )`;
    return this.database.query
      .updateTable('liveStreams')
      .set({ viewerCount: total })
      .where(IS_STREAM_RUNNING)
      .where('viewerCount', '<>', total)
      .returning(['id', 'viewerCount'])
      .execute();
  }
}
