import type { Page } from '@playwright/test';

import { createAccount, postPhoto, signInAsTestLogin } from '../support/api';
import { openTab } from '../support/controls';
import { createEvent, getTimeInHours, joinEvent } from '../support/events';
import {
  captureScreen,
  EMPTY_LOCATION,
  expect,
  test,
} from '../support/screenshots';

const DISTANT_VENUE = { lat: 48.8584, lng: 2.2945 };

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function openEvent(page: Page, list: string, title: string) {
  await page.getByRole('radio', { name: list }).click();
  await pressButton(page, new RegExp(`^${title}, `));
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
}

test('event lists and states', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openTab(page, 'Events');
  await expect(
    page.getByRole('heading', { name: 'Happening now' }),
  ).toBeVisible();
  await captureScreen(page, 'events/list-nearby');
  for (const [list, title, name] of [
    ['Nearby', 'Dawn chorus walk', 'upcoming'],
    ['Joined', 'Birthday picnic', 'private'],
    ['Joined', 'Evening walk along the Wall', 'other-zone'],
    ['Past', 'Stargazing on Twin Peaks', 'ended'],
    ['Past', 'Mount Sutro trail clean-up', 'cancelled'],
  ] as const) {
    await openEvent(page, list, title);
    await captureScreen(page, `events/detail-${name}`);
    await pressButton(page, 'Back');
  }
  await captureScreen(page, 'events/list-past');
  await page.getByRole('radio', { name: 'Joined' }).click();
  await captureScreen(page, 'events/list-joined');
});

test('ongoing event', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await openTab(page, 'Events');
  await openEvent(page, 'Nearby', 'Kites over the Panhandle');
  await captureScreen(page, 'events/detail-ongoing');
  await device.updateState({ position: { lat: 37.7665, lng: -122.4466 } });
  await captureScreen(page, 'events/detail-too-far');
  await openTab(page, 'Rules');
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'events/detail-rules');
  await pressButton(page, /going$/);
  await captureScreen(page, 'events/attendees');
});

test('event moderation', async ({ openDevice }) => {
  const { page } = await openDevice({
    account: await signInAsTestLogin('highflyer'),
  });
  await openTab(page, 'Events');
  await openEvent(page, 'Nearby', 'Kites over the Panhandle');
  await pressButton(page, 'Moderate');
  await captureScreen(page, 'events/moderation-people');
  await pressButton(page, 'Actions for @figtree');
  await captureScreen(page, 'events/moderation-menu');
  await pressButton(page, 'Close');
  for (const tab of ['Posts', 'Banned', 'Settings']) {
    await openTab(page, tab);
    await captureScreen(page, `events/moderation-${tab.toLowerCase()}`);
  }
});

test('event editor', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openTab(page, 'Events');
  await pressButton(page, 'New event');
  await captureScreen(page, 'events/form-empty');

  await pressButton(page, 'Where I am');
  await captureScreen(page, 'events/form-pin');
  await pressButton(page, 'Use this spot');
  await page.getByLabel('End time', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/form-filled');
  await page.getByLabel('End date').fill('2020-01-01');
  await pressButton(page, 'Create event');
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/form-errors');
});

test('long text, a ban and a redacted post', async ({ openDevice }) => {
  const organizer = await createAccount({
    handle: `the_longest_${Date.now() % 1e8}`,
  });
  const attendee = await createAccount();
  const event = await createEvent(organizer, DISTANT_VENUE, {
    title:
      'The twenty-third annual midsummer lantern procession and neighbourhood supper',
    placeName:
      'The lawn between the bandstand and the old boathouse, by the north gate',
    description: 'Bring a lantern, a plate and something to share. '.repeat(8),
    endAt: getTimeInHours(50),
  });
  await joinEvent(attendee, event);
  await postPhoto(attendee, DISTANT_VENUE, {
    eventId: event.id,
    visibility: 'followers',
  });
  await organizer.api.put(`/events/${event.id}/bans/${attendee.id}`);

  const banned = await openDevice({ account: attendee, link: event.link });
  await expect(
    banned.page.getByRole('button', { name: 'Join event' }),
  ).toBeVisible();
  await captureScreen(banned.page, 'events/detail-banned');

  const { page } = await openDevice({
    account: organizer,
    link: event.link,
    textScale: 2,
  });
  await page
    .getByRole('button', { name: 'Directions' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/detail-large-text');
  await pressButton(page, 'Moderate');
  await openTab(page, 'Posts');
  await captureScreen(page, 'events/moderation-large-text');
});

test('event loading, error and empty states', async ({ openDevice }) => {
  const device = await openDevice({
    account: await createAccount(),
    position: EMPTY_LOCATION,
  });
  const { page } = device;
  await openTab(page, 'Events');
  await expect(page.getByText('Nothing planned nearby')).toBeVisible();
  await captureScreen(page, 'events/list-empty');
  await page.getByRole('radio', { name: 'Joined' }).click();
  await captureScreen(page, 'events/list-empty-joined');
  await device.stallRequests('/events/joined');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'events/list-loading');
  await device.restoreRequests();
  await device.failRequests('/events/joined');
  await device.launchApp();
  await openTab(page, 'Events');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'events/list-error');
  await device.openLink('hereabouts://e/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This isn’t available')).toBeVisible();
  await captureScreen(page, 'events/detail-unavailable');
  await pressButton(page, 'Back');
  await device.stallRequests('/events/00000000-0000-4000-8000-000000000001');
  await device.openLink('hereabouts://e/00000000-0000-4000-8000-000000000001');
  await captureScreen(page, 'events/detail-loading');
});

test('events after a restart offline', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await device.waitUntilStored('attendeePreview');
  await device.setOffline(true);
  await device.launchApp();
  await openTab(page, 'Events');
  await captureScreen(page, 'events/list-offline');
  await openEvent(page, 'Joined', 'Seedling and cutting swap');
  await captureScreen(page, 'events/detail-offline');
});

test('event list and editor in large text', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, textScale: 2 });
  await openTab(page, 'Events');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'events/list-large-text');
  await pressButton(page, 'New event');
  await page.getByLabel('Start time', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/form-large-text');
});

test('events without location', async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    permissions: { location: 'blocked' },
  });
  await openTab(page, 'Events');
  await captureScreen(page, 'events/list-denied');
});

test('pages of shared links', async ({ account, page }) => {
  const getFirstId = async (path: string) =>
    (await account.api.get<{ items: { id: string }[] }>(path)).data.items[0]
      ?.id ?? '';
  const eventId = await getFirstId('/events/joined');
  const paths = {
    event: `e/${eventId}`,
    post: `p/${await getFirstId(`/events/${eventId}/posts`)}`,
    layer: `l/${await getFirstId('/layers?list=all')}`,
    profile: `u/${account.handle}`,
    unavailable: 'u/nobody_here',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${String(process.env.E2E_API_URL)}/${path}`);
    await captureScreen(page, `links/${name}`);
  }
});
