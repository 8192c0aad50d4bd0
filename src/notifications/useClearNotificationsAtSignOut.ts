import { useEffect } from 'react';

import { useSession } from '../auth/SessionContext';
import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';
import { syncReminders } from './reminders';

/** Call it above the signed-in screens: they also unmount when the app closes, and reminders must stay then. */
export function useClearNotificationsAtSignOut(): void {
  const { pushService } = usePlatform();
  const isSignedOut = useSession().state.status === 'signedOut';
  useEffect(() => {
    if (isSignedOut) {
      pushService.dismissShown().catch(logError);
      syncReminders(pushService, []).catch(logError);
    }
  }, [isSignedOut, pushService]);
}
