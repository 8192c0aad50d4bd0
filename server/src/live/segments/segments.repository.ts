import { Injectable } from '@nestjs/common';
import type { Insertable, Selectable } from 'kysely';

import { Database } from '../../database/database.js';
import { ROW_COUNT } from '../../database/expressions.js';
import type {
  LivePauses,
  LiveSegments,
  SegmentState,
} from '../../database/tables.generated.js';

export type SegmentRow = Selectable<LiveSegments>;

@Injectable()
export class SegmentsRepository {
  constructor(private readonly database: Database) {}

  findSegment(
    streamId: string,
    sequenceNumber: number,
  ): Promise<SegmentRow | undefined> {
    return this.selectSegments(streamId)
      .selectAll()
      .where('sequenceNumber', '=', sequenceNumber)
      .executeTakeFirst();
  }

  findFirstHeldSegment(
    streamId: string,
    minSequenceNumber: number,
  ): Promise<SegmentRow | undefined> {
    return this.selectSegments(streamId)
      .selectAll()
      .where('state', '=', 'held')
      .where('sequenceNumber', '>=', minSequenceNumber)
      .orderBy('sequenceNumber')
      .limit(1)
      .executeTakeFirst();
  }

  /** Counts from `startNumber` up to, but not including, `endNumber`. */
  async countRefusedSegments(
    streamId: string,
    startNumber: number,
    endNumber: number,
  ): Promise<number> {
    const { count } = await this.selectSegments(streamId)
      .select(ROW_COUNT.as('count'))
      .where('state', '=', 'refused')
      .where('sequenceNumber', '>=', startNumber)
      .where('sequenceNumber', '<', endNumber)
      .executeTakeFirstOrThrow();
    return count;
  }

  listAppendedSegments(streamId: string) {
    return this.selectSegments(streamId)
      .select(['sequenceNumber', 'fileId', 'durationMs'])
      .where('state', '=', 'appended')
      .orderBy('sequenceNumber')
      .execute();
  }

  /** Inserts the row, or replaces one that is in one of `replacedStates`. */
  async upsertSegment(
    segment: Insertable<LiveSegments>,
    replacedStates: SegmentState[],
  ): Promise<void> {
    await this.database.query
      .insertInto('liveSegments')
      .values(segment)
      .onConflict(conflict =>
        conflict
          .columns(['streamId', 'sequenceNumber'])
          .doUpdateSet(segment)
          .where('liveSegments.state', 'in', replacedStates),
      )
      .execute();
  }

  async insertPause(pause: Insertable<LivePauses>): Promise<void> {
    await this.database.query.insertInto('livePauses').values(pause).execute();
  }

  async deleteSegments(streamId: string): Promise<void> {
    await this.database.query
      .deleteFrom('liveSegments')
      .where('streamId', '=', streamId)
      .execute();
  }

  private selectSegments(streamId: string) {
    return this.database.query
      .selectFrom('liveSegments')
      .where('streamId', '=', streamId);
  }
}
