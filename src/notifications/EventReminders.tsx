import { useEffect } from 'react';

import { useRemindedEvents } from '../api/eventsApi';
import { useNotificationPreferences } from '../api/notificationsApi';
import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';
import { syncReminders } from './reminders';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

/** Keeps the device's reminders in step with the events that the user has joined. */
export function EventReminders() {
  const { pushService } = usePlatform();
  const isMuted =
    useNotificationPreferences().data?.mutedTypes.includes('event_reminder');
  const { data: events } = useRemindedEvents(MAX_REMINDER_COUNT);

  useEffect(() => {
    if (events && isMuted !== undefined) {
      syncReminders(pushService, isMuted ? [] : events).catch(logError);
    }
  }, [isMuted, events, pushService]);

  return null;
}
