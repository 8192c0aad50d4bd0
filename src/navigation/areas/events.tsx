import { EditEventScreen } from '../../screens/events/EditEventScreen';
import { EventAttendeesScreen } from '../../screens/events/EventAttendeesScreen';
import { EventModerationScreen } from '../../screens/events/EventModerationScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import type { TabArea } from '../Area';
import { Stack } from '../Stack';

export const eventsArea: TabArea = {
  TabScreen: EventsScreen,
  screens: (
    <>
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="EditEvent" component={EditEventScreen} />
      <Stack.Screen name="EventAttendees" component={EventAttendeesScreen} />
      <Stack.Screen name="EventModeration" component={EventModerationScreen} />
    </>
  ),
};
