import { LiveBroadcastScreen } from '../../screens/live/LiveBroadcastScreen';
import { LiveViewerScreen } from '../../screens/live/LiveViewerScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const liveArea: Area = {
  screens: (
    <>
      <Stack.Screen name="LiveBroadcast" component={LiveBroadcastScreen} />
      <Stack.Screen name="LiveViewer" component={LiveViewerScreen} />
    </>
  ),
};
