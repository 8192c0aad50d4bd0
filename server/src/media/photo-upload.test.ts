import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  downloadFile,
  generatePhoto,
  sendFile,
  uploadFile,
} from '../../test/factories/media.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { LIMITS } from '../config/limits.js';

const server = await startTestServer();
const user = await createTestUser(server);
/** A 128 x 64 gradient. FFmpeg and sharp cannot encode HEIC, so it is a committed file. */
const heic = await readFile(
  new URL('../../test/fixtures/gradient.heic', import.meta.url),
);

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

describe.each(['url', 'thumbUrl'] as const)('the %s of a photo', urlName => {
  it('is upright when the upload was stored sideways', async () => {
    const media = await uploadFile(
      user,
      await generatePhoto({ orientation: 6 }),
    );
    const { data, info } = await sharp(await downloadFile(media[urlName]))
      .threshold()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([32, 64]);
    expect([data.at(0), data.at(-1)]).toEqual([255, 0]);
  });

  it('has no GPS or device tags', async () => {
    const photo = await generatePhoto();
    const media = await uploadFile(user, photo);
    const served = await downloadFile(media[urlName]);
    expect(await sharp(photo).metadata()).toHaveProperty('exif');
    expect(await sharp(served).metadata()).not.toHaveProperty('exif');
  });
});

describe('POST /media with a photo', () => {
  it('shrinks the long side to 2048 pixels', async () => {
    const photo = await generatePhoto({ width: 4096, height: 1024 });
    expect(await uploadFile(user, photo)).toMatchObject({
      width: 2048,
      height: 512,
    });
  });

  it('returns a thumbhash', async () => {
    expect((await uploadFile(user)).thumbhash).toMatch(/^[\w+/=]{20,}$/);
  });

  it.each(['png', 'webp'] as const)('accepts %s', async format => {
    const photo = await createBlankImage(30, 20).toFormat(format).toBuffer();
    expect(await uploadFile(user, photo)).toMatchObject({
      kind: 'photo',
      width: 30,
    });
  });

  it('accepts HEIC', async () => {
    expect(await uploadFile(user, heic)).toMatchObject({
      kind: 'photo',
      width: 128,
      height: 64,
    });
  });

  it('accepts a photo of exactly the size limit', async () => {
    const photo = Buffer.concat([await generatePhoto()], LIMITS.maxPhotoBytes);
    expect((await sendFile(user, photo)).status).toBe(201);
  });

  it('refuses a photo one byte over the size limit', async () => {
    const photo = Buffer.concat(
      [await generatePhoto()],
      LIMITS.maxPhotoBytes + 1,
    );
    expect((await sendFile(user, photo)).body.code).toBe('media_too_large');
  });

  it('refuses a small file with too many pixels', async () => {
    const photo = await createBlankImage(9000, 8000).png().toBuffer();
    expect((await sendFile(user, photo)).body.code).toBe('media_too_large');
  });

  it('refuses a truncated JPEG', async () => {
    const photo = await generatePhoto({ width: 2000, height: 2000 });
    const response = await sendFile(user, photo.subarray(0, photo.length / 2));
    expect(response.body.code).toBe('media_corrupt');
  });

  it('refuses a truncated HEIC', async () => {
    const response = await sendFile(user, heic.subarray(0, 200));
    expect(response.body.code).toBe('media_corrupt');
  });

  it.each([
    [
      'an SVG',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['a text', 'Not a photo'],
    ['an empty', ''],
  ])(
    'refuses %s file that is named as a JPEG',
    async (_description, content) => {
      const response = await user.api
        .post('/media')
        .attach('file', Buffer.from(content), 'photo.jpg');
      expect(response.body.code).toBe('media_unsupported');
    },
  );
});
