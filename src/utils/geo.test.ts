import fc from 'fast-check';

import {
  getBounds,
  getCircleBounds,
  getDistanceM,
  isInBounds,
  wrapLongitude,
} from './geo';

test('measures a distance across the antimeridian', () => {
  expect(
    getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }) / 1000,
  ).toBeCloseTo(111.2, 0);
});

test('wraps a longitude beyond 180', () => {
  expect([190, -190].map(wrapLongitude)).toEqual([-170, 170]);
});

test('frames points on both sides of the antimeridian the short way', () => {
  const points = [
    { lat: -17, lng: 178 },
    { lat: -14, lng: -172 },
  ];
  expect(getBounds(points)).toEqual({
    west: 178,
    south: -17,
    east: -172,
    north: -14,
  });
});

test('frames every point that it is given', () => {
  const coordinate = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), points => {
      const bounds = getBounds(points);
      expect(
        points.filter(point => !bounds || !isInBounds(point, bounds)),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('frames a circle that crosses the antimeridian', () => {
  expect(
    isInBounds(
      { lat: 0, lng: -179.95 },
      getCircleBounds({ lat: 0, lng: 179.95 }, 25_000),
    ),
  ).toBe(true);
});
