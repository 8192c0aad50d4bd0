import {
  act,
  screen,
  waitFor,
  type userEvent,
} from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildMapContent, buildPostPin } from '../../../test/mapBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { setOnline } from '../../../test/render';
import { mockMap, panMap, renderMap } from '../../../test/renderMap';
import { isInBounds } from '../../utils/geo';
import type { Coordinate } from '../../utils/geoTypes';

jest.useFakeTimers();

const pressChip = (user: ReturnType<typeof userEvent.setup>, name: string) =>
  user.press(screen.getByRole('checkbox', { name }));

/** Returns one pin for every view that contains `coordinate`. */
function mockPinAt(coordinate: Partial<Coordinate>) {
  const pin = buildPostPin(coordinate);
  mockMap();
  mockApi('get', '/map', ({ query }) => {
    const [west, south, east, north] = query.bbox.split(',').map(Number);
    return buildMapContent(
      isInBounds(pin, { west, south, east, north }) ? [pin] : [],
    );
  });
}

describe('requests', () => {
  it('a slow one shows the loading pill', async () => {
    mockMap();
    mockPendingApi('get', '/map');
    await renderMap();
    expect(await screen.findByText('Loading pins…')).toBeOnTheScreen();
  });

  it('a failed one can be retried from its pill', async () => {
    mockMap();
    mockApiError('get', '/map', 'service_unavailable', 503);
    const { user } = await renderMap();
    const retryPill = await findButton('Couldn’t load pins. Try again');
    mockMap({ pins: [buildPostPin()] });
    await user.press(retryPill);
    expect(await findButton('Photo pin')).toBeOnTheScreen();
  });
});

describe('an empty view', () => {
  it('invites the first post when nothing is nearby', async () => {
    mockMap();
    const { user, navigations } = await renderMap();
    await screen.findByText('Be the first to drop a pin here.');
    await user.press(await findButton('Create a post'));
    expect(navigations).toMatchObject([{ name: 'Create' }]);
  });

  it('leads to the pins elsewhere in the local area', async () => {
    mockPinAt({ lat: DEFAULT_POSITION.lat + 0.1 });
    const { user } = await renderMap();
    await user.press(await findButton('Show what’s nearby'));
    expect(await findButton('Photo pin')).toBeOnTheScreen();
  });

  it('leads to the matching pins elsewhere in the local area', async () => {
    mockPinAt({ lat: DEFAULT_POSITION.lat + 0.1 });
    const { user } = await renderMap();
    await pressChip(user, 'Picks');
    await user.press(await findButton('Show matching pins'));
    expect(await findButton('Photo pin')).toBeOnTheScreen();
  });

  it('leads from Global to the pins in another part of the world', async () => {
    mockPinAt({ lat: 35.68, lng: 139.69 });
    const { user } = await renderMap();
    await user.press(screen.getByRole('radio', { name: 'Global' }));
    await user.press(await findButton('Show the busiest place'));
    expect(await findButton('Photo pin')).toBeOnTheScreen();
  });

  it('offers to clear the filters that cause it', async () => {
    mockMap();
    mockApi('get', '/map', ({ query }) =>
      buildMapContent(query.picks ? [] : [buildPostPin()]),
    );
    const { user } = await renderMap();
    await pressChip(user, 'Picks');
    await user.press(await findButton('Clear filters'));
    expect(await findButton('Photo pin')).toBeOnTheScreen();
  });

  it('does not invite the first post while the unfiltered pins load', async () => {
    mockMap();
    mockApi('get', '/map', ({ query }) =>
      buildMapContent(query.picks ? [] : [buildPostPin()]),
    );
    const { user, platform } = await renderMap();
    await pressChip(user, 'Picks');
    // No unfiltered response is cached for the new view.
    panMap(platform, 0.01);
    await findButton('Clear filters');
    mockPendingApi('get', '/map');
    await user.press(await findButton('Clear filters'));
    expect(screen.queryByText('Be the first to drop a pin here.')).toBeNull();
  });

  it('offers Global beyond the local area, without moving the camera', async () => {
    mockMap();
    const { user, platform } = await renderMap();
    panMap(platform, 1);
    const { viewport } = platform.map;
    await user.press(await findButton('Switch to Global'));
    await screen.findByText('Be the first to drop a pin here.');
    expect(screen.getByRole('radio', { name: 'Global' })).toBeChecked();
    expect(platform.map.viewport).toBe(viewport);
  });
});

describe('without the location permission', () => {
  async function renderDenied() {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'blocked');
    const requests = mockMap({ pins: [buildPostPin()] });
    const result = await renderMap({ platform });
    await findButton('Photo pin');
    return { ...result, requests };
  }

  it('the map is Global', async () => {
    await renderDenied();
    expect(screen.getByRole('radio', { name: 'Global' })).toBeChecked();
  });

  it('the banner leads to Settings', async () => {
    const { user, platform } = await renderDenied();
    await user.press(await findButton('Turn on'));
    expect(platform.permissions.openSettingsCount).toBe(1);
  });

  it('a searched place becomes the centre of Local', async () => {
    const { navigationRef, requests } = await renderDenied();
    const center = { lat: 38.72, lng: -9.14 };
    act(() =>
      navigationRef.setParams({
        target: { type: 'place', name: 'Lisbon', ...center },
      }),
    );
    await screen.findByText('Around Lisbon');
    await waitFor(() =>
      expect(requests.at(-1)?.query).toMatchObject({
        scope: 'local',
        ...center,
      }),
    );
  });

  it('a searched country is shown as Global', async () => {
    const { navigationRef } = await renderDenied();
    const bounds = { west: -9.5, south: 37, east: -6.2, north: 42.1 };
    act(() =>
      navigationRef.setParams({
        target: { type: 'place', name: 'Portugal', lat: 39, lng: -8, bounds },
      }),
    );
    await screen.findByText(/^Showing Portugal/);
    expect(screen.getByRole('radio', { name: 'Global' })).toBeChecked();
  });
});

test('the map waits for the first fix, then centres on it', async () => {
  const platform = createFakePlatform();
  platform.geolocation.setHasSignal(false);
  mockMap();
  await renderMap({ platform });
  await screen.findByText('Finding your location…');

  act(() => {
    platform.geolocation.setHasSignal(true);
    platform.geolocation.emitFix();
  });

  await screen.findByText('Be the first to drop a pin here.');
  expect(platform.map.viewport?.center).toEqual(DEFAULT_POSITION);
});

describe('offline', () => {
  async function renderOffline() {
    mockMap({ pins: [buildPostPin()], posts: [buildPost(DEFAULT_POSITION)] });
    const result = await renderMap();
    await act(() => jest.runOnlyPendingTimersAsync());
    await findButton(/Last light/);
    setOnline(false);
    return result;
  }

  it('a new view shows the cached pins and cards', async () => {
    const { platform } = await renderOffline();
    panMap(platform, 0.001);
    await screen.findByText('You’re offline. Showing saved pins.');
    expect(await findButton('Photo pin')).toBeOnTheScreen();
    expect(await findButton(/Last light/)).toBeOnTheScreen();
  });

  it('an area that was never loaded is not called empty', async () => {
    const { platform } = await renderOffline();
    panMap(platform, 0.1);
    expect(
      await screen.findByText('Nothing from here is saved on this phone.'),
    ).toBeOnTheScreen();
  });

  it('a filter does not pass off unfiltered pins as its result', async () => {
    const { user } = await renderOffline();
    await pressChip(user, 'Following');
    await screen.findByText('Filters need a connection');
    expect(screen.queryByRole('button', { name: 'Photo pin' })).toBeNull();
  });
});
