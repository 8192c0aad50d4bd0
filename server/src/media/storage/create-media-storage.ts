import { resolve } from 'node:path';

import type { Config } from '../../config/config.js';
import { LocalMediaStorage } from './local-media-storage.js';
import type { MediaStorage } from './media-storage.js';

export async function createMediaStorage(
  config: Config,
): Promise<MediaStorage> {
  if (!config.S3_BUCKET) {
    return new LocalMediaStorage(resolve(config.MEDIA_DIRECTORY));
  }
  // The AWS SDK costs start-up time and memory, so it loads only when configured.
  const { createS3Client, S3MediaStorage } =
    await import('./s3-media-storage.js');
  return new S3MediaStorage(createS3Client(config), config.S3_BUCKET);
}
