import { createAccount } from '../support/api';
import { captureScreen, expect, test } from '../support/screenshots';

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
