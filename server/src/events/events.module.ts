import { Module } from '@nestjs/common';

import { EventPostsRepository } from './event-posts.repository.js';
import { EventPostsService } from './event-posts.service.js';
import { EventsRepository } from './events.repository.js';
import { EventsService } from './events.service.js';

@Module({
  providers: [
    EventPostsRepository,
    EventPostsService,
    EventsRepository,
    EventsService,
  ],
  exports: [EventPostsService, EventsService],
})
export class EventsModule {}
