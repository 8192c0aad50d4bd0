import { buildPost } from '../../../test/builders';
import { buildPostPin } from '../../../test/mapBuilders';
import {
  EMPTY_MAP_CACHE,
  MAX_CACHED_COUNTS,
  readMapCache,
  updateMapCache,
} from './mapCache';

/** A view that spans two degrees around the equator at `lng`. */
function buildViewport(lng: number, zoom = 16) {
  const bounds = { west: lng - 1, south: -1, east: lng + 1, north: 1 };
  return { center: { lat: 0, lng }, zoom, bounds };
}

const pin = buildPostPin({ lat: 0, lng: 0 });
const post = buildPost({ lat: 0, lng: 0 });
const cache = { ...EMPTY_MAP_CACHE, pins: [pin], posts: [post] };

test('drops what the server no longer returns for a view', () => {
  expect(
    updateMapCache(cache, buildViewport(0), { pins: [], posts: [] }),
  ).toMatchObject({ pins: [], posts: [] });
});

test('keeps what lies outside the view', () => {
  expect(updateMapCache(cache, buildViewport(10), { pins: [] }).pins).toEqual([
    pin,
  ]);
});

test('keeps the pins of a street when the map zooms out to the world', () => {
  const streetCache = updateMapCache(cache, buildViewport(0), { pins: [pin] });
  const pins = [buildPostPin({ lat: 0.5, lng: 0.5, postCount: 70 })];
  expect(
    updateMapCache(streetCache, buildViewport(0, 2), { pins }).pins,
  ).toEqual([pin]);
});

test('keeps the posts until their list has arrived', () => {
  expect(updateMapCache(cache, buildViewport(0), { pins: [] }).posts).toEqual([
    post,
  ]);
});

test('holds a cluster once after its pin has moved into another view', () => {
  const pins = [{ ...pin, lng: 10 }];
  expect(updateMapCache(cache, buildViewport(10), { pins }).pins).toEqual(pins);
});

test('evicts the oldest pins beyond its limit', () => {
  const pins = Array.from({ length: MAX_CACHED_COUNTS.pins }, () =>
    buildPostPin({ lat: 0, lng: 10 }),
  );
  expect(updateMapCache(cache, buildViewport(10), { pins }).pins).toEqual(pins);
});

test('leaves out live streams', () => {
  const items = {
    pins: [buildPostPin({ type: 'live' })],
    posts: [buildPost({ isLive: true })],
  };
  expect(
    updateMapCache(EMPTY_MAP_CACHE, buildViewport(0), items),
  ).toMatchObject({ pins: [], posts: [] });
});

test.each([
  [16, 2],
  [10, 1],
])('at zoom %d, reads %d of two pins that are 1 km apart', (zoom, pinCount) => {
  const pins = [pin, buildPostPin({ lat: 0, lng: 0.009 })];
  expect(
    readMapCache({ ...cache, pins }, buildViewport(0, zoom)).pins,
  ).toHaveLength(pinCount);
});
