import { describe, expect, it } from 'vitest';

import {
  getResponseStatus,
  listStoredFiles,
} from '../../test/factories/media.js';
import { insertPost, publishPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const author = await createTestUser(server);
const stranger = await createTestUser(server);

const patchPost = (id: string, update: object) =>
  author.api.patch(`/posts/${id}`).send(update);

describe('PATCH /posts/:id', () => {
  it('changes the caption and records the time', async () => {
    const { id } = await insertPost(server, author);
    const response = await patchPost(id, { caption: 'Edited' });
    expect(response.body).toMatchObject({
      caption: 'Edited',
      editedAt: server.clock.now().toISOString(),
    });
  });

  it('does not mark an unchanged post as edited', async () => {
    const { id, caption } = await insertPost(server, author);
    expect((await patchPost(id, { caption })).body.editedAt).toBeNull();
  });

  it('does not move the pin', async () => {
    const { id, lat } = await insertPost(server, author);
    expect((await patchPost(id, { lat: 1, fix: { lat: 1 } })).body.lat).toBe(
      lat,
    );
  });

  it('revokes the media URLs of other users when the post becomes private', async () => {
    const { id } = await publishPost(server, author);
    const { body } = await stranger.api.get(`/posts/${id}`).expect(200);
    await patchPost(id, { visibility: 'private' });
    expect(await getResponseStatus(body.mediaUrl)).toBe(404);
  });

  it('clears the pick when the post stops being public', async () => {
    const { id } = await insertPost(server, author, { editorPick: true });
    expect(
      (await patchPost(id, { visibility: 'followers' })).body.editorPick,
    ).toBe(false);
  });

  it('keeps the pick when the caption changes', async () => {
    const { id } = await insertPost(server, author, { editorPick: true });
    expect((await patchPost(id, { caption: 'Edited' })).body.editorPick).toBe(
      true,
    );
  });
});

describe.each(['patch', 'delete'] as const)('%s by another user', method => {
  it.each([
    ['public', 403],
    ['private', 404],
  ] as const)(
    'answers for a %s post with %d',
    async (visibility, expectedStatus) => {
      const { id } = await insertPost(server, author, { visibility });
      const response = await stranger.api[method](`/posts/${id}`).send({
        caption: 'Edited',
      });
      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('DELETE /posts/:id', () => {
  it('makes the post and its old URLs answer 404', async () => {
    const { id, mediaUrl, thumbUrl } = await publishPost(server, author);
    await author.api.delete(`/posts/${id}`).expect(204);
    expect((await author.api.get(`/posts/${id}`)).status).toBe(404);
    expect(await getResponseStatus(mediaUrl)).toBe(404);
    expect(await getResponseStatus(thumbUrl)).toBe(404);
  });

  it('deletes the files', async () => {
    const { id, mediaId } = await publishPost(server, author);
    expect(await listStoredFiles(server, mediaId)).toHaveLength(2);
    await author.api.delete(`/posts/${id}`);
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });
});

describe('POST /me/posts/make-private', () => {
  it('hides every shared post, picks included', async () => {
    const user = await createTestUser(server);
    await insertPost(server, user, { editorPick: true });
    await insertPost(server, user, { visibility: 'followers' });
    await insertPost(server, user, { visibility: 'private' });
    expect((await user.api.post('/me/posts/make-private')).body).toEqual({
      updatedCount: 2,
    });
    expect(
      (await stranger.api.get(`/users/${user.id}/posts`)).body.items,
    ).toEqual([]);
  });

  it('leaves the posts of other users unchanged', async () => {
    const { id } = await insertPost(server, author);
    await stranger.api.post('/me/posts/make-private').expect(200);
    expect((await author.api.get(`/posts/${id}`)).body.visibility).toBe(
      'public',
    );
  });
});
