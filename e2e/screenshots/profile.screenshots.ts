import type { Page } from '@playwright/test';

import { PHONE_SIZES } from '../../dev/device/phoneSizes';
import { createAccount, postPhoto } from '../support/api';
import { answerDialog, chooseMenuAction } from '../support/controls';
import { openCrashingProfile } from '../support/crash';
import { followUser, getProfileLink, openProfileTab } from '../support/people';
import {
  captureScreen,
  expect,
  REMOTE_LOCATION,
  test,
} from '../support/screenshots';

function getFirstPost(page: Page) {
  return page.getByRole('button', { name: /^Photo by/ }).first();
}

async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).first().click();
}

test('own profile', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openProfileTab(page);
  await expect(getFirstPost(page)).toBeVisible();
  await captureScreen(page, 'profile/own');
  await selectTab(page, 'Saved');
  await expect(getFirstPost(page)).toBeVisible();
  await captureScreen(page, 'profile/saved');
  await selectTab(page, 'Map');
  await expect(
    page.getByRole('button', { name: / pin| here/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'profile/map');
  await page.setViewportSize(PHONE_SIZES.small);
  await selectTab(page, 'Posts');
  await selectTab(page, 'Map');
  await expect(page.getByTestId('map').last()).toBeInViewport({ ratio: 0.9 });
  await page.setViewportSize(PHONE_SIZES.standard);

  await page.getByRole('button', { name: /^Followers/ }).click();
  await expect(
    page.getByRole('button', { name: /^Remove/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'profile/followers');
  await selectTab(page, 'Following');
  await expect(
    page.getByRole('button', { name: 'Following @figtree' }),
  ).toBeVisible();
  await captureScreen(page, 'profile/following');
  await selectTab(page, 'Places');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'profile/places');
  await selectTab(page, 'Followers');
  await page.getByRole('button', { name: /^Follow requests/ }).click();
  await expect(
    page.getByRole('button', { name: 'Accept @fogline' }),
  ).toBeVisible();
  await captureScreen(page, 'profile/requests');
});

test('empty profile', async ({ openDevice }) => {
  const device = await openDevice({ account: await createAccount() });
  const { page } = device;
  await openProfileTab(page);
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureScreen(page, 'profile/empty');
  await selectTab(page, 'Map');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureScreen(page, 'profile/empty-map');
  await selectTab(page, 'Saved');
  await expect(page.getByText('No saved spots yet')).toBeVisible();
  await captureScreen(page, 'profile/empty-saved');
  await page.getByRole('button', { name: /^Followers/ }).click();
  await expect(page.getByText('No followers yet')).toBeVisible();
  await captureScreen(page, 'profile/empty-followers');
  await device.openLink('hereabouts://follow-requests');
  await expect(page.getByText('No requests')).toBeVisible();
  await captureScreen(page, 'profile/empty-requests');
});

test('profile states', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await device.setOffline(true);
  await openProfileTab(page);
  await expect(
    page.getByRole('heading', { name: 'You’re offline' }),
  ).toBeVisible();
  await captureScreen(page, 'profile/offline');

  await device.setOffline(false);
  await device.stallRequests('/handles');
  await device.openLink(getProfileLink({ handle: 'figtree' }));
  await expect(page.getByRole('heading', { name: '@figtree' })).toBeVisible();
  await captureScreen(page, 'profile/loading');
  await device.failRequests('/handles');
  await device.openLink(getProfileLink({ handle: 'earlybird' }));
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'profile/error');
  await device.restoreRequests();
  await device.openLink(getProfileLink({ handle: 'nobody_here' }));
  await expect(page.getByText('This isn’t available')).toBeVisible();
  await captureScreen(page, 'profile/not-found');
  await openCrashingProfile(device, { handle: 'highflyer' });
  await captureScreen(page, 'profile/crash');
});

test('people lists with large text', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, textScale: 2 });
  await openProfileTab(page);
  await captureScreen(page, 'profile/own-large-text');
  await page.getByRole('button', { name: /^Followers/ }).click();
  await expect(
    page.getByRole('button', { name: /^Remove/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'profile/followers-large-text');
  await page.getByRole('button', { name: /^Follow requests/ }).click();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeVisible();
  await captureScreen(page, 'profile/requests-large-text');
});

test('people list states', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await openProfileTab(page);
  await device.stallRequests(`/users/${account.id}/followers`);
  await page.getByRole('button', { name: /^Followers/ }).click();
  await captureScreen(page, 'profile/followers-loading');
  await device.setOffline(true);
  await selectTab(page, 'Following');
  await expect(
    page.getByRole('heading', { name: 'You’re offline' }),
  ).toBeVisible();
  await captureScreen(page, 'profile/following-offline');
});

test('another profile', async ({ account, openDevice }) => {
  const link = getProfileLink({ handle: 'wallflower' });
  const device = await openDevice({ account, link });
  const { page } = device;
  await expect(getFirstPost(page)).toBeVisible();
  await captureScreen(page, 'profile/other');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'profile/menu');
  await page.getByRole('button', { name: 'Report @wallflower' }).click();
  await page.getByRole('radio', { name: /^Harassment/ }).click();
  await captureScreen(page, 'profile/report');

  await device.launchApp(getProfileLink({ handle: 'fogline' }));
  await expect(page.getByText('wants to follow you')).toBeVisible();
  await captureScreen(page, 'profile/other-requesting');
});

test('long text and blocks', async ({ openDevice }) => {
  const account = await createAccount();
  const other = await createAccount({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await other.api.patch('/me', {
    approvesFollowers: true,
    bio: 'Walking every street of every city I visit, alphabetically. Currently stuck on the letter B, and in no hurry. Ask me about benches and drinking fountains.',
  });
  await postPhoto(other, REMOTE_LOCATION);
  await followUser(account, other);
  const device = await openDevice({ account, link: getProfileLink(other) });
  const { page } = device;
  await expect(getFirstPost(page)).toBeVisible();
  await captureScreen(page, 'profile/long-text-requested');
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'profile/large-text');
  await device.updateState({ textScale: 1 });

  await chooseMenuAction(page, 'Block @');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'profile/block-dialog');
  await answerDialog(page, 'Block');
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'profile/blocked');

  const blockedDevice = await openDevice({
    account: other,
    link: getProfileLink(account),
  });
  await expect(blockedDevice.page.getByText('isn’t available')).toBeVisible();
  await captureScreen(blockedDevice.page, 'profile/unavailable');
});

test('edit profile', async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    permissions: { camera: 'blocked' },
  });
  await openProfileTab(page);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'profile/edit');
  await page.getByRole('textbox', { name: 'Handle' }).fill('figtree');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile/edit-handle-taken');
  await page.getByRole('button', { name: /^(Change|Add a) photo/ }).click();
  await captureScreen(page, 'profile/edit-photo');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'profile/edit-camera-denied');
});

test('edit profile offline', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await openProfileTab(page);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tide Walker');
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile/edit-offline');
});
