import type { Page } from '@playwright/test';

import { createAccount, signInAsTestLogin } from '../support/api';
import { sendChatMessage } from '../support/chat';
import { openCreate } from '../support/create';
import {
  countPlayedFrames,
  endStream,
  goLive,
  startStream,
} from '../support/live';
import { captureScreen, expect, test } from '../support/screenshots';

const LOWER_HAIGHT = { lat: 37.7717, lng: -122.4334 };

async function captureWhenShown(page: Page, text: string, name: string) {
  await expect(page.getByText(text)).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, `live/${name}`);
}

test('viewer', async ({ account, openDevice }) => {
  test.slow();
  const host = await signInAsTestLogin('wallflower');
  const device = await openDevice({ account });
  const { page } = device;
  const stream = await startStream(host, LOWER_HAIGHT, {
    caption: 'Last coat on the corner mural',
    placeName: 'Lower Haight',
  });
  await device.openLink(stream.link);
  await captureWhenShown(page, 'Starting soon', 'viewer-starting');

  await stream.uploadSegments(3);
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(0);
  await stream.uploadSegments(6);
  await sendChatMessage(page, 'Which corner is this?');
  await sendChatMessage(page, 'That blue is unreal. Walking over now.');
  await captureScreen(page, 'live/viewer');
  await stream.uploadSegments(1);
  await page.getByRole('button', { name: 'More options' }).click();
  await captureWhenShown(page, 'View post', 'viewer-menu');
  await device.pressBackButton();

  await stream.uploadSegments(1);
  await captureWhenShown(page, 'Reconnecting', 'viewer-reconnecting');
  await host.api.post(`/live/${stream.id}/end`);
  await captureWhenShown(page, 'Watch replay', 'viewer-ended');
  await host.api.delete(`/posts/${stream.id}`);
  await captureWhenShown(page, 'This isn’t available', 'viewer-unavailable');
});

test('replay', async ({ account, openDevice }) => {
  const host = await signInAsTestLogin('wallflower');
  const { data } = await account.api.get<{
    items: { id: string; kind: string }[];
  }>(`/users/${host.id}/posts`);
  const replay = data.items.findLast(post => post.kind === 'live');
  const { page } = await openDevice({
    account,
    link: `hereabouts://live/${String(replay?.id)}`,
  });
  await captureWhenShown(page, 'Walking over now', 'replay');
});

test('broadcaster', async ({ openDevice }) => {
  test.slow();
  const account = await createAccount();
  const device = await openDevice({ account, photoName: 'kite.jpg' });
  const { page } = device;
  await openCreate(page, 'Live');
  await goLive(page, 'The big one is finally up');
  await sendChatMessage(page, 'Ninety metres of line and climbing');
  await captureScreen(page, 'live/broadcaster');

  await device.failRequests('/live/');
  await captureWhenShown(page, 'Weak connection', 'broadcaster-weak');
  await endStream(page);
  await captureWhenShown(page, 'Sending the last', 'broadcaster-finishing');
  await page.getByRole('button', { name: 'End without them' }).click();
  await captureWhenShown(page, 'We can’t reach', 'broadcaster-unreachable');
  await device.restoreRequests();
  await account.api.delete('/me');
});
