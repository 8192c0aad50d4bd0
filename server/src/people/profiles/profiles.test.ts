import { describe, expect, it } from 'vitest';

import { getProfile } from '../../../test/factories/people.js';
import { insertPost } from '../../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();

describe('a profile', () => {
  it('opens by a handle as people type it', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server, { handle: 'tide_walker' });
    const response = await viewer.api.get('/handles/@Tide_Walker');
    expect(response.body).toMatchObject({ id: user.id, access: 'open' });
  });

  it('counts only the posts that the viewer may see', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server);
    await insertPost(server, user);
    await insertPost(server, user, { visibility: 'followers' });
    expect(await getProfile(viewer, user)).toMatchObject({ postCount: 1 });
  });

  it('leaves users that the viewer blocks out of its follow counts', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server);
    const blocked = await createTestUser(server);
    await insertFollow(server, viewer, user);
    await insertFollow(server, blocked, user);
    await insertFollow(server, user, blocked);
    await insertBlock(server, viewer, blocked);
    expect(await getProfile(viewer, user)).toMatchObject({
      followerCount: 1,
      followingCount: 0,
    });
  });

  it('states the follows in both directions', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server);
    await insertFollow(server, viewer, user, 'pending');
    await insertFollow(server, user, viewer);
    expect(await getProfile(viewer, user)).toMatchObject({
      followState: 'pending',
      followsViewer: true,
    });
  });

  it('shows its request count to its owner only', async () => {
    const requester = await createTestUser(server);
    const user = await createTestUser(server);
    await insertFollow(server, requester, user, 'pending');
    expect(await getProfile(user, user)).toMatchObject({
      followRequestCount: 1,
    });
    expect(await getProfile(requester, user)).toMatchObject({
      followRequestCount: 0,
    });
  });

  it('shows a blocked viewer nothing but the handle', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server, {
      displayName: 'Ana',
      bio: 'Lives by the park',
      approvesFollowers: true,
    });
    await insertPost(server, user);
    await insertFollow(server, await createTestUser(server), user);
    await insertBlock(server, user, viewer);
    expect(await getProfile(viewer, user)).toEqual({
      id: user.id,
      handle: user.handle,
      displayName: user.handle,
      avatarUrl: null,
      access: 'unavailable',
      bio: '',
      postCount: 0,
      followerCount: 0,
      followingCount: 0,
      followState: 'none',
      followsViewer: false,
      approvesFollowers: false,
      hasRequestedToFollowViewer: false,
      followRequestCount: 0,
    });
  });

  it('tells the blocker that they block its owner', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server);
    await insertBlock(server, viewer, user);
    expect(await getProfile(viewer, user)).toMatchObject({ access: 'blocked' });
  });

  it('does not exist before its owner has a handle', async () => {
    const viewer = await createTestUser(server);
    const user = await createTestUser(server, { handle: null });
    const response = await viewer.api.get(`/users/${user.id}`);
    expect(response.status).toBe(404);
  });
});
