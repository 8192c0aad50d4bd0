import { EventReminders } from '../../notifications/EventReminders';
import { NotificationDelivery } from '../../notifications/NotificationDelivery';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const notificationsArea: Area = {
  screens: (
    <>
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
    </>
  ),
  services: (
    <>
      <NotificationDelivery />
      <EventReminders />
    </>
  ),
};
