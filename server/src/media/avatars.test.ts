import { describe, expect, it } from 'vitest';

import {
  CAMERA_MAKE,
  downloadFile,
  generateVoice,
  getResponseStatus,
  listStoredFiles,
  uploadFile,
} from '../../test/factories/media.js';
import { publishPost } from '../../test/factories/posts.js';
import { createTestUser, insertBlock } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MediaUrls } from './media-urls.js';

const server = await startTestServer();
const user = await createTestUser(server);

const putAvatar = (mediaId: string) =>
  user.api.put('/me/avatar').send({ mediaId });

async function setNewAvatar(): Promise<string> {
  const { id } = await uploadFile(user);
  await putAvatar(id).expect(200);
  return id;
}

function getStatusFor(mediaId: string, viewerId: string): Promise<number> {
  return getResponseStatus(
    server.app.get(MediaUrls).buildUrl(mediaId, 'thumbnail', viewerId),
  );
}

describe('PUT /me/avatar', () => {
  it('shows the avatar to other users', async () => {
    const viewer = await createTestUser(server);
    expect(await getStatusFor(await setNewAvatar(), viewer.id)).toBe(200);
  });

  it('hides the avatar from a blocked user', async () => {
    const viewer = await createTestUser(server);
    await insertBlock(server, user, viewer);
    expect(await getStatusFor(await setNewAvatar(), viewer.id)).toBe(404);
  });

  it('serves the avatar without its tags', async () => {
    const response = await putAvatar((await uploadFile(user)).id);
    const avatar = await downloadFile(response.body.avatarUrl);
    expect(avatar.includes(CAMERA_MAKE)).toBe(false);
  });

  it('deletes the previous avatar', async () => {
    const previousId = await setNewAvatar();
    await setNewAvatar();
    await expect.poll(() => listStoredFiles(server, previousId)).toEqual([]);
  });

  it('accepts a repeat', async () => {
    const response = await putAvatar(await setNewAvatar());
    expect(await getResponseStatus(response.body.avatarUrl)).toBe(200);
  });

  it('refuses a voice note', async () => {
    const { id } = await uploadFile(user, await generateVoice());
    expect((await putAvatar(id)).body.code).toBe('media_unsupported');
  });

  it('refuses the media of a post', async () => {
    const { mediaId } = await publishPost(server, user, {
      visibility: 'private',
    });
    expect((await putAvatar(mediaId)).body.code).toBe('media_not_found');
  });
});

describe('DELETE /me/avatar', () => {
  it('removes the avatar', async () => {
    await setNewAvatar();
    expect((await user.api.delete('/me/avatar')).body.avatarUrl).toBeNull();
  });

  it('deletes the files', async () => {
    const mediaId = await setNewAvatar();
    await user.api.delete('/me/avatar').expect(200);
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });
});
