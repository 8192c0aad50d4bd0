import { describe, expect, it } from 'vitest';

import { getSaveCount, listItemIds } from '../../../test/factories/people.js';
import { insertPost } from '../../../test/factories/posts.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();
const author = await createTestUser(server);

describe('saved spots', () => {
  it('are listed by the time of saving', async () => {
    const user = await createTestUser(server);
    const older = await insertPost(server, author);
    server.clock.advanceBy(1);
    const newer = await insertPost(server, author);
    await user.api.put(`/posts/${newer.id}/save`).expect(204);
    server.clock.advanceBy(1);
    await user.api.put(`/posts/${older.id}/save`).expect(204);
    expect(await listItemIds(user, '/me/saved-spots')).toEqual([
      older.id,
      newer.id,
    ]);
  });

  it('refuse a post that the user may not see', async () => {
    const user = await createTestUser(server);
    const post = await insertPost(server, author, { visibility: 'private' });
    expect((await user.api.put(`/posts/${post.id}/save`)).status).toBe(404);
  });

  it('count each user once under concurrent repeats', async () => {
    const post = await insertPost(server, author);
    const users = [await createTestUser(server), await createTestUser(server)];
    await Promise.all(
      [...users, ...users].map(user =>
        user.api.put(`/posts/${post.id}/save`).expect(204),
      ),
    );
    expect(await getSaveCount(server, post)).toBe(2);
  });

  it('lower the count once when unsaved twice', async () => {
    const post = await insertPost(server, author);
    await author.api.put(`/posts/${post.id}/save`).expect(204);
    await author.api.delete(`/posts/${post.id}/save`).expect(204);
    await author.api.delete(`/posts/${post.id}/save`).expect(204);
    expect(await getSaveCount(server, post)).toBe(0);
  });
});
