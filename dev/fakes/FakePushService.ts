import type { PushMessage, PushService } from '../../src/platform/types/push';
import type { ActivityListener } from './DeviceActivity';
import { Listeners } from './Listeners';

/** Records every call and displays nothing. */
export class FakePushService implements PushService {
  isAllowed = true;
  token = 'fake-installation-token';
  permissionRequestCount = 0;
  readonly shownMessages: PushMessage[] = [];
  readonly scheduledMessages = new Map<
    string,
    { message: PushMessage; showAt: Date }
  >();
  private readonly pressListeners = new Listeners<string>();

  constructor(private readonly onActivity?: ActivityListener) {}

  requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return Promise.resolve(this.isAllowed);
  }

  registerToken(): Promise<string> {
    return Promise.resolve(this.token);
  }

  show(message: PushMessage): Promise<void> {
    this.shownMessages.push(message);
    this.onActivity?.({ type: 'notification', message });
    return Promise.resolve();
  }

  dismissShown(): Promise<void> {
    this.shownMessages.length = 0;
    return Promise.resolve();
  }

  schedule(message: PushMessage, showAt: Date): Promise<void> {
    if (showAt.getTime() <= Date.now()) {
      return Promise.reject(
        new Error(
          `showAt is ${showAt.toISOString()}; it must be in the future`,
        ),
      );
    }
    this.scheduledMessages.set(message.id, { message, showAt });
    this.onActivity?.({
      type: 'scheduledNotification',
      message,
      showAt: showAt.toISOString(),
    });
    return Promise.resolve();
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve([...this.scheduledMessages.keys()]);
  }

  cancelScheduled(id: string): Promise<void> {
    this.scheduledMessages.delete(id);
    return Promise.resolve();
  }

  subscribeToPresses(onPress: (url: string) => void): () => void {
    return this.pressListeners.subscribe(onPress);
  }

  pressNotification(url: string): void {
    this.pressListeners.emit(url);
  }
}
