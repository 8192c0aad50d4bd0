import fastCheck from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createLattice,
  deleteMapContent,
  getMapContent,
  insertPostsAt,
  listMapPostIds,
  WORLD_BBOX,
} from '../../test/factories/map.js';
import { insertLinkedPost } from '../../test/factories/places.js';
import { SAN_FRANCISCO } from '../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import type { Coordinate } from '../common/common.schemas.js';
import { getBoundsAround, selectDistanceM } from '../places/bounds.js';
import type { Post } from '../posts/posts.schemas.js';
import { MapPostsRepository } from './map-posts.repository.js';
import { createMapView, type PostCell } from './map-view.js';

const server = await startTestServer();
const repository = server.app.get(MapPostsRepository);
const { database } = server;
const viewer = await createTestUser(server);
const followee = await createTestUser(server);
const stranger = await createTestUser(server);
const blockedUser = await createTestUser(server);
await insertFollow(server, viewer, followee);
await insertBlock(server, viewer, blockedUser);

const RADIUS_M = 2000;
/** A kilometre and a half from `SAN_FRANCISCO`, so the two cities overlap. */
const NEIGHBOUR = { ...SAN_FRANCISCO, lat: SAN_FRANCISCO.lat + 0.014 };

async function insertFollowedPlace(
  kind: 'city' | 'neighbourhood',
  center: Coordinate,
) {
  const names = {
    name: kind,
    searchName: kind,
    context: '',
    searchContext: '',
  };
  const { id } = await database.query
    .insertInto('places')
    .values({
      ...names,
      ...center,
      kind,
      radiusM: RADIUS_M,
      importance: 5,
      isProminent: true,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await viewer.api.put(`/places/${id}/follow`).expect(204);
  return { id, center };
}

const places = [
  await insertFollowedPlace('city', SAN_FRANCISCO),
  await insertFollowedPlace('city', NEIGHBOUR),
  await insertFollowedPlace('neighbourhood', {
    ...SAN_FRANCISCO,
    lng: SAN_FRANCISCO.lng + 0.02,
  }),
] as const;
const [{ id: placeId }] = places;

/** Links the posts in the transaction that inserts them, as publishing does. */
function insertLinkedPosts(
  author: TestUser,
  coordinates: Coordinate[],
): Promise<void> {
  return database.runInTransaction(async () => {
    await insertPostsAt(server, author, coordinates);
    for (const { id, center } of places) {
      await sql`
        INSERT INTO post_places (post_id, place_id, post_created_at, post_geohash_key)
        SELECT id, ${id}, created_at, geohash_key FROM posts
        WHERE ${selectDistanceM(center, sql`lat`, sql`lng`)} <= ${RADIUS_M}
        ON CONFLICT DO NOTHING
      `.execute(database.query);
    }
  });
}

const offsetArbitrary = fastCheck
  .noBias(fastCheck.integer({ min: -400, max: 400 }))
  .map(stepCount => stepCount * 1e-4);
const coordinateArbitrary = fastCheck.record({
  lat: offsetArbitrary.map(offset => SAN_FRANCISCO.lat + offset),
  lng: offsetArbitrary.map(offset => SAN_FRANCISCO.lng + offset),
});

function listCounts(cells: PostCell[]) {
  return cells
    .map(({ prefix, itemCount }) => ({ prefix, itemCount }))
    .sort((a, b) => a.prefix - b.prefix);
}

beforeEach(() => deleteMapContent(server));

describe('a filter by region', () => {
  it('counts what the plain filter counts, in any view', async () => {
    for (const [seed, author] of [
      viewer,
      followee,
      stranger,
      blockedUser,
    ].entries()) {
      await insertLinkedPosts(
        author,
        fastCheck.sample(coordinateArbitrary, { seed, numRuns: 300 }),
      );
    }
    await sql`
      UPDATE posts SET visibility = 'followers' WHERE geohash_key % 5 = 0;
      UPDATE posts SET is_live = true WHERE geohash_key % 7 = 0;
      DELETE FROM posts WHERE geohash_key % 11 = 0
    `.execute(database.query);
    await fastCheck.assert(
      fastCheck.asyncProperty(
        coordinateArbitrary,
        fastCheck.constantFrom(400, 2000, 30_000, 3_000_000),
        fastCheck.constantFrom({ placeId }, { following: true }),
        async (center, radiusM, filters) => {
          const bbox = getBoundsAround(center, radiusM);
          const view = {
            ...createMapView({ bbox, scope: 'global', ...filters }, viewer.id),
            isLive: false,
          };
          const cells = await repository.listCells(
            await repository.resolveRegions(view),
          );
          expect(listCounts(cells)).toEqual(
            listCounts(await repository.listCellsDirectly(view)),
          );
        },
      ),
      { seed: 20_270_110, numRuns: 80 },
    );
  });

  it('marks the cells of a published post with its city', async () => {
    await database.runInTransaction(() => insertLinkedPost(server, stranger));
    const cells = await database.query
      .selectFrom('mapCells')
      .select('commonRegionIds')
      .distinct()
      .execute();
    expect(cells).toEqual([
      { commonRegionIds: expect.arrayContaining([placeId]) },
    ]);
  });

  it('counts a post that was linked after its commit', async () => {
    await insertLinkedPost(server, stranger);
    expect((await getMapContent(viewer, { placeId })).postCount).toBe(1);
  });

  it('lists a post of two followed cities and a followed author once', async () => {
    const { id } = await insertLinkedPost(server, followee);
    expect(await listMapPostIds(viewer, { following: true })).toEqual([id]);
  });

  it('replaces a hidden cover with a post of the region', async () => {
    const { id } = await insertLinkedPost(server, stranger);
    await insertLinkedPost(server, blockedUser, { saveCount: 100 });
    await insertPostsAt(server, followee, [
      { ...SAN_FRANCISCO, lat: SAN_FRANCISCO.lat - 0.03 },
    ]);
    await sql`UPDATE posts SET save_count = 9 WHERE author_id = ${followee.id}`.execute(
      database.query,
    );
    const { pins } = await getMapContent(viewer, {
      placeId,
      bbox: WORLD_BBOX,
    });
    expect(pins).toMatchObject([{ postId: id, postCount: 1 }]);
  });

  it("replaces a hidden cover with a followed author's post outside the regions", async () => {
    await insertLinkedPost(server, blockedUser, { saveCount: 100 });
    const { id } = await insertLinkedPost(server, followee, {
      lat: SAN_FRANCISCO.lat - 0.03,
    });
    const { pins } = await getMapContent(viewer, {
      following: true,
      bbox: WORLD_BBOX,
    });
    expect(pins).toMatchObject([{ postId: id, postCount: 1 }]);
  });

  it("ranks a followed author's post outside a dense region among its posts", async () => {
    await insertLinkedPosts(stranger, createLattice(SAN_FRANCISCO, 64, 0.0001));
    const { id } = await insertLinkedPost(server, followee, {
      lat: SAN_FRANCISCO.lat - 0.03,
      saveCount: 9,
    });
    const response = await viewer.api
      .get('/map/posts')
      .query({ bbox: WORLD_BBOX, following: true, limit: 2 })
      .expect(200);
    const { items } = response.body as { items: Post[] };
    expect(items).toMatchObject([{ id }, { author: { id: stranger.id } }]);
  });
});
