import type { Page } from '@playwright/test';

import { createAccount, postPhoto, signInAsTestLogin } from '../support/api';
import { openTab } from '../support/controls';
import { createLayer, submitPost, tapMap } from '../support/layers';
import {
  captureScreen,
  EMPTY_LOCATION,
  expect,
  test,
} from '../support/screenshots';

const DISTANT_POSITION = { lat: -41.29, lng: 174.78 };

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const pressRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();
const waitForHeading = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name })).toBeVisible();

test('Layer lists', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openTab(page, 'Layers');
  await expect(
    page.getByRole('button', { name: 'Follow Golden hour' }),
  ).toBeVisible();
  await captureScreen(page, 'layers/list-nearby');
  await pressRadio(page, 'Mine');
  await captureScreen(page, 'layers/list-mine');
  await pressButton(page, 'Theme');
  await captureScreen(page, 'layers/list-themes');
  await pressRadio(page, 'Music');
  await waitForHeading(page, 'Nothing under Music');
  await captureScreen(page, 'layers/list-theme-empty');
  await pressButton(page, 'Search Layers');
  await waitForHeading(page, 'Most followed');
  await captureScreen(page, 'layers/search');
});

test('Layer list states', async ({ openDevice }) => {
  const device = await openDevice({
    account: await createAccount(),
    position: EMPTY_LOCATION,
  });
  const { page } = device;
  await openTab(page, 'Layers');
  await waitForHeading(page, 'No Layers around here yet');
  await captureScreen(page, 'layers/list-empty');
  await device.stallRequests('/layers');
  await pressRadio(page, 'Followed');
  await captureScreen(page, 'layers/list-loading');
  await device.failRequests('/layers');
  await pressRadio(page, 'Mine');
  await waitForHeading(page, 'We couldn’t load this');
  await captureScreen(page, 'layers/list-error');
  await device.restoreRequests();
  await device.setPermissions({ location: 'blocked' });
  await device.launchApp();
  await openTab(page, 'Layers');
  await expect(
    page.getByRole('button', { name: 'Follow Golden hour' }),
  ).toBeVisible();
  await captureScreen(page, 'layers/list-location-denied');
  await device.setOffline(true);
  await pressRadio(page, 'Mine');
  await captureScreen(page, 'layers/list-offline');
});

test('Layer details and picker', async ({ openDevice }) => {
  const { page } = await openDevice({
    account: await signInAsTestLogin('fogline'),
  });
  await openTab(page, 'Layers');
  await pressButton(page, /^Buena Vista Park, /);
  await waitForHeading(page, 'Rules');
  await captureScreen(page, 'layers/detail-regional');
  await pressButton(page, 'Map view');
  await captureScreen(page, 'layers/detail-map');
  await pressButton(page, 'Back');
  await pressButton(page, /^Golden hour, /);
  await captureScreen(page, 'layers/detail-thematic');
  await pressButton(page, /^Curated by/);
  await captureScreen(page, 'layers/detail-moderators');
  await pressButton(page, 'Close');
  await pressButton(page, /Worth every step/);
  await pressButton(page, 'Add to Layer');
  await captureScreen(page, 'layers/picker');
  await pressRadio(page, 'Buena Vista Park');
  await pressButton(page, 'Add post');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'layers/picker-outside');
});

test('Layer form and boundary editor', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openTab(page, 'Layers');
  await pressButton(page, 'New Layer');
  await captureScreen(page, 'layers/form-empty');
  await pressRadio(page, 'Regional');
  await pressButton(page, 'Create Layer');
  await captureScreen(page, 'layers/form-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('Upper Haight');
  await pressRadio(page, 'History');
  await pressButton(page, 'Draw on map');
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'layers/boundary-empty');
  await tapMap(page, [-100, -80], [90, -110], [110, 70], [-70, 110], [0, -150]);
  await captureScreen(page, 'layers/boundary-crossing');
  await pressButton(page, 'Undo');
  await captureScreen(page, 'layers/boundary-drawn');
  await pressButton(page, 'Use this boundary');
  await captureScreen(page, 'layers/form-regional');
  await pressButton(page, 'Find a place');
  await page.getByRole('searchbox').fill('Italy');
  await page
    .getByRole('button', { name: /^Italy/ })
    .first()
    .click();
  await expect(
    page.getByRole('status', { name: /^Too detailed/ }),
  ).toBeVisible();
  await captureScreen(page, 'layers/boundary-region');
});

