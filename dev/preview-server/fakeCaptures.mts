import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/captures',
);
export const PHOTO_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'server/dev/photos',
);

const FRAME_RATE = 15;
/** The picture repeats with this period, so a stream of any length needs few distinct segments. */
const PAN_PERIOD_SEC = 20;
/** A quiet tone whose loudness rises and falls like speech, which gives a varied waveform. */
const AUDIO_SOURCE =
  'aevalsrc=0.3*sin(2*PI*220*t)*abs(sin(7*t)*sin(2.3*t+1)):sample_rate=44100';

export async function listPhotoNames(): Promise<string[]> {
  const fileNames = await readdir(PHOTO_DIRECTORY);
  return fileNames.filter(fileName => fileName.endsWith('.jpg')).sort();
}

/** Runs FFmpeg once for each distinct argument list and keeps the MP4 output on disk. */
async function encodeMp4(ffmpegArguments: string[]): Promise<Buffer> {
  const cacheKey = createHash('sha256')
    .update(ffmpegArguments.join(' '))
    .digest('hex');
  const outputPath = path.join(CACHE_DIRECTORY, `${cacheKey}.mp4`);
  if (!existsSync(outputPath)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    const partialPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.mp4`);
    await promisify(execFile)('ffmpeg', [
      ...['-nostdin', '-loglevel', 'error'],
      ...ffmpegArguments,
      ...['-c:a', 'aac', '-movflags', '+faststart', partialPath],
    ]);
    await rename(partialPath, outputPath);
  }
  return readFile(outputPath);
}

/** A portrait H.264 and AAC video that pans across a photo. Consecutive time ranges join up. */
export function renderVideo(options: {
  photoName: string;
  startSec: number;
  durationSec: number;
}): Promise<Buffer> {
  const photoPath = path.join(
    PHOTO_DIRECTORY,
    path.basename(options.photoName),
  );
  const panPhase = `2*PI*(t+${options.startSec % PAN_PERIOD_SEC})/${PAN_PERIOD_SEC}`;
  const filters = [
    'scale=720:640:force_original_aspect_ratio=increase:out_range=tv',
    'format=yuv420p',
    'loop=loop=-1:size=1',
    `crop=360:640:x=(iw-ow)*(1+sin(${panPhase}))/2`,
  ];
  return encodeMp4([
    ...['-framerate', String(FRAME_RATE), '-i', photoPath],
    ...['-f', 'lavfi', '-i', AUDIO_SOURCE],
    ...['-t', String(options.durationSec), '-vf', filters.join(',')],
    ...['-c:v', 'libx264', '-preset', 'ultrafast'],
  ]);
}

export function renderVoiceNote(durationSec: number): Promise<Buffer> {
  return encodeMp4([
    '-f',
    'lavfi',
    '-i',
    AUDIO_SOURCE,
    '-t',
    String(durationSec),
  ]);
}
