import { SECOND_MS } from '../../common/clock.js';
import { buildInputArguments } from '../../media/ffmpeg/ffmpeg-arguments.js';
import type { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';
import {
  buildFilters,
  MAX_VIDEO_SIZE_PX,
  type ProbedVideo,
} from '../../media/processing/process-video.js';
import {
  buildFittingFilters,
  canCopyVideo,
  type FrameFormat,
} from './frame-format.js';

const SAMPLES_PER_MS = 48;
const SAMPLE_RATE = SAMPLES_PER_MS * SECOND_MS;
const AAC_FRAME_SAMPLE_COUNT = 1024;
/** Keeps the first timestamps positive: B-frames and AAC priming precede position 0. */
const TIMELINE_START_MS = 10 * SECOND_MS;
const TIMEOUT_MS = 20 * SECOND_MS;

interface SegmentPackaging {
  filePath: string;
  input: ProbedVideo;
  format: FrameFormat;
  /** The segment's position in the stream. */
  offsetMs: number;
  /** The time until the next segment. The last frame holds through the remainder. */
  durationMs: number;
}

function countAudioFrames(positionMs: number): number {
  return Math.round((positionMs * SAMPLES_PER_MS) / AAC_FRAME_SAMPLE_COUNT);
}

/** Both ends are rounded from the stream's start, so that rounding errors never accumulate. */
function buildAudioArguments(packaging: SegmentPackaging): string[] {
  const { input, offsetMs, durationMs } = packaging;
  const firstFrameIndex = countAudioFrames(offsetMs);
  const frameCount = countAudioFrames(offsetMs + durationMs) - firstFrameIndex;
  const startSample =
    firstFrameIndex * AAC_FRAME_SAMPLE_COUNT - offsetMs * SAMPLES_PER_MS;
  const filters = [
    input.hasAudio
      ? `[0:a:0]aresample=${SAMPLE_RATE}:async=1:first_pts=0,apad`
      : `anullsrc=sample_rate=${SAMPLE_RATE}`,
    'aformat=channel_layouts=mono',
    // The encoder adds one priming frame.
    `atrim=end_sample=${(frameCount - 1) * AAC_FRAME_SAMPLE_COUNT}`,
    `asetpts=(N+${startSample})/SR/TB[audio]`,
  ];
  return [
    ...['-filter_complex', filters.join(','), '-map', '[audio]'],
    ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '96k'],
  ];
}

function buildTranscodingArguments(
  ffmpeg: Ffmpeg,
  { input, format }: SegmentPackaging,
): string[] {
  const filters = [
    buildFilters(ffmpeg, input.video, MAX_VIDEO_SIZE_PX),
    ...buildFittingFilters(format),
  ];
  return [
    ...['-vf', filters.join(','), '-fpsmax', '60'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-bf', '0'],
    ...['-maxrate', '4M', '-bufsize', '8M'],
  ];
}

/** Copying alone would pass damaged frames through, so a second output decodes and discards them. */
const VERIFYING_OUTPUT_ARGUMENTS = ['-map', '0:v:0', '-f', 'null', '-'];

/** Converts an uploaded MP4 to MPEG-TS at its position in the stream. Throws if it is corrupt. */
export function packageSegment(
  ffmpeg: Ffmpeg,
  packaging: SegmentPackaging,
): Promise<Buffer> {
  const { filePath, input, format, offsetMs, durationMs } = packaging;
  const isCopy = canCopyVideo(input.video, format);
  return ffmpeg.run(
    [
      ...['-xerror', '-err_detect', 'explode', '-threads', '1'],
      ...(isCopy ? ['-noautorotate', '-skip_loop_filter', 'all'] : []),
      ...['-t', `${durationMs}ms`],
      ...buildInputArguments(filePath),
      ...['-map', '0:v:0'],
      ...(isCopy
        ? ['-c:v', 'copy']
        : buildTranscodingArguments(ffmpeg, packaging)),
      ...buildAudioArguments(packaging),
      ...['-map_metadata', '-1', '-muxdelay', '0'],
      ...['-output_ts_offset', `${TIMELINE_START_MS + offsetMs}ms`],
      ...['-f', 'mpegts', 'pipe:1'],
      ...(isCopy ? VERIFYING_OUTPUT_ARGUMENTS : []),
    ],
    { timeoutMs: TIMEOUT_MS },
  );
}
