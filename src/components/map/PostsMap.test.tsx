import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildMapContent, buildPostPin } from '../../../test/mapBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { PostsMap } from './PostsMap';

const postsMap = (
  <PostsMap filters={{ saved: true }} emptyState={<Text>No spots</Text>} />
);

test('frames the posts that match its filters', async () => {
  const bounds = { west: 10, south: -1, east: 12, north: 1 };
  mockApi('get', '/map/bounds', { bounds });
  mockApi('get', '/map', ({ query }) =>
    buildMapContent(query.saved ? [buildPostPin()] : []),
  );
  const { platform } = await renderComponent(postsMap);
  await screen.findByRole('button', { name: 'Photo pin' });
  expect(platform.map.viewport?.center).toEqual({ lat: 0, lng: 11 });
});

test('shows its empty state when no post matches', async () => {
  mockApi('get', '/map/bounds', { bounds: null });
  await renderComponent(postsMap);
  expect(await screen.findByText('No spots')).toBeOnTheScreen();
});
