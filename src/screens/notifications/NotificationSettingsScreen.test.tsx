import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { notifications } from '../../i18n/en/notifications';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { TOPIC_SECTIONS } from './notificationTopics';

const ROUTE = '/notifications/preferences';

const findSwitch = (name: RegExp) => screen.findByRole('switch', { name });

function openSettings(mutedTypes: string[] = []) {
  mockApi('get', ROUTE, { mutedTypes });
  return renderScreen(NotificationSettingsScreen, {
    name: 'NotificationSettings',
  });
}

test('has a switch for every type of notification', () => {
  const types = TOPIC_SECTIONS.flatMap(({ topics }) =>
    topics.flatMap(topic => topic.types),
  );
  const describedTypes = Object.keys(notifications.types).filter(
    key => key !== 'live_ended' && key !== 'event_removed',
  );
  expect(types.sort()).toEqual(describedTypes.sort());
});

test('shows a muted topic as off', async () => {
  await openSettings(['follow']);
  expect(await findSwitch(/New followers/)).not.toBeChecked();
});

test('mutes every type of a topic', async () => {
  const updates = mockApi('patch', ROUTE, { mutedTypes: [] });
  const { user } = await openSettings();
  await user.press(await findSwitch(/^Changes/));
  await waitFor(() =>
    expect(updates).toMatchObject([
      {
        body: { types: ['event_changed', 'event_cancelled'], isEnabled: false },
      },
    ]),
  );
});

test('turns a switch back when saving fails', async () => {
  mockApiError('patch', ROUTE, 'network');
  const { user } = await openSettings();
  await user.press(await findSwitch(/Reminders/));
  await screen.findByText(/We can’t reach Hereabouts/);
  expect(
    await screen.findByRole('switch', { name: /Reminders/, checked: true }),
  ).toBeOnTheScreen();
});

test('leads to the system settings when alerts are refused', async () => {
  const { user, platform } = await openSettings();
  platform.pushService.isAllowed = false;
  await user.press(await screen.findByRole('button', { name: /Allow alerts/ }));
  await user.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );
  expect(platform.permissions.openSettingsCount).toBe(1);
});
