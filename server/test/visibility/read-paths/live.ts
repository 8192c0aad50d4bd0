import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { PlaybackService } from '../../../src/live/playback/playback.service.js';
import { getSegmentKey } from '../../../src/live/segments/segment-files.js';
import { SegmentsRepository } from '../../../src/live/segments/segments.repository.js';
import { StreamsRepository } from '../../../src/live/streams.repository.js';
import { MediaStorage } from '../../../src/media/storage/media-storage.js';
import type { TestServer } from '../../test-server.js';
import { sendRead } from '../responses.js';
import type { ReadPath } from './read-path.js';

/** Gives a post an ended stream with one segment. A host always sees its stream, so pass none of the viewers. */
export async function attachStream(
  server: TestServer,
  { id, mediaId }: { id: string; mediaId: string },
  hostId: string,
): Promise<void> {
  const now = server.clock.now();
  const fileId = randomUUID();
  await server.app
    .get(StreamsRepository)
    .insertStream({ id, postId: id, hostId, state: 'ended', startedAt: now });
  await server.app
    .get(MediaStorage)
    .writeFile(getSegmentKey(mediaId, fileId), fileURLToPath(import.meta.url));
  await server.app.get(SegmentsRepository).upsertSegment(
    {
      streamId: id,
      sequenceNumber: 0,
      state: 'appended',
      fileId,
      intervalMs: 2000,
      updatedAt: now,
    },
    ['held'],
  );
}

function detectBySignedUrl(fileName: string): ReadPath['canRead'] {
  return async ({ server, post }, viewer) => {
    const path = server.app
      .get(PlaybackService)
      .buildPlaylistUrl(post.id, viewer.id)
      .replace(server.url, '')
      .replace('playlist.m3u8', fileName);
    return (await sendRead(server.anonymous, path)) !== undefined;
  };
}

export const LIVE_READ_PATHS: ReadPath[] = [
  {
    name: 'stream',
    canRead: async ({ post }, viewer) =>
      (await sendRead(viewer.api, `/live/${post.id}`)) !== undefined,
    servesReviewer: true,
  },
  {
    name: 'stream playlist',
    canRead: detectBySignedUrl('playlist.m3u8'),
    servesReviewer: true,
  },
  {
    name: 'stream segment',
    canRead: detectBySignedUrl('segments/0.ts'),
    servesReviewer: true,
  },
];
