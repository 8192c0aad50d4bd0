import { describe, expect, it } from 'vitest';

import { getResponseStatus } from '../../test/factories/media.js';
import { insertPost, publishPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const author = await createTestUser(server);
const stranger = await createTestUser(server);

const patchPost = (id: string, update: object) =>
  author.api.patch(`/posts/${id}`).send(update);

describe('PATCH /posts/:id', () => {
  it('changes the caption', async () => {
    const { id } = await insertPost(server, author);
    const response = await patchPost(id, { caption: 'Edited' });
    expect(response.body.caption).toBe('Edited');
  });

  it('records the time of the edit', async () => {
    const { id } = await insertPost(server, author);
    const response = await patchPost(id, { caption: 'Edited' });
    expect(response.body.editedAt).toBe(server.clock.now().toISOString());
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

describe('POST /me/posts/make-private', () => {
  async function createAuthorOfEachVisibility() {
    const user = await createTestUser(server);
    await insertPost(server, user, { editorPick: true });
    await insertPost(server, user, { visibility: 'followers' });
    await insertPost(server, user, { visibility: 'private' });
    return user;
  }

  it('makes every post private, picks included', async () => {
    const user = await createAuthorOfEachVisibility();
    await user.api.post('/me/posts/make-private').expect(200);
    const { body } = await user.api.get(`/users/${user.id}/posts`);
    expect(body.items).toMatchObject(Array(3).fill({ visibility: 'private' }));
  });

  it('hides the posts from other users', async () => {
    const user = await createAuthorOfEachVisibility();
    await user.api.post('/me/posts/make-private').expect(200);
    const { body } = await stranger.api.get(`/users/${user.id}/posts`);
    expect(body.items).toEqual([]);
  });

  it('counts the posts that it changed', async () => {
    const user = await createAuthorOfEachVisibility();
    const { body } = await user.api.post('/me/posts/make-private');
    expect(body).toEqual({ updatedCount: 2 });
  });

  it('leaves the posts of other users unchanged', async () => {
    const { id } = await insertPost(server, author);
    await stranger.api.post('/me/posts/make-private').expect(200);
    expect((await author.api.get(`/posts/${id}`)).body.visibility).toBe(
      'public',
    );
  });
});
