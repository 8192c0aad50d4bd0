import { randomUUID } from 'node:crypto';

import type { Insertable, Selectable } from 'kysely';

import type { Posts } from '../../src/database/tables.generated.js';
import type { TestServer } from '../test-server.js';
import type { TestUser } from './users.js';

export const SAN_FRANCISCO = { lat: 37.7694, lng: -122.4462 };

/** Inserts a public photo post directly. Its media has a row but no files. */
export async function insertPost(
  server: TestServer,
  author: TestUser,
  overrides: Partial<Insertable<Posts>> = {},
): Promise<Selectable<Posts>> {
  const now = server.clock.now();
  const media = await server.database.query
    .insertInto('media')
    .values({
      ownerId: author.id,
      kind: 'photo',
      width: 800,
      height: 600,
      thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return server.database.query
    .insertInto('posts')
    .values({
      id: randomUUID(),
      authorId: author.id,
      kind: 'photo',
      mediaId: media.id,
      caption: 'A test post',
      ...SAN_FRANCISCO,
      accuracyM: 10,
      fixAt: now,
      visibility: 'public',
      createdAt: now,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
