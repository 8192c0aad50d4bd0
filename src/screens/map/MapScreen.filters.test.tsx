import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { buildPage, createId } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildLayer } from '../../../test/layerBuilders';
import { buildPostPin } from '../../../test/mapBuilders';
import { mockApi } from '../../../test/mockApi';
import { mockMap, panMap, renderMap } from '../../../test/renderMap';

jest.useFakeTimers();

const findCheckbox = (name: string | RegExp) =>
  screen.findByRole('checkbox', { name });

async function renderWithPin() {
  const requests = mockMap({ pins: [buildPostPin()] });
  const result = await renderMap();
  await findButton('Photo pin');
  const expectQuery = (expectedQuery: object) =>
    waitFor(() => expect(requests.at(-1)?.query).toMatchObject(expectedQuery));
  return { ...result, expectQuery };
}

describe('scope', () => {
  it('starts as Local around the user', async () => {
    const { expectQuery } = await renderWithPin();
    await expectQuery({ scope: 'local', ...DEFAULT_POSITION });
  });

  it('Global zooms out to the top posts', async () => {
    const { user, expectQuery } = await renderWithPin();
    await user.press(screen.getByRole('radio', { name: 'Global' }));
    await expectQuery({ scope: 'global' });
    expect(screen.getByText('Top posts')).toBeOnTheScreen();
  });

  it('"Explore here" is not offered within 25 km', async () => {
    const { platform, expectQuery } = await renderWithPin();
    panMap(platform, 0.22);
    await expectQuery({ bbox: expect.stringContaining('37.98') });
    expect(screen.queryByText('Explore here')).toBeNull();
  });

  it('"Explore here" moves Local to a view beyond 25 km', async () => {
    const { user, platform, expectQuery } = await renderWithPin();
    panMap(platform, 0.23);
    await user.press(await findButton('Explore here'));
    await expectQuery({ scope: 'local', lat: DEFAULT_POSITION.lat + 0.23 });
  });

  it('recentring returns the camera and Local to the user', async () => {
    const { user, platform, expectQuery } = await renderWithPin();
    panMap(platform, 1);
    await user.press(await findButton('Explore here'));
    await user.press(await findButton('Go to my location'));
    await expectQuery(DEFAULT_POSITION);
    expect(platform.map.viewport?.center).toEqual(DEFAULT_POSITION);
  });
});

describe('chips', () => {
  const layers = ['Murals', 'Figs'].map(name =>
    buildLayer({ id: createId(), name }),
  );

  it('combine', async () => {
    const { user, expectQuery } = await renderWithPin();
    for (const name of ['Following', 'Picks', 'Today']) {
      await user.press(await findCheckbox(name));
    }
    const since = new Date(new Date().setHours(0, 0, 0, 0)).toISOString();
    await expectQuery({ following: true, picks: true, since });
  });

  it('Layers can show every followed Layer', async () => {
    mockApi('get', '/layers', buildPage(layers));
    const { user, expectQuery } = await renderWithPin();
    await user.press(await findCheckbox('Layers'));
    await user.press(await findCheckbox(/^All Layers I follow/));
    await expectQuery({ followedLayers: true });
  });

  it('Layers can show chosen Layers', async () => {
    mockApi('get', '/layers', buildPage(layers));
    const { user, expectQuery } = await renderWithPin();
    await user.press(await findCheckbox('Layers'));
    await user.press(await findCheckbox(/^Murals/));
    await user.press(await findCheckbox(/^Figs/));
    await expectQuery({ layerIds: layers.map(({ id }) => id).join() });
  });

  it('Layers leads to the Layers tab when none is followed', async () => {
    mockApi('get', '/layers', buildPage([]));
    const { user, navigationRef } = await renderWithPin();
    await user.press(await findCheckbox('Layers'));
    await user.press(await findButton('Browse Layers'));
    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      screen: 'Layers',
    });
  });
});
