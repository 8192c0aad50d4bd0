import {
  type DynamicModule,
  Module,
  StandardSchemaSerializerInterceptor,
} from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';

import { AccountModule } from './account/account.module.js';
import { AccessGuard } from './auth/access.guard.js';
import { AuthModule } from './auth/auth.module.js';
import { ChatModule } from './chat/chat.module.js';
import { CoreModule, type Dependencies } from './core.module.js';
import { HttpErrorFilter } from './errors/http-error.filter.js';
import { validationPipe } from './errors/validation-pipe.js';
import { EventsModule } from './events/events.module.js';
import { HealthController } from './health/health.controller.js';
import { LayersModule } from './layers/layers.module.js';
import { LiveModule } from './live/live.module.js';
import { MapModule } from './map/map.module.js';
import { MediaModule } from './media/media.module.js';
import { ModerationModule } from './moderation/moderation.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PeopleModule } from './people/people.module.js';
import { PlacesModule } from './places/places.module.js';
import { PostsModule } from './posts/posts.module.js';
import { PublishingModule } from './publishing/publishing.module.js';
import { RateLimitGuard } from './rate-limits/rate-limit.guard.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { SharingModule } from './sharing/sharing.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    AccountModule,
    AuthModule,
    ChatModule,
    EventsModule,
    LayersModule,
    LiveModule,
    MapModule,
    MediaModule,
    ModerationModule,
    NotificationsModule,
    PeopleModule,
    PlacesModule,
    PostsModule,
    PublishingModule,
    RealtimeModule,
    SharingModule,
    UsersModule,
  ],
  controllers: [HealthController],
  providers: [
    // The order matters: rate limits count by the session that AccessGuard finds.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: HttpErrorFilter },
  ],
})
export class AppModule {
  static register(
    dependencies: Dependencies,
    extraModules: DynamicModule[] = [],
  ): DynamicModule {
    return {
      module: AppModule,
      imports: [CoreModule.register(dependencies), ...extraModules],
    };
  }
}