test('Layer moderation', async ({ openDevice }) => {
  const { page } = await openDevice({
    account: await signInAsTestLogin('wallflower'),
  });
  await openTab(page, 'Layers');
  await pressRadio(page, 'Mine');
  await pressButton(page, /^Walls of the Haight, /);
  await captureScreen(page, 'layers/detail-owner');
  await pressButton(page, /^Moderate, /);
  await expect(page.getByRole('button', { name: 'Select' })).toBeVisible();
  await captureScreen(page, 'layers/queue');
  await pressButton(page, /^The most asked-about wall/);
  await captureScreen(page, 'layers/queue-preview');
  await pressButton(page, 'Close');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await captureScreen(page, 'layers/queue-selection');
  await openTab(page, 'Approved');
  await captureScreen(page, 'layers/approved');
  await openTab(page, 'Team');
  await captureScreen(page, 'layers/team');
});

test('Layer loading, error and offline states', async ({ openDevice }) => {
  const account = await createAccount();
  const layer = await createLayer(account);
  await submitPost(account, layer, await postPhoto(account, DISTANT_POSITION));
  const device = await openDevice({ account });
  const { page } = device;
  await device.stallRequests('/layers');
  await device.launchApp(layer.link);
  await captureScreen(page, 'layers/detail-loading');
  await device.failRequests('/layers');
  await device.launchApp(layer.link);
  await waitForHeading(page, 'We couldn’t load this');
  await captureScreen(page, 'layers/detail-error');
  await device.restoreRequests();
  await pressButton(page, 'Try again');
  await pressButton(page, /^Moderate, /);
  await expect(page.getByRole('button', { name: 'Select' })).toBeVisible();
  await device.setOffline(true);
  await captureScreen(page, 'layers/queue-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'layers/detail-offline');
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit Layer');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'layers/form-save-error');

  const visitor = await openDevice({
    account: await createAccount(),
    link: `${layer.link}/moderation`,
  });
  await waitForHeading(visitor.page, 'For moderators only');
  await captureScreen(visitor.page, 'layers/queue-forbidden');
});

test('Layers in large text', async ({ openDevice }) => {
  const { page } = await openDevice({
    account: await signInAsTestLogin('wallflower'),
    textScale: 2,
  });
  await openTab(page, 'Layers');
  await pressRadio(page, 'Mine');
  await captureScreen(page, 'layers/list-large-text');
  await pressButton(page, /^Walls of the Haight, /);
  await captureScreen(page, 'layers/detail-large-text');
  await pressButton(page, /^Moderate, /);
  await openTab(page, 'Team');
  await captureScreen(page, 'layers/team-large-text');
  await pressButton(page, 'Edit Layer');
  await captureScreen(page, 'layers/form-large-text');
});

test('new Layer with long text', async ({ openDevice }) => {
  const account = await createAccount();
  const layer = await createLayer(account, {
    name: 'Benches, steps and low walls with a view of open water',
    rules: 'There must be somewhere to sit, and something to look at. '.repeat(
      8,
    ),
  });
  const post = await postPhoto(account, DISTANT_POSITION);
  const device = await openDevice({ account, link: layer.link });
  const { page } = device;
  await waitForHeading(page, 'No posts yet');
  await captureScreen(page, 'layers/detail-new');
  await pressButton(page, /^Moderate, /);
  await waitForHeading(page, 'All caught up');
  await captureScreen(page, 'layers/queue-empty');
  await submitPost(account, layer, post);
  await device.updateState({ textScale: 2 });
  await device.launchApp(`${layer.link}/moderation`);
  await expect(page.getByRole('button', { name: 'Select' })).toBeVisible();
  await captureScreen(page, 'layers/queue-large-text');
  await device.launchApp(`hereabouts://p/${post.id}`);
  await expect(page.getByRole('button', { name: /^Pending/ })).toBeVisible();
  await captureScreen(page, 'layers/post-pending-large-text');
  await device.updateState({ textScale: 1 });
  await account.api.delete(`/layers/${layer.id}`);
  await device.launchApp(layer.link);
  await waitForHeading(page, 'This isn’t available');
  await captureScreen(page, 'layers/detail-not-found');
});
