import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { EventPostsService } from '../events/event-posts.service.js';
import { PublishingService } from '../publishing/publishing.service.js';
import { StreamEndingService } from './ending/stream-ending.service.js';
import type { Stream, StreamCreation } from './live.schemas.js';
import { PlaybackService } from './playback/playback.service.js';
import { toStreamStatus } from './stream-status.js';
import { SEGMENT_DURATION_MS } from './stream-timing.js';
import { type StreamRow, StreamsRepository } from './streams.repository.js';

@Injectable()
export class StreamsService {
  constructor(
    private readonly repository: StreamsRepository,
    private readonly ending: StreamEndingService,
    private readonly playback: PlaybackService,
    private readonly publishing: PublishingService,
    private readonly eventPosts: EventPostsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A repeat returns the first request's stream. */
  startStream(hostId: string, input: StreamCreation): Promise<Stream> {
    const { id } = input;
    return this.database.runInTransaction(async () => {
      const { isRepeat } = await this.publishing.createLivePost(hostId, input);
      if (!isRepeat) {
        await this.insertStream(hostId, input);
      } else if (!(await this.repository.findStream(id))) {
        throw new ApiError('id_conflict', `Post ${id} is not a stream`);
      }
      return this.getStream(id, hostId);
    });
  }

  async getStream(id: string, viewerId: string): Promise<Stream> {
    const stream = await this.getAccessibleStream(id, viewerId);
    return {
      ...toStreamStatus(stream),
      hostId: stream.hostId,
      viewerCount: stream.viewerCount,
      segmentCount: stream.segmentCount,
      segmentDurationMs: SEGMENT_DURATION_MS,
      playlistUrl: this.playback.buildPlaylistUrl(id, viewerId),
      pauses: await this.repository.listPauses(id),
      endReason: stream.hostId === viewerId ? stream.endReason : null,
      startedAt: stream.startedAt.toISOString(),
      endedAt: stream.endedAt?.toISOString() ?? null,
    };
  }

  /** Succeeds for a stream that has already stopped, and keeps its `endReason`. */
  async endStream(id: string, hostId: string): Promise<Stream> {
    await this.getHostedStream(id, hostId);
    await this.ending.endStreams({ ids: [id] }, 'host');
    return this.getStream(id, hostId);
  }

  async getHostedStream(id: string, hostId: string): Promise<StreamRow> {
    const stream = await this.getAccessibleStream(id, hostId);
    if (stream.hostId !== hostId) {
      throw new ApiError('forbidden', `Only its host may change stream ${id}`);
    }
    return stream;
  }

  private async getAccessibleStream(
    id: string,
    viewerId: string,
  ): Promise<StreamRow> {
    const stream = await this.repository.findHostedOrVisibleStream(
      id,
      viewerId,
    );
    if (!stream) {
      throw createNotFoundError('Stream', id);
    }
    return stream;
  }

  private async insertStream(
    hostId: string,
    { id, eventId, fix }: StreamCreation,
  ): Promise<void> {
    const now = this.clock.now();
    if (eventId) {
      // A post is judged at its `fixAt`, but a stream needs the event to be ongoing now.
      await this.eventPosts.assertCanPost({
        eventId,
        userId: hostId,
        coordinate: fix,
        fixAt: now,
      });
    }
    // A host has one camera: an earlier stream was abandoned, for example in a crash.
    await this.ending.endStreams({ hostId }, 'host');
    await this.repository.insertStream({
      id,
      postId: id,
      hostId,
      eventId,
      state: 'starting',
      startedAt: now,
    });
  }
}
