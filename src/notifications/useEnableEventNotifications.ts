import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';

import { eventKeys } from '../api/eventsApi';
import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';

const PERMISSION_REQUESTED_KEY = 'notifications.wasPermissionRequested';

/**
 * Returns the function to call after the user joins or creates an event. It asks for the
 * notification permission the first time on this device, and schedules the event's reminder.
 */
export function useEnableEventNotifications(): () => void {
  const { pushService } = usePlatform();
  const queryClient = useQueryClient();

  async function enableNotifications() {
    if ((await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null) {
      await pushService.requestPermission();
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    }
    await queryClient.invalidateQueries({
      queryKey: eventKeys.joined('current'),
    });
  }

  return () => void enableNotifications().catch(logError);
}
