import type { VideoStream } from '../../media/ffmpeg/probe-file.js';
import {
  getUprightSize,
  isPlayableEverywhere,
  MAX_VIDEO_SIZE_PX,
} from '../../media/processing/process-video.js';

/** The geometry that every segment of a stream shares. */
export interface FrameFormat {
  /** As stored, before the rotation. */
  width: number;
  height: number;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDeg: number;
}

const INVERSE_ROTATION_FILTERS: Record<number, string[]> = {
  90: ['transpose=cclock'],
  180: ['hflip', 'vflip'],
  270: ['transpose=clock'],
};

function getClockwiseRotationDeg(video: VideoStream): number {
  const quarterTurnCount = Math.round(-video.rotationDeg / 90);
  return ((quarterTurnCount + 4) % 4) * 90;
}

function roundToEven(value: number): number {
  return Math.max(2, Math.round(value / 2) * 2);
}

/** Derives a stream's format from its first segment. */
export function chooseFrameFormat(video: VideoStream): FrameFormat {
  const longSidePx = Math.max(video.width, video.height);
  const scale = Math.min(1, MAX_VIDEO_SIZE_PX / longSidePx);
  return {
    width: roundToEven(video.width * scale),
    height: roundToEven(video.height * scale),
    rotationDeg: getClockwiseRotationDeg(video),
  };
}

export function canCopyVideo(video: VideoStream, format: FrameFormat): boolean {
  return (
    isPlayableEverywhere(video) &&
    video.width === format.width &&
    video.height === format.height &&
    getClockwiseRotationDeg(video) === format.rotationDeg
  );
}

/** Fits an upright frame into `format`, then stores it sideways as the other segments are. */
export function buildFittingFilters(format: FrameFormat): string[] {
  const { width, height } = getUprightSize(format);
  return [
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`,
    `pad=${width}:${height}:-1:-1`,
    'setsar=1',
    ...(INVERSE_ROTATION_FILTERS[format.rotationDeg] ?? []),
  ];
}
