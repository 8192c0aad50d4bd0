import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { Injectable } from '@nestjs/common';

import { Clock, SECOND_MS } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';
import { MediaStorage } from '../../media/storage/media-storage.js';
import { withTemporaryDirectory } from '../../media/temporary-directory.js';
import { isRunning } from '../stream-status.js';
import { type StreamRow, StreamsRepository } from '../streams.repository.js';
import { SegmentAppender, type StreamWithMedia } from './segment-appender.js';
import { getSegmentKey } from './segment-files.js';
import {
  isUnusableFileError,
  probeSegment,
  type SegmentUpload,
} from './segment-upload.js';
import { type SegmentRow, SegmentsRepository } from './segments.repository.js';

/** How long a held segment waits, without progress, for the missing ones before it. */
export const GAP_TIMEOUT_MS = 10 * SECOND_MS;

/** Keeps segments that arrive early in the storage, where any server process can append them. */
@Injectable()
export class HeldSegmentsService {
  constructor(
    private readonly streams: StreamsRepository,
    private readonly segments: SegmentsRepository,
    private readonly appender: SegmentAppender,
    private readonly storage: MediaStorage,
    private readonly ffmpeg: Ffmpeg,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns false if the stream stopped during the upload. */
  async holdSegment(
    { id: streamId, mediaId }: StreamWithMedia,
    { filePath, ...segment }: SegmentUpload,
  ): Promise<boolean> {
    await probeSegment(this.ffmpeg, filePath);
    const fileId = randomUUID();
    const key = getSegmentKey(mediaId, fileId);
    await this.storage.writeFile(key, filePath);
    const isHeld = await this.database.runInTransaction(async () => {
      const updatedAt = this.clock.now();
      if (!(await this.streams.recordReceipt(streamId, updatedAt))) {
        return false;
      }
      await this.segments.upsertSegment(
        { ...segment, streamId, state: 'held', fileId, updatedAt },
        ['refused'],
      );
      return true;
    });
    if (!isHeld) {
      await this.storage.deleteFile(key);
    }
    return isHeld;
  }

  /** Appends the held segments that no longer wait for an earlier one. `isFinal` skips every gap of an ended stream. */
  async appendHeldSegments(
    streamId: string,
    { isFinal }: { isFinal: boolean },
  ): Promise<void> {
    for (;;) {
      const stream = await this.streams.findStream(streamId);
      if (!stream?.mediaId || stream.hasReplay) {
        return;
      }
      const segment = await this.segments.findFirstHeldSegment(
        streamId,
        stream.nextSequenceNumber,
      );
      if (!segment || !(isFinal || (await this.isDue(stream, segment)))) {
        return;
      }
      const { mediaId } = stream;
      await this.appendHeldSegment({ ...stream, mediaId }, segment);
    }
  }

  private async isDue(
    stream: StreamRow,
    { sequenceNumber, updatedAt }: SegmentRow,
  ): Promise<boolean> {
    if (!isRunning(stream)) {
      return false;
    }
    const waitStartMs = Math.max(
      updatedAt.getTime(),
      stream.lastAppendedAt?.getTime() ?? 0,
    );
    if (this.clock.now().getTime() - waitStartMs >= GAP_TIMEOUT_MS) {
      return true;
    }
    const refusedCount = await this.segments.countRefusedSegments(
      stream.id,
      stream.nextSequenceNumber,
      sequenceNumber,
    );
    return refusedCount === sequenceNumber - stream.nextSequenceNumber;
  }

  private async appendHeldSegment(
    stream: StreamWithMedia,
    segment: SegmentRow,
  ): Promise<void> {
    try {
      await withTemporaryDirectory(async directory => {
        const filePath = join(directory, segment.fileId);
        const key = getSegmentKey(stream.mediaId, segment.fileId);
        await this.storage.downloadFile(key, filePath);
        await this.appender.appendSegment(stream, { ...segment, filePath });
      });
    } catch (error) {
      if (!isUnusableFileError(error)) {
        throw error;
      }
      await this.segments.upsertSegment({ ...segment, state: 'refused' }, [
        'held',
      ]);
    }
  }
}
