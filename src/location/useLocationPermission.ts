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

  async function requestOrOpenSettings(): Promise<void> {
    // Android reveals a blocked permission only when it is requested.
    if (status === 'blocked' || (await requestLocation()) === 'blocked') {
      await permissions.openSettings();
    }
  }

  /** The action of a "Turn on location" button: the system prompt, or Settings once that is blocked. */
  function enableLocation(): void {
    requestOrOpenSettings().catch(showErrorToast);
  }

  return {
    status,
    isAllowed: allowsLocation(status),
    isDenied: status !== null && !allowsLocation(status),
    requestLocation,
    enableLocation,
  };
}
