import { createAccount } from './support/api';
import type { Device } from './support/Device';
import { createEvent, getTimeInHours, joinEvent } from './support/events';
import { expect, test } from './support/fixtures';

async function listShownMessages(device: Device) {
  const activities = await device.listActivities('notification');
  return activities.map(({ message }) => message);
}

test('a notification that arrived while offline is shown once and opens its target', async ({
  account,
  location,
  openDevice,
}) => {
  const organizer = await createAccount();
  const event = await createEvent(organizer, location, {
    startAt: getTimeInHours(5),
    endAt: null,
  });
  await joinEvent(account, event);
  const device = await openDevice({ account });
  const { page } = device;
  await expect
    .poll(() => device.listActivities('scheduledNotification'))
    .not.toHaveLength(0);
  const registration = page.waitForResponse(/undisplayed-notifications/);
  await device.launchApp();
  await registration;

  await device.setOffline(true);
  await organizer.api.post(`/events/${event.id}/cancel`);
  await device.setOffline(false);

  await expect
    .poll(() => listShownMessages(device))
    .toMatchObject([{ title: 'Event cancelled', url: event.link }]);
  await device.pressNotification(event.link);
  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});

test("the map's bell counts a new follower, and the inbox leads to their profile", async ({
  account,
  openDevice,
}) => {
  const follower = await createAccount({ displayName: 'Kite Fan' });
  const { page } = await openDevice({ account });
  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();

  await follower.api.put(`/users/${account.id}/follow`);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /started following you/ }).click();
  await expect(page.getByText('Kite Fan')).toBeVisible();

  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await backButton.click();
  await expect(
    page.getByRole('heading', { name: 'New', exact: true }),
  ).toBeVisible();
  await backButton.click();
  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});
