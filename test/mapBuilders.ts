import { DEFAULT_POSITION } from '../dev/fakes/FakeGeolocation';
import type { MapContent, MapEvent, MapPin } from '../src/api/mapApi';
import type { Place, PlaceSummary } from '../src/api/placesApi';
import type { Schemas } from '../src/api/types';
import type { Coordinate } from '../src/utils/geoTypes';
import { createId } from './builders';

type PostPin = Schemas['PostPin'];
type EventPin = Schemas['EventPin'];

function buildPinBase({
  lat = DEFAULT_POSITION.lat,
  lng = DEFAULT_POSITION.lng,
}: Partial<Coordinate>) {
  return {
    lat,
    lng,
    bounds: { west: lng, south: lat, east: lng, north: lat },
    canSeparate: false,
    clusterKey: 'post.35.abc',
  };
}

export function buildPostPin(overrides: Partial<PostPin> = {}): PostPin {
  const { postId = createId(), type = 'post' } = overrides;
  return {
    ...buildPinBase(overrides),
    id: `${type}.${postId}`,
    type,
    postId,
    postCount: 1,
    kind: type === 'live' ? 'live' : 'photo',
    thumbUrl: `http://api.hereabouts.test/media/${postId}/thumbnail`,
    thumbhash: null,
    editorPick: false,
    ...overrides,
  };
}

export function buildEventPin(overrides: Partial<EventPin> = {}): EventPin {
  const { eventId = createId() } = overrides;
  return {
    ...buildPinBase(overrides),
    id: `event.${eventId}`,
    type: 'event',
    eventId,
    eventCount: 1,
    postCount: 0,
    title: 'Kite day',
    state: 'ongoing',
    ...overrides,
  };
}

/** Derives the counts from `pins`. */
export function buildMapContent(pins: MapPin[] = []): MapContent {
  const countItems = (type: MapPin['type']) =>
    pins
      .filter(pin => pin.type === type)
      .map(pin => (pin.type === 'event' ? pin.eventCount : pin.postCount))
      .reduce((total, count) => total + count, 0);
  return {
    pins,
    postCount: countItems('post'),
    liveCount: countItems('live'),
    eventCount: countItems('event'),
  };
}

export function buildMapEvent(overrides: Partial<MapEvent> = {}): MapEvent {
  return {
    ...DEFAULT_POSITION,
    id: createId(),
    title: 'Kite day',
    state: 'ongoing',
    placeName: 'The Panhandle',
    timeZone: 'America/Los_Angeles',
    startAt: new Date().toISOString(),
    endAt: null,
    ...overrides,
  };
}

export function buildPlaceSummary(
  overrides: Partial<PlaceSummary> = {},
): PlaceSummary {
  return {
    id: createId(),
    kind: 'city',
    name: 'Lisbon',
    context: 'Portugal',
    lat: 38.72,
    lng: -9.14,
    bounds: { west: -9.2, south: 38.68, east: -9.08, north: 38.76 },
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...buildPlaceSummary(),
    isFollowed: false,
    postCount: 0,
    isPostCountCapped: false,
    ...overrides,
  };
}
