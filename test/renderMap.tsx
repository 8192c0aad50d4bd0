import { act } from '@testing-library/react-native';

import type { FakePlatform } from '../dev/fakes/createFakePlatform';
import { DEFAULT_POSITION } from '../dev/fakes/FakeGeolocation';
import type { MapEvent, MapPin } from '../src/api/mapApi';
import type { Post } from '../src/api/types';
import { STREET_ZOOM } from '../src/components/map/mapGeometry';
import { MapScreen } from '../src/screens/map/MapScreen';
import { buildPage } from './builders';
import { buildMapContent } from './mapBuilders';
import { mockApi } from './mockApi';
import { renderComponent, type RenderOptions } from './render';

interface MapItems {
  pins?: MapPin[];
  posts?: Post[];
  events?: MapEvent[];
}

/** Answers every request of the Map tab. Returns the requests for pins. */
export function mockMap({ pins = [], posts = [], events = [] }: MapItems = {}) {
  mockApi('get', '/notifications/unread-count', { unreadCount: 0 });
  mockApi('get', '/map/posts', buildPage(posts));
  mockApi('get', '/map/events', buildPage(events));
  return mockApi('get', '/map', buildMapContent(pins));
}

export function renderMap(options?: RenderOptions) {
  return renderComponent(<MapScreen />, options);
}

/** Moves the map `latOffset` degrees north of the user. */
export function panMap(platform: FakePlatform, latOffset: number): void {
  const center = { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + latOffset };
  act(() => platform.map.setCamera({ center, zoom: STREET_ZOOM }));
}
