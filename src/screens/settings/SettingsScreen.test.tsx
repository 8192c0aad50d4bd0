import { screen, waitFor } from '@testing-library/react-native';

import { answerDialog } from '../../../test/answerDialog';
import { buildCurrentUser, buildPage } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { buildProfile } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import type { CurrentUser } from '../../api/types';
import { SettingsScreen } from './SettingsScreen';

const currentUser = buildCurrentUser();

function renderSettings(overrides: Partial<CurrentUser> = {}) {
  mockApi('get', '/users/{id}', buildProfile({ id: currentUser.id }));
  return renderScreen(SettingsScreen, {
    name: 'Settings',
    currentUser: { ...currentUser, ...overrides },
  });
}

const getRow = (name: RegExp) => screen.getByRole('button', { name });
const getApprovalSwitch = () =>
  screen.getByRole('switch', { name: /^Approve new followers/ });

test.each([
  [/^Privacy zones/, 'PrivacyZones'],
  [/^Blocked accounts/, 'BlockedAccounts'],
  [/^Notifications/, 'NotificationSettings'],
  [/^Data credits/, 'Credits'],
  [/^Delete account/, 'DeleteAccount'],
])('the row %s opens %s', async (title, name) => {
  const { user, navigations } = await renderSettings();

  await user.press(getRow(title));

  expect(navigations).toMatchObject([{ name }]);
});

test('the moderation queue is hidden from other users', async () => {
  await renderSettings();
  expect(screen.queryByText('Moderation queue')).toBeNull();
});

test('an editor sees how many items are waiting', async () => {
  mockApi('get', '/moderation/queue', { ...buildPage([]), totalCount: 3 });
  await renderSettings({ isEditor: true });

  expect(await screen.findByText('3 items are waiting')).toBeOnTheScreen();
});

test('turning follower approval on reveals the requests', async () => {
  mockApi('patch', '/me', ({ body }) => ({ ...currentUser, ...body }));
  const { user } = await renderSettings();

  await user.press(getApprovalSwitch());

  await screen.findByRole('button', { name: /^Follow requests/ });
  expect(getApprovalSwitch()).toBeChecked();
});

test('turning follower approval off warns that requests are accepted', async () => {
  const { user } = await renderSettings({ approvesFollowers: true });

  await user.press(getApprovalSwitch());

  expect(await screen.findByText(/will be accepted/)).toBeOnTheScreen();
});

test('the approval switch returns when the save fails', async () => {
  mockApiError('patch', '/me', 'network');
  const { user } = await renderSettings();

  await user.press(getApprovalSwitch());

  await screen.findByText(/can’t reach Hereabouts/);
  await waitFor(() => expect(getApprovalSwitch()).not.toBeChecked());
});

test('making all posts private says how many changed', async () => {
  mockApi('post', '/me/posts/make-private', { updatedCount: 7 });
  const { user } = await renderSettings();

  await user.press(getRow(/^Make all posts private/));
  await answerDialog('Make all your posts private?', 'Make private');

  expect(await screen.findByText('7 posts are now private')).toBeOnTheScreen();
});

test('Export opens the archive’s link', async () => {
  const url = 'http://api.hereabouts.test/exports?signature=abc';
  mockApi('post', '/me/export-links', {
    url,
    expiresAt: currentUser.createdAt,
  });
  const { user, platform } = await renderSettings();

  await user.press(getRow(/^Export my data/));

  await screen.findByText(/download has started/);
  expect(platform.links.openedUrls).toEqual([url]);
});

test('Sign out ends the session once confirmed', async () => {
  const { user, session } = await renderSettings();

  await user.press(getRow(/^Sign out/));
  await answerDialog('Sign out of @figtree?', 'Sign out');

  await waitFor(() => expect(session.signOut).toHaveBeenCalledTimes(1));
});

test('the app version is shown', async () => {
  const { platform } = await renderSettings();
  const { appVersion, buildNumber } = platform.deviceInfo;

  expect(
    screen.getByText(`Hereabouts ${appVersion} (${buildNumber})`),
  ).toBeOnTheScreen();
});
