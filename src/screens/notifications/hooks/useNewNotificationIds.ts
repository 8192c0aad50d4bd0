import { useEffect, useState } from 'react';

import { useMarkRead, type Notification } from '../../../api/notificationsApi';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';

/** Marks the inbox as read while it is in view. What was unread stays new until the screen closes. */
export function useNewNotificationIds(
  notifications: Notification[] = [],
): ReadonlySet<string> {
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate: markRead } = useMarkRead();
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const unreadIds = notifications
    .filter(notification => !notification.isRead)
    .map(notification => notification.id);
  const newestUnreadId = unreadIds[0];

  if (unreadIds.some(id => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadIds]));
  }

  useEffect(() => {
    if (isActive && isOnline && newestUnreadId !== undefined) {
      markRead(newestUnreadId);
    }
  }, [isActive, isOnline, markRead, newestUnreadId]);

  return newIds;
}
