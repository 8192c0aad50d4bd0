import { describe, expect, it } from 'vitest';

import {
  getLatestCode,
  postCodeRequest,
} from '../../test/factories/email-codes.js';
import { createTestUser, generateHandle } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';

const server = await startTestServer();

const generateEmail = () => `${generateHandle()}@example.com`;
const signIn = (email, code) =>
  server.anonymous.post('/auth/sessions').send({ email, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(email) {
  await postCodeRequest(server, email).expect(204);
  return getLatestCode(server, email);
}

describe('email sign-in', () => {
  it('creates an account without a handle', async () => {
    const email = generateEmail();
    const response = await signIn(email, await requestCode(email));
    expect(response.body.user).toMatchObject({ email, handle: null });
  });

  it('returns a token that authenticates requests', async () => {
    const email = generateEmail();
    const { body } = await signIn(email, await requestCode(email));
    const response = await server.anonymous
      .get('/me')
      .auth(body.token, { type: 'bearer' });
    expect(response.body.id).toBe(body.user.id);
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    const user = await createTestUser(server);
    const code = await requestCode(user.email);
    const response = await signIn(` ${user.email.toUpperCase()} `, code);
    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts a code that was pasted with spaces', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    expect((await signIn(email, pastedCode)).status).toBe(201);
  });

  it('refuses a wrong code', async () => {
    const email = generateEmail();
    const response = await signIn(
      email,
      getWrongCode(await requestCode(email)),
    );
    expect(response.body.code).toBe('code_invalid');
  });

  it('refuses a code after ten minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    server.clock.advanceBy(10 * MINUTE_MS);
    expect((await signIn(email, code)).body.code).toBe('code_expired');
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const responses = await Promise.all([
      signIn(email, code),
      signIn(email, code),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it('evaluates only five of many concurrent guesses', async () => {
    const email = generateEmail();
    const wrongCode = getWrongCode(await requestCode(email));
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => signIn(email, wrongCode)),
    );
    expect(
      responses.filter(({ body }) => body.code === 'code_invalid'),
    ).toHaveLength(5);
  });

  it('refuses the right code after five wrong ones', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    for (let index = 0; index < 5; index++) {
      await signIn(email, getWrongCode(code));
    }
    const response = await signIn(email, code);
    expect(response.body.code).toBe('code_attempts_exceeded');
  });

  it('accepts a resent code after the attempts ran out', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    for (let index = 0; index < 5; index++) {
      await signIn(email, getWrongCode(code));
    }
    expect((await signIn(email, await requestCode(email))).status).toBe(201);
  });

  it('limits code requests for one address', async () => {
    const email = generateEmail();
    for (let index = 0; index < 5; index++) {
      await requestCode(email);
    }
    expect((await postCodeRequest(server, email)).body).toMatchObject({
      code: 'rate_limited',
      retryAfterSec: 600,
    });
  });

  it('does not store the code', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const row = await server.database.query
      .selectFrom('emailCodes')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(row.codeHash).not.toContain(code);
  });

  it('refuses an address that holds a second header', async () => {
    const response = await postCodeRequest(
      server,
      'a@example.com\nBcc: b@example.com',
    );
    expect(response.body.code).toBe('invalid_request');
  });

  it('refuses a suspended account', async () => {
    const { email } = await createTestUser(server, {
      suspendedAt: server.clock.now(),
    });
    const response = await signIn(email, await requestCode(email));
    expect(response.body.code).toBe('account_suspended');
  });
});
