import { z } from 'zod';

import { buildInputArguments } from './ffmpeg-arguments.js';
import type { Ffmpeg } from './ffmpeg.js';

/** The PQ and HLG transfer functions. */
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const PROBED_ENTRIES =
  'format=duration:stream=codec_type,codec_name,duration,width,height,pix_fmt,color_transfer:stream_side_data=rotation';

const streamSchema = z.object({
  codec_type: z.string().optional(),
  codec_name: z.string().default('unknown'),
  duration: z.coerce.number().catch(0),
  width: z.int().default(0),
  height: z.int().default(0),
  pix_fmt: z.string().default('unknown'),
  color_transfer: z.string().default('unknown'),
  side_data_list: z
    .array(z.object({ rotation: z.number().optional() }))
    .default([]),
});

const outputSchema = z.object({
  streams: z.array(streamSchema).default([]),
  format: z.object({ duration: z.coerce.number().catch(0) }),
});

export interface VideoStream {
  codec: string;
  pixelFormat: string;
  /** The container's duration also includes audio that outlasts the video. */
  durationSec: number;
  /** As stored, before the rotation. */
  width: number;
  height: number;
  /** Counter-clockwise, as ffprobe reports it. */
  rotationDeg: number;
  isHdr: boolean;
}

export interface ProbedFile {
  durationSec: number;
  hasAudio: boolean;
  video: VideoStream | undefined;
}

function toVideoStream(stream: z.infer<typeof streamSchema>): VideoStream {
  return {
    codec: stream.codec_name,
    pixelFormat: stream.pix_fmt,
    durationSec: stream.duration,
    width: stream.width,
    height: stream.height,
    rotationDeg:
      stream.side_data_list.find(data => data.rotation)?.rotation ?? 0,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer),
  };
}

/** Describes an untrusted MP4 or MOV file. */
export async function probeFile(
  ffmpeg: Ffmpeg,
  filePath: string,
): Promise<ProbedFile> {
  const output = await ffmpeg.runProbe([
    ...['-show_entries', PROBED_ENTRIES],
    ...['-of', 'json'],
    ...buildInputArguments(filePath),
  ]);
  const { streams, format } = outputSchema.parse(JSON.parse(output.toString()));
  const videoStream = streams.find(stream => stream.codec_type === 'video');
  return {
    durationSec: format.duration,
    hasAudio: streams.some(stream => stream.codec_type === 'audio'),
    video: videoStream && toVideoStream(videoStream),
  };
}
