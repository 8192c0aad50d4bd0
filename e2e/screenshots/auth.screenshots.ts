import {
  createUniqueEmail,
  createUniqueHandle,
  readSignInCode,
} from '../support/api';
import { captureScreen, expect, test } from '../support/screenshots';

test('onboarding', async ({ openDevice }) => {
  const { page } = await openDevice({
    permissions: { location: 'requestable' },
  });
  const email = createUniqueEmail();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');

  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Sign-in code').fill('123');
  await captureScreen(page, 'auth/code');

  const code = await readSignInCode(email);
  await page
    .getByLabel('Sign-in code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/code-wrong');

  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Handle').fill(createUniqueHandle('ana'));
  await expect(page.getByText('is available')).toBeVisible();
  await captureScreen(page, 'auth/handle');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(
    page.getByRole('button', { name: 'Allow location' }),
  ).toBeVisible();
  await captureScreen(page, 'auth/location');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Create, needs location' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'auth/create-needs-location');
});

test('sign-in while offline', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.getByLabel('Email address').fill('ana@example.com');
  await device.setOffline(true);
  await device.page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device.page, 'auth/sign-in-offline');
});
