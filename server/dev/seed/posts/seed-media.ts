import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import type { Ffmpeg } from '../../../src/media/ffmpeg/ffmpeg.js';

/** The photographs are fewer than the posts, so each reuse gets the next framing. */
const FRAMINGS = [
  undefined,
  { width: 810, height: 1080, isMirrored: false },
  { width: 1000, height: 1000, isMirrored: true },
  { width: 864, height: 1080, isMirrored: true },
];
const AVATAR_SIZE_PX = 400;
const VIDEO_DURATION_SEC = 6;

/** FFmpeg filter graphs. */
const SOUNDS = {
  birdsong:
    "aevalsrc='sin(2*PI*2800*t+40*sin(2*PI*11*t))*pow(max(0,sin(2*PI*0.45*t)),3)*(0.3+0.2*sin(0.9*t))':d=24",
  chimes:
    "aevalsrc='0.3*sin(2*PI*880*t)*exp(-2*mod(t,3.1))+0.2*sin(2*PI*1175*t)*exp(-3*mod(t,1.9))+0.15*sin(2*PI*1319*t)*exp(-2*mod(t,4.3))':d=18",
  drums:
    "aevalsrc='(sin(2*PI*85*t)*exp(-9*mod(t,0.75))+0.5*sin(2*PI*190*t)*exp(-16*mod(t,0.5)))*(0.35+0.2*sin(0.7*t))':d=32",
  wind: "anoisesrc=color=brown:d=15:seed=1,volume='0.55+0.4*sin(1.3*t)*sin(0.4*t)':eval=frame",
};
export type SoundName = keyof typeof SOUNDS;

export function getPhotoPath(photoName: string): string {
  return fileURLToPath(
    new URL(`../../photos/${photoName}.jpg`, import.meta.url),
  );
}

export async function writePhoto(
  photoName: string,
  reuseIndex: number,
  outputPath: string,
): Promise<void> {
  const image = sharp(getPhotoPath(photoName));
  const framing = FRAMINGS[reuseIndex % FRAMINGS.length];
  if (framing) {
    image
      .resize(framing.width, framing.height, { position: 'attention' })
      .flop(framing.isMirrored);
  }
  await image.jpeg({ quality: 92 }).toFile(outputPath);
}

export async function writeAvatar(
  photoName: string,
  outputPath: string,
): Promise<void> {
  await sharp(getPhotoPath(photoName))
    .resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX, { position: 'attention' })
    .jpeg()
    .toFile(outputPath);
}

export async function writeVideo(
  ffmpeg: Ffmpeg,
  photoName: string,
  outputPath: string,
): Promise<void> {
  const zoom = `zoompan=z='1+on/600':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=${VIDEO_DURATION_SEC * 25}:s=540x720`;
  await ffmpeg.run([
    ...['-i', getPhotoPath(photoName)],
    ...['-f', 'lavfi', '-i', 'anoisesrc=color=pink:amplitude=0.08:seed=1'],
    ...['-vf', `crop=ih*3/4:ih,scale=1080:-2,${zoom},format=yuv420p`],
    ...['-c:v', 'libx264', '-preset', 'superfast', '-c:a', 'aac'],
    ...['-t', String(VIDEO_DURATION_SEC), '-f', 'mp4', outputPath],
  ]);
}

export async function writeVoice(
  ffmpeg: Ffmpeg,
  soundName: SoundName,
  outputPath: string,
): Promise<void> {
  await ffmpeg.run([
    ...['-f', 'lavfi', '-i', SOUNDS[soundName]],
    ...['-ar', '22050', '-c:a', 'aac', '-aac_coder', 'fast'],
    ...['-f', 'mp4', outputPath],
  ]);
}
