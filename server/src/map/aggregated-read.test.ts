import fastCheck from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createLattice,
  deleteMapContent,
  getMapContent,
  insertPostsAt,
} from '../../test/factories/map.js';
import { insertPost, SAN_FRANCISCO } from '../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { getBoundsAround, wrapLongitude } from '../places/bounds.js';
import { MapPostsRepository } from './map-posts.repository.js';
import { createMapView, type MapView, type PostCell } from './map-view.js';

const server = await startTestServer();
const repository = server.app.get(MapPostsRepository);
const users = await Promise.all([0, 1, 2].map(() => createTestUser(server)));
const [viewer] = users;
const { query } = server.database;

/** On the antimeridian, so that most views wrap. */
const CENTER = { lat: -17, lng: 180 };

const offsetArbitrary = fastCheck
  .tuple(
    fastCheck.integer({ min: -300, max: 300 }),
    fastCheck.constantFrom(1e-5, 1e-3),
  )
  .map(([stepCount, step]) => stepCount * step);
const coordinateArbitrary = fastCheck.record({
  lat: offsetArbitrary.map(offset => CENTER.lat + offset),
  lng: offsetArbitrary.map(offset => wrapLongitude(CENTER.lng + offset)),
});
const userArbitrary = fastCheck
  .constantFrom(0, 1, 2)
  .map(index => users[index]);
const otherUserArbitrary = fastCheck
  .constantFrom(1, 2)
  .map(index => users[index]);

/** Chooses about a third of the posts, by their position. */
const postSubsetArbitrary = fastCheck
  .nat(2)
  .map(remainder => sql<boolean>`geohash_key % 3 = ${remainder}`);

const postChangeArbitrary = fastCheck.constantFrom(
  { visibility: 'public' },
  { visibility: 'followers', editorPick: false },
  { visibility: 'private', editorPick: false },
  { visibility: 'public', editorPick: true },
  { isUnderReview: true },
  { isUnderReview: false },
  { status: 'removed' },
  { status: 'active' },
  { isLive: true },
  { isLive: false },
  { saveCount: 9 },
);

async function deleteRelations() {
  await sql`DELETE FROM user_follows; DELETE FROM blocks`.execute(query);
}

const operationArbitrary = fastCheck.oneof(
  fastCheck
    .tuple(
      userArbitrary,
      fastCheck.array(coordinateArbitrary, {
        minLength: 20,
        maxLength: 80,
        size: 'max',
      }),
    )
    .map(
      ([author, coordinates]) =>
        () =>
          insertPostsAt(server, author, coordinates),
    ),
  fastCheck.tuple(postSubsetArbitrary, postChangeArbitrary).map(
    ([isChosen, change]) =>
      () =>
        query.updateTable('posts').set(change).where(isChosen).execute(),
  ),
  postSubsetArbitrary.map(
    isChosen => () => query.deleteFrom('posts').where(isChosen).execute(),
  ),
  fastCheck
    .tuple(
      otherUserArbitrary,
      otherUserArbitrary,
      fastCheck.constantFrom('none', 'outgoing', 'incoming', 'mutual'),
    )
    .map(([followee, blockedUser, block]) => async () => {
      await deleteRelations();
      await insertFollow(server, viewer, followee);
      if (block === 'outgoing' || block === 'mutual') {
        await insertBlock(server, viewer, blockedUser);
      }
      if (block === 'incoming' || block === 'mutual') {
        await insertBlock(server, blockedUser, viewer);
      }
    }),
);

const viewArbitrary = fastCheck
  .tuple(
    coordinateArbitrary,
    fastCheck.constantFrom(800, 5000, 30_000, 3_000_000),
    fastCheck.constantFrom('local', 'global'),
    coordinateArbitrary,
  )
  .map(([center, radiusM, scope, localCenter]): MapView => ({
    ...createMapView(
      { bbox: getBoundsAround(center, radiusM), scope, ...localCenter },
      viewer.id,
    ),
    isLive: false,
  }));

/** A block leaves the top rank and the bounds as hints, so they are compared only without one. */
function summarizeCells(cells: PostCell[], hasBlock: boolean) {
  return cells
    .toSorted((a, b) => a.prefix - b.prefix)
    .map(({ prefix, itemCount, lat, lng, ...hints }) => ({
      prefix,
      itemCount,
      lat,
      lng,
      ...(hasBlock ? {} : hints),
    }));
}

async function expectEqualReads(view: MapView) {
  const hasBlock = !!(await query
    .selectFrom('blocks')
    .selectAll()
    .executeTakeFirst());
  const expectedCells = summarizeCells(
    await repository.listCellsDirectly(view),
    hasBlock,
  );
  expect(summarizeCells(await repository.listCells(view), hasBlock)).toEqual(
    expectedCells.map(cell => ({
      ...cell,
      lat: expect.closeTo(cell.lat, 8),
      lng: expect.closeTo(cell.lng, 8),
    })),
  );
}

describe('the aggregated read', () => {
  it('equals the direct read after any sequence of changes', async () => {
    await fastCheck.assert(
      fastCheck.asyncProperty(
        fastCheck.array(operationArbitrary, { minLength: 8, maxLength: 16 }),
        fastCheck.array(viewArbitrary, { minLength: 4, maxLength: 4 }),
        async (operations, views) => {
          await deleteMapContent(server);
          await deleteRelations();
          for (const runOperation of operations) {
            await runOperation();
          }
          for (const view of views) {
            await expectEqualReads(view);
          }
        },
      ),
      { seed: 20_270_110, numRuns: 25 },
    );
  });

  it.each(['global', 'local'])(
    'equals the direct read where a %s edge splits full cells',
    async scope => {
      await deleteMapContent(server);
      await deleteRelations();
      await insertPostsAt(
        server,
        viewer,
        createLattice(SAN_FRANCISCO, 60, 0.0001),
      );
      // The corner of the box and the rim of the Local circle both lie inside the lattice.
      const corner = {
        lat: SAN_FRANCISCO.lat + 0.00205,
        lng: SAN_FRANCISCO.lng + 0.00205,
      };
      const bbox = {
        west: corner.lng,
        south: corner.lat,
        east: -122,
        north: 38.2,
      };
      const localCenter = { ...corner, lat: corner.lat + 0.2268 };
      await expectEqualReads({
        ...createMapView({ bbox, scope, ...localCenter }, viewer.id),
        isLive: false,
      });
    },
  );

  it('counts every post of simultaneous transactions', async () => {
    await deleteMapContent(server);
    await Promise.all(
      createLattice(SAN_FRANCISCO, 4, 0.001).map(coordinate =>
        server.database.runInTransaction(async () => {
          await insertPost(server, viewer, coordinate);
          await insertPost(server, viewer);
        }),
      ),
    );
    expect((await getMapContent(viewer)).postCount).toBe(32);
  });

  it('keeps no cell of a deleted account', async () => {
    await deleteMapContent(server);
    const author = await createTestUser(server);
    await insertPost(server, author);
    await query.deleteFrom('users').where('id', '=', author.id).execute();
    expect(await query.selectFrom('mapCells').selectAll().execute()).toEqual(
      [],
    );
  });
});
