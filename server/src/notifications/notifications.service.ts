import { Injectable } from '@nestjs/common';

import { Clock, DAY_MS } from '../common/clock.js';
import { JobQueue } from '../jobs/job-queue.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { getUserRoom } from '../realtime/socket.js';
import {
  type NotificationContent,
  NotificationsRepository,
} from './notifications.repository.js';

const RETENTION_MS = 90 * DAY_MS;

/**
 * Creates notifications in the caller's transaction, and announces them after the commit.
 * It skips the actor, blocked pairs, muted types and recipients who may not see the target.
 */
@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly repository: NotificationsRepository,
    jobQueue: JobQueue,
  ) {
    jobQueue.defineSchedule('delete-old-notifications', '30 4 * * *', () =>
      repository.deleteNotificationsBefore(clock.getOffsetTime(-RETENTION_MS)),
    );
  }

  async notify({
    recipientIds,
    ...content
  }: NotificationContent & { recipientIds: readonly string[] }): Promise<void> {
    const notifiedIds = await this.repository.insertForUsers(
      recipientIds,
      content,
      this.clock.now(),
    );
    await this.announceInboxChange(notifiedIds);
  }

  /** Notifies the approved followers of the actor. */
  async notifyFollowers(
    content: NotificationContent & { actorId: string },
  ): Promise<void> {
    const notifiedIds = await this.repository.insertForFollowers(
      content.actorId,
      content,
      this.clock.now(),
    );
    await this.announceInboxChange(notifiedIds);
  }

  /** The event carries no content: each client fetches what it may see, so one emit serves all. */
  announceInboxChange(userIds: string[]): Promise<void> {
    return this.realtime.broadcast({
      rooms: userIds.map(getUserRoom),
      eventName: 'notifications:changed',
    });
  }
}
