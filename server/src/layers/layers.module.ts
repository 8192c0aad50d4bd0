import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { UsersModule } from '../users/users.module.js';
import { BoundariesRepository } from './boundaries/boundaries.repository.js';
import { BoundariesService } from './boundaries/boundaries.service.js';
import { LayerAccess } from './layer-access.js';
import { LayerRemovalNotifier } from './layer-removal-notifier.js';
import { LayerMapper } from './layer.mapper.js';
import { LayersController } from './layers.controller.js';
import { LayersRepository } from './layers.repository.js';
import { LayersService } from './layers.service.js';
import { ModeratorsController } from './moderators/moderators.controller.js';
import { ModeratorsRepository } from './moderators/moderators.repository.js';
import { ModeratorsService } from './moderators/moderators.service.js';
import { OwnershipService } from './moderators/ownership.service.js';
import { DecisionsService } from './submissions/decisions.service.js';
import { SubmissionsController } from './submissions/submissions.controller.js';
import { SubmissionsRepository } from './submissions/submissions.repository.js';
import { SubmissionsService } from './submissions/submissions.service.js';

@Module({
  imports: [NotificationsModule, PostsModule, UsersModule],
  controllers: [LayersController, ModeratorsController, SubmissionsController],
  providers: [
    BoundariesRepository,
    BoundariesService,
    DecisionsService,
    LayerAccess,
    LayerMapper,
    LayerRemovalNotifier,
    LayersRepository,
    LayersService,
    ModeratorsRepository,
    ModeratorsService,
    OwnershipService,
    SubmissionsRepository,
    SubmissionsService,
  ],
  exports: [LayersService, SubmissionsService],
})
export class LayersModule {}
