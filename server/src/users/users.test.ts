import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();

describe('PATCH /me', () => {
  it.each([
    ['Tide_Pool', 'tide_pool'],
    ['@heron', 'heron'],
    [' kelp ', 'kelp'],
  ])('stores the handle %j as %j', async (handle, expectedHandle) => {
    const { api } = await createTestUser(server);
    const response = await api.patch('/me').send({ handle });
    expect(response.body.handle).toBe(expectedHandle);
  });

  it.each(['ab', 'a'.repeat(21), 'two words', 'café'])(
    'refuses the handle %j',
    async handle => {
      const { api } = await createTestUser(server);
      const response = await api.patch('/me').send({ handle });
      expect(response.body.code).toBe('invalid_request');
    },
  );

  it("refuses another user's handle", async () => {
    const { handle } = await createTestUser(server);
    const { api } = await createTestUser(server);
    const response = await api.patch('/me').send({ handle });
    expect(response.body.code).toBe('handle_taken');
  });

  it('shows the handle when the display name is cleared', async () => {
    const user = await createTestUser(server, { displayName: 'Name' });
    const response = await user.api.patch('/me').send({ displayName: ' ' });
    expect(response.body.displayName).toBe(user.handle);
  });

  it('cannot grant the editor flag', async () => {
    const { api } = await createTestUser(server);
    const response = await api.patch('/me').send({ isEditor: true });
    expect(response.body.isEditor).toBe(false);
  });
});

describe('handle availability', () => {
  const getAvailability = async (user, handle) =>
    (await user.api.get(`/handles/${handle}/availability`)).body.isAvailable;

  it('is true for an unused handle', async () => {
    const user = await createTestUser(server);
    expect(await getAvailability(user, 'unused')).toBe(true);
  });

  it("is true for the viewer's own handle", async () => {
    const user = await createTestUser(server);
    expect(await getAvailability(user, user.handle)).toBe(true);
  });

  it("is false for another user's handle", async () => {
    const { handle } = await createTestUser(server);
    const user = await createTestUser(server);
    expect(await getAvailability(user, handle)).toBe(false);
  });
});
