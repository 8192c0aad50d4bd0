import { describe, expect, it, vi } from 'vitest';

import { waitUntilSettledOrBlocked } from '../../test/concurrency.js';
import {
  getResponseStatus,
  listStoredFiles,
} from '../../test/factories/media.js';
import { insertPost, publishPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { PostsRepository } from './posts.repository.js';

const server = await startTestServer();
const author = await createTestUser(server);

describe('DELETE /posts/:id', () => {
  it('makes the post answer 404', async () => {
    const { id } = await insertPost(server, author);
    await author.api.delete(`/posts/${id}`).expect(204);
    expect((await author.api.get(`/posts/${id}`)).status).toBe(404);
  });

  it.each(['mediaUrl', 'thumbUrl'])(
    'makes its old %s answer 404',
    async urlName => {
      const post = await publishPost(server, author);
      await author.api.delete(`/posts/${post.id}`).expect(204);
      expect(await getResponseStatus(post[urlName])).toBe(404);
    },
  );

  it('deletes the files', async () => {
    const { id, mediaId } = await publishPost(server, author);
    expect(await listStoredFiles(server, mediaId)).toHaveLength(2);
    await author.api.delete(`/posts/${id}`);
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });

  it('does not deadlock with a concurrent save', async () => {
    const viewer = await createTestUser(server);
    const post = await insertPost(server, author);
    const repository = server.app.get(PostsRepository);
    const lockPosts = repository.lockPosts.bind(repository);
    let saveResponse: Promise<{ status: number }> | undefined;
    vi.spyOn(repository, 'lockPosts').mockImplementationOnce(async ids => {
      saveResponse = Promise.resolve(viewer.api.put(`/posts/${post.id}/save`));
      await waitUntilSettledOrBlocked(server, saveResponse);
      return lockPosts(ids);
    });

    await author.api.delete(`/posts/${post.id}`).expect(204);

    expect((await saveResponse)?.status).toBe(204);
  });
});
