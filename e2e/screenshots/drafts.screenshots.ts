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

test('unreadable draft and long text', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice({ account });
  const { page } = device;
  await composePhoto(page, 'Last light before they pulled in. '.repeat(14));
  await device.waitUntilStored('Last light');
  await page.evaluate(
    key => localStorage.setItem(key, '{"version":2}'),
    `drafts/${account.id}/newer`,
  );
  await device.launchApp('hereabouts://drafts');
  await expect(page.getByText('1 draft can’t be opened')).toBeVisible();
  await captureScreen(page, 'drafts/unreadable');

  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'drafts/large-text');
});

test('loading', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  // The preview keeps its files in IndexedDB, whose open request now never completes.
  await device.page.addInitScript(() => {
    indexedDB.open = () => new EventTarget() as IDBOpenDBRequest;
  });
  await device.launchApp('hereabouts://drafts');
  await expect(device.page.getByText('Drafts', { exact: true })).toBeVisible();
  await captureScreen(device.page, 'drafts/loading');
});

test('failed load', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  await device.page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = key => {
      if (key.startsWith('lastVisibility/')) {
        throw new Error(`The key ${key} is unreadable`);
      }
      return getItem(key);
    };
    // The app logs the failure, which would fail this test.
    console.error = () => {};
  });
  await device.launchApp('hereabouts://drafts');
  await expect(device.page.getByText(/couldn’t open your/)).toBeVisible();
  await captureScreen(device.page, 'drafts/failed');
});
