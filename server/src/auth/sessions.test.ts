import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DAY_MS } from '../common/clock.js';
import { SESSION_LIFETIME_MS } from './sessions.service.js';

const server = await startTestServer();

describe('a session', () => {
  it('is required by default', async () => {
    const response = await server.anonymous.get('/me');
    expect(response.body.code).toBe('unauthenticated');
  });

  it('ends at sign-out', async () => {
    const { api } = await createTestUser(server);
    await api.delete('/auth/sessions/current').expect(204);
    expect((await api.get('/me')).status).toBe(401);
  });

  it('expires when it is unused for its lifetime', async () => {
    const { api } = await createTestUser(server);
    server.clock.advanceBy(SESSION_LIFETIME_MS);
    expect((await api.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const { api } = await createTestUser(server);
    server.clock.advanceBy(SESSION_LIFETIME_MS - DAY_MS);
    await api.get('/me');
    server.clock.advanceBy(2 * DAY_MS);
    expect((await api.get('/me')).status).toBe(200);
  });

  it('is refused for a suspended account', async () => {
    const { api } = await createTestUser(server, {
      suspendedAt: server.clock.now(),
    });
    expect((await api.get('/me')).status).toBe(401);
  });
});
