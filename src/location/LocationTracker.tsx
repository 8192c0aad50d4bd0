import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsForeground } from '../hooks/useIsForeground';
import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';
import {
  allowsLocation,
  recordPosition,
  setLocationPermission,
  useLocationStore,
} from './locationStore';

/** Keeps the shared permission and position current while the app is in the foreground. */
export function LocationTracker() {
  const { geolocation, permissions } = usePlatform();
  const isForeground = useIsForeground();
  const isAllowed = useLocationStore(state => allowsLocation(state.permission));

  useEffect(() => {
    function checkPermission() {
      permissions
        .checkPermission('location')
        .then(setLocationPermission, (error: unknown) => {
          logError(error);
          setLocationPermission('requestable');
        });
    }
    checkPermission();
    // The user can change the permission in Settings at any time.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        checkPermission();
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  useEffect(() => {
    if (!isAllowed || !isForeground) {
      return undefined;
    }
    return geolocation.watchPosition('lowPower', recordPosition);
  }, [geolocation, isAllowed, isForeground]);

  return null;
}
