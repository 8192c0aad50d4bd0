import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { MapTarget, TabParamList } from '../../../navigation/routes';

/** Calls `onTarget` once for each "Show on map", as soon as the map `isReady`. */
export function useMapTarget(
  isReady: boolean,
  onTarget: (target: MapTarget) => void,
): void {
  const target = useRoute<RouteProp<TabParamList, 'Map'>>().params?.target;
  const handleTarget = useEffectEvent(onTarget);
  useEffect(() => {
    if (isReady && target) {
      handleTarget(target);
    }
  }, [isReady, target]);
}
