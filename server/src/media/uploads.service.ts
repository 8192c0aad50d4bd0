import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock, DAY_MS } from '../common/clock.js';
import { runInBatches } from '../common/run-in-batches.js';
import { Database } from '../database/database.js';
import { createNotFoundError } from '../errors/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Ffmpeg } from './ffmpeg/ffmpeg.js';
import { getFileKey, getThumbnailKey } from './media-files.js';
import { MediaUrls } from './media-urls.js';
import { MediaRepository, type MediaRow } from './media.repository.js';
import type { UploadedMedia } from './media.schemas.js';
import { MediaService } from './media.service.js';
import { processUpload } from './processing/process-upload.js';
import type { ProcessedMedia } from './processing/processed-media.js';
import { RenditionsService } from './renditions.service.js';
import { MediaStorage } from './storage/media-storage.js';
import {
  removeOrphanedDirectories,
  withTemporaryDirectory,
} from './temporary-directory.js';

export const UNCLAIMED_UPLOAD_LIFETIME_MS = DAY_MS;

@Injectable()
export class UploadsService implements OnModuleInit {
  constructor(
    private readonly repository: MediaRepository,
    private readonly media: MediaService,
    private readonly renditions: RenditionsService,
    private readonly storage: MediaStorage,
    private readonly ffmpeg: Ffmpeg,
    private readonly mediaUrls: MediaUrls,
    private readonly database: Database,
    private readonly clock: Clock,
    jobQueue: JobQueue,
  ) {
    jobQueue.defineSchedule('sweep-unclaimed-uploads', '17 * * * *', () =>
      this.sweepUnclaimedUploads(),
    );
  }

  async onModuleInit(): Promise<void> {
    await removeOrphanedDirectories();
  }

  /** Validates and stores an untrusted file. `startedAt` is when its transfer began. */
  async storeUpload(
    ownerId: string,
    filePath: string,
    startedAt = this.clock.now(),
  ): Promise<UploadedMedia> {
    const media = await withTemporaryDirectory(async directory => {
      const processed = await processUpload(this.ffmpeg, filePath, directory);
      // The row precedes the files, so that the sweep finds them after a crash.
      const row = await this.repository.insertMedia({
        ...processed.properties,
        ownerId,
        createdAt: startedAt,
        expiresAt: this.clock.getOffsetTime(UNCLAIMED_UPLOAD_LIFETIME_MS),
      });
      await this.writeFiles(row, processed);
      return row;
    });
    await this.completeUpload(media);
    return this.toUploadedMedia(media);
  }

  async sweepUnclaimedUploads(): Promise<void> {
    await runInBatches(batchSize =>
      this.database.runInTransaction(async () => {
        const now = this.clock.now();
        const ids = await this.repository.lockExpiredIds(now, batchSize);
        await this.media.deleteMedia(ids);
        return ids.length;
      }),
    );
  }

  private async writeFiles(
    media: MediaRow,
    { filePath, thumbnailPath }: ProcessedMedia,
  ): Promise<void> {
    try {
      await this.storage.writeFile(getFileKey(media), filePath);
      if (thumbnailPath) {
        await this.storage.writeFile(getThumbnailKey(media.id), thumbnailPath);
      }
    } catch (error) {
      await this.media.deleteMedia([media.id]);
      throw error;
    }
  }

  private async completeUpload(media: MediaRow): Promise<void> {
    const elapsedMs = this.clock.now().getTime() - media.createdAt.getTime();
    const update = { uploadDurationMs: Math.max(0, elapsedMs) };
    if (!(await this.media.recordStoredFiles(media.id, update))) {
      throw createNotFoundError('Media', media.id);
    }
    if (media.needsRendition) {
      await this.renditions.enqueueRendition({ mediaId: media.id });
    }
  }

  private toUploadedMedia(media: MediaRow): UploadedMedia {
    const { id, ownerId, thumbhash } = media;
    return {
      ...media,
      url: this.mediaUrls.buildUrl(id, 'file', ownerId),
      thumbUrl: thumbhash && this.mediaUrls.buildUrl(id, 'thumbnail', ownerId),
    };
  }
}
