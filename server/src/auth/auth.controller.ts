import { Body, Controller, Delete, HttpStatus, Post } from '@nestjs/common';

import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import { ClientAddress } from '../rate-limits/client-address.decorator.js';
import { Access } from './access.decorator.js';
import {
  type EmailCodeRequest,
  emailCodeRequestSchema,
  type EmailSignIn,
  emailSignInSchema,
  type GoogleSignIn,
  googleSignInSchema,
  type SignInResult,
  signInResultSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { CurrentSession, type Session } from './session.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('email-codes')
  @Access('public')
  @RespondsNoContent()
  requestEmailCode(
    @Body({ schema: emailCodeRequestSchema }) { email }: EmailCodeRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<void> {
    return this.auth.requestEmailCode(email, clientAddress);
  }

  @Post('sessions')
  @Access('public')
  @Responds(signInResultSchema, HttpStatus.CREATED)
  signInWithEmail(
    @Body({ schema: emailSignInSchema }) body: EmailSignIn,
  ): Promise<SignInResult> {
    return this.auth.signInWithEmail(body);
  }

  @Post('google-sessions')
  @Access('public')
  @Responds(signInResultSchema, HttpStatus.CREATED)
  signInWithGoogle(
    @Body({ schema: googleSignInSchema }) { idToken }: GoogleSignIn,
  ): Promise<SignInResult> {
    return this.auth.signInWithGoogle(idToken);
  }

  @Delete('sessions/current')
  @Access('session')
  @RespondsNoContent()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.revokeSession(session.id);
  }
}
