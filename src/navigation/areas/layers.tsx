import { EditLayerScreen } from '../../screens/layers/EditLayerScreen';
import { LayerModerationScreen } from '../../screens/layers/LayerModerationScreen';
import { LayerScreen } from '../../screens/layers/LayerScreen';
import { LayersScreen } from '../../screens/layers/LayersScreen';
import type { TabArea } from '../Area';
import { Stack } from '../Stack';

export const layersArea: TabArea = {
  TabScreen: LayersScreen,
  screens: (
    <>
      <Stack.Screen name="Layer" component={LayerScreen} />
      <Stack.Screen name="EditLayer" component={EditLayerScreen} />
      <Stack.Screen name="LayerModeration" component={LayerModerationScreen} />
    </>
  ),
};
