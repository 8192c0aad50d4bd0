import { expect, it } from 'vitest';

import { createTestUser } from '../test/factories/users.js';
import { startTestServer } from '../test/test-server.js';

const server = await startTestServer();

it("forbids caching an account's data", async () => {
  const { api } = await createTestUser(server);
  const response = await api.get('/me');
  expect(response.get('Cache-Control')).toBe('no-store');
});
