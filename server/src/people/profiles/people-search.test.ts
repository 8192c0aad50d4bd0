import { describe, expect, it } from 'vitest';

import { listItems } from '../../../test/factories/people.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import type { Person } from '../people.schemas.js';

const server = await startTestServer();
const viewer = await createTestUser(server, { handle: 'viewer' });
await createTestUser(server, {
  handle: 'tide_walker',
  displayName: 'Zoë García',
});
await createTestUser(server, {
  handle: 'tidexwalker',
  displayName: '山田 太郎',
});

async function searchHandles(query: string): Promise<string[]> {
  const people = await listItems<Person>(
    viewer,
    `/users/search?query=${encodeURIComponent(query)}`,
  );
  return people.map(person => person.handle);
}

describe('people search', () => {
  it.each([
    '@Tide_W',
    '  tide_walker ',
    'zoe',
    'GARCÍA',
    'garcia zoë',
    'z',
    'arci',
  ])('finds a user by %j', async query => {
    expect(await searchHandles(query)).toEqual(['tide_walker']);
  });

  it('finds a name in another script', async () => {
    expect(await searchHandles('太郎')).toEqual(['tidexwalker']);
  });

  it.each(['', '@', '%', '％％％', '\\', "'"])(
    'finds nobody by %j',
    async query => {
      expect(await searchHandles(query)).toEqual([]);
    },
  );

  it('ranks the exact handle, then followed users, then word starts', async () => {
    await createTestUser(server, { handle: 'a_gull' });
    await createTestUser(server, { handle: 'gulls' });
    await createTestUser(server, { handle: 'gull' });
    await insertFollow(
      server,
      viewer,
      await createTestUser(server, { handle: 'seagull' }),
    );
    expect(await searchHandles('gull')).toEqual([
      'gull',
      'seagull',
      'gulls',
      'a_gull',
    ]);
  });

  it('finds the exact handle among more matches than it ranks', async () => {
    const createdAt = server.clock.now();
    const users = Array.from({ length: 300 }, (_, index) => ({
      handle: `a_heron_${index}`,
      email: `heron${index}@example.com`,
      createdAt,
    }));
    await server.database.query.insertInto('users').values(users).execute();
    await createTestUser(server, { handle: 'heron' });
    expect((await searchHandles('heron'))[0]).toBe('heron');
  });

  it('leaves out a user who blocks the viewer', async () => {
    await insertBlock(
      server,
      await createTestUser(server, { handle: 'hermit' }),
      viewer,
    );
    expect(await searchHandles('hermit')).toEqual([]);
  });
});
