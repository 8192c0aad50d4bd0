import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { generatePhoto, sendFile } from '../../test/factories/media.js';
import { buildPostCreation, buildFix } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';
import { LIMITS } from '../config/limits.js';
import {
  removeOrphanedDirectories,
  withTemporaryDirectory,
} from './temporary-directory.js';

const server = await startTestServer();
const user = await createTestUser(server);
const photo = await generatePhoto();

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const BODY_END = '\r\n--b--\r\n';

let temporaryDirectory: string;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

const listTemporaryFiles = () =>
  readdir(temporaryDirectory, { recursive: true });

/** Sends the start of a photo upload, and leaves the request open. */
function startUpload(headers = {}) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': MULTIPART_TYPE,
      ...headers,
    },
  });
  // Destroying the request emits an error.
  upload.on('error', () => undefined);
  upload.write(PART_HEADER);
  upload.write(photo);
  return upload;
}

async function waitForPartialFile(): Promise<void> {
  await expect.poll(listTemporaryFiles).toHaveLength(2);
}

describe('the transfer of an upload', () => {
  it('is refused by its Content-Length before the body arrives', async () => {
    const upload = startUpload({ 'Content-Length': LIMITS.maxVideoBytes * 2 });
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('is refused as soon as a photo passes its limit', async () => {
    const upload = startUpload();
    upload.write(Buffer.alloc(LIMITS.maxPhotoBytes));
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('does not count toward the age of the fix', async () => {
    const fix = buildFix(server);
    const upload = startUpload();
    await waitForPartialFile();
    server.clock.advanceBy(12 * MINUTE_MS);
    const [response] = await once(upload.end(BODY_END), 'response');
    const { id: mediaId } = JSON.parse((await response.toArray()).join(''));
    const body = await buildPostCreation(server, user, { mediaId, fix });
    expect((await user.api.post('/posts').send(body)).status).toBe(201);
  });

  it.each([
    ['JSON', 'application/json', '{}'],
    ['without a boundary', 'multipart/form-data', 'text'],
    ['without a file part', MULTIPART_TYPE, BODY_END],
    ['cut off inside the file', MULTIPART_TYPE, `${PART_HEADER}text`],
    [
      'cut off inside another part',
      MULTIPART_TYPE,
      `${PART_HEADER.replace('"file"', '"other"')}text`,
    ],
  ])('refuses a body that is %s', async (_description, contentType, body) => {
    const response = await user.api
      .post('/media')
      .set('Content-Type', contentType)
      .send(body);
    expect(response.body.code).toBe('invalid_request');
  });
});

describe('temporary files', () => {
  it('are removed after an upload', async () => {
    await sendFile(user, photo).expect(201);
    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('are removed after an interrupted upload', async () => {
    const upload = startUpload();
    await waitForPartialFile();
    upload.destroy();
    await expect.poll(listTemporaryFiles).toEqual([]);
  });

  it('of a crashed process are removed', async () => {
    const { pid } = spawnSync(process.execPath, ['--version']);
    await mkdir(join(temporaryDirectory, `hereabouts-media-${pid}-abc123`));
    await removeOrphanedDirectories();
    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('of a running process are kept', async () => {
    await withTemporaryDirectory(async () => {
      await removeOrphanedDirectories();
      expect(await listTemporaryFiles()).toHaveLength(1);
    });
  });
});
