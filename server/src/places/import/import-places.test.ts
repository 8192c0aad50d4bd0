import { describe, expect, it } from 'vitest';

import { buildSquare } from '../../../test/factories/layers.js';
import {
  findPlaceName,
  insertLinkedPost,
  searchPlaces,
} from '../../../test/factories/places.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { importPlaces } from './import-places.js';

const server = await startTestServer();
const user = await createTestUser(server);

/** Imports the geometries under one name, and returns the places that have it. */
async function importLandmark(name: string, ...geometries: object[]) {
  await importPlaces(
    server.database,
    geometries.map(geometry => ({ name, kind: 'landmark', geometry })),
  );
  return searchPlaces(user, name);
}

async function countPosts({ id }: { id: string }): Promise<number> {
  return (await user.api.get(`/places/${id}`)).body.postCount;
}

describe('importPlaces', () => {
  it('makes a polygon searchable, with its bounds', async () => {
    expect(
      await importLandmark('Alder Park', buildSquare(1, 1, 0.5)),
    ).toMatchObject([
      {
        kind: 'landmark',
        bounds: { west: 1, south: 1, east: 1.5, north: 1.5 },
      },
    ]);
  });

  it('updates the place and its boundary on a repeated import', async () => {
    const [{ id }] = await importLandmark(
      'Birch Park',
      buildSquare(2, 2, 0.001),
    );
    await user.api.get(`/places/${id}/boundary`);
    await importLandmark('Birch Park', buildSquare(2, 2, 0.002));
    const { body } = await user.api.get(`/places/${id}/boundary`);
    expect(body.boundary.coordinates.flat(2)).toContainEqual([2.002, 2.002]);
  });

  it('merges the point and the polygon of one park', async () => {
    const point = { type: 'Point', coordinates: [3.001, 3.001, 40] };
    const places = await importLandmark(
      'Cedar Park',
      point,
      buildSquare(3, 3, 0.002),
    );
    expect(places).toHaveLength(1);
  });

  it('repairs an open, self-intersecting ring', async () => {
    const ring = [
      [4, 4],
      [4.01, 4.01],
      [4, 4.01],
      [4.01, 4],
    ];
    const [{ id }] = await importLandmark('Dogwood Park', {
      type: 'Polygon',
      coordinates: [ring],
    });
    const { body } = await user.api.get(`/places/${id}/boundary`);
    expect(body.boundary.coordinates).toHaveLength(2);
  });

  it('gives a polygon the posts inside it, from before and after the import', async () => {
    await insertLinkedPost(server, user, { lat: 5.005, lng: 5.005 });
    await insertLinkedPost(server, user, { lat: 5.011, lng: 5.005 });
    const [place] = await importLandmark('Elm Park', buildSquare(5, 5, 0.01));
    await insertLinkedPost(server, user, { lat: 5.006, lng: 5.005 });
    expect(await countPosts(place)).toBe(2);
  });

  it('names a coordinate after the smallest polygon around it', async () => {
    await importLandmark('Fir Park', buildSquare(6, 6, 0.02));
    await importLandmark('Fir Playground', buildSquare(6.01, 6.01, 0.001));
    expect(await findPlaceName(user, { lat: 6.0105, lng: 6.0105 })).toBe(
      'Fir Playground',
    );
  });

  it('links a post that names a nearby street to it', async () => {
    const street = {
      type: 'LineString',
      coordinates: [
        [7, 7],
        [7.05, 7],
      ],
    };
    const [{ id }] = await importLandmark('Gum Street', street);
    const post = await insertLinkedPost(server, user, {
      lat: 7.001,
      lng: 7.04,
      placeName: 'gum street',
    });
    expect(post.placeId).toBe(id);
  });
});
