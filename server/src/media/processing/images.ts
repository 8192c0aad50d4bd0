import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

/** Admits a 64-megapixel camera. sharp's default admits 268 megapixels. */
export const MAX_IMAGE_PIXEL_COUNT = 65_000_000;
const THUMBHASH_INPUT_SIZE_PX = 100;
const THUMBNAIL_QUALITY = 75;

// libvips would otherwise parse SVG, TIFF and other formats that no camera produces.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});
// Each file is read once, so the cache would only hold memory and open files.
sharp.cache(false);

export function openImage(filePath: string): Sharp {
  return sharp(filePath, {
    autoOrient: true,
    limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    // Some cameras write valid JPEGs that raise a decoder warning.
    failOn: 'error',
  });
}

export function shrinkImage(image: Sharp, maxSizePx: number): Sharp {
  return image.resize(maxSizePx, maxSizePx, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

async function computeThumbhash(imagePath: string): Promise<string> {
  const { data, info } = await shrinkImage(
    openImage(imagePath),
    THUMBHASH_INPUT_SIZE_PX,
  )
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = rgbaToThumbHash(info.width, info.height, data);
  return Buffer.from(thumbhash).toString('base64');
}

export async function createThumbnail(
  imagePath: string,
  outputDirectory: string,
  maxSizePx: number,
): Promise<{ thumbnailPath: string; thumbhash: string }> {
  const thumbnailPath = join(outputDirectory, 'thumbnail.jpg');
  await shrinkImage(openImage(imagePath), maxSizePx)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toFile(thumbnailPath);
  return { thumbnailPath, thumbhash: await computeThumbhash(thumbnailPath) };
}
