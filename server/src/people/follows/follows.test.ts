import { describe, expect, it } from 'vitest';

import {
  getProfile,
  listItemIds,
  listNotificationTypes,
} from '../../../test/factories/people.js';
import { insertPost } from '../../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();

async function createFollow({ approvesFollowers = false } = {}) {
  const follower = await createTestUser(server);
  const followee = await createTestUser(server, { approvesFollowers });
  const response = await follower.api
    .put(`/users/${followee.id}/follow`)
    .expect(200);
  return { follower, followee, response };
}

const createRequest = () => createFollow({ approvesFollowers: true });

describe('following', () => {
  it('starts at once by default', async () => {
    const { response } = await createFollow();
    expect(response.body).toEqual({ followState: 'active' });
  });

  it('notifies once when repeated', async () => {
    const { follower, followee } = await createFollow();
    await follower.api.put(`/users/${followee.id}/follow`).expect(200);
    expect(await listNotificationTypes(server, followee)).toEqual(['follow']);
  });

  it("is refused for one's own account", async () => {
    const user = await createTestUser(server);
    const response = await user.api.put(`/users/${user.id}/follow`);
    expect(response.body.code).toBe('follow_unavailable');
  });

  it('ends on unfollow', async () => {
    const { follower, followee } = await createFollow();
    await follower.api.delete(`/users/${followee.id}/follow`).expect(204);
    expect((await getProfile(follower, followee)).followState).toBe('none');
  });

  it('ends access to followers posts when the follower is removed', async () => {
    const { follower, followee } = await createFollow();
    const post = await insertPost(server, followee, {
      visibility: 'followers',
    });
    await followee.api.delete(`/me/followers/${follower.id}`).expect(204);
    expect((await follower.api.get(`/posts/${post.id}`)).status).toBe(404);
  });
});

describe('a follow request', () => {
  it('is listed as a request', async () => {
    const { follower, followee } = await createRequest();
    expect(await listItemIds(followee, '/me/follow-requests')).toEqual([
      follower.id,
    ]);
  });

  it('is not listed as a follower', async () => {
    const { followee } = await createRequest();
    expect(
      await listItemIds(followee, `/users/${followee.id}/followers`),
    ).toEqual([]);
  });

  it('notifies the followee', async () => {
    const { followee } = await createRequest();
    expect(await listNotificationTypes(server, followee)).toEqual([
      'follow_request',
    ]);
  });

  it('becomes a follow when accepted', async () => {
    const { follower, followee } = await createRequest();
    await followee.api
      .post(`/me/follow-requests/${follower.id}/accept`)
      .expect(204);
    expect((await getProfile(follower, followee)).followState).toBe('active');
  });

  it('notifies the follower when accepted', async () => {
    const { follower, followee } = await createRequest();
    await followee.api
      .post(`/me/follow-requests/${follower.id}/accept`)
      .expect(204);
    expect(await listNotificationTypes(server, follower)).toEqual([
      'follow_accepted',
    ]);
  });

  it('ends when declined', async () => {
    const { follower, followee } = await createRequest();
    await followee.api.delete(`/me/follow-requests/${follower.id}`).expect(204);
    expect((await getProfile(follower, followee)).followState).toBe('none');
  });

  it('cannot be accepted after it was withdrawn', async () => {
    const { follower, followee } = await createRequest();
    await follower.api.delete(`/users/${followee.id}/follow`).expect(204);
    const response = await followee.api.post(
      `/me/follow-requests/${follower.id}/accept`,
    );
    expect(response.status).toBe(404);
  });

  it('is accepted when approval is turned off', async () => {
    const { follower, followee } = await createRequest();
    await followee.api
      .patch('/me')
      .send({ approvesFollowers: false })
      .expect(200);
    expect((await getProfile(follower, followee)).followState).toBe('active');
  });
});

describe('follow lists', () => {
  it('page from the newest follow', async () => {
    const { follower, followee } = await createFollow();
    server.clock.advanceBy(1);
    const newer = await createTestUser(server);
    await insertFollow(server, follower, newer);
    const path = `/users/${follower.id}/following?limit=1`;
    const { body } = await followee.api.get(path);
    expect(body.items).toMatchObject([{ id: newer.id }]);
    expect(
      await listItemIds(followee, `${path}&cursor=${body.nextCursor}`),
    ).toEqual([followee.id]);
  });

  it('leave out a user who blocks the viewer', async () => {
    const { follower, followee } = await createFollow();
    const viewer = await createTestUser(server);
    await insertBlock(server, follower, viewer);
    expect(
      await listItemIds(viewer, `/users/${followee.id}/followers`),
    ).toEqual([]);
  });

  it('are empty on a blocked profile', async () => {
    const { followee } = await createFollow();
    const viewer = await createTestUser(server);
    await insertBlock(server, followee, viewer);
    expect(
      await listItemIds(viewer, `/users/${followee.id}/followers`),
    ).toEqual([]);
  });
});
