import type { Page } from '@playwright/test';

import { createAccount, postPhoto } from '../support/api';
import {
  EMPTY_MAP_TITLE,
  getChip,
  getSheetHandle,
  typeSearch,
} from '../support/map';
import {
  captureScreen,
  EMPTY_LOCATION,
  expect,
  test,
} from '../support/screenshots';
import { signUp } from '../support/signIn';
import { offsetLocation } from '../support/testLocations';

const TONOPAH = { lat: 38.0672, lng: -117.2301 };

async function waitForPins(page: Page): Promise<void> {
  await expect(getSheetHandle(page)).toHaveAccessibleName(/\d+ posts?/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await captureScreen(page, `map/${name}`);
}

/** Holds the press until its card appears, however late the long-press timer fires. */
async function holdPin(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Close card' }).waitFor();
  await page.mouse.up();
}

test('the sheet', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await waitForPins(page);
  await captureScreen(page, 'map/start');
  await page.getByTestId('map').click({ position: { x: 4, y: 200 } });
  await captureScreen(page, 'map/collapsed');
  await getSheetHandle(page).click();
  await captureScreen(page, 'map/cards');
  await getSheetHandle(page).click();
  await captureScreen(page, 'map/list');
  await page
    .getByRole('tablist')
    .filter({ hasText: 'Posts' })
    .getByRole('tab', { name: 'Events' })
    .click();
  await captureScreen(page, 'map/list-events');
});

test('floating cards', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await waitForPins(page);
  await holdPin(page, /^Event pin/);
  await captureScreen(page, 'map/event-card');
  await page.getByRole('button', { name: 'Close card' }).click();
  await holdPin(page, /^Photo pin, Editor/);
  await captureText(page, 'Verified here', 'post-card');
});

test('filters and Global', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await getChip(page, 'Layers').click();
  await captureText(page, 'Show Layers', 'layer-filter');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Global' }).click();
  await captureText(page, 'Top posts', 'global');
  await page.getByRole('radio', { name: 'Local' }).click();
  await getChip(page, 'Picks').click();
  await captureScreen(page, 'map/picks');
});

test('a cluster’s list', async ({ openDevice }) => {
  const account = await createAccount();
  for (const photoName of ['clock.jpg', 'cups.jpg', 'night-sky.jpg']) {
    const caption =
      'A night at the old hotel, with more to tell than fits here';
    await postPhoto(account, TONOPAH, { photoName, caption });
  }
  const { page } = await openDevice({ account, position: TONOPAH });
  await page.getByRole('button', { name: '3 posts here' }).click();
  await captureText(page, '3 posts here', 'cluster');
});

test('empty views', async ({ account, location, openDevice }) => {
  const device = await openDevice({ account, position: EMPTY_LOCATION });
  const { page } = device;
  await captureText(page, EMPTY_MAP_TITLE, 'empty');
  await getChip(page, 'Following').click();
  await captureText(page, 'No pins match here', 'empty-filtered');
  await getChip(page, 'Following').click();
  await device.updateState({
    position: offsetLocation(location, { northM: -8000 }),
  });
  await captureText(page, 'outside your local area', 'beyond-local');
  await page.getByRole('button', { name: 'Go to my location' }).click();
  await captureText(page, 'Nothing on these streets yet', 'empty-nearby');
  await getChip(page, 'Picks').click();
  await captureText(page, 'Some match further out', 'empty-matches-elsewhere');
  await getChip(page, 'Picks').click();
  await typeSearch(page, 'Mongolia');
  await page.getByRole('button', { name: /^Mongolia, Country/ }).click();
  await captureText(page, 'this part of the world', 'empty-worldwide');
});

test('offline', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await waitForPins(page);
  await device.waitUntilStored('mediaUrl');
  await device.setOffline(true);
  await captureText(page, 'Showing saved pins', 'offline');
  await getChip(page, 'Following').click();
  await captureText(page, 'Filters need a connection', 'offline-filtered');
});

test('loading and failure', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.stallRequests('/map');
  await signUp(page);
  await page.getByRole('button', { name: 'Allow location' }).click();
  await captureText(page, 'Loading pins', 'loading');
  await device.failRequests('/map');
  await device.launchApp();
  await captureText(page, 'Couldn’t load pins', 'error');
});

test('without a location', async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    permissions: { location: 'blocked' },
  });
  await waitForPins(page);
  await captureScreen(page, 'map/denied');
  await typeSearch(page, 'Buena Vista Park');
  await page
    .getByRole('button', { name: /^Buena Vista Park,/ })
    .first()
    .click();
  await captureText(page, 'Showing Buena Vista Park', 'denied-place');

  const device = await openDevice({ account, hasGpsSignal: false });
  await captureText(device.page, 'Finding your location', 'no-fix');
});

test('large text', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, textScale: 2 });
  await waitForPins(page);
  await captureScreen(page, 'map/large-text');
  await holdPin(page, /^Photo pin, Editor/);
  await captureText(page, 'Verified here', 'large-text-card');
  await page.getByRole('button', { name: 'Close card' }).click();
  await getSheetHandle(page).click();
  await captureScreen(page, 'map/large-text-list');

  const device = await openDevice({
    account,
    textScale: 2,
    permissions: { location: 'blocked' },
  });
  await captureText(device.page, 'Location is off', 'large-text-denied');
});

test('search', async ({ openDevice }) => {
  const device = await openDevice({ account: await createAccount() });
  const { page } = device;
  const field = page.getByRole('searchbox');
  await typeSearch(page, '');
  await captureText(page, 'Where to?', 'search-prompt');
  await field.fill('fig');
  await captureText(page, '@figtree', 'search-results');
  await page
    .getByRole('button', { name: /^View / })
    .first()
    .click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await captureText(page, 'No posts here yet', 'place-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await field.fill('');
  await captureText(page, 'Places you follow', 'search-recent');
  await field.fill('qqqqzzzz');
  await captureText(page, 'No results', 'search-empty');
  await device.stallRequests('/');
  await field.fill('lisbon');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'map/search-loading');
  await device.failRequests('/');
  await field.fill('porto');
  await captureText(page, 'We couldn’t load this', 'search-error');
  await device.setOffline(true);
  await field.fill('faro');
  await captureText(page, 'Search needs a connection', 'search-offline');
});

test('a place', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await typeSearch(page, 'Buena Vista Park');
  const placeButton = page.getByRole('button', { name: /^View Buena/ }).first();
  await placeButton.waitFor();
  await device.stallRequests('/places');
  await placeButton.click();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'map/place-loading');
  await page.getByRole('button', { name: 'Back' }).click();
  await device.failRequests('/places');
  await placeButton.click();
  await captureText(page, 'We couldn’t load this', 'place-error');
  await device.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureText(page, 'Directions', 'place');
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'map/place-large-text');
});
