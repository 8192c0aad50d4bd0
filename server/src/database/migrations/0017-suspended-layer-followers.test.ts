import { describe, expect, it } from 'vitest';

import { createTestLayer } from '../../../test/factories/layers.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { up } from './0017-suspended-layer-followers.js';

const server = await startTestServer();
const { query } = server.database;

describe('the migration of Layer followers', () => {
  // The owner follows the Layer too.
  it.each([
    ['stops counting a suspended follower', new Date(0), 1],
    ['keeps counting an active follower', null, 2],
  ])('%s', async (_title, suspendedAt, expectedCount) => {
    const owner = await createTestUser(server);
    const follower = await createTestUser(server);
    const { id } = await createTestLayer(owner);
    await follower.api.put(`/layers/${id}/follow`).expect(204);
    await query
      .updateTable('users')
      .set({ suspendedAt })
      .where('id', '=', follower.id)
      .execute();

    await up(query);

    const { body } = await owner.api.get(`/layers/${id}`).expect(200);
    expect(body.followerCount).toBe(expectedCount);
  });
});
