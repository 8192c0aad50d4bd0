import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';

import { CurrentSession, type Session } from '../auth/session.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import { InboxService } from './inbox.service.js';
import { NotificationSettingsService } from './notification-settings.service.js';
import {
  type DisplayReceipt,
  displayReceiptSchema,
  type Installation,
  installationSchema,
  type Notification,
  notificationPageSchema,
} from './notifications.schemas.js';

/** The copy of the app that holds the request's session. */
@Controller('installation')
export class InstallationController {
  constructor(
    private readonly inbox: InboxService,
    private readonly settings: NotificationSettingsService,
  ) {}

  @Put()
  @RespondsNoContent()
  registerInstallation(
    @CurrentSession() session: Session,
    @Body({ schema: installationSchema }) { token }: Installation,
  ): Promise<void> {
    return this.settings.registerInstallation(session, token);
  }

  @Get('undisplayed-notifications')
  @Responds(notificationPageSchema)
  listUndisplayed(
    @CurrentSession() session: Session,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Notification>> {
    return this.inbox.listUndisplayed(session, page);
  }

  @Post('displayed-notifications')
  @RespondsNoContent()
  markDisplayed(
    @CurrentSession() session: Session,
    @Body({ schema: displayReceiptSchema }) { notificationIds }: DisplayReceipt,
  ): Promise<void> {
    return this.settings.markDisplayed(session, notificationIds);
  }
}
