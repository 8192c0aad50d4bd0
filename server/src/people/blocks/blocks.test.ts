import { describe, expect, it } from 'vitest';

import {
  getProfile,
  listItemIds,
  listNotificationTypes,
} from '../../../test/factories/people.js';
import { createTestUser, insertFollow } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();

async function createBlock() {
  const blocker = await createTestUser(server);
  const blocked = await createTestUser(server);
  await insertFollow(server, blocker, blocked);
  await insertFollow(server, blocked, blocker);
  await blocker.api.put(`/users/${blocked.id}/block`).expect(204);
  return { blocker, blocked };
}

describe('a block', () => {
  it('is listed for the blocker only', async () => {
    const { blocker, blocked } = await createBlock();
    expect(await listItemIds(blocker, '/me/blocks')).toEqual([blocked.id]);
    expect(await listItemIds(blocked, '/me/blocks')).toEqual([]);
  });

  it('notifies nobody', async () => {
    const { blocked } = await createBlock();
    expect(await listNotificationTypes(server, blocked)).toEqual([]);
  });

  it('removes both follows permanently', async () => {
    const { blocker, blocked } = await createBlock();
    await blocker.api.delete(`/users/${blocked.id}/block`).expect(204);
    expect(await getProfile(blocker, blocked)).toMatchObject({
      access: 'open',
      followState: 'none',
      followsViewer: false,
    });
  });

  it('prevents follows in both directions', async () => {
    const { blocker, blocked } = await createBlock();
    const responses = [
      await blocker.api.put(`/users/${blocked.id}/follow`),
      await blocked.api.put(`/users/${blocker.id}/follow`),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual([
      'follow_unavailable',
      'follow_unavailable',
    ]);
  });

  it('cannot be lifted by the blocked user', async () => {
    const { blocker, blocked } = await createBlock();
    await blocked.api.delete(`/users/${blocker.id}/block`).expect(204);
    expect((await getProfile(blocked, blocker)).access).toBe('unavailable');
  });

  it("is refused for one's own account", async () => {
    const user = await createTestUser(server);
    const response = await user.api.put(`/users/${user.id}/block`);
    expect(response.body.code).toBe('block_self');
  });

  it('leaves no follow that was requested at the same time', async () => {
    const blocker = await createTestUser(server);
    for (let round = 0; round < 20; round++) {
      const blocked = await createTestUser(server);
      await Promise.all([
        blocked.api.put(`/users/${blocker.id}/follow`),
        blocker.api.put(`/users/${blocked.id}/block`).expect(204),
      ]);
    }
    const follows = await server.database.query
      .selectFrom('userFollows')
      .selectAll()
      .where('followeeId', '=', blocker.id)
      .execute();
    expect(follows).toEqual([]);
  });
});
