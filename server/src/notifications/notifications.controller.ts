import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { Responds } from '../openapi/responds.decorator.js';
import { InboxService } from './inbox.service.js';
import { NotificationSettingsService } from './notification-settings.service.js';
import {
  type Notification,
  notificationPageSchema,
  type Preferences,
  preferencesSchema,
  type PreferenceUpdate,
  preferenceUpdateSchema,
  type ReadRequest,
  readRequestSchema,
  type UnreadCount,
  unreadCountSchema,
} from './notifications.schemas.js';

@Controller('notifications')
export class NotificationsController {
  constructor(
    private readonly inbox: InboxService,
    private readonly settings: NotificationSettingsService,
  ) {}

  @Get()
  @Responds(notificationPageSchema)
  listNotifications(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Notification>> {
    return this.inbox.listNotifications(viewerId, page);
  }

  @Get('unread-count')
  @Responds(unreadCountSchema)
  countUnread(@ViewerId() viewerId: string): Promise<UnreadCount> {
    return this.inbox.countUnread(viewerId);
  }

  @Post('read')
  @Responds(unreadCountSchema)
  markRead(
    @ViewerId() viewerId: string,
    @Body({ schema: readRequestSchema }) { newestId }: ReadRequest,
  ): Promise<UnreadCount> {
    return this.inbox.markRead(viewerId, newestId);
  }

  @Get('preferences')
  @Responds(preferencesSchema)
  getPreferences(@ViewerId() viewerId: string): Promise<Preferences> {
    return this.settings.getPreferences(viewerId);
  }

  @Patch('preferences')
  @Responds(preferencesSchema)
  updatePreferences(
    @ViewerId() viewerId: string,
    @Body({ schema: preferenceUpdateSchema }) update: PreferenceUpdate,
  ): Promise<Preferences> {
    return this.settings.updatePreferences(viewerId, update);
  }
}
