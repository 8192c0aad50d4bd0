import { Inject, Injectable } from '@nestjs/common';

import { ViewerTokens } from '../../common/viewer-tokens.js';
import { CONFIG, type Config } from '../../config/config.js';
import { createNotFoundError } from '../../errors/api-error.js';
import type { StoredFile } from '../../media/storage/stored-file-sender.js';
import type { SegmentParams } from '../live.schemas.js';
import { getSegmentKey } from '../segments/segment-files.js';
import { SegmentsRepository } from '../segments/segments.repository.js';
import { StreamsRepository } from '../streams.repository.js';
import { buildPlaylist } from './playlist.js';

/** Serves HLS. Every request checks that the viewer named by its token may see the post now. */
@Injectable()
export class PlaybackService {
  constructor(
    private readonly streams: StreamsRepository,
    private readonly segments: SegmentsRepository,
    private readonly viewerTokens: ViewerTokens,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  buildPlaylistUrl(id: string, viewerId: string): string {
    const token = this.viewerTokens.createToken(id, viewerId);
    return `${this.config.PUBLIC_URL}/live/${id}/playlist.m3u8?token=${token}`;
  }

  async getPlaylist(id: string, token: string): Promise<string> {
    const { hasReplay } = await this.getVisibleStream(id, token);
    const rows = await this.segments.listAppendedSegments(id);
    if (hasReplay && rows.length === 0) {
      throw createNotFoundError('Playlist', id);
    }
    // The request's own token: a segment's URI must not change between reloads.
    const query = `token=${encodeURIComponent(token)}`;
    const segments = rows.map(({ sequenceNumber, durationMs }) => ({
      uri: `segments/${sequenceNumber}.ts?${query}`,
      durationMs,
    }));
    return buildPlaylist(segments, { isComplete: hasReplay });
  }

  async getSegmentFile(
    { id, sequenceNumber }: SegmentParams,
    token: string,
  ): Promise<StoredFile> {
    const { mediaId } = await this.getVisibleStream(id, token);
    const segment = await this.segments.findSegment(id, sequenceNumber);
    if (!mediaId || segment?.state !== 'appended') {
      throw createNotFoundError('Segment', String(sequenceNumber));
    }
    const key = getSegmentKey(mediaId, segment.fileId);
    return { key, contentType: 'video/mp2t', isFinal: true };
  }

  private async getVisibleStream(id: string, token: string) {
    const viewerId = this.viewerTokens.verifyToken(id, token);
    const stream =
      viewerId && (await this.streams.findVisibleStream(id, viewerId));
    if (!stream) {
      throw createNotFoundError('Stream', id);
    }
    return stream;
  }
}
