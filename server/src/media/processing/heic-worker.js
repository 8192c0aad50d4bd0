// Plain JavaScript, because a worker thread starts without the TypeScript loader of the tests.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';

import decodeHeic from 'heic-decode';

const { filePath, maxPixelCount } = workerData;
const [image] = await decodeHeic.all({ buffer: await readFile(filePath) });
if (!image) {
  throw new Error('The file contains no image');
}
if (image.width * image.height > maxPixelCount) {
  throw new Error('Input image exceeds pixel limit');
}
const pixels = await image.decode();
parentPort?.postMessage(pixels, [
  /** @type {ArrayBuffer} */ (pixels.data.buffer),
]);
