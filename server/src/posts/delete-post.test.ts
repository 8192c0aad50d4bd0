import { describe, expect, it, vi } from 'vitest';

import { waitUntilSettledOrBlocked } from '../../test/concurrency.js';
import { insertPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { PostsRepository } from './posts.repository.js';

const server = await startTestServer();

describe('deleting a post', () => {
  it('does not deadlock with a concurrent save', async () => {
    const author = await createTestUser(server);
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
