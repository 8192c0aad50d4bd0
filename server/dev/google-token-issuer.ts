import { generateKeyPairSync } from 'node:crypto';

import { type JWTPayload, SignJWT } from 'jose';

import {
  type GoogleKeys,
  GoogleKeySource,
} from '../src/auth/google-key-source.js';

export const DEV_GOOGLE_CLIENT_ID = 'hereabouts-development';
const KEY_ID = 'development-key';

/** Stands in for Google: signs ID tokens with a local key that the real verifier then checks. */
export class GoogleTokenIssuer extends GoogleKeySource {
  private readonly keyPair = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });

  getKeys(): Promise<GoogleKeys> {
    const pem = this.keyPair.publicKey.export({ type: 'spki', format: 'pem' });
    return Promise.resolve({ [KEY_ID]: pem.toString() });
  }

  issueToken(email: string, claims: JWTPayload = {}): Promise<string> {
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: DEV_GOOGLE_CLIENT_ID,
      sub: email,
      email,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(this.keyPair.privateKey);
  }
}
