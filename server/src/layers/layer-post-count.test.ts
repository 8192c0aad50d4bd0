import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createTestLayer,
  postSubmission,
} from '../../test/factories/layers.js';
import { insertPost } from '../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const owner = await createTestUser(server);
const viewer = await createTestUser(server);
const followee = await createTestUser(server);
const blocked = await createTestUser(server);
await insertFollow(server, viewer, followee);
await insertBlock(server, blocked, viewer);
const authors = { owner, viewer, followee, blocked };

const visibility = fc.constantFrom('public', 'followers', 'private');
const postHistory = fc.record({
  authorName: fc.constantFrom(...Object.keys(authors)),
  visibility,
  laterFields: fc.record({
    visibility,
    isUnderReview: fc.boolean(),
    status: fc.constantFrom('active', 'active', 'removed'),
  }),
  ending: fc.constantFrom('kept', 'kept', 'withdrawn', 'deleted'),
});

async function replayHistory(layer, history) {
  const author = authors[history.authorName];
  const { query } = server.database;
  const { id } = await insertPost(server, author, {
    visibility: history.visibility,
  });
  await postSubmission(author, layer, { id }).expect(201);
  await query
    .updateTable('posts')
    .set(history.laterFields)
    .where('id', '=', id)
    .execute();
  if (history.ending === 'withdrawn') {
    await author.api.delete(`/layers/${layer.id}/submissions/${id}`);
  } else if (history.ending === 'deleted') {
    await query.deleteFrom('posts').where('id', '=', id).execute();
  }
}

it("keeps a Layer's post count equal to the length of its list", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(postHistory, { minLength: 8, maxLength: 12 }),
      async histories => {
        const layer = await createTestLayer(owner);
        for (const history of histories) {
          await replayHistory(layer, history);
        }
        const { body } = await viewer.api.get(`/layers/${layer.id}`);
        const list = await viewer.api.get(`/layers/${layer.id}/posts`);
        expect(body.postCount).toBe(list.body.items.length);
      },
    ),
    { seed: 7, numRuns: 10 },
  );
});
