import { createAccount } from './support/api';
import { getButton } from './support/controls';
import { openCrashingProfile } from './support/crash';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/people';

test('Try again reloads a screen that a response crashed', async ({
  account,
  openDevice,
}) => {
  const other = await createAccount();
  const device = await openDevice({ account });
  await openCrashingProfile(device, other);
  await device.restoreRequests();

  await getButton(device.page, 'Try again').click();

  await expect(getButton(device.page, `Follow @${other.handle}`)).toBeVisible();
});

test('a form beneath a crashed screen keeps its text', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  const { page } = device;
  const bioField = page.getByRole('textbox', { name: 'Bio' });
  await openSettings(page, account.email);
  await bioField.fill('Benches, mostly');
  await openCrashingProfile(device, await createAccount());

  await getButton(page, 'Back').click();

  await expect(bioField).toHaveValue('Benches, mostly');
});
