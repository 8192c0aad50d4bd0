import type { INestApplicationContext } from '@nestjs/common';

import { UsersService } from '../../src/users/users.service.js';
import { getTestEmail, TEST_LOGINS, type TestHandle } from '../test-logins.js';

const BIOS: Record<TestHandle, string> = {
  tidewalker: 'Shorelines, slow walks and whatever is in season.',
  highflyer: 'If there is wind, I am on the lawn. Spare kites for anyone.',
  wallflower: 'Collecting murals before they get painted over.',
  figtree: 'Market stalls, corner cafés and other people’s gardens.',
  earlybird: 'Up before the fog lifts. Mostly for the birds.',
  fogline: 'New in town and taking the long way everywhere.',
  farafield: 'One bag, no plan. Postcards from wherever I wake up.',
  newsdesk: 'Picking the best of what you pin.',
};

export async function seedUsers(
  app: INestApplicationContext,
): Promise<Record<TestHandle, string>> {
  const users = app.get(UsersService);
  const entries = await Promise.all(
    TEST_LOGINS.map(async ({ handle, displayName }) => {
      const { id } = await users.findOrCreateUser(getTestEmail(handle));
      await users.updateUser(id, { handle, displayName, bio: BIOS[handle] });
      return [handle, id];
    }),
  );
  return Object.fromEntries(entries) as Record<TestHandle, string>;
}
