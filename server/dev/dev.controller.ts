import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { z } from 'zod';

import { Access } from '../src/auth/access.decorator.js';
import { emailSchema, type SignInResult } from '../src/auth/auth.schemas.js';
import { AuthService } from '../src/auth/auth.service.js';
import { Database } from '../src/database/database.js';
import { RouteRateLimit } from '../src/rate-limits/rate-limit.guard.js';
import { setEditorFlag } from '../src/users/editor-flag.js';
import { GoogleTokenIssuer } from './google-token-issuer.js';
import { type ReceivedEmail, SmtpSink } from './smtp-sink.js';
import { getTestEmail, TEST_LOGINS } from './test-logins.js';

const emailBodySchema = z.object({ email: emailSchema });
type EmailBody = z.infer<typeof emailBodySchema>;

const sessionBodySchema = emailBodySchema.extend({
  isEditor: z.boolean().default(false),
});
type SessionBody = z.infer<typeof sessionBodySchema>;

const emailsQuerySchema = z.object({ to: emailSchema.optional() });
type EmailsQuery = z.infer<typeof emailsQuerySchema>;

@Controller('dev')
@Access('public')
@RouteRateLimit('none')
export class DevController {
  constructor(
    private readonly auth: AuthService,
    private readonly database: Database,
    private readonly smtpSink: SmtpSink,
    private readonly googleTokenIssuer: GoogleTokenIssuer,
  ) {}

  @Get('logins')
  listLogins() {
    return {
      items: TEST_LOGINS.map(login => ({
        ...login,
        email: getTestEmail(login.handle),
      })),
    };
  }

  @Get('emails')
  listEmails(@Query({ schema: emailsQuerySchema }) { to }: EmailsQuery): {
    items: ReceivedEmail[];
  } {
    return { items: this.smtpSink.listEmails(to) };
  }

  /** Signs in without a code, for the panel's one-tap logins. */
  @Post('sessions')
  async createSession(
    @Body({ schema: sessionBodySchema }) { email, isEditor }: SessionBody,
  ): Promise<SignInResult> {
    const { token, user } = await this.auth.signInVerifiedEmail(email);
    if (isEditor) {
      await setEditorFlag(this.database, email, true);
    }
    return { token, user: { ...user, isEditor: user.isEditor || isEditor } };
  }

  @Post('google-id-tokens')
  async issueGoogleIdToken(
    @Body({ schema: emailBodySchema }) { email }: EmailBody,
  ): Promise<{ idToken: string }> {
    return { idToken: await this.googleTokenIssuer.issueToken(email) };
  }
}
