import { Injectable } from '@nestjs/common';
import { type Expression, sql } from 'kysely';

import { Database } from '../../database/database.js';
import { isAnyUuid } from '../../database/expressions.js';
import type {
  StreamEndReason,
  StreamState,
} from '../../database/tables.generated.js';
import { IS_STREAM_RUNNING } from '../streams.repository.js';

/** Selects running streams. A stream must match every property that is present. */
export interface StreamFilter {
  ids?: string[];
  hostId?: string;
  eventId?: string;
  /** Matches a stream that has received no segment after this time. */
  idleSince?: Date;
  startedBy?: Date;
  isPostRemoved?: true;
  isDetachedFromEvent?: true;
}

const IS_POST_REMOVED = sql<boolean>`EXISTS (
  SELECT FROM posts WHERE posts.id = live_streams.post_id AND posts.status = 'removed'
)`;

const IS_DETACHED_FROM_EVENT = sql<boolean>`EXISTS (
  SELECT FROM posts
  WHERE posts.id = live_streams.post_id
    AND posts.event_id IS DISTINCT FROM live_streams.event_id
)`;

const FINAL_STATE = sql<StreamState>`(
  CASE WHEN live_streams.last_received_at IS NULL THEN 'failed' ELSE 'ended' END
)::stream_state`;

function buildConditions(filter: StreamFilter): Expression<boolean>[] {
  const { ids, hostId, eventId, idleSince, startedBy } = filter;
  return [
    IS_STREAM_RUNNING,
    ids && isAnyUuid('id', ids),
    hostId === undefined ? undefined : sql<boolean>`host_id = ${hostId}`,
    eventId === undefined ? undefined : sql<boolean>`event_id = ${eventId}`,
    idleSince &&
      sql<boolean>`coalesce(last_received_at, started_at) <= ${idleSince}`,
    startedBy && sql<boolean>`started_at <= ${startedBy}`,
    filter.isPostRemoved && IS_POST_REMOVED,
    filter.isDetachedFromEvent && IS_DETACHED_FROM_EVENT,
  ].filter(condition => condition !== undefined);
}

@Injectable()
export class StreamEndingRepository {
  constructor(private readonly database: Database) {}

  /** Returns the ids of the streams that this call ended. A stream with no segment fails. */
  async endStreams(
    filter: StreamFilter,
    endReason: StreamEndReason,
    endedAt: Date,
  ): Promise<string[]> {
    const rows = await this.database.query
      .updateTable('liveStreams')
      .set({ state: FINAL_STATE, endReason, endedAt, viewerCount: 0 })
      .where(eb => eb.and(buildConditions(filter)))
      .returning('id')
      .execute();
    return rows.map(row => row.id);
  }
}
