import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { LIMITS } from '../../config/limits.js';
import {
  buildInputArguments,
  buildMp4OutputArguments,
} from '../ffmpeg/ffmpeg-arguments.js';
import type { Ffmpeg } from '../ffmpeg/ffmpeg.js';
import type { ProbedFile } from '../ffmpeg/probe-file.js';
import { createTooLargeError } from '../receive-upload.js';
import {
  assertDuration,
  DURATION_TOLERANCE_SEC,
  type ProcessedMedia,
} from './processed-media.js';
import { BYTES_PER_SAMPLE, computeWaveform } from './waveform.js';

const SAMPLE_RATE_HZ = 8000;
/** Just past the longest accepted note, to expose a file whose header understates its duration. */
const MAX_DECODED_SEC = LIMITS.maxVoiceDurationSec + DURATION_TOLERANCE_SEC + 1;

export async function processVoice(
  ffmpeg: Ffmpeg,
  inputPath: string,
  probed: ProbedFile,
  outputDirectory: string,
): Promise<ProcessedMedia> {
  if ((await stat(inputPath)).size > LIMITS.maxVoiceBytes) {
    throw createTooLargeError(LIMITS.maxVoiceBytes);
  }
  assertDuration(probed.durationSec, LIMITS.maxVoiceDurationSec);

  // One pass writes two outputs: the stripped file, and PCM on standard output.
  const filePath = join(outputDirectory, 'voice.m4a');
  const pcm = await ffmpeg.run([
    '-xerror',
    ...buildInputArguments(inputPath),
    ...['-map', '0:a:0', '-c', 'copy'],
    ...buildMp4OutputArguments(filePath),
    ...['-map', '0:a:0', '-t', String(MAX_DECODED_SEC)],
    ...['-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 's16le', 'pipe:1'],
  ]);
  const durationSec = pcm.length / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ;
  assertDuration(durationSec, LIMITS.maxVoiceDurationSec);
  return {
    filePath,
    properties: { kind: 'voice', durationSec, waveform: computeWaveform(pcm) },
  };
}
