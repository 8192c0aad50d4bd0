import { Module } from '@nestjs/common';

import { AccountModule } from '../account/account.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { EventsModule } from '../events/events.module.js';
import { LayersModule } from '../layers/layers.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { UsersModule } from '../users/users.module.js';
import { ActionLogController } from './action-log/action-log.controller.js';
import { ActionLogRepository } from './action-log/action-log.repository.js';
import { ActionLogService } from './action-log/action-log.service.js';
import { PicksController } from './picks/picks.controller.js';
import { PicksRepository } from './picks/picks.repository.js';
import { PicksService } from './picks/picks.service.js';
import { QueueController } from './queue/queue.controller.js';
import { QueueRepository } from './queue/queue.repository.js';
import { QueueService } from './queue/queue.service.js';
import { ReportDecisionsService } from './queue/report-decisions.service.js';
import { TargetRemover } from './queue/target-remover.js';
import { ReportsController } from './reports/reports.controller.js';
import { ReportsRepository } from './reports/reports.repository.js';
import { ReportsService } from './reports/reports.service.js';
import { TargetsRepository } from './targets.repository.js';

@Module({
  imports: [
    AccountModule,
    ChatModule,
    EventsModule,
    LayersModule,
    NotificationsModule,
    PostsModule,
    UsersModule,
  ],
  controllers: [
    ActionLogController,
    PicksController,
    QueueController,
    ReportsController,
  ],
  providers: [
    ActionLogRepository,
    ActionLogService,
    ReportDecisionsService,
    PicksRepository,
    PicksService,
    QueueRepository,
    QueueService,
    ReportsRepository,
    ReportsService,
    TargetRemover,
    TargetsRepository,
  ],
})
export class ModerationModule {}
