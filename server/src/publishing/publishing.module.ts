import { Module } from '@nestjs/common';

import { EventsModule } from '../events/events.module.js';
import { LayersModule } from '../layers/layers.module.js';
import { MediaModule } from '../media/media.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { UsersModule } from '../users/users.module.js';
import { PublishingController } from './publishing.controller.js';
import { PublishingRepository } from './publishing.repository.js';
import { PublishingService } from './publishing.service.js';

@Module({
  imports: [EventsModule, LayersModule, MediaModule, PostsModule, UsersModule],
  controllers: [PublishingController],
  providers: [PublishingRepository, PublishingService],
  exports: [PublishingService],
})
export class PublishingModule {}
