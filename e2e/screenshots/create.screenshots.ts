import { createAccount } from '../support/api';
import { getButton } from '../support/controls';
import {
  composePhoto,
  composeVideo,
  dropPin,
  enterCaption,
  openCreate,
} from '../support/create';
import { captureScreen, expect, test } from '../support/screenshots';
import { offsetLocation } from '../support/testLocations';

const CAPTION = 'First figs are in at the corner stall';
const VERIFICATION_TIMEOUT_MS = 30_000;

test('photo', async ({ account, openDevice }) => {
  const device = await openDevice({ account, photoName: 'fig.jpg' });
  const { page } = device;
  await openCreate(page);
  await captureScreen(page, 'create/empty');

  await getButton(page, 'Take a photo').click();
  await enterCaption(page, CAPTION);
  await expect(getButton(page, 'Retake')).toBeEnabled();
  await captureScreen(page, 'create/photo');

  const sheets = {
    'place-name': /Place name$/,
    visibility: /^Public/,
    destination: /^Add to a Layer or event/,
    leave: 'Close',
  };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `create/sheet-${name}`);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Close' })
      .click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await device.stallRequests('/media');
  await dropPin(page);
  await expect(page.getByText('Uploading', { exact: true })).toBeVisible();
  await captureScreen(page, 'create/uploading');
});

test('voice and live', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await openCreate(page, 'Voice');
  await getButton(page, 'Record a voice note').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[3-9]/);
  await captureScreen(page, 'create/recording');

  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Record again')).toBeEnabled();
  await captureScreen(page, 'create/voice');

  await page.getByRole('radio', { name: 'Live' }).click();
  await captureScreen(page, 'create/switch-kind');
  await getButton(page, 'Delete and switch').click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await captureScreen(page, 'create/live');
  await device.setOffline(true);
  await expect(page.getByText('Going live needs a connection.')).toBeVisible();
  await captureScreen(page, 'create/live-offline');
});

test('video', async ({ account, location, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await composeVideo(page, 'Boats coming in');
  await captureScreen(page, 'create/video');

  await device.updateState({
    position: offsetLocation(location, { northM: 420 }),
  });
  await dropPin(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'create/too-far');
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'create/large-text-error');
});

test('oversized video', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  // Every file reports this size. Moving 120 MB into the page would take minutes.
  await page.evaluate(() =>
    Object.defineProperty(Blob.prototype, 'size', { value: 120_000_000 }),
  );
  await composeVideo(page, 'Boats coming in');
  await expect(page.getByText(/over 100 MB/)).toBeVisible();
  await captureScreen(page, 'create/video-too-large');
});

test('weak signal', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, accuracyM: 300 });
  await composePhoto(page, CAPTION);
  await dropPin(page);
  await captureScreen(page, 'create/verifying');
  await expect(page.getByRole('alert')).toBeVisible({
    timeout: VERIFICATION_TIMEOUT_MS,
  });
  await captureScreen(page, 'create/unconfirmed');
});

test('permissions', async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    permissions: {
      location: 'approximate',
      camera: 'blocked',
      microphone: 'blocked',
    },
  });
  await openCreate(page);
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'create/denied');
});

test('privacy zone', async ({ location, openDevice }) => {
  const account = await createAccount();
  await account.api.post('/me/privacy-zones', {
    name: 'Home',
    ...location,
    radiusM: 200,
  });
  const { page } = await openDevice({ account });
  await composePhoto(page, CAPTION);
  await page.getByText('Privacy zone: Home').scrollIntoViewIfNeeded();
  await captureScreen(page, 'create/zone');

  await getButton(page, /^Private/).click();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'create/zone-warning');
});

test('long text', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, textScale: 2 });
  await composePhoto(page, `${CAPTION}. `.repeat(14));
  await getButton(page, 'Retake').scrollIntoViewIfNeeded();
  await captureScreen(page, 'create/large-text');
  await page.getByText(/too long/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'create/long-text');
});
