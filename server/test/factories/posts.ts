import { randomUUID } from 'node:crypto';

import type { Insertable, Selectable } from 'kysely';

import type { Posts } from '../../src/database/tables.generated.js';
import type { Post } from '../../src/posts/posts.schemas.js';
import type { TestServer } from '../test-server.js';
import { uploadFile } from './media.js';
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

/** A valid fix at the server's current time, as a request body holds it. */
export function buildFix(server: TestServer, overrides: object = {}) {
  const fixAt = server.clock.now().toISOString();
  return { ...SAN_FRANCISCO, accuracyM: 10, fixAt, ...overrides };
}

/** Builds a valid body for POST /posts. Uploads a photo unless `overrides` has a `mediaId`. */
export async function buildPostCreation(
  server: TestServer,
  author: TestUser,
  overrides: { mediaId?: string } & Record<string, unknown> = {},
) {
  return {
    id: randomUUID(),
    mediaId: overrides.mediaId ?? (await uploadFile(author)).id,
    caption: 'A test post',
    visibility: 'public',
    fix: buildFix(server),
    ...overrides,
  };
}

/** Creates a post with real files, through the API. */
export async function publishPost(
  server: TestServer,
  author: TestUser,
  overrides: Parameters<typeof buildPostCreation>[2] = {},
): Promise<Post & { mediaId: string }> {
  const body = await buildPostCreation(server, author, overrides);
  const response = await author.api.post('/posts').send(body).expect(201);
  return { ...(response.body as Post), mediaId: body.mediaId };
}
