import { LIMITS } from '../../src/config/limits';
import { createAccount } from '../support/api';
import { openSettings } from '../support/people';
import { captureScreen, expect, test } from '../support/screenshots';
import { offsetLocation } from '../support/testLocations';

test('settings', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openSettings(page);
  await captureScreen(page, 'settings/top');
  await captureScreen(
    page,
    'settings/bottom',
    page.getByText(/^Hereabouts \d/),
  );
  await page.getByRole('button', { name: 'Data credits' }).click();
  await captureScreen(page, 'settings/credits');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('This can’t be undone')).toBeVisible();
  await captureScreen(page, 'settings/delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'settings/delete-account-dialog');
});

test('settings with large text', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, textScale: 2 });
  await openSettings(page);
  await captureScreen(page, 'settings/large-text');
  await captureScreen(
    page,
    'settings/links-large-text',
    page.getByRole('link', { name: 'Privacy Policy' }),
  );
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings/sign-out-dialog-large-text');
});

test('delete account offline', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await openSettings(page);
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    page.getByRole('heading', { name: 'You’re offline' }),
  ).toBeVisible();
  await captureScreen(page, 'settings/delete-account-offline');
});

test('privacy zones at the limit', async ({ location, openDevice }) => {
  const account = await createAccount();
  for (let index = 0; index < LIMITS.maxPrivacyZoneCount; index++) {
    await account.api.post('/me/privacy-zones', {
      ...offsetLocation(location, { northM: index * 60 }),
      name: `Grandmother’s allotment, plot number ${String(index + 1)}`,
      radiusM: LIMITS.minPrivacyZoneRadiusM,
    });
  }
  const { page } = await openDevice({ account });
  await openSettings(page, 'Privacy zones');
  await expect(page.getByRole('button', { name: 'Add a zone' })).toBeDisabled();
  await captureScreen(page, 'settings/zones-full');
});

test('privacy zones', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openSettings(page, 'Privacy zones');
  const homeRow = page.getByRole('button', { name: /^Home/ });
  await expect(homeRow).toBeVisible();
  await captureScreen(page, 'settings/zones');
  await homeRow.click();
  await captureScreen(page, 'settings/zone-edit');
});

test('first privacy zone without location', async ({ openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ account, hasGpsSignal: false });
  await openSettings(page, 'Privacy zones');
  await expect(page.getByText('Keep some places')).toBeVisible();
  await captureScreen(page, 'settings/zones-empty');
  await page.getByRole('button', { name: 'Add a zone' }).click();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await captureScreen(page, 'settings/zone-invalid');
});

test('blocked accounts', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice({ account });
  const { page } = device;
  await openSettings(page, 'Blocked accounts');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'settings/blocked-empty');

  for (const other of await Promise.all([createAccount(), createAccount()])) {
    await account.api.put(`/users/${other.id}/block`);
  }
  await device.launchApp();
  await device.failRequests('/me/blocks');
  await openSettings(page, 'Blocked accounts');
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'settings/blocked-error');
  await device.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: /^Unblock/ })).toHaveCount(2);
  await captureScreen(page, 'settings/blocked');
});
