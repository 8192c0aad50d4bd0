import { createUniqueEmail, createUniqueHandle } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createWrongCode,
  getCodeField,
  getMapTab,
  requestCode,
  signInWithEmail,
  signUp,
  submitEmail,
  submitHandle,
} from './support/signIn';

test('a new user signs up with an email code and allows location', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await signUp(device.page);
  await device.page.getByRole('button', { name: 'Allow location' }).click();

  await expect(getMapTab(device.page)).toBeVisible();
  expect((await device.readState()).permissions.location).toBe('granted');
});

test('a new user can continue without being asked for location', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await signUp(device.page);
  await device.page.getByRole('button', { name: 'Not now' }).click();

  await expect(getMapTab(device.page)).toBeVisible();
  expect((await device.readState()).permissions.location).toBe('requestable');
});

test('a returning user is not asked for a handle', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ permissions: { location: 'granted' } });
  await signInWithEmail(page, account.email);

  await expect(getMapTab(page)).toBeVisible();
});

test('a wrong code is refused, and the right one still works', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  const code = await requestCode(page);

  await getCodeField(page).fill(createWrongCode(code));
  await expect(page.getByText('That code isn’t right.')).toBeVisible();

  await getCodeField(page).fill(code);
  await expect(page.getByText('Pick your handle')).toBeVisible();
});

test('an unreachable server leaves the user on Sign-in with a retry', async ({
  openDevice,
}) => {
  const device = await openDevice({ isOffline: true });
  const { page } = device;
  await submitEmail(page, createUniqueEmail());
  await expect(page.getByText('We can’t reach Hereabouts.')).toBeVisible();

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
});

test('a new Google user is asked for a handle', async ({ openDevice }) => {
  const { page } = await openDevice({ googleEmail: createUniqueEmail() });
  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(page.getByText('Pick your handle')).toBeVisible();
});

test('Google signs in to the existing account with the same address', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({
    googleEmail: account.email,
    permissions: { location: 'granted' },
  });
  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(getMapTab(page)).toBeVisible();
});

test('a handle that another account has is refused', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice();
  await signInWithEmail(page);
  await submitHandle(page, account.handle);

  await expect(page.getByText('That handle is taken.')).toBeVisible();
});

test('a typed handle is lower-cased and loses its leading @', async ({
  openDevice,
}) => {
  const handle = createUniqueHandle();
  const { page } = await openDevice();
  await signInWithEmail(page);
  await page
    .getByRole('textbox', { name: 'Handle' })
    .fill(`@${handle.toUpperCase()}`);

  await expect(
    page.getByText(`@${handle} is available.`, { exact: true }),
  ).toBeVisible();
});

test('a session survives a restart without a connection', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ permissions: { location: 'granted' } });
  await signInWithEmail(device.page, account.email);
  await device.waitUntilStored(account.handle);

  await device.setOffline(true);
  await device.launchApp();
  await expect(getMapTab(device.page)).toBeVisible();
});

test('a session that the server does not know returns to Sign-in', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ sessionToken: 'revoked-token' });

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
