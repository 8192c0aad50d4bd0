import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders';
import { buildLayer, buildRegionalLayer } from '../../../test/layerBuilders';
import { buildMapContent } from '../../../test/mapBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { LayerScreen } from './LayerScreen';

const options = { name: 'Layer', params: { layerId: 'layer-1' } } as const;

async function renderLayer(layer = buildLayer()) {
  mockApi('get', '/layers/{id}', layer);
  mockApi('get', '/layers/{id}/posts', buildPage([]));
  mockApi('get', '/layers/{id}/moderators', {
    items: [{ user: layer.owner, role: 'owner', state: 'active' }],
  });
  const result = await renderScreen(LayerScreen, options);
  await screen.findByRole('heading', { name: 'No posts yet' });
  const pressButton = async (name: string | RegExp) =>
    result.user.press(await screen.findByRole('button', { name }));
  return { ...result, pressButton };
}

test('shows a new Layer with its rules and an empty list', async () => {
  await renderLayer();
  expect(screen.getByText('The last hour of light only.')).toBeOnTheScreen();
});

test('draws the boundary on the map of its posts', async () => {
  mockApi('get', '/map', buildMapContent());
  const { pressButton } = await renderLayer(buildRegionalLayer());
  await pressButton('Map view');
  expect(await screen.findByTestId('map-polygon')).toBeOnTheScreen();
});

test('opens Create with the Layer chosen', async () => {
  const { pressButton, navigations } = await renderLayer();
  await pressButton('Post here');
  expect(navigations).toMatchObject([
    { name: 'Create', params: { layerId: 'layer-1' } },
  ]);
});

test('shares its link', async () => {
  const { pressButton, platform } = await renderLayer();
  await pressButton('Share');
  expect(platform.sharing.sharedLinks[0]?.url).toMatch(/\/l\/layer-1$/);
});

test('lets a visitor report it', async () => {
  const { pressButton } = await renderLayer();
  await pressButton('More options');
  await pressButton('Report');
  expect(await screen.findByRole('radio', { name: /^Spam/ })).toBeOnTheScreen();
});

test('shows a moderator how many posts are waiting', async () => {
  await renderLayer(buildLayer({ viewerRole: 'co', pendingCount: 3 }));
  expect(
    screen.getByRole('button', { name: 'Moderate, 3 posts waiting' }),
  ).toBeOnTheScreen();
});

test('offers a visitor no moderation', async () => {
  await renderLayer();
  expect(screen.queryByRole('button', { name: /^Moderate/ })).toBeNull();
});

test('leaves the screen after the owner deletes the Layer', async () => {
  mockApi('delete', '/layers/{id}');
  const { pressButton, hasGoneBack } = await renderLayer(
    buildLayer({ viewerRole: 'owner' }),
  );
  await pressButton('More options');
  await pressButton('Delete Layer');
  await pressButton('Delete');
  await screen.findByText('Golden hour was deleted.');
  expect(hasGoneBack()).toBe(true);
});

test.each([
  ['deletion', 'delete', '/layers/{id}', 'owner', /^Delete/, /was deleted/],
  ['block', 'put', '/users/{id}/block', null, /^Block/, /blocked/],
] as const)(
  'closes no other screen when a slow %s ends',
  async (_requestName, method, route, viewerRole, buttonName, doneMessage) => {
    let sendResponse: (() => void) | undefined;
    mockApi(
      method,
      route,
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    const { pressButton, navigationRef } = await renderLayer(
      buildLayer({ viewerRole }),
    );
    await pressButton('More options');
    await pressButton(buttonName);
    await pressButton(buttonName);
    await waitFor(() => expect(sendResponse).toBeDefined());
    act(() => navigationRef.navigate('LocationPrompt'));
    const expectedRouteKey = navigationRef.getCurrentRoute()?.key;

    sendResponse?.();

    await screen.findByText(doneMessage);
    expect(navigationRef.getCurrentRoute()?.key).toBe(expectedRouteKey);
  },
);

test('says when the Layer is not found', async () => {
  mockApiError('get', '/layers/{id}', 'not_found', 404);
  await renderScreen(LayerScreen, options);
  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
