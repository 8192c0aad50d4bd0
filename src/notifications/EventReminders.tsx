import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '../api/client';
import { useNotificationPreferences } from '../api/notificationsApi';
import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';
import { syncReminders } from './reminders';

/** iOS keeps at most 64 scheduled notifications. The list starts with the earliest event. */
const MAX_REMINDER_COUNT = 60;

/** Under `events`, so that whatever invalidates the event lists updates the reminders too. */
export const remindedEventsKey = ['events', 'reminded'] as const;

/** Keeps the device's reminders in step with the events that the user has joined. */
export function EventReminders() {
  const { pushService } = usePlatform();
  const isMuted =
    useNotificationPreferences().data?.mutedTypes.includes('event_reminder');
  const { data: page } = useQuery({
    queryKey: remindedEventsKey,
    queryFn: ({ signal }) =>
      api.get('/events/joined', {
        query: { limit: MAX_REMINDER_COUNT },
        signal,
      }),
  });

  useEffect(() => {
    if (page && isMuted !== undefined) {
      syncReminders(pushService, isMuted ? [] : page.items).catch(logError);
    }
  }, [isMuted, page, pushService]);

  return null;
}
