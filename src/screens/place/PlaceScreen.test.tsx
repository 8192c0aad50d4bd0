import { screen } from '@testing-library/react-native';

import { buildPage, buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import {
  buildMapContent,
  buildPlace,
  buildPostPin,
} from '../../../test/mapBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { PlaceScreen } from './PlaceScreen';

jest.useFakeTimers();

const place = buildPlace({ kind: 'landmark', postCount: 1 });

const renderPlace = () =>
  renderScreen(PlaceScreen, { name: 'Place', params: { placeId: place.id } });

beforeEach(() => {
  mockApi('get', '/places/{id}', place);
  mockApi('get', '/places/{id}/posts', buildPage([buildPost()]));
  mockApi('get', '/map', ({ query }) =>
    buildMapContent(query.placeId === place.id ? [buildPostPin()] : []),
  );
});

test('shows the place’s posts as pins and as tiles', async () => {
  await renderPlace();
  expect(await findButton('Photo pin')).toBeOnTheScreen();
  expect(await findButton(/Last light/)).toBeOnTheScreen();
});

test('maps only the posts of a city', async () => {
  mockApi('get', '/places/{id}', { ...place, kind: 'city' });
  await renderPlace();
  expect(await findButton('Photo pin')).toBeOnTheScreen();
});

test('marks a count that the server capped', async () => {
  const counts = { postCount: 1000, isPostCountCapped: true };
  mockApi('get', '/places/{id}', { ...place, ...counts });
  await renderPlace();
  expect(await screen.findByText('1,000+ posts')).toBeOnTheScreen();
});

test('follows the place', async () => {
  const requests = mockApi('put', '/places/{id}/follow');
  const { user } = await renderPlace();
  await user.press(await findButton('Follow'));
  await findButton('Following');
  expect(requests.map(({ path }) => path.id)).toEqual([place.id]);
});

test('restores Follow when the request fails', async () => {
  mockApiError('put', '/places/{id}/follow', 'network');
  const { user } = await renderPlace();
  await user.press(await findButton('Follow'));
  await screen.findByText(/can’t reach Hereabouts/);
  expect(await findButton('Follow')).toBeOnTheScreen();
});

test('hands Directions to the maps app', async () => {
  const { user, platform } = await renderPlace();
  await user.press(await findButton('Directions'));
  expect(platform.links.destinations).toEqual([
    { name: 'Lisbon', lat: place.lat, lng: place.lng },
  ]);
});

test('one retry loads the place and its posts', async () => {
  mockApiError('get', '/places/{id}', 'network');
  mockApiError('get', '/places/{id}/posts', 'network');
  const { user } = await renderPlace();
  const retryButton = await findButton('Try again');
  mockApi('get', '/places/{id}', place);
  mockApi('get', '/places/{id}/posts', buildPage([buildPost()]));
  await user.press(retryButton);
  expect(await findButton(/Last light/)).toBeOnTheScreen();
});

test('offers no actions for a place that is no longer visible', async () => {
  mockApiError('get', '/places/{id}', 'not_found', 404);
  await renderPlace();
  await screen.findByText('This isn’t available');
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});
