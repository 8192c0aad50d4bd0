import { createAccount, postPhoto } from './support/api';
import { answerDialog, getButton, openTab } from './support/controls';
import { dropPin } from './support/create';
import type { Device } from './support/Device';
import { createEvent, joinEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { offsetLocation } from './support/testLocations';

async function shareInviteLink(device: Device): Promise<string> {
  const listUrls = async () =>
    (await device.listActivities('share')).map(({ url }) => url);
  const previousUrls = await listUrls();
  await getButton(device.page, 'Invite').click();
  await expect.poll(listUrls).toHaveLength(previousUrls.length + 1);
  return (await listUrls()).find(url => !previousUrls.includes(url)) ?? '';
}

test('acceptance 9: a banned attendee cannot join, and the chat is read-only', async ({
  account,
  location,
  openDevice,
}) => {
  const attendee = await createAccount();
  const event = await createEvent(account, location);
  await joinEvent(attendee, event);

  const { page: organizerPage } = await openDevice({
    account,
    link: event.link,
  });
  await getButton(organizerPage, 'Moderate').click();
  await getButton(organizerPage, `Actions for @${attendee.handle}`).click();
  await getButton(organizerPage, /^Ban from event/).click();
  await answerDialog(organizerPage, 'Ban');
  await expect(
    organizerPage.getByText(`@${attendee.handle} is banned`),
  ).toBeVisible();

  const device = await openDevice({ account: attendee, link: event.link });
  const { page } = device;
  await getButton(page, 'Join event').click();
  const refusal = page.getByText(
    'The organizer has banned you from this event.',
  );
  await expect(refusal).toBeVisible();
  await expect(getButton(page, 'Joined')).toBeHidden();

  await device.launchApp(event.link);
  await getButton(page, 'Chat').click();
  await expect(refusal).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
});

test('a private event opens only through its current invite link', async ({
  account,
  location,
  openDevice,
}) => {
  const event = await createEvent(account, location, { visibility: 'private' });
  const organizer = await openDevice({ account, link: event.link });

  const revokedLink = await shareInviteLink(organizer);
  await getButton(organizer.page, 'More options').click();
  await getButton(organizer.page, 'Reset invite link').click();
  await answerDialog(organizer.page, 'Reset invite link');
  await expect(
    organizer.page.getByText('The old link no longer works'),
  ).toBeVisible();

  const guest = await openDevice({
    account: await createAccount(),
    link: revokedLink,
  });
  await expect(guest.page.getByText('This isn’t available')).toBeVisible();

  await guest.openLink(await shareInviteLink(organizer));
  await getButton(guest.page, 'Join event').click();
  await expect(getButton(guest.page, '2 going')).toBeVisible();
});

test('an organizer creates an event, and a neighbour joins it and posts there', async ({
  account,
  location,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await page.getByRole('tab', { name: 'Events' }).click();
  await getButton(page, 'New event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Sketch club');
  await getButton(page, 'Where I am').click();
  await getButton(page, 'Use this spot').click();
  await page.getByRole('textbox', { name: 'Place name' }).fill('The bandstand');
  await getButton(page, 'Start now').click();
  await getButton(page, 'Create event').click();
  await expect(getButton(page, 'Post to this event')).toBeVisible();

  const neighbour = await openDevice({
    account: await createAccount(),
    position: offsetLocation(location, { northM: 800 }),
  });
  await neighbour.page.getByRole('tab', { name: 'Events' }).click();
  await getButton(neighbour.page, /^Sketch club, Happening now/).click();
  await getButton(neighbour.page, 'Join event').click();
  await expect(neighbour.page.getByText(/^Get within 500\sm/)).toBeVisible();
  await expect(getButton(neighbour.page, 'Go live')).toBeDisabled();

  await neighbour.updateState({ position: location });
  await getButton(neighbour.page, 'Post to this event').click();
  await getButton(neighbour.page, 'Take a photo').click();
  await expect(getButton(neighbour.page, 'Retake')).toBeEnabled();
  await dropPin(neighbour.page);
  await expect(getButton(neighbour.page, 'Sketch club')).toBeVisible();
  await getButton(neighbour.page, 'Back').click();
  await expect(getButton(neighbour.page, 'Directions')).toBeVisible();
  await expect(getButton(neighbour.page, /^Photo by/)).toBeVisible();
});

test('a July event in Berlin, created in Los Angeles, starts at 20:00 CEST', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await page.getByRole('tab', { name: 'Events' }).click();
  await getButton(page, 'New event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Along the Wall');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search places' }).fill('Berlin');
  await getButton(page, /^Berlin.*Germany/)
    .first()
    .click();
  await expect(page.getByText(/^Times are local to the venue/)).toBeVisible();
  await page.getByLabel('Start date').fill('2099-07-10');
  await page.getByLabel('Start time').fill('20:00');
  await getButton(page, 'Create event').click();

  await expect(
    page
      .getByText('Fri, Jul 10, 2099, 8:00 – 10:00 PM CEST')
      .filter({ visible: true }),
  ).toBeVisible();
  const { data } = await account.api.get<unknown>('/events/joined');
  expect(data).toMatchObject({
    items: [{ startAt: '2099-07-10T18:00:00.000Z' }],
  });
});

test('an organizer removes a post, then ends the event', async ({
  account,
  location,
  openDevice,
}) => {
  const attendee = await createAccount();
  const event = await createEvent(account, location);
  await joinEvent(attendee, event);
  await postPhoto(attendee, location, { eventId: event.id });
  const { page } = await openDevice({ account, link: event.link });
  await expect(getButton(page, /^Photo by/)).toBeVisible();

  await getButton(page, 'Moderate').click();
  await page.getByRole('tab', { name: 'Posts' }).click();
  await getButton(page, `Actions for @${attendee.handle}`).click();
  await getButton(page, /^Remove post from event/).click();
  await answerDialog(page, 'Remove');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'End event').click();
  await answerDialog(page, 'End event');
  await getButton(page, 'Back').click();

  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'No posts', exact: true }),
  ).toBeVisible();
});

test('an attendee who restarts the app offline still gets directions', async ({
  account,
  location,
  openDevice,
}) => {
  const event = await createEvent(await createAccount(), location);
  await joinEvent(account, event);
  const device = await openDevice({ account });
  // The map's cache also holds the event's id and title, but not this field.
  await device.waitUntilStored('attendeePreview');

  await device.setOffline(true);
  await device.launchApp();
  await openTab(device.page, 'Events');
  await getButton(device.page, /^Kite afternoon, Happening now/).click();
  await getButton(device.page, 'Directions').click();

  await expect
    .poll(() => device.listActivities('directions'))
    .toMatchObject([{ name: 'The east lawn' }]);
});
