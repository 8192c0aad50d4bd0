import { describe, expect, it } from 'vitest';

import { describeMp4, downloadFile, generateVideo, uploadFile } from '../../../test/factories/media.js';
import { publishPost } from '../../../test/factories/posts.js';
import { createTestUser } from '../../../test/factories/users.js';
import { describeMediaStorageContract } from '../../../test/media-storage-contract.js';
import { startS3Store } from '../../../test/s3-store.js';
import { startTestServer } from '../../../test/test-server.js';
import { getThumbnailKey } from '../media-files.js';
import { createS3Client, S3MediaStorage } from './s3-media-storage.js';

const environment = await startS3Store();
const server = await startTestServer(environment);
const user = await createTestUser(server);

function createStorage(overrides = {}): S3MediaStorage {
  return new S3MediaStorage(createS3Client({ ...environment, ...overrides }), environment.S3_BUCKET);
}

const storage = createStorage();

describeMediaStorageContract(storage, createStorage({ S3_SECRET_ACCESS_KEY: 'wrong' }));

describe('the API with S3_BUCKET set', () => {
  it('serves a range of an upload', async () => {
    const { url } = await uploadFile(user, await generateVideo());
    const response = await fetch(url, { headers: { Range: 'bytes=4-7' } });
    expect(await response.text()).toBe('ftyp');
  });

  it('creates a rendition', async () => {
    const video = await generateVideo({ encoderArguments: ['-c:v', 'libx265'] });
    const { url } = await uploadFile(user, video);
    await expect.poll(async () => describeMp4(await downloadFile(url))).toContain('codec_name=h264');
  });

  it('deletes the objects of a deleted post', async () => {
    const { id, mediaId } = await publishPost(server, user);
    const getThumbnailSize = () => storage.getFileSize(getThumbnailKey(mediaId));
    expect(await getThumbnailSize()).toBeGreaterThan(0);
    await user.api.delete(`/posts/${id}`);
    await expect.poll(getThumbnailSize).toBeUndefined();
  });
});
