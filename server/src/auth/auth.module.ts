import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { EmailCodeMailer } from './email-code-mailer.js';
import { EmailCodesRepository } from './email-codes.repository.js';
import { EmailCodesService } from './email-codes.service.js';
import { GoogleTokenVerifier } from './google-token-verifier.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    EmailCodeMailer,
    EmailCodesRepository,
    EmailCodesService,
    GoogleTokenVerifier,
    SessionsRepository,
    SessionsService,
  ],
  exports: [AuthService, SessionsService],
})
export class AuthModule {}
