import { Inject, Injectable } from '@nestjs/common';
import { OAuth2Client } from 'google-auth-library';

import { CONFIG, type Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';
import { GoogleKeySource } from './google-key-source.js';

const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

@Injectable()
export class GoogleTokenVerifier {
  private readonly client = new OAuth2Client();

  constructor(
    private readonly keySource: GoogleKeySource,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Returns the verified, lower-cased email address in `idToken`, or throws. */
  async verifyToken(idToken: string): Promise<string> {
    const keys = await this.keySource.getKeys().catch((error: unknown) => {
      throw new ApiError(
        'service_unavailable',
        "Google's signing keys are unavailable",
        { cause: error },
      );
    });
    // An empty audience list matches no token. The library's errors quote the
    // token, so they are dropped rather than logged.
    const ticket = await this.client
      .verifySignedJwtWithCertsAsync(
        idToken,
        keys,
        this.config.GOOGLE_CLIENT_IDS,
        GOOGLE_ISSUERS,
      )
      .catch(() => undefined);
    const payload = ticket?.getPayload();
    if (!payload?.email || payload.email_verified !== true) {
      throw new ApiError(
        'google_token_invalid',
        'idToken is not a valid Google ID token with a verified email for GOOGLE_CLIENT_IDS',
      );
    }
    return payload.email.toLowerCase();
  }
}
