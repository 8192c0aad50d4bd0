import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { UsersModule } from '../users/users.module.js';
import { BlocksController } from './blocks/blocks.controller.js';
import { BlocksRepository } from './blocks/blocks.repository.js';
import { BlocksService } from './blocks/blocks.service.js';
import { FollowsController } from './follows/follows.controller.js';
import { FollowsRepository } from './follows/follows.repository.js';
import { FollowsService } from './follows/follows.service.js';
import { PersonMapper } from './person.mapper.js';
import { PrivacyZonesController } from './privacy-zones/privacy-zones.controller.js';
import { PrivacyZonesRepository } from './privacy-zones/privacy-zones.repository.js';
import { PrivacyZonesService } from './privacy-zones/privacy-zones.service.js';
import { PeopleSearchRepository } from './profiles/people-search.repository.js';
import { ProfilesController } from './profiles/profiles.controller.js';
import { ProfilesRepository } from './profiles/profiles.repository.js';
import { ProfilesService } from './profiles/profiles.service.js';
import { SavedSpotsController } from './saved-spots/saved-spots.controller.js';
import { SavedSpotsRepository } from './saved-spots/saved-spots.repository.js';
import { SavedSpotsService } from './saved-spots/saved-spots.service.js';

@Module({
  imports: [NotificationsModule, PostsModule, UsersModule],
  controllers: [
    BlocksController,
    FollowsController,
    PrivacyZonesController,
    ProfilesController,
    SavedSpotsController,
  ],
  providers: [
    BlocksRepository,
    BlocksService,
    FollowsRepository,
    FollowsService,
    PeopleSearchRepository,
    PersonMapper,
    PrivacyZonesRepository,
    PrivacyZonesService,
    ProfilesRepository,
    ProfilesService,
    SavedSpotsRepository,
    SavedSpotsService,
  ],
})
export class PeopleModule {}
