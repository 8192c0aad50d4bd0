import { MapScreen } from '../../screens/map/MapScreen';
import { PlaceScreen } from '../../screens/place/PlaceScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import type { TabArea } from '../Area';
import { Stack } from '../Stack';

export const mapArea: TabArea = {
  TabScreen: MapScreen,
  screens: (
    <>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Place" component={PlaceScreen} />
    </>
  ),
};
