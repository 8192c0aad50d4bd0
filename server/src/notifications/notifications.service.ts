import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import {
  type NotificationContent,
  NotificationsRepository,
} from './notifications.repository.js';

/**
 * Creates notifications in the caller's transaction. It skips the actor, blocked pairs,
 * muted types and recipients who may not see the target.
 */
@Injectable()
export class NotificationsService {
  constructor(
    private readonly repository: NotificationsRepository,
    private readonly clock: Clock,
  ) {}

  async notify({
    recipientIds,
    ...content
  }: NotificationContent & { recipientIds: readonly string[] }): Promise<void> {
    await this.repository.insertForUsers(
      recipientIds,
      content,
      this.clock.now(),
    );
  }

  /** Notifies the approved followers of the actor. */
  async notifyFollowers(
    content: NotificationContent & { actorId: string },
  ): Promise<void> {
    await this.repository.insertForFollowers(
      content.actorId,
      content,
      this.clock.now(),
    );
  }
}
