import { useEffect } from 'react';

import { JOINED_EVENTS_PAGE_SIZE, useJoinedEvents } from '../api/eventsApi';
import { useNotificationPreferences } from '../api/notificationsApi';
import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';
import { syncReminders } from './reminders';

/** Keeps the device's reminders in step with the events that the user has joined. */
export function EventReminders() {
  const { pushService } = usePlatform();
  const isMuted =
    useNotificationPreferences().data?.mutedTypes.includes('event_reminder');
  const { data: events, dataUpdatedAt } = useJoinedEvents('current');

  // It also runs after a fetch that changes nothing: the permission may have been granted since.
  useEffect(() => {
    if (events && isMuted !== undefined) {
      const remindedEvents = isMuted
        ? []
        : events.slice(0, JOINED_EVENTS_PAGE_SIZE);
      syncReminders(pushService, remindedEvents).catch(logError);
    }
  }, [dataUpdatedAt, isMuted, events, pushService]);

  return null;
}
