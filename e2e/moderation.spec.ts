import { createAccount, postPhoto } from './support/api';
import { chooseMenuAction } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  getProfileLink,
  openProfileTab,
  openSettings,
  reportTarget,
} from './support/people';
import { offsetLocation } from './support/testLocations';

test('acceptance 12: an editor’s pick is a star pin under the Picks filter for other users', async ({
  account,
  location,
  openDevice,
}) => {
  const author = await createAccount();
  const post = await postPhoto(author, location);
  await postPhoto(author, offsetLocation(location, { northM: -300 }));
  const editorDevice = await openDevice({
    account: await createAccount({ isEditor: true }),
    link: `hereabouts://p/${post.id}`,
  });
  await chooseMenuAction(editorDevice.page, 'Make an editor’s pick');
  await expect(
    editorDevice.page.getByText('Added to editor’s picks'),
  ).toBeVisible();

  const { page } = await openDevice({ account });
  const pins = page.getByRole('button', { name: 'Photo pin' });
  await expect(pins).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Picks' }).click();

  await expect(pins).toHaveCount(1);
  await expect(pins).toHaveAccessibleName('Photo pin, Editor’s pick');
});

test('three reports hide a post until an editor dismisses them', async ({
  account,
  location,
  openDevice,
}) => {
  const author = await createAccount();
  const post = await postPhoto(author, location, { caption: 'Over the fence' });
  for (const reporter of [await createAccount(), await createAccount()]) {
    await reportTarget(reporter, { targetType: 'post', targetId: post.id });
  }
  const device = await openDevice({
    account,
    link: `hereabouts://p/${post.id}`,
  });
  const { page } = device;
  await chooseMenuAction(page, 'Report');
  await page.getByRole('radio', { name: /^Unsafe/ }).click();
  await page.getByRole('textbox', { name: 'Add a note' }).fill('Private land');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Our editors will take a look')).toBeVisible();

  await device.launchApp(getProfileLink(author));
  await expect(page.getByText('No posts to show')).toBeVisible();
  const { page: authorPage } = await openDevice({ account: author });
  await openProfileTab(authorPage);
  await expect(
    authorPage.getByRole('button', { name: 'Over the fence, Under review' }),
  ).toBeVisible();

  const { page: editorPage } = await openDevice({
    account: await createAccount({ isEditor: true }),
  });
  await openSettings(editorPage, 'Moderation queue');
  const card = editorPage.getByTestId(`report-${post.id}`);
  // Other tests' reports may stand before it in the queue.
  await expect(async () => {
    await editorPage.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(card).toContainText('3 reports');
  await expect(card).toContainText('Private land');
  await card.getByRole('button', { name: 'Dismiss' }).click();
  await expect(card).toBeHidden();

  await device.launchApp(getProfileLink(author));
  await expect(
    page.getByRole('button', { name: 'Over the fence' }),
  ).toBeVisible();
});
