import { rename, rm, writeFile } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import {
  generatePhoto,
  getResponseStatus,
  listStoredFiles,
  sendFile,
  uploadFile,
} from '../../test/factories/media.js';
import { publishPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import {
  UNCLAIMED_UPLOAD_LIFETIME_MS,
  UploadsService,
} from './uploads.service.js';

const server = await startTestServer();
const user = await createTestUser(server);

async function sweepAfter(durationMs: number): Promise<void> {
  server.clock.advanceBy(durationMs);
  await server.app.get(UploadsService).sweepUnclaimedUploads();
}

/** Puts a regular file in place of the media directory until the test ends. */
async function breakStorage(): Promise<void> {
  const directory = server.config.MEDIA_DIRECTORY;
  await rename(directory, `${directory}-backup`);
  await writeFile(directory, '');
  onTestFinished(async () => {
    await rm(directory);
    await rename(`${directory}-backup`, directory);
  });
}

describe('the sweep', () => {
  it('deletes the files of an expired upload', async () => {
    const { id } = await uploadFile(user);
    await sweepAfter(UNCLAIMED_UPLOAD_LIFETIME_MS);
    await expect.poll(() => listStoredFiles(server, id)).toEqual([]);
  });

  it('keeps an upload that has not expired', async () => {
    const { url } = await uploadFile(user);
    await sweepAfter(UNCLAIMED_UPLOAD_LIFETIME_MS - 1);
    expect(await getResponseStatus(url)).toBe(200);
  });

  it('keeps the media of a post', async () => {
    const { mediaUrl } = await publishPost(server, user);
    await sweepAfter(UNCLAIMED_UPLOAD_LIFETIME_MS);
    expect(await getResponseStatus(mediaUrl)).toBe(200);
  });
});

describe('deleting an account', () => {
  it('deletes the files of its posts and its unclaimed uploads', async () => {
    const owner = await createTestUser(server);
    const post = await publishPost(server, owner);
    const upload = await uploadFile(owner);
    await server.database.runInTransaction(() =>
      server.app
        .get(DomainEvents)
        .publish('account.deleting', { userId: owner.id }),
    );
    await expect.poll(() => listStoredFiles(server, post.mediaId)).toEqual([]);
    await expect.poll(() => listStoredFiles(server, upload.id)).toEqual([]);
  });
});

describe('a storage failure', () => {
  it('answers an upload with 503', async () => {
    await breakStorage();
    const response = await sendFile(user, await generatePhoto());
    expect([response.status, response.body.code]).toEqual([
      503,
      'storage_unavailable',
    ]);
  });

  it('answers a download with 503', async () => {
    const { url } = await uploadFile(user);
    await breakStorage();
    expect(await getResponseStatus(url)).toBe(503);
  });
});
