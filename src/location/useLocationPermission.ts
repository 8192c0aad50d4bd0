import { showErrorToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';
import type { PermissionStatus } from '../platform/types/permissions';
import {
  allowsLocation,
  setLocationPermission,
  useLocationStore,
} from './locationStore';

export function useLocationPermission() {
  const { permissions } = usePlatform();
  const status = useLocationStore(state => state.permission);

  /** Shows the system prompt. */
  async function requestLocation(): Promise<PermissionStatus> {
    const nextStatus = await permissions.requestPermission('location');
    setLocationPermission(nextStatus);
    return nextStatus;
  }

  /** The action of a "Turn on location" button: the system prompt, or Settings once that is blocked. */
  async function enableLocation(): Promise<void> {
    try {
      // Android reveals a blocked permission only when it is requested.
      if (status === 'blocked' || (await requestLocation()) === 'blocked') {
        await permissions.openSettings();
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    status,
    isAllowed: allowsLocation(status),
    isDenied: status !== null && !allowsLocation(status),
    requestLocation,
    enableLocation,
  };
}
