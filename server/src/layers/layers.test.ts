import { describe, expect, it } from 'vitest';

import {
  addCoModerator,
  buildSquare,
  createTestLayer,
  postLayer,
  postSubmission,
} from '../../test/factories/layers.js';
import { insertPost } from '../../test/factories/posts.js';
import { createTestUser, insertBlock } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const owner = await createTestUser(server);

const listLayerIds = async (viewer, query) => {
  const response = await viewer.api.get('/layers').query(query).expect(200);
  return response.body.items.map(({ id }) => id);
};

async function createLayerWithPost(postFields, layerFields = {}) {
  const layer = await createTestLayer(owner, layerFields);
  const post = await insertPost(server, owner, postFields);
  await postSubmission(owner, layer, post).expect(201);
  return { layer, post };
}

describe('creating a Layer', () => {
  it('starts with its rules and no posts', async () => {
    const layer = await createTestLayer(owner, { rules: 'Be kind.' });
    expect(layer).toMatchObject({
      rules: 'Be kind.',
      postCount: 0,
      covers: [],
    });
  });

  it('drops the # of a theme tag', async () => {
    const layer = await createTestLayer(owner, { theme: '#food' });
    expect(layer.theme).toBe('food');
  });

  it('requires a boundary for the regional type', async () => {
    const response = await postLayer(owner, { type: 'regional' });
    expect(response.body.message).toMatch(/^boundary: is required/);
  });
});

describe('changing a Layer', () => {
  it.each(['patch', 'delete'])('refuses %s to a co-moderator', async method => {
    const layer = await createTestLayer(owner);
    const coModerator = await createTestUser(server);
    await addCoModerator(owner, layer, coModerator);
    const response = await coModerator.api[method](`/layers/${layer.id}`).send({
      name: 'Mine',
    });
    expect(response.body.code).toBe('forbidden');
  });

  it('keeps approved posts when the boundary moves', async () => {
    const { layer } = await createLayerWithPost(
      { lat: 10.5, lng: 10.5 },
      { boundary: buildSquare(10, 10, 1) },
    );
    const response = await owner.api
      .patch(`/layers/${layer.id}`)
      .send({ boundary: buildSquare(20, 20, 1) });
    expect(response.body).toMatchObject({
      bbox: [20, 20, 21, 21],
      postCount: 1,
    });
  });

  it('keeps the posts of a deleted Layer', async () => {
    const { layer, post } = await createLayerWithPost({});
    await owner.api.delete(`/layers/${layer.id}`).expect(204);
    expect((await owner.api.get(`/posts/${post.id}`)).status).toBe(200);
  });
});

describe('following a Layer', () => {
  it('counts a repeated follow once', async () => {
    const { id, followerCount } = await createTestLayer(owner);
    const { api } = await createTestUser(server);
    await api.put(`/layers/${id}/follow`);
    await api.put(`/layers/${id}/follow`);
    expect((await api.get(`/layers/${id}`)).body).toMatchObject({
      isFollowed: true,
      followerCount: followerCount + 1,
    });
  });

  it('does not count a follower whom the viewer blocks', async () => {
    const { id, followerCount } = await createTestLayer(owner);
    const viewer = await createTestUser(server);
    const follower = await createTestUser(server);
    await follower.api.put(`/layers/${id}/follow`);
    await insertBlock(server, viewer, follower);
    expect((await viewer.api.get(`/layers/${id}`)).body).toMatchObject({
      followerCount,
    });
  });

  it('lists the Layer until it is unfollowed', async () => {
    const followedLayer = await createTestLayer(owner);
    const unfollowedLayer = await createTestLayer(owner);
    const viewer = await createTestUser(server);
    await viewer.api.put(`/layers/${followedLayer.id}/follow`);
    await viewer.api.put(`/layers/${unfollowedLayer.id}/follow`);
    await viewer.api.delete(`/layers/${unfollowedLayer.id}/follow`);
    expect(await listLayerIds(viewer, { list: 'followed' })).toEqual([
      followedLayer.id,
    ]);
  });
});

describe('nearby Layers', () => {
  const listNearbyIds = async (lat, lng) =>
    listLayerIds(await createTestUser(server), { list: 'nearby', lat, lng });

  it('include a thematic Layer only with a post within 25 km', async () => {
    const { layer } = await createLayerWithPost({ lat: 40.22, lng: 40 });
    await createLayerWithPost({ lat: 40.23, lng: 40 });
    expect(await listNearbyIds(40, 40)).toEqual([layer.id]);
  });

  it('fill a page past a more followed Layer without a visible post', async () => {
    const position = { lat: 45, lng: 45 };
    const hidden = await createLayerWithPost({
      ...position,
      visibility: 'private',
    });
    const { layer } = await createLayerWithPost(position);
    const viewer = await createTestUser(server);
    await viewer.api.put(`/layers/${hidden.layer.id}/follow`).expect(204);
    expect(
      await listLayerIds(viewer, { list: 'nearby', ...position, limit: 1 }),
    ).toEqual([layer.id]);
  });

  it('do not reveal where a private post is', async () => {
    await createLayerWithPost({ lat: 50, lng: 50, visibility: 'private' });
    expect(await listNearbyIds(50, 50)).toEqual([]);
  });

  it('reach across the antimeridian', async () => {
    const { layer } = await createLayerWithPost({ lat: -17, lng: -179.95 });
    expect(await listNearbyIds(-17, 179.95)).toEqual([layer.id]);
  });

  it.each([
    [60.5, 0],
    [59.9, 11_120],
  ])('give latitude %d a distance of %d m', async (lat, expectedDistanceM) => {
    const { id } = await createTestLayer(owner, {
      boundary: buildSquare(60, 60, 1),
    });
    const { body } = await owner.api
      .get('/layers')
      .query({ list: 'nearby', lat, lng: 60.5 });
    expect(body.items.find(item => item.id === id).distanceM).toBe(
      expectedDistanceM,
    );
  });
});

describe('listing Layers', () => {
  it('searches names without case or accents', async () => {
    const { id } = await createTestLayer(owner, { name: 'Café Corners' });
    expect(await listLayerIds(owner, { query: 'CAFE' })).toEqual([id]);
  });

  it('treats a wildcard in the query as text', async () => {
    const { id } = await createTestLayer(owner, { name: '100% fog' });
    expect(await listLayerIds(owner, { query: '%' })).toEqual([id]);
  });

  it('filters by theme', async () => {
    const { id } = await createTestLayer(owner, { theme: 'Street art' });
    expect(await listLayerIds(owner, { theme: 'street ART' })).toEqual([id]);
  });

  it('continues from a cursor', async () => {
    const [, secondId] = await listLayerIds(owner, { limit: 2 });
    const { body } = await owner.api.get('/layers').query({ limit: 1 });
    expect(
      await listLayerIds(owner, { limit: 1, cursor: body.nextCursor }),
    ).toEqual([secondId]);
  });

  it('hides the Layers of a blocked owner', async () => {
    await createTestLayer(owner);
    const viewer = await createTestUser(server);
    await insertBlock(server, viewer, owner);
    expect(await listLayerIds(viewer, {})).toEqual([]);
  });
});
