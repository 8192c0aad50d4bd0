import { Injectable } from '@nestjs/common';
import {
  type Expression,
  type InferResult,
  type Insertable,
  type Kysely,
  sql,
  type Updateable,
} from 'kysely';

import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import type { DB, LiveStreams } from '../database/tables.generated.js';
import { isMediaVisible } from '../media/media-visibility.js';

export const IS_STREAM_RUNNING = sql<boolean>`live_streams.state IN ('starting', 'live')`;

function selectStreams(query: Kysely<DB>) {
  return query
    .selectFrom('liveStreams')
    .leftJoin('posts', 'posts.id', 'liveStreams.postId')
    .selectAll('liveStreams')
    .select([
      'posts.mediaId',
      sql<boolean>`posts.is_live IS FALSE`.as('hasReplay'),
    ]);
}

export type StreamRow = InferResult<ReturnType<typeof selectStreams>>[number];

/** A stream is exactly as visible as the media of its post. */
function isStreamVisible(viewerId: string): Expression<boolean> {
  return sql<boolean>`EXISTS (
    SELECT FROM media WHERE media.id = posts.media_id AND ${isMediaVisible(viewerId)}
  )`;
}

@Injectable()
export class StreamsRepository {
  constructor(private readonly database: Database) {}

  async insertStream(stream: Insertable<LiveStreams>): Promise<void> {
    await this.database.query
      .insertInto('liveStreams')
      .values(stream)
      .execute();
  }

  findStream(id: string): Promise<StreamRow | undefined> {
    return this.selectStream(id).executeTakeFirst();
  }

  findVisibleStream(
    id: string,
    viewerId: string,
  ): Promise<StreamRow | undefined> {
    return this.selectStream(id)
      .where(isStreamVisible(viewerId))
      .executeTakeFirst();
  }

  /** The host also finds a stream that failed or was removed, to learn why it stopped. */
  findHostedOrVisibleStream(
    id: string,
    viewerId: string,
  ): Promise<StreamRow | undefined> {
    return this.selectStream(id)
      .where(eb =>
        eb.or([eb('hostId', '=', viewerId), isStreamVisible(viewerId)]),
      )
      .executeTakeFirst();
  }

  listPauses(id: string) {
    return this.database.query
      .selectFrom('livePauses')
      .select(['positionMs', 'durationMs'])
      .where('streamId', '=', id)
      .orderBy('positionMs')
      .execute();
  }

  async updateStream(
    id: string,
    update: Updateable<LiveStreams>,
  ): Promise<void> {
    await this.database.query
      .updateTable('liveStreams')
      .set(update)
      .where('id', '=', id)
      .execute();
  }

  /** Applies `update` only if nothing has advanced or ended the stream since `stream` was read. */
  async advanceStream(
    stream: StreamRow,
    update: Updateable<LiveStreams>,
  ): Promise<boolean> {
    // Deleting a post locks the post and then the stream. The same order avoids a deadlock.
    await this.database.query
      .selectFrom('posts')
      .select('id')
      .where('id', '=', stream.id)
      .forKeyShare()
      .execute();
    const { numUpdatedRows } = await this.database.query
      .updateTable('liveStreams')
      .set(update)
      .where('id', '=', stream.id)
      .where('state', '=', stream.state)
      .where('nextSequenceNumber', '=', stream.nextSequenceNumber)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  /** Restarts the timeout. Returns false if the stream is not running. */
  async recordReceipt(id: string, lastReceivedAt: Date): Promise<boolean> {
    const { numUpdatedRows } = await this.database.query
      .updateTable('liveStreams')
      .set({ lastReceivedAt })
      .where('id', '=', id)
      .where(IS_STREAM_RUNNING)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  async markPostAsReplay(id: string): Promise<void> {
    await this.database.query
      .updateTable('posts')
      .set({ isLive: false })
      .where('id', '=', id)
      .execute();
  }

  /** Keeps failed streams, so that their hosts can still read the state. */
  async deleteStreamsOfPosts(postIds: string[]): Promise<void> {
    await this.database.query
      .deleteFrom('liveStreams')
      .where(isAnyUuid('postId', postIds))
      .where('state', '<>', 'failed')
      .execute();
  }

  async deleteStream(id: string): Promise<void> {
    await this.database.query
      .deleteFrom('liveStreams')
      .where('id', '=', id)
      .execute();
  }

  listStreamsWithExpiredSegments(now: Date, limit: number) {
    return selectStreams(this.database.query)
      .where('segmentsExpireAt', '<=', now)
      .limit(limit)
      .execute();
  }

  private selectStream(id: string) {
    return selectStreams(this.database.query).where('liveStreams.id', '=', id);
  }
}
