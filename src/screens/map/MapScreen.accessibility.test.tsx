import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { listAnnouncements } from '../../../test/announcements';
import { buildPost } from '../../../test/builders';
import { findButton, queryButton } from '../../../test/buttonQueries';
import { buildMapContent, buildPostPin } from '../../../test/mapBuilders';
import { mockApi } from '../../../test/mockApi';
import { mockMap, renderMap } from '../../../test/renderMap';
import { STREET_ZOOM } from '../../components/map/mapGeometry';

jest.useFakeTimers();

const post = buildPost({
  ...DEFAULT_POSITION,
  lat: DEFAULT_POSITION.lat + 0.002,
  placeName: 'Cole Valley',
});

async function renderWithPin() {
  mockMap({ pins: [buildPostPin()], posts: [post] });
  const result = await renderMap();
  await findButton('Photo pin');
  return result;
}

async function openList() {
  const result = await renderWithPin();
  await result.user.press(await findButton(/Show list$/));
  return result;
}

test('a row says where and when its post was made', async () => {
  await openList();
  expect(await findButton(/Cole Valley, 220\sm away, .+$/)).toBeOnTheScreen();
});

test('the pins beneath the open list are hidden from a screen reader', async () => {
  await openList();
  expect(queryButton('Photo pin')).toBeNull();
});

test.each([
  ['Show a wider area', STREET_ZOOM - 2],
  ['Show a smaller area', STREET_ZOOM + 2],
])(
  '"%s" changes the listed area without a pinch',
  async (name, expectedZoom) => {
    const { user, platform } = await openList();
    await user.press(await findButton(name));
    expect(platform.map.viewport?.zoom).toBe(expectedZoom);
  },
);

test.each([
  ['3 posts in view', [buildPostPin({ postCount: 3 })]],
  ['No pins match here', []],
])('the result of a chip is announced: %s', async (expectedMessage, pins) => {
  const { user } = await renderWithPin();
  mockApi('get', '/map', buildMapContent(pins));
  await user.press(screen.getByRole('checkbox', { name: 'Picks' }));
  await waitFor(() => expect(listAnnouncements().at(-1)).toBe(expectedMessage));
});
