import { randomUUID } from 'node:crypto';

import { PHONE_SIZES } from '../../dev/device/phoneSizes';
import type { Stream } from '../../src/api/liveApi';
import {
  createAccount,
  createUniqueHandle,
  signInAsTestLogin,
} from '../support/api';
import { sendChatMessage } from '../support/chat';
import { getButton } from '../support/controls';
import { countPlayedFrames, startStream } from '../support/live';
import {
  captureScreen,
  captureWhenShown,
  expect,
  REMOTE_LOCATION,
  test,
} from '../support/screenshots';

const LOWER_HAIGHT = { lat: 37.7717, lng: -122.4334 };
const LONG_TEXT =
  'We started at the north gate and are following the murals all the way to the river. ';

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
  await captureWhenShown(page, 'Starting soon', 'live/viewer-starting');

  await stream.uploadSegments(3);
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(0);
  await stream.uploadSegments(6);
  await sendChatMessage(page, 'Which corner is this?');
  await sendChatMessage(page, 'That blue is unreal. Walking over now.');
  await captureScreen(page, 'live/viewer');
  await stream.uploadSegments(1);
  await page.getByRole('button', { name: 'More options' }).click();
  await captureWhenShown(page, 'View post', 'live/viewer-menu');
  await device.pressBackButton();

  await stream.uploadSegments(1);
  await captureWhenShown(page, 'Reconnecting', 'live/viewer-reconnecting');
  await host.api.post(`/live/${stream.id}/end`);
  await captureWhenShown(page, 'Watch replay', 'live/viewer-ended');
  await host.api.delete(`/posts/${stream.id}`);
  await captureWhenShown(
    page,
    'This isn’t available',
    'live/viewer-unavailable',
  );
});

test('viewer without a connection', async ({ account, openDevice }) => {
  const device = await openDevice({ account });
  const { page } = device;
  await getButton(page, 'Create').waitFor();
  const openViewer = () => device.openLink(`hereabouts://live/${randomUUID()}`);

  await device.stallRequests('/live/');
  await device.stallRequests('/posts/');
  await openViewer();
  await expect(getButton(page, 'Close')).toBeVisible();
  await captureScreen(page, 'live/viewer-loading');

  await device.failRequests('/live/');
  await openViewer();
  await captureWhenShown(page, 'Something went wrong', 'live/viewer-error');

  await device.setOffline(true);
  await openViewer();
  await captureScreen(page, 'live/viewer-offline');
});

test('viewer of a failed stream', async ({ account, openDevice }) => {
  const host = await createAccount();
  const stream = await startStream(host, REMOTE_LOCATION);
  const { page } = await openDevice({ account, link: stream.link });
  const fetchViewerCount = async () =>
    (await host.api.get<Stream>(`/live/${stream.id}`)).data.viewerCount;
  await expect.poll(fetchViewerCount).toBe(1);
  await host.api.post(`/live/${stream.id}/end`);
  await captureWhenShown(page, 'didn’t start', 'live/viewer-failed');
});

test('viewer with long text', async ({ account, openDevice }) => {
  const host = await createAccount({
    handle: createUniqueHandle('wandering_mmw'),
  });
  const device = await openDevice({ account });
  const { page } = device;
  const stream = await startStream(host, REMOTE_LOCATION, {
    caption: LONG_TEXT.repeat(5),
    placeName: 'Northeastern Nevada Museum and Historical Society Gardens',
  });
  await stream.uploadSegments(10);
  await device.openLink(stream.link);
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(0);
  await sendChatMessage(page, LONG_TEXT.repeat(4));
  await stream.uploadSegments(1);
  await captureScreen(page, 'live/viewer-long-text');

  await stream.uploadSegments(1);
  await device.setOffline(true);
  await captureWhenShown(page, 'Reconnecting', 'live/viewer-disconnected');
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'live/viewer-large-text');
  await page.setViewportSize(PHONE_SIZES.small);
  await expect(
    page.getByRole('status').filter({ hasText: 'Reconnecting' }),
  ).toBeInViewport({ ratio: 1 });
  await host.api.delete('/me');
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
  await captureWhenShown(page, 'Walking over now', 'live/replay');
});
