import { useQueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler, useState } from 'react';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { buildPage, buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildPostPin } from '../../../test/mapBuilders';
import { mockApi, mockPendingApi } from '../../../test/mockApi';
import { renderComponent, renderScreen } from '../../../test/render';
import { mockMap, panMap, renderMap } from '../../../test/renderMap';
import { MAP_REFRESH_INTERVAL_MS, mapKeys } from '../../api/mapApi';
import type { MapMarkerProps } from '../../platform/types/map';
import { SearchScreen } from '../search/SearchScreen';
import { EMPTY_MAP_CACHE } from './mapCache';
import { MapScreen } from './MapScreen';

jest.useFakeTimers();

test('cached pins are drawn before any response', async () => {
  function RestoredMap() {
    const queryClient = useQueryClient();
    useState(() =>
      queryClient.setQueryData(mapKeys.offlineCache, {
        ...EMPTY_MAP_CACHE,
        pins: [buildPostPin()],
      }),
    );
    return <MapScreen />;
  }
  mockMap();
  mockPendingApi('get', '/map');
  mockPendingApi('get', '/map/posts');

  await renderComponent(<RestoredMap />);

  expect(await findButton('Photo pin')).toBeOnTheScreen();
});

test('a pan aborts the requests of the previous view', async () => {
  mockMap();
  const pinRequests = mockPendingApi('get', '/map');
  const postRequests = mockPendingApi('get', '/map/posts');
  const { platform } = await renderMap();
  const staleRequests = [pinRequests.at(-1), postRequests.at(-1)];
  const isAborted = (request: (typeof staleRequests)[number]) =>
    request?.config.signal?.aborted;
  expect(staleRequests.map(isAborted)).toEqual([false, false]);

  panMap(platform, 0.001);

  await waitFor(() =>
    expect(staleRequests.map(isAborted)).toEqual([true, true]),
  );
});

test('a pan renders only the markers that changed', async () => {
  const platform = createFakePlatform();
  const { MapMarker } = platform;
  const renderedLabels = new Set<string>();
  platform.MapMarker = function RecordingMarker(props: MapMarkerProps) {
    renderedLabels.add(props.accessibilityLabel);
    return <MapMarker {...props} />;
  };
  const unchangedPin = buildPostPin();
  const cluster = buildPostPin({ postCount: 2 });
  mockMap({ pins: [unchangedPin, cluster] });
  await renderMap({ platform });
  await findButton('2 posts here');
  renderedLabels.clear();

  mockMap({
    pins: [
      buildPostPin({ kind: 'voice' }),
      { ...unchangedPin },
      { ...cluster, postCount: 3 },
    ],
  });
  panMap(platform, 0.001);

  await findButton('3 posts here');
  expect(renderedLabels).toEqual(new Set(['Voice note pin', '3 posts here']));
});

test('typing a search does not render the map or its sheet', async () => {
  mockMap({ pins: [buildPostPin()], posts: [buildPost()] });
  mockApi('get', '/me/followed-places', buildPage([]));
  mockApi('get', '/places/search', { items: [] });
  mockApi('get', '/users/search', { items: [] });
  const onMapRender = jest.fn();
  const { user } = await renderScreen(
    props => (
      <>
        <Profiler id="map" onRender={onMapRender}>
          <MapScreen />
        </Profiler>
        <SearchScreen {...props} />
      </>
    ),
    { name: 'Search' },
  );
  await findButton(/Last light/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  onMapRender.mockClear();

  await user.type(screen.getByRole('searchbox'), 'lisbon');
  await screen.findByText('No results for “lisbon”');

  expect(onMapRender).not.toHaveBeenCalled();
});

describe('refreshing', () => {
  const waitForInterval = () =>
    act(() => jest.advanceTimersByTimeAsync(MAP_REFRESH_INTERVAL_MS));

  async function renderWithPin() {
    const requests = mockMap({ pins: [buildPostPin()] });
    const result = await renderMap();
    await findButton('Photo pin');
    return { ...result, requests };
  }

  it('a stream appears while the map is in view', async () => {
    await renderWithPin();
    mockMap({ pins: [buildPostPin({ type: 'live' })] });
    await waitForInterval();
    expect(await findButton('Live stream pin')).toBeOnTheScreen();
  });

  it('nothing is requested while another screen is on top', async () => {
    const { navigationRef, requests } = await renderWithPin();
    act(() => navigationRef.navigate('LocationPrompt'));
    const requestCount = requests.length;
    await waitForInterval();
    expect(requests).toHaveLength(requestCount);
  });

  it('a deleted post disappears when the map regains focus', async () => {
    const { navigationRef } = await renderWithPin();
    act(() => navigationRef.navigate('LocationPrompt'));
    mockMap();
    act(() => navigationRef.goBack());
    await screen.findByText('Be the first to drop a pin here.');
    expect(screen.queryByRole('button', { name: 'Photo pin' })).toBeNull();
  });
});
