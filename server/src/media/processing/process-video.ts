import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE_MS } from '../../common/clock.js';
import { LIMITS } from '../../config/limits.js';
import { ApiError } from '../../errors/api-error.js';
import {
  buildInputArguments,
  buildMp4OutputArguments,
  VIDEO_AND_AUDIO_STREAMS,
} from '../ffmpeg/ffmpeg-arguments.js';
import type { Ffmpeg } from '../ffmpeg/ffmpeg.js';
import {
  type ProbedFile,
  probeFile,
  type VideoStream,
} from '../ffmpeg/probe-file.js';
import { createThumbnail } from './images.js';
import { assertDuration, type ProcessedMedia } from './processed-media.js';

export const RENDITION_TIMEOUT_MS = 15 * MINUTE_MS;
export const MAX_VIDEO_SIZE_PX = 1920;
const POSTER_SIZE_PX = 1080;
const PORTABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

export interface ProbedVideo extends ProbedFile {
  video: VideoStream;
}

export async function probeVideo(
  ffmpeg: Ffmpeg,
  filePath: string,
): Promise<ProbedVideo> {
  const { video, ...probed } = await probeFile(ffmpeg, filePath);
  if (!video) {
    throw new ApiError('media_corrupt', 'file has no video stream');
  }
  return { ...probed, video };
}

export function isPlayableEverywhere(video: VideoStream): boolean {
  return (
    video.codec === 'h264' &&
    PORTABLE_PIXEL_FORMATS.includes(video.pixelFormat) &&
    !video.isHdr &&
    Math.max(video.width, video.height) <= MAX_VIDEO_SIZE_PX
  );
}

export function getUprightSize({
  width,
  height,
  rotationDeg,
}: Pick<VideoStream, 'width' | 'height' | 'rotationDeg'>) {
  return Math.abs(rotationDeg) % 180 === 90
    ? { width: height, height: width }
    : { width, height };
}

/** Shrinks to `maxSizePx` and converts to 8-bit SDR. FFmpeg applies the rotation before these filters. */
export function buildFilters(
  ffmpeg: Ffmpeg,
  video: VideoStream,
  maxSizePx: number,
): string {
  return [
    `scale='min(iw,${maxSizePx})':'min(ih,${maxSizePx})':force_original_aspect_ratio=decrease:force_divisible_by=2`,
    ...(video.isHdr && ffmpeg.supportsToneMapping ? TONE_MAPPING_FILTERS : []),
    'format=yuv420p',
  ].join(',');
}

/** Creates an upright thumbnail from the first frame. */
export async function createPoster(
  ffmpeg: Ffmpeg,
  videoPath: string,
  video: VideoStream,
  outputDirectory: string,
) {
  const framePath = join(outputDirectory, 'frame.png');
  await ffmpeg.run([
    ...buildInputArguments(videoPath),
    ...['-map', '0:v:0', '-frames:v', '1'],
    ...['-vf', buildFilters(ffmpeg, video, POSTER_SIZE_PX)],
    ...['-update', '1', framePath],
  ]);
  // FFmpeg exits with 0 when it decodes no frame.
  if (!existsSync(framePath)) {
    throw new ApiError('media_corrupt', 'file has no decodable frame');
  }
  return {
    ...(await createThumbnail(framePath, outputDirectory, POSTER_SIZE_PX)),
    ...getUprightSize(video),
  };
}

/** Strips the metadata without re-encoding, which keeps the rotation. */
export async function processVideo(
  ffmpeg: Ffmpeg,
  inputPath: string,
  input: ProbedVideo,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  assertDuration(input.durationSec, LIMITS.maxVideoDurationSec);
  const filePath = join(outputDirectory, 'video.mp4');
  await ffmpeg.run([
    // A truncated file exits with 0 otherwise.
    '-xerror',
    ...buildInputArguments(inputPath),
    ...VIDEO_AND_AUDIO_STREAMS,
    ...['-c', 'copy'],
    // Apple's players refuse HEVC under FFmpeg's default tag.
    ...(input.video.codec === 'hevc' ? ['-tag:v', 'hvc1'] : []),
    ...buildMp4OutputArguments(filePath),
  ]);
  // The output's duration comes from its packets, so a false header cannot understate it.
  const { durationSec, video } = await probeVideo(ffmpeg, filePath);
  assertDuration(durationSec, LIMITS.maxVideoDurationSec);
  const { thumbnailPath, ...poster } = await createPoster(
    ffmpeg,
    filePath,
    video,
    outputDirectory,
  );
  const needsRendition = !isPlayableEverywhere(video);
  return {
    filePath,
    thumbnailPath,
    properties: { kind: 'video', ...poster, durationSec, needsRendition },
  };
}

/** Encodes an upright H.264 SDR copy, and returns its path and size. */
export async function createRendition(
  ffmpeg: Ffmpeg,
  inputPath: string,
  outputDirectory: string,
) {
  const input = await probeVideo(ffmpeg, inputPath);
  const filePath = join(outputDirectory, 'rendition.mp4');
  await ffmpeg.run(
    [
      ...['-threads', '2'],
      ...buildInputArguments(inputPath),
      ...VIDEO_AND_AUDIO_STREAMS,
      ...['-vf', buildFilters(ffmpeg, input.video, MAX_VIDEO_SIZE_PX)],
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'],
      ...['-maxrate', '8M', '-bufsize', '16M', '-fpsmax', '60'],
      ...['-threads', '2', '-c:a', 'copy'],
      ...buildMp4OutputArguments(filePath),
    ],
    { timeoutMs: RENDITION_TIMEOUT_MS },
  );
  const { video } = await probeVideo(ffmpeg, filePath);
  return { filePath, ...getUprightSize(video) };
}
