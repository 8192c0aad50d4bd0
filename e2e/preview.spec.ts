import type { Locator, Page } from '@playwright/test';

import { COMPACT_MAX_FONT_SCALE } from '../src/styles/tokens';
import { createApiClient, createUniqueEmail } from './support/api';
import { expect, test } from './support/fixtures';

/** Resolves to the status of `GET /health` from inside the phone, or to 0 for a network error. */
function requestHealthStatus(page: Page): Promise<number> {
  return page.evaluate(
    url =>
      new Promise<number>(resolve => {
        const request = new XMLHttpRequest();
        request.onloadend = () => resolve(request.status);
        request.open('GET', url);
        request.send();
      }),
    createApiClient().getUri({ url: '/health' }),
  );
}

function getFontSizePx(locator: Locator): Promise<number> {
  return locator.evaluate(element =>
    parseFloat(getComputedStyle(element).fontSize),
  );
}

test('a phone that is offline cannot reach the API', async ({ openDevice }) => {
  const { page } = await openDevice({ isOffline: true });
  expect(await requestHealthStatus(page)).toBe(0);
});

test('a phone reaches the API again after it reconnects', async ({
  openDevice,
}) => {
  const device = await openDevice({ isOffline: true });
  await device.setOffline(false);
  expect(await requestHealthStatus(device.page)).toBe(200);
});

test('going offline fails a request that is in flight', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.stallRequests('/health');
  const status = requestHealthStatus(device.page);
  await device.setOffline(true);
  expect(await status).toBe(0);
});

test('the panel shows the latest sign-in code', async ({ page }) => {
  const email = createUniqueEmail();
  await createApiClient().post('/auth/email-codes', { email });
  await page.goto('/');
  await expect(page.getByLabel('Latest sign-in code')).toHaveText(/^\d{6}$/);
});

test('a test login in the panel signs the phone in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /@tidewalker/ }).click();
  await expect
    .poll(() =>
      page
        .frames()[1]
        ?.evaluate(() => window.device.getState().sessionToken)
        .catch(() => null),
    )
    .toBeTruthy();
});

test('the text scale enlarges a text field', async ({ openDevice }) => {
  const device = await openDevice();
  const field = device.page.getByRole('textbox', { name: 'Email' });
  const fontSizePx = await getFontSizePx(field);
  await device.updateState({ textScale: 2 });
  await expect.poll(() => getFontSizePx(field)).toBe(fontSizePx * 2);
});

test('the text scale stops at maxFontSizeMultiplier', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  const label = device.page.getByRole('tab').getByText('Profile');
  const fontSizePx = await getFontSizePx(label);
  await device.updateState({ textScale: 2 });
  await expect
    .poll(() => getFontSizePx(label))
    .toBeCloseTo(fontSizePx * COMPACT_MAX_FONT_SCALE);
});
