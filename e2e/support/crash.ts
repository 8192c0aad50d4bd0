import type { Page } from '@playwright/test';

import type { Device } from './Device';
import { getProfileLink } from './people';

/** Makes profile responses unrenderable, until `restoreRequests`. */
async function corruptProfiles(page: Page): Promise<void> {
  await page.route('**/handles/*', async route => {
    const response = await route.fetch();
    const profile = (await response.json()) as object;
    await route.fulfill({ response, json: { ...profile, displayName: null } });
  });
}

/** Opens a profile that crashes while it renders, and waits for the error boundary. */
export async function openCrashingProfile(
  device: Device,
  user: { handle: string },
): Promise<void> {
  const { page } = device;
  // The boundary logs the crash, which would otherwise fail the test.
  await page.evaluate(() => {
    console.error = () => undefined;
  });
  await corruptProfiles(page);
  await device.openLink(getProfileLink(user));
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
}
