import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { MINUTE_MS } from '../../common/clock.js';
import {
  buildMp4OutputArguments,
  VIDEO_AND_AUDIO_STREAMS,
} from '../../media/ffmpeg/ffmpeg-arguments.js';
import type { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';
import type { FrameFormat } from './frame-format.js';

const REPLAY_TIMEOUT_MS = 10 * MINUTE_MS;
/** With `faststart`, the video's track header lies within these first bytes. */
const HEADER_BYTE_COUNT = 512;
/** From the box type to the matrix, in a version 0 track header (ISO 14496-12, 8.3.2). */
const MATRIX_OFFSET = 44;
const FIXED_POINT_ONE = 0x10000;

/** Returns the entries a, b, u, c, d, v, x and y of the display matrix. */
function buildMatrix({ width, height, rotationDeg }: FrameFormat) {
  const matrices: Record<number, number[]> = {
    90: [0, 1, 0, -1, 0, 0, height, 0],
    180: [-1, 0, 0, 0, -1, 0, width, height],
    270: [0, -1, 0, 1, 0, 0, 0, width],
  };
  return matrices[rotationDeg];
}

/** Writes the matrix directly, because FFmpeg 5 and 7 have no rotation option in common. */
async function writeRotation(
  filePath: string,
  format: FrameFormat,
): Promise<void> {
  const matrix = buildMatrix(format);
  if (!matrix) {
    return;
  }
  const file = await open(filePath, 'r+');
  try {
    const header = Buffer.alloc(HEADER_BYTE_COUNT);
    await file.read(header, 0, header.length, 0);
    const matrixOffset = header.indexOf('tkhd') + MATRIX_OFFSET;
    matrix.forEach((value, index) =>
      header.writeInt32BE(value * FIXED_POINT_ONE, matrixOffset + index * 4),
    );
    await file.write(header, 0, header.length, 0);
  } finally {
    await file.close();
  }
}

/** Remuxes a stream's concatenated MPEG-TS segments into one seekable MP4. */
export async function packageReplay(
  ffmpeg: Ffmpeg,
  segments: Readable,
  format: FrameFormat,
  outputPath: string,
): Promise<void> {
  await ffmpeg.run(
    [
      ...['-f', 'mpegts', '-i', 'pipe:0'],
      ...VIDEO_AND_AUDIO_STREAMS,
      ...['-c', 'copy'],
      ...buildMp4OutputArguments(outputPath),
    ],
    { input: segments, timeoutMs: REPLAY_TIMEOUT_MS },
  );
  await writeRotation(outputPath, format);
}
