import { screen } from '@testing-library/react-native';

import { answerDialog } from '../../../test/answerDialog';
import { buildCurrentUser, buildPage, buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { buildProfile } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import type { Profile } from '../../api/usersApi';
import { UserProfileScreen } from './UserProfileScreen';

const currentUser = buildCurrentUser();
const ana = buildProfile({ handle: 'ana', followerCount: 4 });

function mockProfile(overrides: Partial<Profile> = {}) {
  mockApi('get', '/handles/{handle}', { ...ana, ...overrides });
}

function renderProfile() {
  return renderScreen(UserProfileScreen, {
    name: 'UserProfile',
    params: { handle: 'ana' },
    currentUser,
  });
}

beforeEach(() => {
  mockProfile();
  mockApi('get', '/users/{id}/posts', buildPage([buildPost({ author: ana })]));
});

test('following updates the button and count before the server answers', async () => {
  mockPendingApi('put', '/users/{id}/follow');
  const { user } = await renderProfile();

  await user.press(await findButton('Follow @ana'));

  expect(await findButton('Following @ana')).toBeOnTheScreen();
  expect(await findButton('Followers, 5')).toBeOnTheScreen();
});

test('following a user who approves followers is only a request', async () => {
  mockProfile({ approvesFollowers: true });
  mockPendingApi('put', '/users/{id}/follow');
  const { user } = await renderProfile();

  await user.press(await findButton('Follow @ana'));

  expect(await findButton('Requested @ana')).toBeOnTheScreen();
  expect(await findButton('Followers, 4')).toBeOnTheScreen();
});

test('a refused follow is rolled back with the reason', async () => {
  mockApiError('put', '/users/{id}/follow', 'follow_unavailable');
  const { user } = await renderProfile();

  await user.press(await findButton('Follow @ana'));

  await screen.findByText('You can’t follow this account.');
  expect(await findButton('Follow @ana')).toBeOnTheScreen();
});

test('unfollowing asks first when following again needs approval', async () => {
  mockProfile({ approvesFollowers: true, followState: 'active' });
  const { user } = await renderProfile();

  await user.press(await findButton('Following @ana'));
  await answerDialog('Unfollow @ana?', 'Cancel');

  expect(await findButton('Following @ana')).toBeOnTheScreen();
});

test('a follow request can be accepted from the profile', async () => {
  mockProfile({ hasRequestedToFollowViewer: true });
  mockApi('post', '/me/follow-requests/{id}/accept');
  const { user } = await renderProfile();
  const acceptButton = await findButton('Accept @ana');
  mockProfile({ followsViewer: true });

  await user.press(acceptButton);

  expect(await findButton('Follow back @ana')).toBeOnTheScreen();
});

test('Share sends the profile’s link', async () => {
  const { user, platform } = await renderProfile();

  await user.press(await findButton('Share'));

  expect(platform.sharing.sharedLinks[0]?.url).toMatch(/\/u\/ana$/);
});

test('blocking replaces the posts with Unblock', async () => {
  mockApi('put', '/users/{id}/block');
  const { user } = await renderProfile();
  await findButton(/Last light/);
  mockProfile({ access: 'blocked' });

  await user.press(await findButton('More options'));
  await user.press(await findButton('Block @ana'));
  await answerDialog('Block @ana?', 'Block');

  await findButton('Unblock');
  expect(screen.queryByRole('button', { name: /Last light/ })).toBeNull();
});

test('unblocking brings the posts back', async () => {
  mockProfile({ access: 'blocked' });
  mockApi('delete', '/users/{id}/block');
  const { user } = await renderProfile();
  await user.press(await findButton('Unblock'));
  mockProfile();

  await answerDialog('Unblock @ana?', 'Unblock');

  expect(await findButton(/Last light/)).toBeOnTheScreen();
});

test('an unavailable profile has no Follow and does not mention a block', async () => {
  mockProfile({ access: 'unavailable' });
  await renderProfile();

  await screen.findByText('This profile isn’t available');

  expect(screen.queryByRole('button', { name: /Follow/ })).toBeNull();
  expect(screen.queryByText(/block/i)).toBeNull();
});

test('an unavailable profile can still be reported', async () => {
  mockProfile({ access: 'unavailable' });
  const requests = mockApi('post', '/reports');
  const { user } = await renderProfile();

  await user.press(await findButton('More options'));
  await user.press(await findButton('Report @ana'));
  await user.press(await screen.findByRole('radio', { name: /^Spam/ }));
  await user.press(await findButton('Send report'));

  await screen.findByText(/Our editors will take a look/);
  expect(requests[0]?.body).toMatchObject({
    targetType: 'user',
    targetId: ana.id,
  });
});

test('the user’s own profile offers Edit profile and no menu', async () => {
  mockProfile({ id: currentUser.id });
  await renderProfile();

  await findButton('Edit profile');

  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

test('an unknown handle says that it is not available', async () => {
  mockApiError('get', '/handles/{handle}', 'not_found', 404);
  await renderProfile();

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
