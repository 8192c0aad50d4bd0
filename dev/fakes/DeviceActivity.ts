import type { PushMessage } from '../../src/platform/types/push';

/** Something that the app handed to the operating system. */
export type DeviceActivity =
  | { type: 'share'; title: string; url: string }
  | { type: 'url'; url: string }
  | { type: 'directions'; name: string; lat: number; lng: number }
  | { type: 'notification'; message: PushMessage }
  | { type: 'scheduledNotification'; message: PushMessage; showAt: string }
  | { type: 'settings' };

export type ActivityListener = (activity: DeviceActivity) => void;
