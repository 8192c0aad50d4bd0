import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { UsersModule } from '../users/users.module.js';
import { AttendeesController } from './attendees.controller.js';
import { AttendeesRepository } from './attendees.repository.js';
import { AttendeesService } from './attendees.service.js';
import { EventAccess } from './event-access.js';
import { EventInvitesService } from './event-invites.service.js';
import { EventListsRepository } from './event-lists.repository.js';
import { EventListsService } from './event-lists.service.js';
import { EventPostsController } from './event-posts.controller.js';
import { EventPostsRepository } from './event-posts.repository.js';
import { EventPostsService } from './event-posts.service.js';
import { EventMapper } from './event.mapper.js';
import { EventsController } from './events.controller.js';
import { EventsRepository } from './events.repository.js';
import { EventsService } from './events.service.js';
import { InviteTokens } from './invite-tokens.js';

@Module({
  imports: [NotificationsModule, PostsModule, UsersModule],
  controllers: [AttendeesController, EventPostsController, EventsController],
  providers: [
    AttendeesRepository,
    AttendeesService,
    EventAccess,
    EventInvitesService,
    EventListsRepository,
    EventListsService,
    EventMapper,
    EventPostsRepository,
    EventPostsService,
    EventsRepository,
    EventsService,
    InviteTokens,
  ],
  exports: [EventPostsService, EventsService],
})
export class EventsModule {}
