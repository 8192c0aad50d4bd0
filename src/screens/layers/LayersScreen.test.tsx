import { screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { buildCurrentUser, buildPage } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildLayer } from '../../../test/layerBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { LayersScreen } from './LayersScreen';

function mockLayers(layers = [buildLayer()]) {
  return mockApi('get', '/layers', buildPage(layers));
}

beforeEach(() => {
  mockApi('get', '/me/layer-invitations', buildPage([]));
});

test('opens a nearby Layer', async () => {
  mockLayers([buildLayer({ postCount: 214, followerCount: 1250 })]);
  const { user, navigations } = await renderComponent(<LayersScreen />);
  await user.press(
    await findButton('Golden hour, Sunsets · 214 posts · 1.2k followers'),
  );
  expect(navigations).toMatchObject([
    { name: 'Layer', params: { layerId: 'layer-1' } },
  ]);
});

test('follows a Layer from its card', async () => {
  mockLayers();
  mockApi('put', '/layers/{id}/follow');
  const { user } = await renderComponent(<LayersScreen />);
  await user.press(await findButton('Follow Golden hour'));
  expect(await findButton('Following Golden hour')).toBeOnTheScreen();
});

test('leads a moderator from the card to the queue', async () => {
  mockLayers([buildLayer({ viewerRole: 'co', pendingCount: 200 })]);
  const { user, navigations } = await renderComponent(<LayersScreen />);
  await user.press(await findButton('Review 200 waiting in Golden hour'));
  expect(navigations).toMatchObject([{ name: 'LayerModeration' }]);
});

test('filters by a theme that a listed Layer has', async () => {
  const requests = mockLayers([buildLayer({ theme: 'Benches' })]);
  const { user } = await renderComponent(<LayersScreen />);
  await user.press(await findButton('Theme'));
  await user.press(await screen.findByRole('radio', { name: 'Benches' }));
  await waitFor(() =>
    expect(requests.at(-1)?.query).toMatchObject({
      list: 'nearby',
      theme: 'Benches',
    }),
  );
});

test('searches all Layers', async () => {
  const requests = mockLayers([]);
  const { user } = await renderComponent(<LayersScreen />);
  await user.press(await findButton('Search Layers'));
  await user.paste(screen.getByLabelText('Search by name or theme'), ' wall ');
  await waitFor(() =>
    expect(requests.at(-1)?.query).toMatchObject({
      list: 'all',
      query: 'wall',
    }),
  );
});

test('lists Layers from everywhere when location is denied', async () => {
  const requests = mockLayers();
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');
  await renderComponent(<LayersScreen />, { platform });
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  await findButton('Follow Golden hour');
  expect(requests.at(-1)?.query.list).toBe('all');
});

test('offers a retry when the list fails to load', async () => {
  mockApiError('get', '/layers', 'network');
  await renderComponent(<LayersScreen />);
  expect(await findButton('Try again')).toBeOnTheScreen();
});

describe('an invitation', () => {
  beforeEach(() => {
    mockLayers([]);
    mockApi('get', '/me/layer-invitations', buildPage([buildLayer()]));
  });

  it('can be accepted', async () => {
    mockApi('post', '/layers/{id}/invitation/accept');
    const { user } = await renderComponent(<LayersScreen />);
    await user.press(await findButton(/^Accept/));
    expect(
      await screen.findByText('You now co-moderate Golden hour.'),
    ).toBeOnTheScreen();
  });

  it('can be declined', async () => {
    const requests = mockApi('delete', '/layers/{id}/moderators/{userId}');
    const currentUser = buildCurrentUser();
    const { user } = await renderComponent(<LayersScreen />, { currentUser });
    await user.press(await findButton(/^Decline/));
    await screen.findByText(/^You declined/);
    expect(requests[0]?.path.userId).toBe(currentUser.id);
  });
});
