import { randomBytes } from 'node:crypto';

import type { Insertable } from 'kysely';
import supertest from 'supertest';

import { SessionsService } from '../../src/auth/sessions.service.js';
import type {
  FollowState,
  Users,
} from '../../src/database/tables.generated.js';
import type { TestServer } from '../test-server.js';

export interface TestUser {
  id: string;
  handle: string;
  email: string;
  token: string;
  /** Sends requests with this user's session. */
  api: supertest.Agent;
}

export function generateHandle(): string {
  return `user_${randomBytes(6).toString('hex')}`;
}

export async function createTestUser(
  server: TestServer,
  overrides: Partial<Insertable<Users>> = {},
): Promise<TestUser> {
  const handle = overrides.handle ?? generateHandle();
  const { id, email } = await server.database.query
    .insertInto('users')
    .values({
      handle,
      email: `${handle}@example.com`,
      createdAt: server.clock.now(),
      ...overrides,
    })
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
  const token = await server.app.get(SessionsService).createSession(id);
  const api = supertest.agent(server.url).auth(token, { type: 'bearer' });
  return { id, handle, email, token, api };
}

export async function insertFollow(
  server: TestServer,
  follower: TestUser,
  followee: TestUser,
  state: FollowState = 'active',
): Promise<void> {
  await server.database.query
    .insertInto('userFollows')
    .values({
      followerId: follower.id,
      followeeId: followee.id,
      state,
      createdAt: server.clock.now(),
    })
    .execute();
}

export async function insertBlock(
  server: TestServer,
  blocker: TestUser,
  blocked: TestUser,
): Promise<void> {
  await server.database.query
    .insertInto('blocks')
    .values({
      blockerId: blocker.id,
      blockedId: blocked.id,
      createdAt: server.clock.now(),
    })
    .execute();
}
