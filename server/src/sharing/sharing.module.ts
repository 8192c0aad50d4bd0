import {
  type MiddlewareConsumer,
  Module,
  type NestModule,
} from '@nestjs/common';

import { EventsModule } from '../events/events.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { UsersModule } from '../users/users.module.js';
import { AssociationFilesController } from './association-files.controller.js';
import { escapeUndecodablePath } from './escape-undecodable-path.js';
import { FallbackPagesController } from './fallback-pages.controller.js';
import { FontsController } from './fonts.controller.js';
import { SharingRepository } from './sharing.repository.js';
import { SharingService } from './sharing.service.js';

@Module({
  imports: [EventsModule, PostsModule, UsersModule],
  controllers: [
    AssociationFilesController,
    FallbackPagesController,
    FontsController,
  ],
  providers: [SharingRepository, SharingService],
})
export class SharingModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(escapeUndecodablePath).forRoutes('p', 'e', 'l', 'u');
  }
}
