import { createAccount } from '../support/api';
import { createEvent, getTimeInHours, joinEvent } from '../support/events';
import {
  captureScreen,
  expect,
  REMOTE_LOCATION,
  test,
} from '../support/screenshots';

const link = 'hereabouts://notifications';

test('inbox and settings', async ({ account, openDevice }) => {
  const device = await openDevice({ account, link });
  const { page } = device;
  await expect(
    page.getByRole('button', { name: /follow/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'notifications/inbox');

  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'notifications/large-text');

  await device.updateState({ textScale: 1 });
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: /Reminders/ })).toBeVisible();
  await captureScreen(page, 'notifications/settings');
});

test('empty, loading and failure', async ({ openDevice }) => {
  const device = await openDevice({ account: await createAccount(), link });
  const { page } = device;
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await captureScreen(page, 'notifications/empty');

  await device.stallRequests('/notifications');
  await device.launchApp(link);
  await expect(
    page.getByRole('heading', { name: 'Notifications' }),
  ).toBeVisible();
  await captureScreen(page, 'notifications/loading');

  await device.restoreRequests();
  await device.failRequests('/notifications');
  await device.launchApp(link);
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'notifications/error');
});

test('a removed event, offline', async ({ openDevice }) => {
  const attendee = await createAccount();
  const editor = await createAccount({ isEditor: true });
  const event = await createEvent(await createAccount(), REMOTE_LOCATION, {
    startAt: getTimeInHours(26),
    endAt: null,
  });
  await joinEvent(attendee, event);
  const target = { targetType: 'event', targetId: event.id };
  await attendee.api.post('/reports', { ...target, reason: 'unsafe' });
  await editor.api.post('/moderation/removals', target);

  const device = await openDevice({ account: attendee, link });
  await expect(device.page.getByText(/no longer on Hereabouts/)).toBeVisible();
  await device.setOffline(true);
  await captureScreen(device.page, 'notifications/event-removed-offline');
});
