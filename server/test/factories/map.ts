import { sql } from 'kysely';

import type { Coordinate } from '../../src/common/common.schemas.js';
import type { MapContent } from '../../src/map/map-response.schemas.js';
import type { Post } from '../../src/posts/posts.schemas.js';
import type { TestServer } from '../test-server.js';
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

/** Inserts a public post at each coordinate, in one statement. Each is a minute older than the last. */
export async function insertPostsAt(
  server: TestServer,
  author: TestUser,
  coordinates: Coordinate[],
): Promise<void> {
  const now = server.clock.now();
  await sql`
    WITH new_posts AS MATERIALIZED (
      SELECT gen_random_uuid() AS id, lat, lng, ${now}::timestamptz - number * interval '1 minute' AS time
      FROM unnest(
        ${coordinates.map(({ lat }) => lat)}::double precision[],
        ${coordinates.map(({ lng }) => lng)}::double precision[]
      ) WITH ORDINALITY AS coordinates (lat, lng, number)
    ), new_media AS (
      INSERT INTO media (id, owner_id, kind, created_at)
      SELECT id, ${author.id}, 'photo', time FROM new_posts
    )
    INSERT INTO posts
      (id, author_id, kind, media_id, caption, lat, lng, accuracy_m, fix_at, visibility, created_at)
    SELECT id, ${author.id}, 'photo', id, '', lat, lng, 10, time, 'public', time FROM new_posts
  `.execute(server.database.query);
}

/** Returns an even grid of `sideCount` squared coordinates that starts at `corner`. */
export function createLattice(
  corner: Coordinate,
  sideCount: number,
  stepDegrees: number,
): Coordinate[] {
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    lat: corner.lat + Math.floor(index / sideCount) * stepDegrees,
    lng: corner.lng + (index % sideCount) * stepDegrees,
  }));
}

/** Empties the map between the tests of one file. */
export async function deleteMapContent(server: TestServer): Promise<void> {
  await sql`DELETE FROM posts; DELETE FROM events`.execute(
    server.database.query,
  );
}
