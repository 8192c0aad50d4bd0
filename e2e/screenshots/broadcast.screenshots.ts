import type { Page } from '@playwright/test';

import type { Stream } from '../../src/api/liveApi';
import { createAccount } from '../support/api';
import { sendChatMessage } from '../support/chat';
import { getButton } from '../support/controls';
import { openCreate } from '../support/create';
import { createEvent, joinEvent } from '../support/events';
import { endStream, goLive } from '../support/live';
import { reportTarget } from '../support/people';
import {
  captureScreen,
  captureWhenShown,
  expect,
  REMOTE_LOCATION,
  test as screenshotTest,
} from '../support/screenshots';

const CAPTION = 'The big one is finally up';

/** Each host is deleted afterwards, so that no replay appears in another screenshot. */
const test = screenshotTest.extend({
  location: REMOTE_LOCATION,
  account: async ({}, provide) => {
    const account = await createAccount();
    await provide(account);
    await account.api.delete('/me');
  },
});

/** Resolves to the stream's id. */
async function startBroadcast(page: Page): Promise<string> {
  await openCreate(page, 'Live');
  const response = page.waitForResponse('**/live');
  await goLive(page, CAPTION);
  return ((await (await response).json()) as Stream).id;
}

/** Rewrites the stream that the server returns, for a state that takes an hour to reach. */
async function overrideStream(page: Page, fields: Partial<Stream>) {
  await page.route('**/live/*', async route => {
    const response = await route.fetch();
    const stream = (await response.json()) as Stream;
    await route.fulfill({ response, json: { ...stream, ...fields } });
  });
}

test('broadcaster', async ({ account, openDevice }) => {
  const device = await openDevice({ account, photoName: 'kite.jpg' });
  const { page } = device;
  await startBroadcast(page);
  await sendChatMessage(page, 'Ninety metres of line and climbing');
  await captureScreen(page, 'broadcast/live');

  await device.openLink('hereabouts://notifications');
  await captureWhenShown(page, 'opens after', 'broadcast/link-deferred');

  await device.failRequests('/live/');
  await captureWhenShown(page, 'Weak connection', 'broadcast/weak');
  await endStream(page);
  await captureWhenShown(page, 'Sending the last', 'broadcast/finishing');
  await getButton(page, 'End without them').click();
  await captureWhenShown(page, 'We can’t reach', 'broadcast/unreachable');
});

test('offline until the timeout', async ({ account, openDevice }) => {
  const device = await openDevice({ account, photoName: 'kite.jpg' });
  const { page } = device;
  await startBroadcast(page);
  await device.setOffline(true);
  await captureWhenShown(page, 'Reconnect within', 'broadcast/offline');
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'broadcast/large-text');
  await device.updateState({ textScale: 1 });

  await expect(page.getByText('We can’t reach')).toBeVisible({
    timeout: 60_000,
  });
  await device.setOffline(false);
  await captureWhenShown(page, 'was interrupted', 'broadcast/stopped-timeout');
});

test('camera interrupted', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, photoName: 'kite.jpg' });
  await startBroadcast(page);
  // The preview's camera writes each segment to IndexedDB, so every recording now fails.
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('The segment cannot be written');
    };
  });
  await captureWhenShown(
    page,
    'Camera interrupted',
    'broadcast/camera-interrupted',
  );
});

test('no video arrives', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, photoName: 'kite.jpg' });
  await page.route('**/segments', route => route.abort());
  await openCreate(page, 'Live');
  await getButton(page, 'Go live').click();
  await captureWhenShown(page, 'Starting', 'broadcast/starting');
  await endStream(page);
  await getButton(page, 'End without them').click();
  await captureWhenShown(page, 'didn’t start', 'broadcast/stopped-failed');
});

test('time limit', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account, photoName: 'kite.jpg' });
  const id = await startBroadcast(page);
  const startedAt = new Date(Date.now() - 56 * 60_000).toISOString();
  await overrideStream(page, { startedAt });
  await captureWhenShown(page, 'min left', 'broadcast/time-limit');

  await overrideStream(page, { endReason: 'duration_limit' });
  await account.api.post(`/live/${id}/end`);
  await captureWhenShown(page, 'a full hour', 'broadcast/stopped-time-limit');
});

test('banned by the organizer', async ({ account, location, openDevice }) => {
  const organizer = await createAccount();
  const event = await createEvent(organizer, location);
  await joinEvent(account, event);
  const { page } = await openDevice({ account, link: event.link });
  await getButton(page, 'Go live').click();
  await goLive(page, CAPTION);
  await organizer.api.put(`/events/${event.id}/bans/${account.id}`);
  await captureWhenShown(
    page,
    'The organizer ended your stream',
    'broadcast/stopped-organizer',
  );
  await organizer.api.delete('/me');
});

test('removed by an editor', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  const target = { targetType: 'post', targetId: await startBroadcast(page) };
  const editor = await createAccount({ isEditor: true });
  await reportTarget(editor, target);
  await editor.api.post('/moderation/removals', target);
  await captureWhenShown(
    page,
    'Your stream was removed',
    'broadcast/stopped-editor',
  );
});
