import type { MediaKind } from '../../database/tables.generated.js';
import { ApiError } from '../../errors/api-error.js';

/** The files to store for an upload, and the columns that describe them. */
export interface ProcessedMedia {
  filePath: string;
  thumbnailPath?: string;
  properties: {
    kind: MediaKind;
    width?: number;
    height?: number;
    thumbhash?: string;
    durationSec?: number;
    waveform?: number[];
    needsRendition?: boolean;
  };
}

/** A recorder that is stopped at the limit runs slightly past it. */
export const DURATION_TOLERANCE_SEC = 3;

export function assertDuration(
  durationSec: number,
  maxDurationSec: number,
): void {
  if (durationSec <= 0) {
    throw new ApiError('media_corrupt', 'file has no playable content');
  }
  if (durationSec > maxDurationSec + DURATION_TOLERANCE_SEC) {
    throw new ApiError(
      'media_too_long',
      `file lasts ${durationSec.toFixed(1)} s; the maximum is ${maxDurationSec} s`,
    );
  }
}
