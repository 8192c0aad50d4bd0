import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  CAMERA_MAKE,
  describeMp4,
  downloadFile,
  generateVideo,
  listStoredFiles,
  sendFile,
  uploadFile,
  LOCATION_TAG,
} from '../../test/factories/media.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const user = await createTestUser(server);
const sidewaysVideo = await generateVideo({ isRotated: true });

const HEVC = ['-c:v', 'libx265'];
const HDR = [
  ...[
    '-c:v',
    'libx264',
    '-pix_fmt',
    'yuv420p10le',
    '-color_trc',
    'arib-std-b67',
  ],
  ...['-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
];

/** Uploads `video`, waits for the job, and describes what the upload's URL then serves. */
async function describeRendition(video: Buffer): Promise<string> {
  const media = await uploadFile(user, video);
  await expect
    .poll(() => listStoredFiles(server, media.id))
    .toEqual(['file.mp4', 'thumbnail.jpg']);
  return describeMp4(await downloadFile(media.url));
}

describe('POST /media with a video', () => {
  it('reports the upright size', async () => {
    expect(await uploadFile(user, sidewaysVideo)).toMatchObject({
      kind: 'video',
      width: 64,
      height: 128,
    });
  });

  it('reports the duration', async () => {
    expect((await uploadFile(user, sidewaysVideo)).durationSec).toBeCloseTo(
      1,
      0,
    );
  });

  it('keeps the rotation in the served file', async () => {
    const { url } = await uploadFile(user, sidewaysVideo);
    expect(await describeMp4(await downloadFile(url))).toContain(
      'rotation=-90',
    );
  });

  it('makes an upright poster', async () => {
    const { thumbUrl } = await uploadFile(user, sidewaysVideo);
    const { data, info } = await sharp(await downloadFile(thumbUrl))
      .threshold()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([64, 128]);
    expect([data.at(0), data.at(-1)]).toEqual([255, 0]);
  });

  it.each([LOCATION_TAG, CAMERA_MAKE])('removes the tag %s', async tag => {
    const { url } = await uploadFile(user, sidewaysVideo);
    expect(sidewaysVideo.includes(tag)).toBe(true);
    expect((await downloadFile(url)).includes(tag)).toBe(false);
  });

  it('accepts a video without audio', async () => {
    const response = await sendFile(
      user,
      await generateVideo({ hasAudio: false }),
    );
    expect(response.status).toBe(201);
  });

  it('accepts a recording that stopped just after 60 seconds', async () => {
    const response = await sendFile(
      user,
      await generateVideo({ durationSec: 60.6 }),
    );
    expect(response.status).toBe(201);
  });

  it('refuses a 70-second video', async () => {
    const response = await sendFile(
      user,
      await generateVideo({ durationSec: 70 }),
    );
    expect(response.body.code).toBe('media_too_long');
  });

  it.each([0.01, 0.5, 0.9])(
    'refuses the first %d of a video',
    async fraction => {
      const video = await generateVideo({ durationSec: 10 });
      const response = await sendFile(
        user,
        video.subarray(0, video.length * fraction),
      );
      expect(response.body.code).toBe('media_corrupt');
    },
  );

  it('refuses another codec', async () => {
    const video = await generateVideo({ encoderArguments: ['-c:v', 'mpeg4'] });
    expect((await sendFile(user, video)).body.code).toBe('media_unsupported');
  });

  it('refuses frames larger than 4K', async () => {
    const video = await generateVideo({ size: '4096x2400', durationSec: 0.2 });
    expect((await sendFile(user, video)).body.code).toBe('media_unsupported');
  });

  it('refuses a playlist that is named as an MP4', async () => {
    const playlist = Buffer.from('#EXTM3U\n#EXTINF:1,\nsegment.ts\n');
    const response = await user.api
      .post('/media')
      .attach('file', playlist, 'video.mp4');
    expect(response.body.code).toBe('media_unsupported');
  });
});

describe('the rendition of a video', () => {
  it('replaces HEVC with H.264 at the same URL', async () => {
    const video = await generateVideo({ encoderArguments: HEVC });
    expect(await describeRendition(video)).toContain('codec_name=h264');
  });

  it('converts HDR to 8-bit SDR', async () => {
    const video = await generateVideo({ encoderArguments: HDR });
    expect(await describeRendition(video)).toMatch(
      /pix_fmt=yuv420p\n.*color_transfer=bt709/s,
    );
  });

  it('turns sideways 4K into upright 1080p', async () => {
    const video = await generateVideo({
      size: '3840x2160',
      durationSec: 0.4,
      isRotated: true,
    });
    expect(await describeRendition(video)).toContain('width=1080\nheight=1920');
  });
});
