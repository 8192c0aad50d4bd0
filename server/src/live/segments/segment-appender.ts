import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';
import { MediaService } from '../../media/media.service.js';
import { MediaStorage } from '../../media/storage/media-storage.js';
import { withTemporaryDirectory } from '../../media/temporary-directory.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { continueCounters } from '../packaging/continuity-counters.js';
import {
  chooseFrameFormat,
  type FrameFormat,
} from '../packaging/frame-format.js';
import { packageSegment } from '../packaging/package-segment.js';
import { StreamAnnouncer } from '../stream-announcer.js';
import { isRunning, toStreamStatus } from '../stream-status.js';
import { getSlotDurationMs } from '../stream-timing.js';
import { type StreamRow, StreamsRepository } from '../streams.repository.js';
import { getSegmentKey } from './segment-files.js';
import { probeSegment, type SegmentUpload } from './segment-upload.js';
import { SegmentsRepository } from './segments.repository.js';

/** A stream whose post exists. */
export type StreamWithMedia = StreamRow & { mediaId: string };

interface StoredSegment extends SegmentUpload {
  fileId: string;
  durationMs: number;
  format: FrameFormat;
  continuityCounters: number[];
}

/**
 * Appends optimistically: FFmpeg and the storage run outside any transaction, and the result
 * commits only if the stream has not changed meanwhile. No lock exists for a crash to leave behind.
 */
@Injectable()
export class SegmentAppender {
  constructor(
    private readonly streams: StreamsRepository,
    private readonly segments: SegmentsRepository,
    private readonly announcer: StreamAnnouncer,
    private readonly notifications: NotificationsService,
    private readonly media: MediaService,
    private readonly storage: MediaStorage,
    private readonly ffmpeg: Ffmpeg,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns false if another request advanced, ended or deleted `stream` first. */
  async appendSegment(
    stream: StreamWithMedia,
    upload: SegmentUpload,
  ): Promise<boolean> {
    const segment = await this.storeSegment(stream, upload);
    const isAppended = await this.database.runInTransaction(() =>
      this.commitSegment(stream, segment),
    );
    if (!isAppended) {
      await this.storage.deleteFile(
        getSegmentKey(stream.mediaId, segment.fileId),
      );
    }
    return isAppended;
  }

  private async storeSegment(
    stream: StreamWithMedia,
    upload: SegmentUpload,
  ): Promise<StoredSegment> {
    const { filePath, intervalMs } = upload;
    const isFirst = stream.segmentCount === 0;
    const input = await probeSegment(this.ffmpeg, filePath);
    const format = isFirst ? chooseFrameFormat(input.video) : stream;
    const durationMs = getSlotDurationMs(input.video.durationSec, intervalMs);
    const bytes = await packageSegment(this.ffmpeg, {
      filePath,
      input,
      format,
      offsetMs: stream.durationMs,
      durationMs,
    });
    if (isFirst) {
      await this.media.attachPoster(stream.mediaId, filePath);
    }
    const continuityCounters = continueCounters(
      bytes,
      stream.continuityCounters,
    );
    const fileId = randomUUID();
    await withTemporaryDirectory(async directory => {
      const key = getSegmentKey(stream.mediaId, fileId);
      await writeFile(join(directory, fileId), bytes);
      await this.storage.writeFile(key, join(directory, fileId));
    });
    return { ...upload, fileId, durationMs, format, continuityCounters };
  }

  private async commitSegment(
    stream: StreamRow,
    segment: StoredSegment,
  ): Promise<boolean> {
    const now = this.clock.now();
    const { width, height, rotationDeg } = segment.format;
    const update = {
      state: isRunning(stream) ? 'live' : stream.state,
      nextSequenceNumber: segment.sequenceNumber + 1,
      segmentCount: stream.segmentCount + 1,
      durationMs: stream.durationMs + segment.durationMs,
      continuityCounters: segment.continuityCounters,
      width,
      height,
      rotationDeg,
      lastReceivedAt: now,
      lastAppendedAt: now,
    };
    if (!(await this.streams.advanceStream(stream, update))) {
      return false;
    }
    await this.recordSegment(stream, segment);
    await this.announceProgress(stream, { ...stream, ...update });
    return true;
  }

  private async recordSegment(
    { id: streamId, durationMs: positionMs }: StreamRow,
    { sequenceNumber, fileId, intervalMs, durationMs }: StoredSegment,
  ): Promise<void> {
    await this.segments.upsertSegment(
      {
        streamId,
        sequenceNumber,
        state: 'appended',
        fileId,
        intervalMs,
        durationMs,
        updatedAt: this.clock.now(),
      },
      ['held', 'refused'],
    );
    if (intervalMs > durationMs) {
      await this.segments.insertPause({
        streamId,
        positionMs,
        durationMs: intervalMs - durationMs,
      });
    }
  }

  private async announceProgress(
    before: StreamRow,
    after: StreamRow,
  ): Promise<void> {
    const hasGoneLive = before.state !== after.state;
    if (hasGoneLive) {
      await this.notifications.notifyFollowers({
        type: 'live_started',
        actorId: after.hostId,
        postId: after.id,
      });
    }
    const hasBecomePlayable =
      toStreamStatus(before).isPlayable !== toStreamStatus(after).isPlayable;
    if (hasGoneLive || hasBecomePlayable) {
      await this.announcer.announceStatus(after.id);
    }
  }
}
