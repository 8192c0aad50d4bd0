import { type DynamicModule, Module } from '@nestjs/common';
import { EventEmitterModule } from '@nestjs/event-emitter';

import { GoogleKeySource } from './auth/google-key-source.js';
import { Clock } from './common/clock.js';
import { Signer } from './common/signer.js';
import { ViewerTokens } from './common/viewer-tokens.js';
import { CONFIG, type Config } from './config/config.js';
import { Database } from './database/database.js';
import { DomainEvents } from './domain-events/domain-events.js';
import { JobLeasesRepository } from './jobs/job-leases.repository.js';
import { JobQueue } from './jobs/job-queue.js';
import { MediaUrls } from './media/media-urls.js';
import { RateLimiter } from './rate-limits/rate-limiter.js';
import { RateLimitsRepository } from './rate-limits/rate-limits.repository.js';

/** What an entry point hands to the application. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  googleKeySource: GoogleKeySource;
}

/** The infrastructure that every feature may inject. */
@Module({})
export class CoreModule {
  static register(dependencies: Dependencies): DynamicModule {
    const { config, clock, googleKeySource } = dependencies;
    const providers = [
      { provide: CONFIG, useValue: config },
      { provide: Clock, useValue: clock },
      { provide: GoogleKeySource, useValue: googleKeySource },
      {
        provide: Database,
        useFactory: () =>
          new Database(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
      },
      DomainEvents,
      JobQueue,
      MediaUrls,
      RateLimiter,
      Signer,
      ViewerTokens,
    ];
    return {
      module: CoreModule,
      global: true,
      imports: [EventEmitterModule.forRoot()],
      providers: [...providers, JobLeasesRepository, RateLimitsRepository],
      exports: providers,
    };
  }
}
