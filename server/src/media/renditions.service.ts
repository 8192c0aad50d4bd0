import { join } from 'node:path';

import { Injectable } from '@nestjs/common';

import { MINUTE_MS, SECOND_MS } from '../common/clock.js';
import { type EnqueueJob, JobQueue } from '../jobs/job-queue.js';
import { Ffmpeg } from './ffmpeg/ffmpeg.js';
import { getFileKey } from './media-files.js';
import { MediaRepository } from './media.repository.js';
import { MediaService } from './media.service.js';
import {
  createRendition,
  RENDITION_TIMEOUT_MS,
} from './processing/process-video.js';
import { MediaStorage } from './storage/media-storage.js';
import { withTemporaryDirectory } from './temporary-directory.js';

const JOB_OPTIONS = {
  expireInSeconds: (RENDITION_TIMEOUT_MS + 5 * MINUTE_MS) / SECOND_MS,
  retryLimit: 6,
};

/** Replaces HEVC, HDR and 4K videos with H.264 SDR renditions, one at a time in each process. */
@Injectable()
export class RenditionsService {
  readonly enqueueRendition: EnqueueJob<{ mediaId: string }>;

  constructor(
    private readonly repository: MediaRepository,
    private readonly media: MediaService,
    private readonly storage: MediaStorage,
    private readonly ffmpeg: Ffmpeg,
    jobQueue: JobQueue,
  ) {
    this.enqueueRendition = jobQueue.defineJob(
      'create-video-rendition',
      ({ mediaId }) => this.replaceSource(mediaId),
      JOB_OPTIONS,
    );
  }

  private async replaceSource(id: string): Promise<void> {
    const media = await this.repository.findMedia(id);
    const sourceKey = getFileKey({ id, kind: 'video', needsRendition: true });
    if (media?.needsRendition) {
      await withTemporaryDirectory(directory =>
        this.storeRendition(id, sourceKey, directory),
      );
    }
    await this.storage.deleteFile(sourceKey);
  }

  private async storeRendition(
    id: string,
    sourceKey: string,
    directory: string,
  ): Promise<void> {
    const sourcePath = join(directory, 'source.mp4');
    await this.storage.downloadFile(sourceKey, sourcePath);
    const { filePath, ...size } = await createRendition(
      this.ffmpeg,
      sourcePath,
      directory,
    );
    const key = getFileKey({ id, kind: 'video', needsRendition: false });
    await this.storage.writeFile(key, filePath);
    await this.media.recordStoredFiles(id, { ...size, needsRendition: false });
  }
}
