import { describe, expect, it } from 'vitest';

import { insertPost } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const author = await createTestUser(server);
const stranger = await createTestUser(server);

describe('GET /posts/:id', () => {
  it('returns a public post with its author', async () => {
    const { id } = await insertPost(server, author);
    const response = await stranger.api.get(`/posts/${id}`);
    expect(response.body).toMatchObject({
      id,
      author: { handle: author.handle },
    });
  });

  it('answers for a private post as for a missing one', async () => {
    const { id } = await insertPost(server, author, { visibility: 'private' });
    const response = await stranger.api.get(`/posts/${id}`);
    expect(response.body).toEqual({
      code: 'not_found',
      message: `Post ${id} was not found`,
    });
  });
});
