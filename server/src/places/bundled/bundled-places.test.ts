import { describe, expect, it } from 'vitest';

import { postLayer, postSubmission } from '../../../test/factories/layers.js';
import {
  findPlaceName,
  insertLinkedPost,
  searchPlaces,
} from '../../../test/factories/places.js';
import { insertPost } from '../../../test/factories/posts.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { prepareDatabase } from '../../database/prepare-database.js';

const server = await startTestServer();
await Promise.all([
  prepareDatabase(server.database),
  prepareDatabase(server.database),
]);
const user = await createTestUser(server);

async function findPlace(query: string) {
  const [place] = await searchPlaces(user, query);
  return place;
}

async function getBoundary(query: string) {
  const { id } = await findPlace(query);
  return (await user.api.get(`/places/${id}/boundary`).expect(200)).body;
}

describe('prepareDatabase', () => {
  it('loads each place once when it runs twice at the same time', async () => {
    expect(await searchPlaces(user, 'Ouagadougou')).toHaveLength(1);
  });
});

describe('GET /places/search', () => {
  it.each([
    ['san francisco', 'San Francisco', 'city', 'California, United States'],
    ['  SAO   paulo ', 'São Paulo', 'city', 'São Paulo, Brazil'],
    ['münchen', 'Munich', 'city', 'Bavaria, Germany'],
    ['lodz', 'Łódź', 'city', expect.stringContaining('Poland')],
    ['東京', 'Tokyo', 'city', 'Tokyo, Japan'],
    ['paris', 'Paris', 'city', 'Île-de-France, France'],
    ['paris texas', 'Paris', 'city', 'Texas, United States'],
    ['Portland, ME', 'Portland', 'city', 'Maine, United States'],
    ['new york', 'New York City', 'city', 'New York, United States'],
    ['amsterdma', 'Amsterdam', 'city', 'North Holland, Netherlands'],
    ['noe val', 'Noe Valley', 'neighbourhood', 'California, United States'],
    ['hawaii', 'Hawaii', 'state', 'United States'],
    ['deutschland', 'Germany', 'country', ''],
    ['uk', 'United Kingdom', 'country', ''],
    ['U.S.A.', 'United States', 'country', ''],
    ['Saint Louis', 'St. Louis', 'city', 'Missouri, United States'],
    ['Mt. Vernon NY', 'Mount Vernon', 'city', 'New York, United States'],
    ['Richmond, BC', 'Richmond', 'city', 'British Columbia, Canada'],
    ['Paris, TX 75460', 'Paris', 'city', 'Texas, United States'],
    ['1 Main St, Salem, MA', 'Salem', 'city', 'Massachusetts, United States'],
    ['München, Deutschland', 'Munich', 'city', 'Bavaria, Germany'],
    ['48.8584, 2.2945', 'Paris', 'city', 'Île-de-France, France'],
    ['saigon', 'Ho Chi Minh City', 'city', 'Vietnam'],
  ])('finds "%s" first', async (query, name, kind, context) => {
    expect(await findPlace(query)).toMatchObject({ name, kind, context });
  });

  it('finds a state with a non-ASCII initial in the C locale', async () => {
    await server.database.pool.query(
      'ALTER TABLE places ALTER search_context TYPE text COLLATE "C"',
    );
    expect(await findPlace('Uniejów Łódź')).toMatchObject({ name: 'Uniejów' });
  });

  it('prefers places near the user', async () => {
    const [place] = await searchPlaces(user, 'london', { lat: 43, lng: -81.2 });
    expect(place.context).toBe('Ontario, Canada');
  });

  it.each(['', '  ', '%', '_', '\\'])('finds nothing for "%s"', async query => {
    expect(await searchPlaces(user, query)).toEqual([]);
  });

  it('gives Fiji bounds that cross the antimeridian', async () => {
    const { bounds } = await findPlace('fiji');
    expect(bounds.west).toBeGreaterThan(bounds.east);
  });
});

describe('GET /places/reverse', () => {
  it.each([
    ['Windsor', 42.3149, -83.0364],
    ['Detroit', 42.3487, -83.0567],
    ['San Francisco', 37.7694, -122.4862],
    ['Noe Valley', 37.751, -122.433],
    ['Cayenne', 4.9372, -52.326],
    [null, 30, -40],
    [null, -90, 180],
  ])('answers %s for (%d, %d)', async (expectedName, lat, lng) => {
    expect(await findPlaceName(user, { lat, lng })).toBe(expectedName);
  });
});

describe('the posts of a bundled place', () => {
  const ALEXANDERPLATZ = { lat: 52.5219, lng: 13.4132 };

  it.each(['berlin', 'germany'])('include a post inside %s', async query => {
    const post = await insertLinkedPost(server, user, ALEXANDERPLATZ);
    const response = await user.api.get(
      `/places/${(await findPlace(query)).id}/posts`,
    );
    expect(response.body.items.map(item => item.id)).toContain(post.id);
  });

  it('include a post that names it, which creates no second place', async () => {
    const post = await insertLinkedPost(server, user, {
      ...ALEXANDERPLATZ,
      placeName: 'Berlin',
    });
    expect(post.placeId).toBe((await findPlace('berlin')).id);
  });

  it("do not count another user's private post", async () => {
    const author = await createTestUser(server);
    await insertLinkedPost(server, author, {
      lat: 38.72,
      lng: -9.14,
      visibility: 'private',
    });
    const response = await user.api.get(
      `/places/${(await findPlace('lisbon')).id}`,
    );
    expect(response.body.postCount).toBe(0);
  });
});

describe('GET /places/:id/boundary', () => {
  it.each([
    ['norway', 'region'],
    ['fiji', 'region'],
    ['alaska', 'region'],
    ['san francisco', 'outline'],
  ])('gives %s the type %s', async (query, expectedType) => {
    expect((await getBoundary(query)).type).toBe(expectedType);
  });

  it.each(['norway', 'fiji', 'alaska', 'san francisco'])(
    'gives %s as a Layer accepts it',
    async query => {
      const { boundary } = await getBoundary(query);
      expect((await postLayer(user, { boundary })).status).toBe(201);
    },
  );

  it.each([
    ['includes a coastal city', 'nigeria', { lat: 6.4281, lng: 3.4219 }, true],
    ['stops at a land border', 'michigan', { lat: 42.3, lng: -83.0165 }, false],
  ])('%s', async (_, query, coordinate, isAccepted) => {
    const { boundary } = await getBoundary(query);
    const { body: layer } = await postLayer(user, { boundary });
    const post = await insertPost(server, user, coordinate);
    expect((await postSubmission(user, layer, post)).ok).toBe(isAccepted);
  });
});
