import { describe, expect, it } from 'vitest';

import { GoogleTokenIssuer } from '../../dev/google-token-issuer.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { GoogleTokenVerifier } from './google-token-verifier.js';

const server = await startTestServer();
const issuer = server.googleTokenIssuer;

const signIn = idToken =>
  server.anonymous.post('/auth/google-sessions').send({ idToken });

describe('Google sign-in', () => {
  it('opens the account that has the same address', async () => {
    const user = await createTestUser(server);
    const idToken = await issuer.issueToken(user.email.toUpperCase());
    expect((await signIn(idToken)).body.user.id).toBe(user.id);
  });

  it.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['an unverified address', { email_verified: false }],
  ])('refuses a token with %s', async (_description, claims) => {
    const idToken = await issuer.issueToken('someone@example.com', claims);
    expect((await signIn(idToken)).body.code).toBe('google_token_invalid');
  });

  it('refuses a token that another key signed', async () => {
    const idToken = await new GoogleTokenIssuer().issueToken('a@example.com');
    expect((await signIn(idToken)).body.code).toBe('google_token_invalid');
  });

  it('refuses every token when no client id is configured', async () => {
    const verifier = new GoogleTokenVerifier(issuer, {
      ...server.config,
      GOOGLE_CLIENT_IDS: [],
    });
    const idToken = await issuer.issueToken('someone@example.com');
    await expect(verifier.verifyToken(idToken)).rejects.toMatchObject({
      code: 'google_token_invalid',
    });
  });
});
