import { randomUUID } from 'node:crypto';

import type { Post } from '../../src/api/types';
import {
  createAccount,
  postPhoto,
  signInAsTestLogin,
  type Account,
} from '../support/api';
import { chooseMenuAction } from '../support/controls';
import { reportTarget } from '../support/people';
import {
  captureScreen,
  expect,
  REMOTE_LOCATION,
  test,
} from '../support/screenshots';

/** Finds the first post of a test login that satisfies `isMatch`. */
async function findSeededPost(
  viewer: Account,
  isMatch: (post: Post) => boolean,
): Promise<Post> {
  for (const handle of ['tidewalker', 'earlybird', 'highflyer', 'figtree']) {
    const { id } = await signInAsTestLogin(handle);
    const { data } = await viewer.api.get<{ items: Post[] }>(
      `/users/${id}/posts?limit=100`,
    );
    const post = data.items.find(isMatch);
    if (post) {
      return post;
    }
  }
  throw new Error('No seeded post satisfies isMatch');
}

const buildLink = ({ id }: { id: string }) => `hereabouts://p/${id}`;

test('photo post', async ({ openDevice }) => {
  const account = await signInAsTestLogin('fogline');
  const post = await findSeededPost(account, ({ caption }) =>
    caption.startsWith('Boats are in'),
  );
  const device = await openDevice({ account, link: buildLink(post) });
  const { page } = device;
  await expect(page.getByText('Verified here')).toBeVisible();
  await captureScreen(page, 'post/photo');

  await device.setOffline(true);
  await captureScreen(page, 'post/offline');
  await device.updateState({ isOffline: false, textScale: 2 });
  await captureScreen(page, 'post/large-text');
  await device.updateState({ textScale: 1 });

  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen(page, 'post/menu');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Verified here' }).click();
  await captureScreen(page, 'post/verification');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'View photo full screen' }).click();
  await captureScreen(page, 'post/full-screen');
});

for (const kind of ['voice', 'video']) {
  test(`${kind} post`, async ({ account, openDevice }) => {
    const post = await findSeededPost(account, item => item.kind === kind);
    const device = await openDevice({ account, link: buildLink(post) });
    const { page } = device;
    await page.getByRole('slider').click();
    await captureScreen(page, `post/${kind}`);

    await device.failRequests('/media/');
    await device.launchApp(buildLink(post));
    await expect(page.getByText('We couldn’t play this.')).toBeVisible();
    await captureScreen(page, `post/${kind}-error`);
  });
}

test('own post with long text', async ({ location, openDevice }) => {
  const account = await createAccount({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  const post = await postPhoto(account, location, {
    visibility: 'private',
    placeName: 'The bench at the top of the steps behind the old library',
    caption: 'The figs came in all at once this year. '.repeat(12),
  });
  const device = await openDevice({ account, link: buildLink(post) });
  const { page } = device;
  await expect(page.getByText('Verified here')).toBeVisible();
  await captureScreen(page, 'post/long-text');

  await device.updateState({ textScale: 2 });
  await page.getByText('Verified here').scrollIntoViewIfNeeded();
  await captureScreen(page, 'post/scrolled');
  await device.updateState({ textScale: 1 });

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit post' }).click();
  await expect(page.getByLabel('Caption')).toBeVisible();
  await captureScreen(page, 'post/edit');
});

test('own post under review', async ({ openDevice }) => {
  const account = await createAccount();
  const post = await postPhoto(account, REMOTE_LOCATION);
  for (let index = 0; index < 3; index++) {
    await reportTarget(await createAccount(), {
      targetType: 'post',
      targetId: post.id,
    });
  }
  const { page } = await openDevice({ account, link: buildLink(post) });
  await expect(page.getByText('Under review')).toBeVisible();
  await captureScreen(page, 'post/under-review');

  await chooseMenuAction(page, 'Delete post');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'post/delete');
});

test('post states', async ({ account, openDevice }) => {
  const link = buildLink({ id: randomUUID() });
  const device = await openDevice({ account, link });
  const { page } = device;
  await expect(page.getByText('This isn’t available')).toBeVisible();
  await captureScreen(page, 'post/unavailable');

  await device.stallRequests('/posts/');
  await device.launchApp(link);
  await expect(page.getByRole('heading', { name: 'Post' })).toBeVisible();
  await captureScreen(page, 'post/loading');

  await device.failRequests('/posts/');
  await device.launchApp(link);
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'post/error');
});
