import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { lightColors } from '../../styles/colors';
import { logError } from '../../utils/logError';
import type { PushMessage, PushService } from '../types/push';

const CHANNEL_ID = 'activity';
const TOKEN_STORAGE_KEY = 'push.installationToken';

interface NativePushService extends PushService {
  /** Receives notifee's foreground and background events. */
  handleEvent: (event: Event) => Promise<void>;
}

async function readOrCreateToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
  if (storedToken) {
    return storedToken;
  }
  const token = createUuid();
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

async function buildNotification(message: PushMessage): Promise<Notification> {
  // Creating a channel is idempotent, and a no-op on iOS.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Activity and reminders',
    importance: AndroidImportance.HIGH,
  });
  return {
    id: message.id,
    title: formatText(message.title),
    body: formatText(message.body),
    data: { url: message.url },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.action,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** notifee renders a title and a body as HTML on Android, and as plain text on iOS. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function createPushService(): NativePushService {
  const listeners = new Set<(url: string) => void>();
  // The press that launches the app can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();
  let pendingUrl: string | null = null;

  function deliverUrl(url: string) {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  function reportPress(notification: Notification | undefined) {
    const url = notification?.data?.url;
    if (typeof url !== 'string' || pressedIds.has(notification?.id)) {
      return;
    }
    pressedIds.add(notification?.id);
    deliverUrl(url);
  }

  async function reportLaunchPress() {
    const initialNotification = await notifee.getInitialNotification();
    if (pendingUrl !== null) {
      deliverUrl(pendingUrl);
    }
    reportPress(initialNotification?.notification);
  }

  return {
    registerToken: readOrCreateToken,
    dismissShown: () => notifee.cancelDisplayedNotifications(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: id => notifee.cancelTriggerNotification(id),

    handleEvent({ type, detail }) {
      if (type === EventType.PRESS) {
        reportPress(detail.notification);
      }
      return Promise.resolve();
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async show(message) {
      pressedIds.delete(message.id);
      await notifee.displayNotification(await buildNotification(message));
    },

    async schedule(message, showAt) {
      pressedIds.delete(message.id);
      await notifee.createTriggerNotification(
        await buildNotification(message),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: showAt.getTime(),
          // An inexact alarm fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    subscribeToPresses(onPress) {
      listeners.add(onPress);
      reportLaunchPress().catch(logError);
      return () => {
        listeners.delete(onPress);
      };
    },
  };
}
