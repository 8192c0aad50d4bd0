import { beforeEach, describe, expect, it } from 'vitest';

import { insertEvent } from '../../test/factories/events.js';
import {
  createLattice,
  deleteMapContent,
  getMapContent,
  insertPostsAt,
  listMapPostIds,
  STREET_BBOX,
  WORLD_BBOX,
} from '../../test/factories/map.js';
import { insertPost, SAN_FRANCISCO } from '../../test/factories/posts.js';
import { createTestUser, insertBlock } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { HOUR_MS } from '../common/clock.js';

const server = await startTestServer();
const author = await createTestUser(server);
const viewer = await createTestUser(server);

const NEXT_BLOCK = { lat: 37.7704, lng: -122.4452 };

async function listPinsOfFullScreen() {
  const corner = { lat: 37.69, lng: -122.51 };
  await insertPostsAt(server, author, createLattice(corner, 30, 0.005));
  return (await getMapContent(viewer, { width: 1200, height: 1900 })).pins;
}

beforeEach(() => deleteMapContent(server));

describe('GET /map', () => {
  it('has no pins where nobody has posted', async () => {
    expect(await getMapContent(viewer)).toEqual({
      pins: [],
      postCount: 0,
      liveCount: 0,
      eventCount: 0,
    });
  });

  it.each([STREET_BBOX, WORLD_BBOX])(
    'pins a post at its fix, with its thumbnail, in %s',
    async bbox => {
      const post = await insertPost(server, author);
      const { pins } = await getMapContent(viewer, { bbox });
      expect(pins).toMatchObject([
        {
          type: 'post',
          ...SAN_FRANCISCO,
          postCount: 1,
          postId: post.id,
          thumbUrl: expect.stringContaining(post.mediaId),
        },
      ]);
    },
  );

  it('marks a cluster at one coordinate as inseparable', async () => {
    await insertPostsAt(server, author, Array(12).fill(SAN_FRANCISCO));
    const { pins } = await getMapContent(viewer);
    expect(pins).toMatchObject([{ postCount: 12, canSeparate: false }]);
  });

  it('lists all 12 posts of a cluster at one coordinate', async () => {
    await insertPostsAt(server, author, Array(12).fill(SAN_FRANCISCO));
    await insertPost(server, author, { lat: 37.85, lng: -122.4 });
    const { pins } = await getMapContent(viewer);
    const { clusterKey } = pins.find(pin => pin.postCount === 12);
    expect(await listMapPostIds(viewer, { clusterKey })).toHaveLength(12);
  });

  it('gives a separable cluster the bounds of its posts', async () => {
    await insertPostsAt(server, author, [SAN_FRANCISCO, NEXT_BLOCK]);
    const { pins } = await getMapContent(viewer);
    expect(pins).toMatchObject([
      {
        canSeparate: true,
        bounds: {
          west: -122.4462,
          south: 37.7694,
          east: -122.4452,
          north: 37.7704,
        },
      },
    ]);
  });

  it('pins both a city with 5,000 posts and a city with one', async () => {
    const lattice = createLattice(SAN_FRANCISCO, 71, 0.0005).slice(0, 5000);
    await insertPostsAt(server, author, [...lattice, { lat: 40.7, lng: -74 }]);
    const { pins } = await getMapContent(viewer, { bbox: '-125,25,-66,50' });
    expect(pins.map(pin => pin.postCount)).toEqual([5000, 1]);
  });

  it('keeps only the posts on both sides of the antimeridian when west exceeds east', async () => {
    const longitudes = [178.99, 179.1, 180, -179.1, -178.99, 0];
    await insertPostsAt(
      server,
      author,
      longitudes.map(lng => ({ lat: -17, lng })),
    );
    const { pins } = await getMapContent(viewer, { bbox: '179,-18,-179,-16' });
    expect(pins.map(pin => pin.lng).sort()).toEqual([-179.1, 179.1, 180]);
  });

  it('keeps only the posts within 25 km in the local scope', async () => {
    await insertPostsAt(server, author, [
      { ...SAN_FRANCISCO, lat: SAN_FRANCISCO.lat + 0.224 },
      { ...SAN_FRANCISCO, lat: SAN_FRANCISCO.lat + 0.226 },
    ]);
    const local = { bbox: WORLD_BBOX, scope: 'local', ...SAN_FRANCISCO };
    expect((await getMapContent(viewer, local)).postCount).toBe(1);
  });

  it('returns at most 60 pins for a large, full screen', async () => {
    const pins = await listPinsOfFullScreen();
    expect(pins.length).toBeLessThanOrEqual(60);
  });

  it('counts every post of a large, full screen in a pin', async () => {
    const pins = await listPinsOfFullScreen();
    expect(pins.reduce((total, pin) => total + pin.postCount, 0)).toBe(900);
  });

  it.each([90, -90])('pins a post at latitude %d', async lat => {
    await insertPost(server, author, { lat, lng: 10 });
    const local = { bbox: '-180,-90,180,90', scope: 'local', lat, lng: -170 };
    expect((await getMapContent(viewer, local)).pins).toMatchObject([
      { lat, lng: 10 },
    ]);
  });

  it('gives a cluster its top-ranked post as the cover', async () => {
    const createdAt = server.clock.getOffsetTime(-HOUR_MS);
    const pick = await insertPost(server, author, {
      editorPick: true,
      createdAt,
    });
    await insertPost(server, author);
    const { pins } = await getMapContent(viewer);
    expect(pins).toMatchObject([{ postId: pick.id, editorPick: true }]);
  });

  it("shows nothing of a blocked author's top post in a shared cluster", async () => {
    const blockedAuthor = await createTestUser(server);
    await insertBlock(server, blockedAuthor, viewer);
    await insertPost(server, blockedAuthor, {
      ...NEXT_BLOCK,
      editorPick: true,
    });
    const post = await insertPost(server, author);
    const { pins } = await getMapContent(viewer, { bbox: WORLD_BBOX });
    expect(pins).toMatchObject([
      { ...SAN_FRANCISCO, postCount: 1, postId: post.id, canSeparate: false },
    ]);
  });

  it('clusters live streams only with each other', async () => {
    await insertPost(server, author);
    await insertPost(server, author, { kind: 'live', isLive: true });
    await insertPost(server, author, { kind: 'live', isLive: true });
    const { pins } = await getMapContent(viewer);
    expect(pins).toMatchObject([
      { type: 'live', postCount: 2 },
      { type: 'post', postCount: 1 },
    ]);
  });

  it('pins an ongoing event', async () => {
    const { id, title } = await insertEvent(server, author);
    const { pins } = await getMapContent(viewer);
    expect(pins).toMatchObject([
      { type: 'event', eventId: id, title, state: 'ongoing', ...SAN_FRANCISCO },
    ]);
  });

  it.each([
    ['private', { visibility: 'private' }],
    ['cancelled', { cancelledAt: server.clock.now() }],
    ['ended', { endAt: server.clock.now() }],
  ])('leaves out an event that is %s', async (_, overrides) => {
    await insertEvent(server, author, overrides);
    expect((await getMapContent(viewer)).eventCount).toBe(0);
  });

  it.each([
    'bbox=',
    'bbox=1,2,3',
    'bbox=1,2,3,4,5',
    'bbox=1,,3,4',
    'bbox=a,b,c,d',
    'bbox=NaN,0,1,1',
    'bbox=0,0,Infinity,1',
    'bbox=0,10,1,5',
    'bbox=0,0,1,91',
    'bbox=-181,0,1,1',
    'bbox=0,0,1,1&bbox=0,0,1,1',
    'bbox=0,0,1,1&scope=local',
    'bbox=0,0,1,1&layerIds=1',
    'scope=global',
  ])('refuses %s', async query => {
    const response = await viewer.api.get(`/map?${query}`).expect(400);
    expect(response.body.code).toBe('invalid_request');
  });

  it('accepts a bbox without area', async () => {
    await insertPost(server, author);
    const bbox = '-122.4462,37.7694,-122.4462,37.7694';
    expect((await getMapContent(viewer, { bbox })).postCount).toBe(1);
  });
});
