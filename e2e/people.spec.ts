import { createAccount, createApiClient, postPhoto } from './support/api';
import {
  answerDialog,
  chooseMenuAction,
  getButtonContaining,
} from './support/controls';
import { expect, test } from './support/fixtures';
import {
  followUser,
  getProfileLink,
  openProfileTab,
  openSettings,
} from './support/people';
import { offsetLocation } from './support/testLocations';

test('acceptance 6: a followers post is on neither the map nor the profile of a non-follower', async ({
  account,
  location,
  openDevice,
}) => {
  const author = await createAccount();
  await postPhoto(author, location, { caption: 'For everyone' });
  await postPhoto(author, offsetLocation(location, { northM: -300 }), {
    caption: 'For followers',
    visibility: 'followers',
  });
  const device = await openDevice({ account });
  const { page } = device;

  await expect(getButtonContaining(page, 'For everyone')).toBeVisible();
  await expect(getButtonContaining(page, 'Photo pin')).toHaveCount(1);
  await expect(getButtonContaining(page, 'For followers')).toBeHidden();

  await device.openLink(getProfileLink(author));
  await expect(page.getByLabel('Posts, 1')).toBeVisible();
  await expect(getButtonContaining(page, 'For everyone')).toBeVisible();
  await expect(getButtonContaining(page, 'For followers')).toBeHidden();

  // Following reveals it in both places, so it was the visibility that hid it.
  await getButtonContaining(page, `Follow @${author.handle}`).click();
  await expect(getButtonContaining(page, 'For followers')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getButtonContaining(page, 'Photo pin')).toHaveCount(2);
});

test('acceptance 7: a blocked user finds no content and no Follow on the blocker’s profile', async ({
  account,
  location,
  openDevice,
}) => {
  const blocked = await createAccount();
  await postPhoto(account, location, { caption: 'Before the block' });
  const blockedDevice = await openDevice({
    account: blocked,
    link: getProfileLink(account),
  });
  await expect(
    getButtonContaining(blockedDevice.page, 'Before the block'),
  ).toBeVisible();

  const { page } = await openDevice({ account, link: getProfileLink(blocked) });
  await chooseMenuAction(page, `Block @${blocked.handle}`);
  await answerDialog(page, 'Block');
  await expect(getButtonContaining(page, 'Unblock')).toBeVisible();

  await blockedDevice.page
    .getByRole('button', { name: 'Back', exact: true })
    .click();
  await blockedDevice.openLink(getProfileLink(account));
  await expect(
    blockedDevice.page.getByText('This profile isn’t available'),
  ).toBeVisible();
  await expect(
    getButtonContaining(blockedDevice.page, 'Before the block'),
  ).toBeHidden();
  await expect(getButtonContaining(blockedDevice.page, /^Follow/)).toBeHidden();
});

test('a block erases the user’s posts from the offline map, even if nothing reloads', async ({
  account,
  location,
  openDevice,
}) => {
  const author = await createAccount();
  const { caption } = await postPhoto(author, location, {
    caption: 'Stored for offline',
  });
  const device = await openDevice({ account });
  const { page } = device;
  await device.waitUntilStored(caption);

  await device.openLink(getProfileLink(author));
  await device.stallRequests('/map');
  await chooseMenuAction(page, `Block @${author.handle}`);
  await answerDialog(page, 'Block');

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(caption);
  await device.setOffline(true);
  await device.launchApp();
  await expect(page.getByText(/offline/).first()).toBeVisible();
  await expect(getButtonContaining(page, 'Photo pin')).toBeHidden();
});

test('an approved follower sees followers posts until they are removed', async ({
  account,
  location,
  openDevice,
}) => {
  const follower = await createAccount();
  await postPhoto(account, location, {
    caption: 'For followers',
    visibility: 'followers',
  });
  const { page } = await openDevice({ account });
  await openSettings(page);
  await page.getByRole('switch', { name: 'Approve new followers' }).click();
  await expect(getButtonContaining(page, 'Follow requests')).toBeVisible();

  const link = getProfileLink(account);
  const followerDevice = await openDevice({ account: follower, link });
  const followersPost = getButtonContaining(
    followerDevice.page,
    'For followers',
  );
  await getButtonContaining(followerDevice.page, /^Follow @/).click();
  await expect(
    getButtonContaining(followerDevice.page, /^Requested/),
  ).toBeVisible();
  await expect(followerDevice.page.getByText('No posts to show')).toBeVisible();

  await getButtonContaining(page, 'Follow requests').click();
  await getButtonContaining(page, `Accept @${follower.handle}`).click();
  await expect(page.getByText('No requests')).toBeVisible();
  await followerDevice.launchApp(link);
  await expect(followersPost).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await getButtonContaining(page, 'Followers, 1').click();
  await getButtonContaining(page, `Remove @${follower.handle}`).click();
  await answerDialog(page, 'Remove');
  await expect(page.getByText('No followers yet')).toBeVisible();
  await followerDevice.launchApp(link);
  await expect(followerDevice.page.getByText('No posts to show')).toBeVisible();
});

test('a new name, bio and photo show on the profile', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await openProfileTab(page);
  await getButtonContaining(page, 'Edit profile').click();
  await getButtonContaining(page, 'Add a photo').click();
  await getButtonContaining(page, 'Choose from library').click();
  await expect(getButtonContaining(page, 'Change photo')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Lindqvist');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Benches, mostly');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(
    page.getByRole('heading', { name: 'Ana Lindqvist' }),
  ).toBeVisible();
  expect((await account.api.get('/me')).data).toMatchObject({
    bio: 'Benches, mostly',
    avatarUrl: expect.any(String),
  });
});

test('a privacy zone is drawn around the user and widened', async ({
  account,
  location,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await openSettings(page, 'Privacy zones');
  await getButtonContaining(page, 'Add a zone').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.getByRole('slider', { name: 'Radius' }).click();
  await getButtonContaining(page, 'Save zone').click();

  await expect(
    getButtonContaining(page, /^Home, (500|750).m radius/),
  ).toBeVisible();
  expect((await account.api.get('/me/privacy-zones')).data).toMatchObject({
    items: [
      { lat: expect.closeTo(location.lat), lng: expect.closeTo(location.lng) },
    ],
  });
});

test('an account can be exported, then deleted', async ({
  account,
  location,
  openDevice,
}) => {
  const follower = await createAccount();
  await followUser(follower, account);
  const post = await postPhoto(account, location);
  const device = await openDevice({ account });
  const { page } = device;
  await openSettings(page, 'Delete account');
  await expect(page.getByText('1 follower', { exact: true })).toBeVisible();

  await getButtonContaining(page, 'Export my data').click();
  await expect(page.getByText('Your download has started')).toBeVisible();
  const [download] = await device.listActivities('url');
  const archive = await createApiClient().get(download?.url ?? '');
  expect(archive.headers['content-type']).toBe('application/zip');

  await getButtonContaining(page, 'Delete my account').click();
  await answerDialog(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(getButtonContaining(page, 'Email me a code')).toBeVisible();
  await expect(follower.api.get(`/posts/${post.id}`)).rejects.toThrow('404');
  await expect(follower.api.get(`/users/${account.id}`)).rejects.toThrow('404');
});
