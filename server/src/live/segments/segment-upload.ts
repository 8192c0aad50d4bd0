import { ApiError, type ErrorCode } from '../../errors/api-error.js';
import type { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';
import {
  type ProbedVideo,
  probeVideo,
} from '../../media/processing/process-video.js';
import { MAX_SEGMENT_DURATION_SEC } from '../stream-timing.js';

/** An MP4 on the local disk, as the host recorded it. */
export interface SegmentUpload {
  filePath: string;
  sequenceNumber: number;
  intervalMs: number;
}

const UNUSABLE_FILE_CODES: ErrorCode[] = [
  'media_corrupt',
  'media_unsupported',
  'media_too_long',
];

/** True when the file is at fault, so that processing it again cannot succeed. */
export function isUnusableFileError(error: unknown): error is ApiError {
  return error instanceof ApiError && UNUSABLE_FILE_CODES.includes(error.code);
}

export async function probeSegment(
  ffmpeg: Ffmpeg,
  filePath: string,
): Promise<ProbedVideo> {
  const input = await probeVideo(ffmpeg, filePath);
  const { durationSec, width, height } = input.video;
  if (durationSec <= 0 || width === 0 || height === 0) {
    throw new ApiError('media_corrupt', 'file has no video frame');
  }
  if (durationSec > MAX_SEGMENT_DURATION_SEC) {
    throw new ApiError(
      'media_too_long',
      `file lasts ${durationSec} s; the maximum is ${MAX_SEGMENT_DURATION_SEC}`,
    );
  }
  return input;
}
