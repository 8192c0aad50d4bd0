import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../errors/api-error.js';
import { decodeHeic } from './decode-heic.js';
import {
  createThumbnail,
  MAX_IMAGE_PIXEL_COUNT,
  openImage,
  shrinkImage,
} from './images.js';
import type { ProcessedMedia } from './processed-media.js';

const PHOTO_SIZE_PX = 2048;
const PHOTO_QUALITY = 82;
const THUMBNAIL_SIZE_PX = 640;

/** sharp runs on libuv's four threads, and one must stay free for file I/O. */
const limitConcurrency = pLimit(3);

type PhotoFormat = 'image' | 'heic';

async function openPhoto(
  filePath: string,
  format: PhotoFormat,
): Promise<Sharp> {
  if (format === 'image') {
    return openImage(filePath);
  }
  const { data, ...size } = await decodeHeic(filePath, MAX_IMAGE_PIXEL_COUNT);
  return sharp(data, { raw: { ...size, channels: 4 } });
}

function toDecodingError(cause: unknown): ApiError {
  if (cause instanceof Error && cause.message.includes('pixel limit')) {
    return new ApiError(
      'media_too_large',
      `file exceeds the maximum of ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }
  return new ApiError('media_corrupt', 'file is truncated or corrupt', {
    cause,
  });
}

/** sharp writes no metadata unless it is asked to. */
async function encodePhoto(filePath: string, format: PhotoFormat) {
  try {
    return await shrinkImage(await openPhoto(filePath, format), PHOTO_SIZE_PX)
      .flatten({ background: 'white' })
      .jpeg({ quality: PHOTO_QUALITY })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw toDecodingError(error);
  }
}

export function processPhoto(
  inputPath: string,
  format: PhotoFormat,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  return limitConcurrency(async () => {
    const { data, info } = await encodePhoto(inputPath, format);
    const filePath = join(outputDirectory, 'photo.jpg');
    await writeFile(filePath, data);
    const { thumbnailPath, thumbhash } = await createThumbnail(
      filePath,
      outputDirectory,
      THUMBNAIL_SIZE_PX,
    );
    const { width, height } = info;
    return {
      filePath,
      thumbnailPath,
      properties: { kind: 'photo', width, height, thumbhash },
    };
  });
}
