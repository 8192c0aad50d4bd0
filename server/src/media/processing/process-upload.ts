import { ApiError } from '../../errors/api-error.js';
import type { Ffmpeg } from '../ffmpeg/ffmpeg.js';
import { probeFile } from '../ffmpeg/probe-file.js';
import { detectFileFormat } from './file-format.js';
import { processPhoto } from './process-photo.js';
import { processVideo } from './process-video.js';
import { processVoice } from './process-voice.js';
import type { ProcessedMedia } from './processed-media.js';

/** Validates an untrusted file, and writes the files to serve into `outputDirectory`. */
export async function processUpload(
  ffmpeg: Ffmpeg,
  inputPath: string,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  const format = await detectFileFormat(inputPath);
  if (format !== 'mp4') {
    return processPhoto(inputPath, format, outputDirectory);
  }
  const probed = await probeFile(ffmpeg, inputPath);
  const { video } = probed;
  if (video) {
    const input = { ...probed, video };
    return processVideo(ffmpeg, inputPath, input, outputDirectory);
  }
  if (probed.hasAudio) {
    return processVoice(ffmpeg, inputPath, probed, outputDirectory);
  }
  throw new ApiError('media_corrupt', 'file has no video or audio stream');
}
