import { describe, expect, it } from 'vitest';

import { insertPost } from '../../test/factories/posts.js';
import {
  createTestUser,
  insertFollow,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const author = await createTestUser(server);
const follower = await createTestUser(server);
const stranger = await createTestUser(server);
await insertFollow(server, follower, author);
for (const visibility of ['public', 'followers', 'private'] as const) {
  server.clock.advanceBy(1000);
  await insertPost(server, author, { visibility });
}

async function getPage(viewer: TestUser, query = {}) {
  const { body } = await viewer.api
    .get(`/users/${author.id}/posts`)
    .query(query);
  return {
    visibilities: body.items.map(post => post.visibility),
    nextCursor: body.nextCursor,
  };
}

describe('GET /users/:id/posts', () => {
  it.each([
    ['the author', author, ['private', 'followers', 'public']],
    ['a follower', follower, ['followers', 'public']],
    ['a stranger', stranger, ['public']],
  ])(
    'lists what %s may see, newest first',
    async (_description, viewer, expected) => {
      expect((await getPage(viewer)).visibilities).toEqual(expected);
    },
  );

  it('continues from a cursor', async () => {
    const { nextCursor } = await getPage(author, { limit: 2 });
    expect(await getPage(author, { cursor: nextCursor })).toEqual({
      visibilities: ['public'],
      nextCursor: null,
    });
  });
});
