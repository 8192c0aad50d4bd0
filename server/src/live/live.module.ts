import { Module } from '@nestjs/common';

import { ChatModule } from '../chat/chat.module.js';
import { EventsModule } from '../events/events.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { PublishingModule } from '../publishing/publishing.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { ReplaysService } from './ending/replays.service.js';
import { StreamEndingRepository } from './ending/stream-ending.repository.js';
import { StreamEndingService } from './ending/stream-ending.service.js';
import { StreamModerationListener } from './ending/stream-moderation.listener.js';
import { LiveController } from './live.controller.js';
import { PlaybackController } from './playback/playback.controller.js';
import { PlaybackService } from './playback/playback.service.js';
import { HeldSegmentsService } from './segments/held-segments.service.js';
import { SegmentAppender } from './segments/segment-appender.js';
import { SegmentsRepository } from './segments/segments.repository.js';
import { SegmentsService } from './segments/segments.service.js';
import { StreamAnnouncer } from './stream-announcer.js';
import { StreamMonitor } from './stream-monitor.js';
import { StreamsRepository } from './streams.repository.js';
import { StreamsService } from './streams.service.js';
import { ViewerCountsRepository } from './viewers/viewer-counts.repository.js';
import { ViewerCountsService } from './viewers/viewer-counts.service.js';

@Module({
  imports: [
    ChatModule,
    EventsModule,
    MediaModule,
    NotificationsModule,
    PostsModule,
    PublishingModule,
    RealtimeModule,
  ],
  controllers: [LiveController, PlaybackController],
  providers: [
    HeldSegmentsService,
    PlaybackService,
    ReplaysService,
    SegmentAppender,
    SegmentsRepository,
    SegmentsService,
    StreamAnnouncer,
    StreamEndingRepository,
    StreamEndingService,
    StreamModerationListener,
    StreamMonitor,
    StreamsRepository,
    StreamsService,
    ViewerCountsRepository,
    ViewerCountsService,
  ],
})
export class LiveModule {}
