import { Module } from '@nestjs/common';

import { PostsModule } from '../posts/posts.module.js';
import { MapEventsRepository } from './map-events.repository.js';
import { MapPostsRepository } from './map-posts.repository.js';
import { MapController } from './map.controller.js';
import { MapService } from './map.service.js';
import { PinMapper } from './pin.mapper.js';

@Module({
  imports: [PostsModule],
  controllers: [MapController],
  providers: [MapEventsRepository, MapPostsRepository, MapService, PinMapper],
})
export class MapModule {}
