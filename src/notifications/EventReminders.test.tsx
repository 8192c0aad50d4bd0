import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { buildPage, createId } from '../../test/builders';
import { buildEvent } from '../../test/eventBuilders';
import { mockApi } from '../../test/mockApi';
import { renderComponent } from '../../test/render';
import { useEventMutation } from '../api/eventsApi';
import { notificationKeys } from '../api/notificationsApi';
import { SessionContext } from '../auth/SessionContext';
import { Button } from '../components/common/Button';
import { EventReminders } from './EventReminders';
import { syncReminders } from './reminders';
import { useClearNotificationsAtSignOut } from './useClearNotificationsAtSignOut';
import { useEnableEventNotifications } from './useEnableEventNotifications';

const MINUTE_MS = 60_000;

function buildEventStartingIn(minutes: number) {
  const startAt = new Date(Date.now() + minutes * MINUTE_MS).toISOString();
  return {
    id: createId(),
    title: 'Kites',
    placeName: 'The Panhandle',
    startAt,
  };
}

function JoinButton() {
  return <Button label="Join" onPress={useEnableEventNotifications()} />;
}

function CancelButton() {
  const { mutate } = useEventMutation(async () =>
    buildEvent({ state: 'cancelled' }),
  );
  return <Button label="Cancel event" onPress={() => mutate()} />;
}

async function renderReminders(events: object[]) {
  mockApi('get', '/notifications/preferences', { mutedTypes: [] });
  mockApi('get', '/events/joined', buildPage(events));
  const result = await renderComponent(
    <>
      <EventReminders />
      <JoinButton />
      <CancelButton />
    </>,
  );
  const { scheduledMessages } = result.platform.pushService;
  await waitFor(() => expect(scheduledMessages.size).toBe(1));
  return { ...result, scheduledMessages };
}

test('schedules a reminder 30 minutes before a joined event', async () => {
  const event = buildEventStartingIn(90);
  const { scheduledMessages } = await renderReminders([
    buildEventStartingIn(10),
    event,
  ]);
  expect([...scheduledMessages.values()]).toMatchObject([
    {
      message: { title: 'Kites', url: `hereabouts://e/${event.id}` },
      showAt: new Date(Date.parse(event.startAt) - 30 * MINUTE_MS),
    },
  ]);
});

test('cancels the reminder of an event that the user has left', async () => {
  const { queryClient, scheduledMessages } = await renderReminders([
    buildEventStartingIn(90),
  ]);
  mockApi('get', '/events/joined', buildPage([]));
  await act(() => queryClient.invalidateQueries({ queryKey: ['events'] }));
  await waitFor(() => expect(scheduledMessages.size).toBe(0));
});

test('cancels the reminder of an event that its organizer has cancelled', async () => {
  const { scheduledMessages, user } = await renderReminders([
    buildEventStartingIn(90),
  ]);
  mockApi('get', '/events/joined', buildPage([]));
  await user.press(screen.getByRole('button', { name: 'Cancel event' }));
  await waitFor(() => expect(scheduledMessages.size).toBe(0));
});

test('cancels the reminders when they are switched off', async () => {
  const { queryClient, scheduledMessages } = await renderReminders([
    buildEventStartingIn(90),
  ]);
  queryClient.setQueryData(notificationKeys.preferences, {
    mutedTypes: ['event_reminder'],
  });
  await waitFor(() => expect(scheduledMessages.size).toBe(0));
});

test('asks for permission at the first join only', async () => {
  const { platform, queryClient, user } = await renderReminders([
    buildEventStartingIn(90),
  ]);
  await user.press(screen.getByRole('button', { name: 'Join' }));
  await user.press(screen.getByRole('button', { name: 'Join' }));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(platform.pushService.permissionRequestCount).toBe(1);
});

test('schedules again after the permission prompt, before which the system may refuse', async () => {
  const { scheduledMessages, user } = await renderReminders([
    buildEventStartingIn(90),
  ]);
  scheduledMessages.clear();
  await user.press(screen.getByRole('button', { name: 'Join' }));
  await waitFor(() => expect(scheduledMessages.size).toBe(1));
});

test('clears the reminders at sign-out', async () => {
  function SignedOutApp() {
    useClearNotificationsAtSignOut();
    return null;
  }
  const platform = createFakePlatform();
  await syncReminders(platform.pushService, [buildEventStartingIn(90)]);
  await renderComponent(
    <SessionContext value={{ state: { status: 'signedOut' } }}>
      <SignedOutApp />
    </SessionContext>,
    { platform },
  );
  await waitFor(() =>
    expect(platform.pushService.scheduledMessages.size).toBe(0),
  );
});
