import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { buildCurrentUser, buildPage, buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { buildProfile } from '../../../test/peopleBuilders';
import { renderComponent } from '../../../test/render';
import { getTab } from '../../../test/tabQueries';
import { ProfileScreen } from './ProfileScreen';

const currentUser = buildCurrentUser({ bio: 'Shorelines and slow walks' });
const renderProfile = () => renderComponent(<ProfileScreen />, { currentUser });

beforeEach(() => {
  mockApi(
    'get',
    '/users/{id}',
    buildProfile({
      id: currentUser.id,
      followerCount: 12,
      followRequestCount: 2,
    }),
  );
  mockApi('get', '/users/{id}/posts', buildPage([buildPost()]));
});

test('the Saved tab replaces the posts with saved spots', async () => {
  mockApi(
    'get',
    '/me/saved-spots',
    buildPage([buildPost({ caption: 'Figs' })]),
  );
  const { user } = await renderProfile();
  await findButton(/Last light/);

  await user.press(getTab('Saved'));

  await findButton(/Figs/);
  expect(screen.queryByRole('button', { name: /Last light/ })).toBeNull();
});

test('the map shows the user’s posts', async () => {
  const requests = mockApi('get', '/map/bounds', { bounds: null });
  const { user } = await renderProfile();

  await user.press(getTab('Map'));

  await screen.findByText('No posts yet');
  expect(requests[0]?.query).toEqual({ authorId: currentUser.id });
});

test('the map can show the saved spots instead', async () => {
  const requests = mockApi('get', '/map/bounds', { bounds: null });
  const { user } = await renderProfile();

  await user.press(getTab('Map'));
  await screen.findByText('No posts yet');
  await user.press(screen.getByRole('radio', { name: 'Saved' }));
  await screen.findByText('No saved spots yet');

  expect(requests.at(-1)?.query).toEqual({ saved: true });
});

test('the follower count opens the followers', async () => {
  const { user, navigations } = await renderProfile();

  await user.press(await findButton('Followers, 12'));

  expect(navigations).toMatchObject([
    {
      name: 'Connections',
      params: { userId: currentUser.id, list: 'followers' },
    },
  ]);
});

test('waiting follow requests are one press away', async () => {
  const { user, navigations } = await renderProfile();

  await user.press(await findButton('Follow requests, 2 people are waiting'));

  expect(navigations).toMatchObject([{ name: 'FollowRequests' }]);
});

test('an empty profile offers to drop a pin', async () => {
  mockApi('get', '/users/{id}/posts', buildPage([]));
  const { user, navigations } = await renderProfile();

  await user.press(await findButton('Drop your first pin'));

  expect(navigations).toMatchObject([{ name: 'Create' }]);
});

test('the bio and drafts stay in reach when the server is not', async () => {
  mockApiError('get', '/users/{id}', 'network');
  mockApiError('get', '/users/{id}/posts', 'network');
  await renderProfile();

  await findButton('Try again');

  expect(screen.getByText(currentUser.bio)).toBeOnTheScreen();
  expect(await findButton('Drafts')).toBeEnabled();
});

test('the posts reload when the tab returns to view', async () => {
  const { navigationRef } = await renderProfile();
  await findButton(/Last light/);
  act(() => navigationRef.dispatch(StackActions.push('LocationPrompt')));
  const replay = buildPost({ caption: 'Kites' });
  mockApi('get', '/users/{id}/posts', buildPage([replay]));

  act(() => navigationRef.goBack());

  expect(await findButton(/Kites/)).toBeOnTheScreen();
});
