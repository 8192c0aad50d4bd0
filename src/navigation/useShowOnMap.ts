import { useNavigation } from '@react-navigation/native';

import type { MapTarget } from './routes';

/** Returns a function that goes back to the Map tab and brings `target` into view. */
export function useShowOnMap(): (target: MapTarget) => void {
  const navigation = useNavigation();
  return target =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { target } },
      { pop: true },
    );
}
