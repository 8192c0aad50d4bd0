import type { Post } from '../src/api/types';
import { createAccount, type Account } from './support/api';
import { getButton } from './support/controls';
import {
  composePhoto,
  composeVideo,
  composeVoiceNote,
  dropPin,
  openDrafts,
} from './support/create';
import { expect, test } from './support/fixtures';
import { signInWithEmail } from './support/signIn';

/** Longer than the 20 seconds for which the app samples the receiver. */
const VERIFICATION_TIMEOUT_MS = 40_000;

async function listPosts(account: Account): Promise<Post[]> {
  const path = `/users/${account.id}/posts`;
  return (await account.api.get<{ items: Post[] }>(path)).data.items;
}

test('acceptance 2: a public photo post is pinned at the fix, verified, and seen by another account', async ({
  account,
  location,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await composePhoto(page, 'First figs are in');
  await expect(getButton(page, /^Public/)).toBeVisible();

  await dropPin(page);

  await expect(page.getByText('Verified here')).toBeVisible();
  expect(await listPosts(account)).toMatchObject([
    { ...location, kind: 'photo', visibility: 'public' },
  ]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Photo pin')).toBeVisible();

  const viewer = await openDevice({ account: await createAccount() });
  await getButton(viewer.page, 'Photo pin').click();
  await expect(viewer.page.getByText('Verified here')).toBeVisible();
  await expect(
    viewer.page.getByText('First figs are in').filter({ visible: true }).last(),
  ).toBeVisible();
});

test('acceptance 3: a 300 m fix shows the verification error and keeps the draft', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account, accuracyM: 300 });
  const { page } = device;
  await composePhoto(page, 'Under the arcade');

  await dropPin(page);

  await expect(page.getByRole('alert')).toContainText(
    "We couldn't confirm your location. Move to open sky and retry.",
    { timeout: VERIFICATION_TIMEOUT_MS },
  );
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue(
    'Under the arcade',
  );
  expect(await listPosts(account)).toEqual([]);

  await device.updateState({ accuracyM: 100 });
  await dropPin(page);
  await expect(page.getByText('Verified here')).toBeVisible();
});

test('acceptance 10: a voice post composed offline uploads after reconnecting', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  const { page } = device;
  await expect(getButton(page, 'Create')).toBeVisible();
  await device.setOffline(true);
  await composeVoiceNote(page, 'The bells at noon');
  await dropPin(page);
  await expect(getButton(page, '1 post waiting to upload')).toBeVisible();

  await device.setOffline(false);

  await expect(getButton(page, 'Voice note pin')).toBeVisible();
  expect(await listPosts(account)).toMatchObject([
    { kind: 'voice', caption: 'The bells at noon' },
  ]);
  await expect.poll(() => device.listFilePaths()).toEqual([]);
});

test('a video is posted', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await composeVideo(page, 'Boats coming in');

  await dropPin(page);

  await expect(page.getByText('Verified here')).toBeVisible();
  expect(await listPosts(account)).toMatchObject([{ kind: 'video' }]);
});

test('a double tap posts once and leads to the post', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await composePhoto(page, 'Two taps');

  await getButton(page, 'Drop pin here').dblclick();

  await expect(page.getByText('Verified here')).toBeVisible();
  expect(await listPosts(account)).toHaveLength(1);
});

test('deleting the account elsewhere erases its drafts from the phone', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  await composePhoto(device.page, 'Never sent');
  await device.waitUntilStored('Never sent');

  await account.api.delete('/me');

  await expect.poll(() => device.listFilePaths()).toEqual([]);
});

test('a draft survives an expired session', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await composePhoto(page, 'Half a thought');

  await account.api.delete('/auth/sessions/current');
  await signInWithEmail(page, account.email);
  await openDrafts(page);

  await expect(page.getByText('Half a thought')).toBeVisible();
});

test('a draft survives a restart and can be posted', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  const { page } = device;
  await composePhoto(page, 'Half a thought');
  await device.waitUntilStored('Half a thought');

  await device.launchApp();
  await openDrafts(page);
  await getButton(page, 'Continue editing').click();
  await dropPin(page);

  await expect(page.getByText('Verified here')).toBeVisible();
  expect(await listPosts(account)).toMatchObject([
    { caption: 'Half a thought' },
  ]);
});

test('a lost response and a restart after the fix has expired leave one post', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  const { page } = device;
  await composePhoto(page, 'One bar of signal');
  // The server creates the post, and a gateway replaces its response with an error.
  await page.route('**/posts', async route => {
    await route.fulfill({
      response: await route.fetch(),
      status: 503,
      body: '',
    });
  });
  await dropPin(page);
  await expect(page.getByText(/Retrying/)).toBeVisible();
  await device.setOffline(true);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await device.restoreRequests();
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await device.waitUntilStored(account.handle);
  await device.launchApp();
  await expect(getButton(page, '1 post waiting to upload')).toBeVisible();
  await device.setOffline(false);

  await expect(page.getByText('Your post is on the map')).toBeVisible();
  expect(await listPosts(account)).toHaveLength(1);
});

test('a corrupt photo is refused with its cause, and can be retaken', async ({
  account,
  openDevice,
}) => {
  const device = await openDevice({ account });
  const { page } = device;
  const truncatedJpeg = Buffer.from('ffd8ffe000104a46494600010100', 'hex');
  await device.setNextCapture(truncatedJpeg, 'image/jpeg');
  await composePhoto(page, 'Second try');

  await dropPin(page);

  await expect(page.getByRole('alert')).toContainText('That file is damaged.');
  await getButton(page, 'Retake').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await dropPin(page);
  await expect(page.getByText('Verified here')).toBeVisible();
  expect(await listPosts(account)).toMatchObject([{ caption: 'Second try' }]);
});
