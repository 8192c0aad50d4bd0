import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  findPlaceName,
  insertLinkedPost,
  searchPlaces,
} from '../../test/factories/places.js';
import { createTestUser, insertBlock } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';

const server = await startTestServer();
const author = await createTestUser(server);
const viewer = await createTestUser(server);

let spotCount = 0;

/** Returns a name and a position that no other test uses. */
function createSpot() {
  spotCount += 1;
  return { placeName: randomUUID().slice(0, 8), lat: spotCount, lng: 20 };
}

/** Two posts of one place, 110 m apart. The second spells the name in upper case. */
async function insertPostPair(firstAuthor = author) {
  const spot = createSpot();
  const first = await insertLinkedPost(server, firstAuthor, {
    ...spot,
    createdAt: server.clock.getOffsetTime(-MINUTE_MS),
  });
  const second = await insertLinkedPost(server, author, {
    ...spot,
    placeName: `${spot.placeName.toUpperCase()}!`,
    lat: spot.lat + 0.001,
  });
  return { first, second };
}

function setVisibility({ id }: { id: string }, visibility: string) {
  return author.api.patch(`/posts/${id}`).send({ visibility }).expect(200);
}

function findStoredPlace(id: string) {
  return server.database.query
    .selectFrom('places')
    .select(['name', 'lat'])
    .where('id', '=', id)
    .executeTakeFirst();
}

describe('a community place', () => {
  it('comes from the place name of a public post', async () => {
    const spot = createSpot();
    const { placeId } = await insertLinkedPost(server, author, spot);
    expect(await searchPlaces(viewer, spot.placeName)).toMatchObject([
      { id: placeId, kind: 'community', name: spot.placeName, lat: spot.lat },
    ]);
  });

  it('names a nearby coordinate', async () => {
    const spot = createSpot();
    await insertLinkedPost(server, author, spot);
    const nearbyCoordinate = { ...spot, lat: spot.lat + 0.0005 };
    expect(await findPlaceName(viewer, nearbyCoordinate)).toBe(spot.placeName);
  });

  it('merges nearby posts whose names differ in case and punctuation', async () => {
    const { first, second } = await insertPostPair();
    const response = await viewer.api.get(`/places/${first.placeId}/posts`);
    expect(response.body.items).toMatchObject([
      { id: second.id },
      { id: first.id },
    ]);
  });

  it('stays apart from a distant place of the same name', async () => {
    const spot = createSpot();
    await insertLinkedPost(server, author, spot);
    await insertLinkedPost(server, author, { ...spot, lng: spot.lng + 0.02 });
    expect(await searchPlaces(viewer, spot.placeName)).toHaveLength(2);
  });

  it('is created once by simultaneous posts', async () => {
    const spot = createSpot();
    await Promise.all(
      Array.from({ length: 5 }, () => insertLinkedPost(server, author, spot)),
    );
    expect(await searchPlaces(viewer, spot.placeName)).toHaveLength(1);
  });

  it.each(['private', 'followers'])(
    'never comes from a %s post',
    async visibility => {
      const spot = { ...createSpot(), placeName: '12 Example Lane' };
      const post = await insertLinkedPost(server, author, {
        ...spot,
        visibility,
      });
      expect({
        placeId: post.placeId,
        searchResults: await searchPlaces(author, spot.placeName),
        name: await findPlaceName(author, spot),
      }).toEqual({ placeId: null, searchResults: [], name: null });
    },
  );

  it('appears when its post becomes public', async () => {
    const spot = createSpot();
    const post = await insertLinkedPost(server, author, {
      ...spot,
      visibility: 'private',
    });
    await setVisibility(post, 'public');
    expect(await searchPlaces(viewer, spot.placeName)).toHaveLength(1);
  });

  it('is erased when its last post becomes private', async () => {
    const post = await insertLinkedPost(server, author, createSpot());
    await setVisibility(post, 'private');
    expect(await findStoredPlace(post.placeId)).toBeUndefined();
  });

  it('is erased with its last post', async () => {
    const post = await insertLinkedPost(server, author, createSpot());
    await author.api.delete(`/posts/${post.id}`).expect(204);
    expect(await findStoredPlace(post.placeId)).toBeUndefined();
  });

  it('is erased with the account of its only author', async () => {
    const leavingAuthor = await createTestUser(server);
    const post = await insertLinkedPost(server, leavingAuthor, createSpot());
    await leavingAuthor.api.delete('/me').expect(204);
    await expect.poll(() => findStoredPlace(post.placeId)).toBeUndefined();
  });

  it('keeps neither the spelling nor the position of a deleted post', async () => {
    const { first, second } = await insertPostPair();
    await author.api.delete(`/posts/${first.id}`).expect(204);
    expect(await findStoredPlace(first.placeId)).toEqual({
      name: second.placeName,
      lat: second.lat,
    });
  });

  it("shows neither the spelling nor the position of a blocked author's post", async () => {
    const blockedAuthor = await createTestUser(server);
    await insertBlock(server, viewer, blockedAuthor);
    const { second } = await insertPostPair(blockedAuthor);
    const response = await viewer.api.get(`/places/${second.placeId}`);
    expect(response.body).toMatchObject({
      name: second.placeName,
      lat: second.lat,
      postCount: 1,
    });
  });

  it.each(['', '/posts', '/boundary'])(
    'answers 404 at /places/:id%s while its only post is under review',
    async path => {
      const { placeId } = await insertLinkedPost(server, author, {
        ...createSpot(),
        isUnderReview: true,
      });
      const response = await viewer.api.get(`/places/${placeId}${path}`);
      expect(response.status).toBe(404);
    },
  );

  it('does not come from a name without letters or digits', async () => {
    const post = await insertLinkedPost(server, author, {
      ...createSpot(),
      placeName: '❤️ !',
    });
    expect(post.placeId).toBeNull();
  });
});

describe('following a place', () => {
  async function followNewPlace() {
    const follower = await createTestUser(server);
    const { placeId } = await insertLinkedPost(server, author, createSpot());
    await follower.api.put(`/places/${placeId}/follow`).expect(204);
    return { follower, placeId };
  }

  it('lists it once, also after a repeated request', async () => {
    const { follower, placeId } = await followNewPlace();
    await follower.api.put(`/places/${placeId}/follow`).expect(204);
    const response = await follower.api.get('/me/followed-places');
    expect(response.body.items).toMatchObject([{ id: placeId }]);
  });

  it('marks it as followed', async () => {
    const { follower, placeId } = await followNewPlace();
    const response = await follower.api.get(`/places/${placeId}`);
    expect(response.body.isFollowed).toBe(true);
  });

  it('ends with an unfollow', async () => {
    const { follower, placeId } = await followNewPlace();
    await follower.api.delete(`/places/${placeId}/follow`).expect(204);
    const response = await follower.api.get('/me/followed-places');
    expect(response.body.items).toEqual([]);
  });

  it('answers 404 for an unknown place', async () => {
    const response = await viewer.api.put(`/places/${randomUUID()}/follow`);
    expect(response.status).toBe(404);
  });
});
