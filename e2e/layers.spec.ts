import type { Page } from '@playwright/test';

import { createAccount, postPhoto } from './support/api';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLayer, submitPost, tapMap } from './support/layers';
import { offsetLocation } from './support/testLocations';

const getAlert = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text });

async function chooseLayer(page: Page, name: string) {
  await getButton(page, 'Add to Layer').click();
  await page.getByRole('searchbox', { name: 'Search Layers' }).fill(name);
  await page.getByRole('radio', { name }).click();
}

test('acceptance 4: a regional Layer with a drawn boundary refuses a post made outside it', async ({
  account,
  location,
  openDevice,
}) => {
  const name = `Park of ${account.handle}`;
  const insidePost = await postPhoto(account, location, {
    caption: 'By the pond',
  });
  const outsidePost = await postPhoto(
    account,
    offsetLocation(location, { northM: 2000 }),
  );
  const device = await openDevice({ account });
  const { page } = device;

  await page.getByRole('tab', { name: 'Layers' }).click();
  await getButton(page, 'New Layer').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: 'Nature' }).click();
  await page.getByRole('radio', { name: 'Add automatically' }).click();
  await page.getByRole('radio', { name: 'Regional' }).click();
  await getButton(page, 'Draw on map').click();
  await tapMap(page, [-100, -100], [100, -100], [100, 100], [160, 0]);
  await expect(getAlert(page, 'Two edges cross')).toBeVisible();
  await expect(getButton(page, 'Use this boundary')).toBeDisabled();
  await getButton(page, 'Undo').click();
  await tapMap(page, [-100, 100]);
  await getButton(page, 'Use this boundary').click();
  await getButton(page, 'Create Layer').click();
  await expect(
    page.getByRole('heading', { name: 'No posts yet' }),
  ).toBeVisible();

  await device.openLink(`hereabouts://p/${outsidePost.id}`);
  await chooseLayer(page, name);
  await getButton(page, 'Add post').click();
  await expect(
    getAlert(page, "This post was made outside the Layer's area."),
  ).toBeVisible();

  await device.launchApp(`hereabouts://p/${insidePost.id}`);
  await chooseLayer(page, name);
  await getButton(page, 'Add post').click();
  await getButton(page, name).click();
  await getButton(page, 'Open Layer').click();
  await expect(getButton(page, /^Photo by/)).toHaveAccessibleName(
    /By the pond/,
  );
});

test('acceptance 5: a submission to a manual Layer is pending for the co-moderator, and listed after approval', async ({
  account,
  location,
  openDevice,
}) => {
  const [owner, coModerator] = await Promise.all([
    createAccount(),
    createAccount(),
  ]);
  const layer = await createLayer(owner);
  await owner.api.post(`/layers/${layer.id}/moderators`, {
    handle: coModerator.handle,
  });
  const post = await postPhoto(account, location, { caption: 'Oak bench' });

  const submitter = await openDevice({
    account,
    link: `hereabouts://p/${post.id}`,
  });
  await chooseLayer(submitter.page, layer.name);
  await getButton(submitter.page, 'Submit for approval').click();
  await expect(
    getButton(submitter.page, `Pending · ${layer.name}`),
  ).toBeVisible();

  const { page } = await openDevice({ account: coModerator });
  await page.getByRole('tab', { name: 'Layers' }).click();
  await getButton(page, /^Accept the invitation/).click();
  await page.getByRole('radio', { name: 'Mine' }).click();
  await getButton(page, `Review 1 waiting in ${layer.name}`).click();
  await getButton(page, 'Approve: Oak bench').click();
  await expect(
    page.getByRole('heading', { name: 'All caught up' }),
  ).toBeVisible();

  await submitter.launchApp(layer.link);
  await expect(
    getButton(submitter.page, /^Photo by .*Oak bench/),
  ).toBeVisible();
});

test('a bulk decision reports the post that another moderator decided first', async ({
  account,
  location,
  openDevice,
}) => {
  const layer = await createLayer(account);
  const submitter = await createAccount();
  const posts = await Promise.all(
    ['One', 'Two', 'Three'].map(caption =>
      postPhoto(submitter, location, { caption }),
    ),
  );
  await Promise.all(posts.map(post => submitPost(submitter, layer, post)));
  const { page } = await openDevice({
    account,
    link: `${layer.link}/moderation`,
  });
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();

  await account.api.post(`/layers/${layer.id}/decisions`, {
    postIds: [posts[0]?.id],
    state: 'rejected',
  });
  await getButton(page, 'Approve 3').click();

  await expect(
    getAlert(page, '2 posts approved. One post was already decided'),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Approved' }).click();
  await expect(getButton(page, /^Remove: /)).toHaveCount(2);
});
