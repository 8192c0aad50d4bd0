import { Injectable } from '@nestjs/common';

import type { Session } from '../auth/session.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { MediaUrls } from '../media/media-urls.js';
import { UserMapper } from '../users/user.mapper.js';
import { InboxRepository, type NotificationRow } from './inbox.repository.js';
import type { Notification, UnreadCount } from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

@Injectable()
export class InboxService {
  constructor(
    private readonly mediaUrls: MediaUrls,
    private readonly notifications: NotificationsService,
    private readonly repository: InboxRepository,
    private readonly userMapper: UserMapper,
  ) {}

  async listNotifications(
    userId: string,
    page: PageQuery,
  ): Promise<Page<Notification>> {
    const rows = await this.repository.listNotifications(userId, page);
    return this.toPage(rows, page, userId);
  }

  async listUndisplayed(
    { id, userId }: Session,
    page: PageQuery,
  ): Promise<Page<Notification>> {
    const rows = await this.repository.listUndisplayed(userId, id, page);
    return this.toPage(rows, page, userId);
  }

  async countUnread(userId: string): Promise<UnreadCount> {
    return { unreadCount: await this.repository.countUnread(userId) };
  }

  async markRead(userId: string, newestId: string): Promise<UnreadCount> {
    await this.repository.markRead(userId, newestId);
    await this.notifications.announceInboxChange([userId]);
    return this.countUnread(userId);
  }

  private toPage(
    rows: NotificationRow[],
    { limit }: PageQuery,
    userId: string,
  ): Page<Notification> {
    return buildPage(
      rows,
      limit,
      row => [row.createdAt, row.id],
      row => this.toNotification(row, userId),
    );
  }

  private toNotification(row: NotificationRow, userId: string): Notification {
    const { actor, post, removedEvent } = row;
    return {
      ...row,
      actor: actor && this.userMapper.toUserSummary(actor, userId),
      post: post && {
        ...post,
        thumbUrl:
          post.thumbhash &&
          this.mediaUrls.buildUrl(post.mediaId, 'thumbnail', userId),
      },
      removedEvent: removedEvent && {
        ...removedEvent,
        // JSON from PostgreSQL carries the session's UTC offset.
        startAt: new Date(removedEvent.startAt).toISOString(),
      },
      createdAt: row.createdAt.toISOString(),
    };
  }
}
