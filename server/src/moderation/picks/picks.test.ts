import { describe, expect, it } from 'vitest';

import {
  listItemIds,
  listItems,
  listNotificationTypes,
} from '../../../test/factories/people.js';
import { insertPost } from '../../../test/factories/posts.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();
const editor = await createTestUser(server, { isEditor: true });

async function createPick() {
  const author = await createTestUser(server);
  const post = await insertPost(server, author);
  server.clock.advanceBy(1);
  await editor.api.put(`/posts/${post.id}/pick`).expect(204);
  return { author, post };
}

describe('a pick', () => {
  it('is listed', async () => {
    const { author, post } = await createPick();
    expect(await listItemIds(author, '/picks')).toContain(post.id);
  });

  it('notifies the author', async () => {
    const { author } = await createPick();
    expect(await listNotificationTypes(server, author)).toEqual([
      'post_picked',
    ]);
  });

  it('can be withdrawn', async () => {
    const { author, post } = await createPick();
    await editor.api.delete(`/posts/${post.id}/pick`).expect(204);
    expect(await listItemIds(author, '/picks')).not.toContain(post.id);
  });

  it('is logged once when repeated', async () => {
    const { post } = await createPick();
    await editor.api.put(`/posts/${post.id}/pick`).expect(204);
    const actions = await listItems<{ targetId: string }>(
      editor,
      '/moderation/actions',
    );
    expect(
      actions.filter(({ targetId }) => targetId === post.id),
    ).toMatchObject([{ type: 'pick' }]);
  });

  it('must be public', async () => {
    const post = await insertPost(server, editor, { visibility: 'followers' });
    const response = await editor.api.put(`/posts/${post.id}/pick`);
    expect(response.body.code).toBe('pick_not_public');
  });

  it('does not reveal a private post to an editor', async () => {
    const post = await insertPost(server, await createTestUser(server), {
      visibility: 'private',
    });
    expect((await editor.api.put(`/posts/${post.id}/pick`)).status).toBe(404);
  });

  it.each(['put', 'delete'] as const)(
    'refuses %s without the editor flag',
    async method => {
      const { author, post } = await createPick();
      expect((await author.api[method](`/posts/${post.id}/pick`)).status).toBe(
        403,
      );
    },
  );
});
