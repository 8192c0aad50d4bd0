import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '../api/ApiError';
import {
  notificationKeys,
  type Notification,
  type NotificationType,
} from '../api/notificationsApi';
import { invalidatePostLists } from '../api/postsApi';
import { useIsForeground } from '../hooks/useIsForeground';
import { usePlatform } from '../platform/PlatformContext';
import {
  useIsRealtimeConnected,
  useRealtimeEvent,
} from '../realtime/useRealtime';
import { logError } from '../utils/logError';
import { NotificationDisplay } from './NotificationDisplay';

/** These change what the user may see, in any list. */
const VISIBILITY_TYPES: NotificationType[] = [
  'follow_accepted',
  'content_removed',
];

/** The first element of the query keys that a notification makes out of date. */
function getAffectedResource({ type, layer }: Notification): string {
  if (layer) {
    return 'layers';
  }
  if (type.startsWith('event_') || type.startsWith('attendee_')) {
    return 'events';
  }
  return type.startsWith('follow') ? 'users' : 'posts';
}

function invalidateAffectedQueries(
  queryClient: QueryClient,
  notifications: Notification[],
): void {
  for (const resource of new Set(notifications.map(getAffectedResource))) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
  if (notifications.some(({ type }) => VISIBILITY_TYPES.includes(type))) {
    invalidatePostLists(queryClient);
  }
}

/** Displays new notifications: as they arrive, and after the socket or the app was away. */
export function NotificationDelivery() {
  const { deviceInfo, pushService } = usePlatform();
  const queryClient = useQueryClient();
  const isConnected = useIsRealtimeConnected();
  const isForeground = useIsForeground();
  const [display] = useState(
    () => new NotificationDisplay(pushService, deviceInfo),
  );

  async function syncNotifications() {
    void queryClient.invalidateQueries({ queryKey: notificationKeys.inbox });
    try {
      const notifications = await display.showNewNotifications();
      invalidateAffectedQueries(queryClient, notifications);
    } catch (error) {
      // A failed request is repeated by the next sync.
      if (!(error instanceof ApiError)) {
        logError(error);
      }
    }
  }

  const onResume = useEffectEvent(syncNotifications);
  useRealtimeEvent('notifications:changed', () => void syncNotifications());
  useEffect(() => {
    if (isConnected) {
      void onResume();
    }
  }, [isConnected, isForeground]);

  return null;
}
