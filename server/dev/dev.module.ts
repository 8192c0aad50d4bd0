import { type DynamicModule, Module } from '@nestjs/common';

import { AuthModule } from '../src/auth/auth.module.js';
import { DevController } from './dev.controller.js';
import { GoogleTokenIssuer } from './google-token-issuer.js';
import { SmtpSink } from './smtp-sink.js';

@Module({ imports: [AuthModule], controllers: [DevController] })
export class DevModule {
  static register(
    smtpSink: SmtpSink,
    googleTokenIssuer: GoogleTokenIssuer,
  ): DynamicModule {
    return {
      module: DevModule,
      providers: [
        { provide: SmtpSink, useValue: smtpSink },
        { provide: GoogleTokenIssuer, useValue: googleTokenIssuer },
      ],
    };
  }
}
