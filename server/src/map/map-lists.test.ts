import { beforeEach, describe, expect, it } from 'vitest';

import { insertEvent } from '../../test/factories/events.js';
import {
  CITY_BBOX,
  createLattice,
  deleteMapContent,
  getMapContent,
  insertPostsAt,
  listMapPostIds,
} from '../../test/factories/map.js';
import { insertPost, SAN_FRANCISCO } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DAY_MS, HOUR_MS } from '../common/clock.js';

const server = await startTestServer();
const author = await createTestUser(server);
const viewer = await createTestUser(server);

beforeEach(() => deleteMapContent(server));

describe('GET /map/posts', () => {
  it('ranks live streams, then picks, then saved posts, then recent ones', async () => {
    const createdAt = server.clock.getOffsetTime(-DAY_MS);
    const expectedIds = [];
    for (const overrides of [
      { createdAt, kind: 'live', isLive: true },
      { createdAt, editorPick: true },
      { createdAt, saveCount: 3 },
      {},
      { createdAt },
    ]) {
      expectedIds.push((await insertPost(server, author, overrides)).id);
    }
    expect(await listMapPostIds(viewer, { limit: 2 })).toEqual(expectedIds);
  });

  it('pages a dense area without posts from outside it', async () => {
    await insertPostsAt(
      server,
      author,
      createLattice(SAN_FRANCISCO, 70, 0.0005),
    );
    await insertPost(server, author, { lat: 0, lng: 1 });
    const ownPost = await insertPost(server, viewer, { visibility: 'private' });
    const response = await viewer.api
      .get('/map/posts')
      .query({ bbox: CITY_BBOX, limit: 2 });
    expect(response.body.items).toMatchObject([
      { id: ownPost.id },
      SAN_FRANCISCO,
    ]);
  });

  it('lists only streams for a live pin', async () => {
    await insertPost(server, author);
    const stream = await insertPost(server, author, {
      kind: 'live',
      isLive: true,
    });
    const [{ clusterKey }] = (await getMapContent(viewer)).pins;
    expect(await listMapPostIds(viewer, { clusterKey })).toEqual([stream.id]);
  });

  it.each(['post', 'post.8.0', 'post.7.zzzz', 'post.7.-1', 'pin.7.0'])(
    'refuses the clusterKey %s',
    async clusterKey => {
      const response = await viewer.api
        .get('/map/posts')
        .query({ bbox: CITY_BBOX, clusterKey });
      expect(response.status).toBe(400);
    },
  );
});

describe('GET /map/events', () => {
  it('lists the events in view, the earliest first', async () => {
    const startAt = server.clock.getOffsetTime(HOUR_MS);
    const upcoming = await insertEvent(server, author, {
      startAt,
      endAt: null,
    });
    const ongoing = await insertEvent(server, author);
    await insertEvent(server, author, { lat: 10, lng: 10 });
    const response = await viewer.api
      .get('/map/events')
      .query({ bbox: CITY_BBOX });
    expect(response.body.items).toMatchObject([
      { id: ongoing.id, state: 'ongoing' },
      { id: upcoming.id, state: 'upcoming' },
    ]);
  });
});

describe('GET /map/bounds', () => {
  async function getAuthorBounds() {
    const response = await viewer.api
      .get('/map/bounds')
      .query({ authorId: author.id });
    return response.body.bounds;
  }

  it('encloses the visible posts, across the antimeridian when that is narrower', async () => {
    await insertPost(server, author, { lat: -17, lng: 178 });
    await insertPost(server, author, { lat: 21, lng: -157 });
    await insertPost(server, author, {
      lat: 60,
      lng: 170,
      visibility: 'private',
    });
    expect(await getAuthorBounds()).toEqual({
      west: 178,
      south: -17,
      east: -157,
      north: 21,
    });
  });

  it('is null when no post matches', async () => {
    await insertPost(server, viewer);
    expect(await getAuthorBounds()).toBeNull();
  });
});
