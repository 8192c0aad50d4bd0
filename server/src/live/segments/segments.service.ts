import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock, SECOND_MS } from '../../common/clock.js';
import { LIMITS } from '../../config/limits.js';
import { ApiError } from '../../errors/api-error.js';
import { StreamEndingService } from '../ending/stream-ending.service.js';
import { isRunning } from '../stream-status.js';
import { StreamsService } from '../streams.service.js';
import { HeldSegmentsService } from './held-segments.service.js';
import { SegmentAppender, type StreamWithMedia } from './segment-appender.js';
import { isUnusableFileError, type SegmentUpload } from './segment-upload.js';
import { SegmentsRepository } from './segments.repository.js';

/** Twice the number of segments that a phone can buffer before the stream times out. */
export const MAX_SEQUENCE_LEAD = 30;

/** Decides what happens to each segment that a host uploads. */
@Injectable()
export class SegmentsService {
  constructor(
    private readonly streams: StreamsService,
    private readonly ending: StreamEndingService,
    private readonly repository: SegmentsRepository,
    private readonly appender: SegmentAppender,
    private readonly heldSegments: HeldSegmentsService,
    private readonly clock: Clock,
  ) {}

  /** Throws unless `hostId` may upload to the stream now. */
  async getRunningStream(id: string, hostId: string): Promise<StreamWithMedia> {
    const stream = await this.streams.getHostedStream(id, hostId);
    const { mediaId } = stream;
    if (!mediaId || !isRunning(stream)) {
      throw new ApiError('stream_ended', `Stream ${id} is ${stream.state}`);
    }
    return { ...stream, mediaId };
  }

  async receiveSegment(
    id: string,
    hostId: string,
    upload: SegmentUpload,
  ): Promise<void> {
    await this.ending.endExpiredStreams({ ids: [id] });
    const stream = await this.getRunningStream(id, hostId);
    // A client that sends faster than real time reaches the limit before the clock does.
    if (stream.durationMs >= LIMITS.maxStreamDurationSec * SECOND_MS) {
      await this.ending.endStreams({ ids: [id] }, 'duration_limit');
      throw new ApiError('stream_ended', `Stream ${id} is at its time limit`);
    }
    const isAccepted =
      (await this.isRepeat(stream, upload)) ||
      (await this.acceptSegment(stream, upload));
    if (!isAccepted) {
      // The stream changed meanwhile: now the segment is a repeat, or the stream has ended.
      return this.receiveSegment(id, hostId, upload);
    }
    await this.heldSegments.appendHeldSegments(id, { isFinal: false });
  }

  private async isRepeat(
    stream: StreamWithMedia,
    { sequenceNumber }: SegmentUpload,
  ): Promise<boolean> {
    if (sequenceNumber < stream.nextSequenceNumber) {
      return true;
    }
    const row = await this.repository.findSegment(stream.id, sequenceNumber);
    return row !== undefined && row.state !== 'refused';
  }

  private async acceptSegment(
    stream: StreamWithMedia,
    upload: SegmentUpload,
  ): Promise<boolean> {
    const maxSequenceNumber = stream.nextSequenceNumber + MAX_SEQUENCE_LEAD;
    if (upload.sequenceNumber > maxSequenceNumber) {
      throw new ApiError(
        'invalid_request',
        `sequenceNumber is ${upload.sequenceNumber}; the maximum is ${maxSequenceNumber}`,
      );
    }
    try {
      return upload.sequenceNumber === stream.nextSequenceNumber
        ? await this.appender.appendSegment(stream, upload)
        : await this.heldSegments.holdSegment(stream, upload);
    } catch (error) {
      if (!isUnusableFileError(error)) {
        throw error;
      }
      await this.recordRefusal(stream.id, upload);
      throw new ApiError(
        'segment_corrupt',
        `Segment ${upload.sequenceNumber} was refused: ${error.message}`,
      );
    }
  }

  /** The number stays free for a valid file, but later segments no longer wait for it. */
  private async recordRefusal(
    streamId: string,
    { sequenceNumber, intervalMs }: SegmentUpload,
  ): Promise<void> {
    await this.repository.upsertSegment(
      {
        streamId,
        sequenceNumber,
        state: 'refused',
        fileId: randomUUID(),
        intervalMs,
        updatedAt: this.clock.now(),
      },
      ['refused'],
    );
    await this.heldSegments.appendHeldSegments(streamId, { isFinal: false });
  }
}
