import { eventsArea } from './areas/events';
import { layersArea } from './areas/layers';
import { mapArea } from './areas/map';
import { profileArea } from './areas/profile';
import { Tab } from './TabNavigator';
import { useOpenPendingLink } from './useOpenPendingLink';

export function TabsScreen() {
  useOpenPendingLink();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Map" component={mapArea.TabScreen} />
      <Tab.Screen name="Layers" component={layersArea.TabScreen} />
      <Tab.Screen name="Events" component={eventsArea.TabScreen} />
      <Tab.Screen name="Profile" component={profileArea.TabScreen} />
    </Tab.Navigator>
  );
}
