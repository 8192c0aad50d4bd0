import { usePlatform } from '../platform/PlatformContext';
import { formatDistance } from '../utils/formatDistance';
import { getDistanceM } from '../utils/geo';
import type { Coordinate } from '../utils/geoTypes';
import { useLocationStore } from './locationStore';

/** For event handlers. It is for display and search only: a post needs a fresh, verified fix. */
export function getCurrentPosition(): Coordinate | null {
  return useLocationStore.getState().position;
}

/** Changes every 10 m, so call it in a leaf component. */
export function useCurrentPosition(): Coordinate | null {
  return useLocationStore(state => state.position);
}

/** Changes every 500 m, which suits screens and query keys. */
export function useCoarsePosition(): Coordinate | null {
  return useLocationStore(state => state.coarsePosition);
}

/** "420 m" from the user, or null without a position. Renders again only when the text changes. */
export function useDistanceText(
  target: Coordinate | null | undefined,
): string | null {
  const { usesMetricSystem } = usePlatform().deviceInfo;
  return useLocationStore(({ position }) =>
    position && target
      ? formatDistance(getDistanceM(position, target), usesMetricSystem)
      : null,
  );
}
