import type { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';
import type { Updateable } from 'kysely';

import { Clock } from '../common/clock.js';
import { runInBatches } from '../common/run-in-batches.js';
import { ViewerTokens } from '../common/viewer-tokens.js';
import { Database } from '../database/database.js';
import type { Media } from '../database/tables.generated.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import {
  type EnqueueJob,
  JobQueue,
  STORAGE_JOB_OPTIONS,
} from '../jobs/job-queue.js';
import { Ffmpeg } from './ffmpeg/ffmpeg.js';
import {
  getFileKey,
  getMediaDirectoryKey,
  getStoredFile,
  getThumbnailKey,
  type MediaLocator,
} from './media-files.js';
import type { MediaVariant } from './media-urls.js';
import { MediaRepository, type MediaRow } from './media.repository.js';
import { createPoster, probeVideo } from './processing/process-video.js';
import { MediaStorage } from './storage/media-storage.js';
import type { StoredFile } from './storage/stored-file-sender.js';
import { withTemporaryDirectory } from './temporary-directory.js';

/** Keeps media rows and their stored files consistent. */
@Injectable()
export class MediaService {
  private readonly enqueueFileDeletion: EnqueueJob<{ mediaIds: string[] }>;

  constructor(
    private readonly repository: MediaRepository,
    private readonly storage: MediaStorage,
    private readonly ffmpeg: Ffmpeg,
    private readonly viewerTokens: ViewerTokens,
    private readonly database: Database,
    private readonly clock: Clock,
    jobQueue: JobQueue,
  ) {
    this.enqueueFileDeletion = jobQueue.defineJob(
      'delete-media-files',
      ({ mediaIds }) => this.deleteFiles(mediaIds),
      STORAGE_JOB_OPTIONS,
    );
  }

  /** Checks that the viewer named by `token` may see the media now. */
  async getVisibleFile(
    id: string,
    variant: MediaVariant,
    token: string,
  ): Promise<StoredFile> {
    const viewerId = this.viewerTokens.verifyToken(id, token);
    const media =
      viewerId && (await this.repository.findVisibleMedia(id, viewerId));
    if (!media) {
      throw createNotFoundError('Media', id);
    }
    return getStoredFile(media, variant);
  }

  /**
   * Opens the main file without an access check. A stream in progress has none.
   * A rendition may have replaced its source since `media` was read.
   */
  async openFile(media: MediaLocator): Promise<Readable | undefined> {
    const key = getFileKey(media);
    if (await this.storage.getFileSize(key)) {
      return this.storage.openFile(key);
    }
    return media.needsRendition
      ? this.openFile({ ...media, needsRendition: false })
      : undefined;
  }

  /** Takes an upload for one post or avatar. Call it in the transaction that references the row. */
  async claimUpload(id: string, ownerId: string): Promise<MediaRow> {
    const now = this.clock.now();
    const media = await this.repository.claimUpload(id, ownerId, now);
    if (!media) {
      throw new ApiError(
        'media_not_found',
        `mediaId ${id} is not an unclaimed upload of this user`,
      );
    }
    return media;
  }

  /** Creates the row of a live stream, whose poster and video are attached later. */
  createEmptyVideo(ownerId: string): Promise<MediaRow> {
    const createdAt = this.clock.now();
    return this.repository.insertMedia({ ownerId, kind: 'video', createdAt });
  }

  /** Stores the first frame of an MP4 as the thumbnail, and records the upright size. */
  async attachPoster(id: string, videoPath: string): Promise<void> {
    await withTemporaryDirectory(async directory => {
      const { video } = await probeVideo(this.ffmpeg, videoPath);
      const { thumbnailPath, ...poster } = await createPoster(
        this.ffmpeg,
        videoPath,
        video,
        directory,
      );
      await this.storage.writeFile(getThumbnailKey(id), thumbnailPath);
      await this.recordStoredFiles(id, poster);
    });
  }

  /** Stores an H.264 MP4 that the server produced as the main file, unchanged. */
  async attachVideo(
    id: string,
    videoPath: string,
    durationSec: number,
  ): Promise<void> {
    const key = getFileKey({ id, kind: 'video', needsRendition: false });
    await this.storage.writeFile(key, videoPath);
    await this.recordStoredFiles(id, { durationSec });
  }

  /** Updates a row after its files were written. If it was deleted meanwhile, deletes those files. */
  async recordStoredFiles(
    id: string,
    update: Updateable<Media>,
  ): Promise<MediaRow | undefined> {
    const media = await this.repository.updateMedia(id, update);
    if (!media) {
      await this.enqueueFileDeletion({ mediaIds: [id] });
    }
    return media;
  }

  /** Deletes the rows at once, and the files by a job that commits with the deletion. */
  async deleteMedia(ids: string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    await this.database.runInTransaction(async () => {
      await this.repository.deleteMedia(ids);
      await this.enqueueFileDeletion({ mediaIds: ids });
    });
  }

  /** The owner's posts must be deleted first. */
  async deleteOwnedMedia(ownerId: string): Promise<void> {
    await runInBatches(async batchSize => {
      const ids = await this.repository.listOwnedIds(ownerId, batchSize);
      await this.deleteMedia(ids);
      return ids.length;
    });
  }

  private async deleteFiles(mediaIds: string[]): Promise<void> {
    for (const mediaId of mediaIds) {
      await this.storage.deleteDirectory(getMediaDirectoryKey(mediaId));
    }
  }
}
