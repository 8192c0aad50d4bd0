import { createUniqueEmail } from '../support/api';
import { captureScreen, expect, test } from '../support/screenshots';
import {
  createWrongCode,
  getCodeField,
  requestCode,
  signInWithEmail,
  submitEmail,
  submitHandle,
} from '../support/signIn';

test('sign-in', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await expect(page.getByText('Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in/start');

  await submitEmail(page, 'not an address');
  await expect(page.getByText('Enter an email address like')).toBeVisible();
  await captureScreen(page, 'sign-in/invalid-email');

  await device.setOffline(true);
  await submitEmail(page, 'sam@example.com');
  await expect(page.getByText('We can’t reach Hereabouts.')).toBeVisible();
  await captureScreen(page, 'sign-in/unreachable');
});

test('sign-in with large text', async ({ openDevice }) => {
  const { page } = await openDevice({ textScale: 2 });
  await expect(page.getByText('Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in/large-text');
  await captureScreen(
    page,
    'sign-in/agreement-large-text',
    page.getByRole('link', { name: 'Privacy Policy' }),
  );
});

test('expired session', async ({ openDevice }) => {
  const { page } = await openDevice({ sessionToken: 'revoked-token' });
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'sign-in/expired-session');
});

test('account unavailable', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, isOffline: true });
  await expect(page.getByText('We couldn’t open your account')).toBeVisible();
  await captureScreen(page, 'sign-in/account-unavailable');
});

test('code entry', async ({ openDevice }) => {
  const { page } = await openDevice();
  const code = await requestCode(
    page,
    `a.rather.long.address.${createUniqueEmail()}`,
  );
  await captureScreen(page, 'sign-in/code');

  await getCodeField(page).fill(createWrongCode(code));
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await captureScreen(page, 'sign-in/wrong-code');
});

test('handle and location', async ({ account, openDevice }) => {
  const { page } = await openDevice();
  await signInWithEmail(page);
  await submitHandle(page, account.handle);
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await captureScreen(page, 'sign-in/handle-taken');

  await page.getByRole('textbox', { name: 'Handle' }).fill('sam_outside');
  await expect(page.getByText('@sam_outside is available.')).toBeVisible();
  await captureScreen(page, 'sign-in/handle-available');

  await submitHandle(page);
  await expect(page.getByText('Start where you are')).toBeVisible();
  await captureScreen(page, 'sign-in/location-prompt');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Create, needs location' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sign-in/create-needs-location');
});
