import { join } from 'node:path';
import { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';

import { Clock, HOUR_MS, SECOND_MS } from '../../common/clock.js';
import { runInBatches } from '../../common/run-in-batches.js';
import { Database } from '../../database/database.js';
import {
  type EnqueueJob,
  JobQueue,
  STORAGE_JOB_OPTIONS,
} from '../../jobs/job-queue.js';
import { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';
import { MediaService } from '../../media/media.service.js';
import { MediaStorage } from '../../media/storage/media-storage.js';
import { withTemporaryDirectory } from '../../media/temporary-directory.js';
import { PostsService } from '../../posts/posts.service.js';
import { packageReplay } from '../packaging/package-replay.js';
import { HeldSegmentsService } from '../segments/held-segments.service.js';
import {
  getSegmentDirectoryKey,
  getSegmentKey,
} from '../segments/segment-files.js';
import { SegmentsRepository } from '../segments/segments.repository.js';
import { StreamAnnouncer } from '../stream-announcer.js';
import { type StreamRow, StreamsRepository } from '../streams.repository.js';

/** Viewers who are behind live still need the segments for a while after the end. */
const SEGMENT_RETENTION_MS = HOUR_MS;

/** Turns a stopped stream into a replay post, or deletes its post if it has no video. */
@Injectable()
export class ReplaysService {
  readonly enqueueFinalization: EnqueueJob<{ streamId: string }>;

  constructor(
    private readonly streams: StreamsRepository,
    private readonly segments: SegmentsRepository,
    private readonly heldSegments: HeldSegmentsService,
    private readonly announcer: StreamAnnouncer,
    private readonly posts: PostsService,
    private readonly media: MediaService,
    private readonly storage: MediaStorage,
    private readonly ffmpeg: Ffmpeg,
    private readonly database: Database,
    private readonly clock: Clock,
    jobQueue: JobQueue,
  ) {
    this.enqueueFinalization = jobQueue.defineJob(
      'finalize-stream',
      ({ streamId }) => this.finalizeStream(streamId),
      STORAGE_JOB_OPTIONS,
    );
    jobQueue.defineSchedule('delete-expired-segments', '*/10 * * * *', () =>
      this.deleteExpiredSegments(),
    );
  }

  async deleteExpiredSegments(): Promise<void> {
    await runInBatches(async batchSize => {
      const streams = await this.streams.listStreamsWithExpiredSegments(
        this.clock.now(),
        batchSize,
      );
      for (const stream of streams) {
        await this.deleteSegments(stream);
      }
      return streams.length;
    });
  }

  private async finalizeStream(id: string): Promise<void> {
    await this.heldSegments.appendHeldSegments(id, { isFinal: true });
    const stream = await this.streams.findStream(id);
    if (!stream?.mediaId || stream.hasReplay) {
      return;
    }
    if (stream.segmentCount === 0) {
      await this.failStream(id);
    } else {
      await this.storeReplay(stream, stream.mediaId);
      await this.publishReplay(id);
    }
  }

  private async failStream(id: string): Promise<void> {
    await this.streams.updateStream(id, {
      state: 'failed',
      segmentsExpireAt: this.clock.getOffsetTime(SEGMENT_RETENTION_MS),
    });
    await this.posts.deletePosts([id]);
  }

  private storeReplay(stream: StreamRow, mediaId: string): Promise<void> {
    return withTemporaryDirectory(async directory => {
      const filePath = join(directory, 'replay.mp4');
      const video = Readable.from(this.readSegments(stream.id, mediaId));
      await packageReplay(this.ffmpeg, video, stream, filePath);
      const durationSec = stream.durationMs / SECOND_MS;
      await this.media.attachVideo(mediaId, filePath, durationSec);
    });
  }

  private async *readSegments(streamId: string, mediaId: string) {
    const segments = await this.segments.listAppendedSegments(streamId);
    for (const { fileId } of segments) {
      yield* await this.storage.openFile(getSegmentKey(mediaId, fileId));
    }
  }

  private publishReplay(id: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.streams.markPostAsReplay(id);
      await this.streams.updateStream(id, {
        segmentsExpireAt: this.clock.getOffsetTime(SEGMENT_RETENTION_MS),
      });
      await this.announcer.announceStatus(id);
    });
  }

  private async deleteSegments({ id, mediaId }: StreamRow): Promise<void> {
    if (!mediaId) {
      // A failed stream: its files went with its post.
      await this.streams.deleteStream(id);
      return;
    }
    await this.segments.deleteSegments(id);
    await this.storage.deleteDirectory(getSegmentDirectoryKey(mediaId));
    await this.streams.updateStream(id, { segmentsExpireAt: null });
  }
}
