import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { MINUTE_MS } from '../../common/clock.js';

const WORKER_URL = new URL('heic-worker.js', import.meta.url);
const DECODE_TIMEOUT_MS = MINUTE_MS;

/** Decoding 12 megapixels takes about 350 MB. */
const limitConcurrency = pLimit(1);

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** Decodes to upright pixels in a worker thread, whose exit releases the decoder's memory. */
export function decodeHeic(
  filePath: string,
  maxPixelCount: number,
): Promise<RgbaImage> {
  return limitConcurrency(async () => {
    const worker = new Worker(WORKER_URL, {
      workerData: { filePath, maxPixelCount },
      execArgv: [],
      // The decoder prints its parse errors, which would corrupt the JSON log.
      stdout: true,
    });
    try {
      const [image] = (await once(worker, 'message', {
        signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
      })) as [RgbaImage];
      return image;
    } finally {
      await worker.terminate();
    }
  });
}
