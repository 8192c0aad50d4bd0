import type { Insertable, Selectable } from 'kysely';

import type { Coordinate } from '../../src/common/common.schemas.js';
import type { Posts } from '../../src/database/tables.generated.js';
import { DomainEvents } from '../../src/domain-events/domain-events.js';
import type {
  PlaceList,
  PlaceSummary,
  ReverseLookup,
} from '../../src/places/places.schemas.js';
import type { TestServer } from '../test-server.js';
import { insertPost } from './posts.js';
import type { TestUser } from './users.js';

/** Like `insertPost`, and links the post to its places as publishing does. */
export async function insertLinkedPost(
  server: TestServer,
  author: TestUser,
  overrides: Partial<Insertable<Posts>> = {},
): Promise<Selectable<Posts>> {
  const { id } = await insertPost(server, author, overrides);
  await server.app.get(DomainEvents).publish('post.created', { postId: id });
  return server.database.query
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function searchPlaces(
  viewer: TestUser,
  query: string,
  origin?: Coordinate,
): Promise<PlaceSummary[]> {
  const response = await viewer.api
    .get('/places/search')
    .query({ query, ...origin })
    .expect(200);
  return (response.body as PlaceList).items;
}

export async function findPlaceName(
  viewer: TestUser,
  { lat, lng }: Coordinate,
): Promise<string | null> {
  const response = await viewer.api
    .get('/places/reverse')
    .query({ lat, lng })
    .expect(200);
  return (response.body as ReverseLookup).name;
}
