import { Inject, Injectable } from '@nestjs/common';

import { MINUTE_MS } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { RateLimiter } from '../rate-limits/rate-limiter.js';
import { UsersService } from '../users/users.service.js';
import type { EmailSignIn, SignInResult } from './auth.schemas.js';
import { EmailCodesService } from './email-codes.service.js';
import { GoogleTokenVerifier } from './google-token-verifier.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly emailCodes: EmailCodesService,
    private readonly googleTokenVerifier: GoogleTokenVerifier,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
    private readonly rateLimiter: RateLimiter,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async requestEmailCode(email: string, clientAddress: string): Promise<void> {
    await this.rateLimiter.consume(
      {
        name: 'codes per client',
        maxCount: this.config.SIGN_IN_REQUESTS_PER_CLIENT,
        windowMs: 10 * MINUTE_MS,
      },
      clientAddress,
    );
    await this.emailCodes.sendCode(email);
  }

  async signInWithEmail({ email, code }: EmailSignIn): Promise<SignInResult> {
    await this.emailCodes.redeemCode(email, code);
    return this.signInVerifiedEmail(email);
  }

  async signInWithGoogle(idToken: string): Promise<SignInResult> {
    const email = await this.googleTokenVerifier.verifyToken(idToken);
    return this.signInVerifiedEmail(email);
  }

  /** Both sign-in methods end here, so one address is one account. */
  async signInVerifiedEmail(email: string): Promise<SignInResult> {
    const user = await this.users.findOrCreateUser(email);
    return { token: await this.sessions.createSession(user.id), user };
  }
}
