import {
  fetchUndisplayedNotifications,
  markNotificationsDisplayed,
  registerInstallation,
  type Notification,
} from '../api/notificationsApi';
import type { DeviceClock } from '../components/event/eventTime';
import { i18n } from '../i18n';
import { buildAppLink } from '../navigation/deepLinks';
import type { PushMessage, PushService } from '../platform/types/push';
import { createTaskQueue } from '../utils/createTaskQueue';
import { describeNotification } from './describeNotification';

/** A larger backlog is shown as one summary. */
const MAX_SEPARATE_MESSAGE_COUNT = 5;
const INBOX_PATH = 'notifications';

function toPushMessage(
  notification: Notification,
  clock: DeviceClock,
): PushMessage {
  const { title, body, path } = describeNotification(notification, clock);
  return {
    id: notification.id,
    title,
    body,
    url: buildAppLink(path ?? INBOX_PATH),
  };
}

function buildSummary(count: number): PushMessage {
  return {
    id: 'summary',
    title: i18n.t('notifications.summary.title'),
    body: i18n.t('notifications.summary.body', { count }),
    url: buildAppLink(INBOX_PATH),
  };
}

/** Shows each notification once on this installation. The server remembers what it has shown. */
export class NotificationDisplay {
  private readonly enqueue = createTaskQueue();
  /** Shown, but not yet confirmed to the server. */
  private unconfirmedIds: string[] = [];
  private isRegistered = false;

  constructor(
    private readonly pushService: PushService,
    private readonly clock: DeviceClock,
  ) {}

  /** Resolves to the notifications that were new to this installation. */
  showNewNotifications(): Promise<Notification[]> {
    return this.enqueue(async () => {
      await this.registerOnce();
      await this.confirmDisplayed();
      const notifications = await fetchUndisplayedNotifications();
      const messages =
        notifications.length > MAX_SEPARATE_MESSAGE_COUNT
          ? [buildSummary(notifications.length)]
          : notifications.map(item => toPushMessage(item, this.clock));
      for (const message of messages) {
        await this.pushService.show(message);
      }
      this.unconfirmedIds = notifications.map(({ id }) => id);
      await this.confirmDisplayed();
      return notifications;
    });
  }

  private async registerOnce(): Promise<void> {
    if (!this.isRegistered) {
      await registerInstallation(await this.pushService.registerToken());
      this.isRegistered = true;
    }
  }

  private async confirmDisplayed(): Promise<void> {
    if (this.unconfirmedIds.length > 0) {
      await markNotificationsDisplayed(this.unconfirmedIds);
      this.unconfirmedIds = [];
    }
  }
}
