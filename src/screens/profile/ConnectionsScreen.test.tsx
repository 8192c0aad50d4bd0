import { screen } from '@testing-library/react-native';

import { answerDialog } from '../../../test/answerDialog';
import { buildCurrentUser, buildPage } from '../../../test/builders';
import { buildPlace } from '../../../test/mapBuilders';
import { mockApi } from '../../../test/mockApi';
import { buildPerson, buildProfile } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { getTab, queryTab } from '../../../test/tabQueries';
import { ConnectionsScreen } from './ConnectionsScreen';

const currentUser = buildCurrentUser();

function renderFollowers(userId: string) {
  mockApi('get', '/users/{id}', buildProfile({ id: userId }));
  mockApi(
    'get',
    '/users/{id}/followers',
    buildPage([buildPerson({ handle: 'ana' })]),
  );
  return renderScreen(ConnectionsScreen, {
    name: 'Connections',
    params: { userId, list: 'followers' },
    currentUser,
  });
}

test('a removed follower leaves the list', async () => {
  mockApi('delete', '/me/followers/{id}');
  const { user } = await renderFollowers(currentUser.id);

  await user.press(await screen.findByRole('button', { name: /^Remove @ana/ }));
  await answerDialog('Remove @ana?', 'Remove');

  expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
});

test('the Places tab lists the followed places', async () => {
  mockApi(
    'get',
    '/me/followed-places',
    buildPage([buildPlace({ name: 'Ely' })]),
  );
  const { user } = await renderFollowers(currentUser.id);

  await user.press(getTab('Places'));

  expect(await screen.findByRole('button', { name: /^Ely/ })).toBeOnTheScreen();
});

test('a visitor sees neither Places nor Remove', async () => {
  await renderFollowers('another-user');

  await screen.findByRole('button', { name: 'Follow @ana' });

  expect(queryTab('Places')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('a row shows Requested when the server makes the follow a request', async () => {
  mockApi('put', '/users/{id}/follow', { followState: 'pending' });
  const { user } = await renderFollowers('another-user');

  await user.press(await screen.findByRole('button', { name: 'Follow @ana' }));

  expect(
    await screen.findByRole('button', { name: 'Requested @ana' }),
  ).toBeOnTheScreen();
});
