import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';
import type supertest from 'supertest';

import { getMediaDirectoryKey } from '../../src/media/media-files.js';
import type { UploadedMedia } from '../../src/media/media.schemas.js';
import { withTemporaryDirectory } from '../../src/media/temporary-directory.js';
import type { TestServer } from '../test-server.js';
import type { TestUser } from './users.js';

const execFileAsync = promisify(execFile);

export const CAMERA_MAKE = 'ExampleCam';
export const LOCATION_TAG = '+37.7694-122.4462/';

/** A JPEG with GPS and device tags, whose stored left half is white and right half is black. */
export function generatePhoto({
  width = 64,
  height = 32,
  orientation = 1,
} = {}): Promise<Buffer> {
  return sharp({
    create: { width: width / 2, height, channels: 3, background: 'white' },
  })
    .extend({ right: width / 2, background: 'black' })
    .withExif({
      IFD0: { Make: CAMERA_MAKE },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 10/1' },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

function encodeMp4(args: string[]): Promise<Buffer> {
  return withTemporaryDirectory(async directory => {
    const filePath = join(directory, 'output.mp4');
    await execFileAsync('ffmpeg', [
      ...args,
      ...['-metadata', `location=${LOCATION_TAG}`],
      ...['-metadata', `make=${CAMERA_MAKE}`],
      ...['-movflags', '+faststart+use_metadata_tags', filePath],
    ]);
    return readFile(filePath);
  });
}

/** Writes the track matrix directly, because FFmpeg's rotation option differs between versions. */
function rotateLastTrackClockwise(mp4: Buffer): void {
  const FIXED_POINT_ONE = 0x10000;
  const matrixOffset = mp4.lastIndexOf('tkhd') + 44;
  [0, FIXED_POINT_ONE, 0, -FIXED_POINT_ONE, 0].forEach((value, index) =>
    mp4.writeInt32BE(value, matrixOffset + index * 4),
  );
}

/** An MP4 with location tags and its audio as stream 0. The stored left half is white. */
export async function generateVideo({
  durationSec = 1,
  size = '128x64',
  isRotated = false,
  hasAudio = true,
  encoderArguments = ['-c:v', 'libx264'],
} = {}): Promise<Buffer> {
  const picture = `color=black:s=${size}:r=5,drawbox=w=iw/2:color=white:t=fill`;
  const mp4 = await encodeMp4([
    ...['-f', 'lavfi', '-i', 'sine=r=8000', '-f', 'lavfi', '-i', picture],
    ...(hasAudio ? ['-map', '0:a'] : []),
    ...['-map', '1:v', '-t', String(durationSec), ...encoderArguments],
  ]);
  if (isRotated) {
    rotateLastTrackClockwise(mp4);
  }
  return mp4;
}

/** An AAC recording with location tags, whose first half is silent. */
export function generateVoice(durationSec = 2): Promise<Buffer> {
  const sound = `aevalsrc='gt(t,${durationSec / 2})*0.5*sin(2*PI*440*t)':s=8000:d=${durationSec}`;
  return encodeMp4(['-f', 'lavfi', '-i', sound, '-aac_coder', 'fast']);
}

/** Returns the streams and tags of an MP4 as ffprobe prints them, one `name=value` a line. */
export function describeMp4(mp4: Buffer): Promise<string> {
  return withTemporaryDirectory(async directory => {
    const filePath = join(directory, 'input.mp4');
    await writeFile(filePath, mp4);
    const args = ['-show_streams', '-show_format', filePath];
    return (await execFileAsync('ffprobe', args)).stdout;
  });
}

export function sendFile(user: TestUser, file: Buffer): supertest.Test {
  return user.api.post('/media').attach('file', file, 'upload.bin');
}

/** Uploads `file`, or a photo by default. */
export async function uploadFile(
  user: TestUser,
  file?: Buffer,
): Promise<UploadedMedia> {
  const response = await sendFile(user, file ?? (await generatePhoto())).expect(
    201,
  );
  return response.body as UploadedMedia;
}

export async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url);
  return Buffer.from(await response.arrayBuffer());
}

export async function getResponseStatus(url: string): Promise<number> {
  return (await fetch(url, { method: 'HEAD' })).status;
}

export function listStoredFiles(
  server: TestServer,
  mediaId: string,
): Promise<string[]> {
  const directoryKey = getMediaDirectoryKey(mediaId);
  return readdir(join(server.config.MEDIA_DIRECTORY, directoryKey)).catch(
    () => [],
  );
}
