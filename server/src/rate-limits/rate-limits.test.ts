import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';
import { getClientAddress } from './client-address.decorator.js';

const server = await startTestServer({
  REQUESTS_PER_MINUTE: '2',
  SIGN_IN_REQUESTS_PER_CLIENT: '1',
});

async function createLimitedUser() {
  const user = await createTestUser(server);
  await user.api.get('/me').expect(200);
  await user.api.get('/me').expect(200);
  return user;
}

describe('the route rate limit', () => {
  it('answers 429 with the time to wait', async () => {
    const { api } = await createLimitedUser();
    const { status, headers } = await api.get('/me');
    expect([status, headers['retry-after']]).toEqual([429, '60']);
  });

  it('resets after its window', async () => {
    const { api } = await createLimitedUser();
    server.clock.advanceBy(MINUTE_MS);
    expect((await api.get('/me')).status).toBe(200);
  });

  it('counts each account separately', async () => {
    await createLimitedUser();
    const { api } = await createTestUser(server);
    expect((await api.get('/me')).status).toBe(200);
  });
});

describe('the client rate limit', () => {
  it('counts code requests across addresses', async () => {
    const requestCode = email =>
      server.anonymous.post('/auth/email-codes').send({ email });
    await requestCode('first@example.com').expect(204);
    expect((await requestCode('second@example.com')).status).toBe(429);
  });

  it('treats one IPv6 network as one client', () => {
    expect(getClientAddress({ ip: '2001:db8:0:1::1' })).toBe(
      getClientAddress({ ip: '2001:db8:0:1:ffff::2' }),
    );
  });
});
