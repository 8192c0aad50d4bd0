import { useEffect } from 'react';

import { useIsScreenActive } from '../navigation/useIsScreenActive';
import { usePlatform } from '../platform/PlatformContext';
import type { DeviceFix } from '../platform/types/location';
import {
  allowsLocation,
  recordPosition,
  useLocationStore,
} from './locationStore';

/**
 * Keeps the GPS receiver on while the calling screen is active, which makes the shared position
 * precise. `onFix` must be stable.
 */
export function usePreciseWatch(
  onFix: (fix: DeviceFix) => void = recordPosition,
): void {
  const { geolocation } = usePlatform();
  const isAllowed = useLocationStore(state => allowsLocation(state.permission));
  const isWatching = useIsScreenActive() && isAllowed;

  useEffect(
    () =>
      isWatching ? geolocation.watchPosition('precise', onFix) : undefined,
    [geolocation, isWatching, onFix],
  );
}
