import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { PHONE_SIZES } from '../../dev/device/phoneSizes';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeGeolocation';
import { signInAsTestLogin } from './api';
import { expect, test as e2eTest } from './fixtures';
import { PROJECT_DIRECTORY } from './paths';

const VARIANTS = [
  { colorScheme: 'light', size: PHONE_SIZES.standard },
  { colorScheme: 'dark', size: PHONE_SIZES.standard },
  { colorScheme: 'dark', size: PHONE_SIZES.small },
  { colorScheme: 'light', size: PHONE_SIZES.small },
] as const;

/** Long enough for the app's transitions, which run in JavaScript and signal no end. */
const TRANSITION_DURATION_MS = 450;

/** Phones stand among the seeded posts, and `account` is the first test login. */
export const test = e2eTest.extend({
  location: DEFAULT_POSITION,
  account: async ({}, provide) => provide(await signInAsTestLogin()),
});

export { expect };

/** Ely, Nevada, for empty states. No test may create content near it. */
export const EMPTY_LOCATION = { lat: 39.2474, lng: -114.8886 };

/** Elko, Nevada, for a test's own content, away from the seeded posts. */
export const REMOTE_LOCATION = { lat: 40.8324, lng: -115.7631 };

export async function waitUntilDrawn(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.waitForFunction(() => {
    const busyMaps = [
      ...document.querySelectorAll('.map-container[aria-busy="true"]'),
    ];
    return (
      !busyMaps.some(map => map.checkVisibility()) &&
      [...document.images].every(image => image.complete)
    );
  });
}

/**
 * Saves the current screen as `screenshots/<name>.<variant>.png` in each variant, such as
 * `dark-320`. `SCREENSHOT_VARIANTS` is a regular expression that narrows the variants.
 * `scrollTarget` is scrolled into view in each variant, because a resize moves it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  for (const { colorScheme, size } of VARIANTS) {
    const variantName = `${colorScheme}-${size.width}`;
    if (variantPattern.test(variantName)) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(size);
      await waitUntilDrawn(page);
      if (scrollTarget) {
        await scrollTarget.scrollIntoViewIfNeeded();
        await waitUntilDrawn(page);
      }
      await page.screenshot({
        path: path.join(
          PROJECT_DIRECTORY,
          'screenshots',
          `${name}.${variantName}.png`,
        ),
      });
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(PHONE_SIZES.standard);
  // The safe areas change after the resize, and a control that moves during a press loses it.
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

/** Captures the screen once it shows `text`, which may take as long as a stream's timeout. */
export async function captureWhenShown(
  page: Page,
  text: string,
  name: string,
): Promise<void> {
  await expect(page.getByText(text)).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, name);
}
