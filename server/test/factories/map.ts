import type { MapContent } from '../../src/map/map-response.schemas.js';
import type { Post } from '../../src/posts/post.schema.js';
import type { TestUser } from './users.js';

/** A few blocks around the default position of a test post. */
export const STREET_BBOX = '-122.449,37.765,-122.444,37.774';
export const CITY_BBOX = '-122.52,37.68,-122.36,37.88';
export const WORLD_BBOX = '-180,-85,180,85';

type MapParameters = Record<string, string | number | boolean>;

export async function getMapContent(
  viewer: TestUser,
  parameters: MapParameters = {},
): Promise<MapContent> {
  const response = await viewer.api
    .get('/map')
    .query({ bbox: CITY_BBOX, ...parameters })
    .expect(200);
  return response.body as MapContent;
}

/** Follows the cursor to the last page. */
export async function listMapPostIds(
  viewer: TestUser,
  parameters: MapParameters = {},
): Promise<string[]> {
  const response = await viewer.api
    .get('/map/posts')
    .query({ bbox: CITY_BBOX, ...parameters })
    .expect(200);
  const { items, nextCursor } = response.body as {
    items: Post[];
    nextCursor: string | null;
  };
  const laterIds = nextCursor
    ? await listMapPostIds(viewer, { ...parameters, cursor: nextCursor })
    : [];
  return [...items.map(post => post.id), ...laterIds];
}
