import { createAccount } from '../support/api';
import { getButton } from '../support/controls';
import {
  composePhoto,
  composeVideo,
  composeVoiceNote,
  dropPin,
  openDrafts,
  saveDraft,
} from '../support/create';
import { captureScreen, expect, test } from '../support/screenshots';

test('empty', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openDrafts(page);
  await expect(page.getByText('No drafts')).toBeVisible();
  await captureScreen(page, 'drafts/empty');
});

test('every state', async ({ openDevice }) => {
  const device = await openDevice({ account: await createAccount() });
  const { page } = device;
  await composeVoiceNote(page, 'The bells at noon, from the top of the steps');
  await saveDraft(page);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeHidden();

  await device.setNextCapture(Buffer.from('not a video'), 'video/mp4');
  await composeVideo(page, '');
  await dropPin(page);
  await expect(page.getByText(/Capture it again/)).toBeVisible();
  await captureScreen(page, 'create/refused');
  await saveDraft(page);

  await device.setOffline(true);
  await composePhoto(page, 'Last light before they pulled the boats in');
  await dropPin(page);
  await getButton(page, /needs you/).click();
  await expect(page.getByText(/back online/)).toBeHidden();
  await captureScreen(page, 'drafts/offline');

  await device.stallRequests('/media');
  await device.setOffline(false);
  await expect(page.getByText('Uploading', { exact: true })).toBeVisible();
  await captureScreen(page, 'drafts/uploading');

  await device.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await device.launchApp();
  await device.restoreRequests();
  await getButton(page, /need you/).click();
  await expect(getButton(page, 'Confirm location')).toBeVisible();
  await captureScreen(page, 'drafts/expired');
});
