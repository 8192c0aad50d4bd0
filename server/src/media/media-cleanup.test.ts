import { describe, expect, it } from 'vitest';

import {
  getResponseStatus,
  listStoredFiles,
  uploadFile,
} from '../../test/factories/media.js';
import { publishPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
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
  it.each([
    ['a post', async owner => (await publishPost(server, owner)).mediaId],
    ['an unclaimed upload', async owner => (await uploadFile(owner)).id],
  ])('deletes the files of %s', async (_description, createMedia) => {
    const owner = await createTestUser(server);
    const mediaId = await createMedia(owner);
    await owner.api.delete('/me').expect(204);
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });
});
