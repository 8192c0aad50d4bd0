import { describe, expect, it } from 'vitest';

import { parseCoordinate } from './parse-coordinate.js';

describe('parseCoordinate', () => {
  it.each([
    ['37.7749, -122.4194', 37.7749, -122.4194],
    ['48.35,2.29', 48.35, 2.29],
    ['(51.5074 −0.1278)', 51.5074, -0.1278],
    ['33.8568° S, 151.2153° E', -33.8568, 151.2153],
    [`51°30'26.6"N 0°07'40.1"W`, 51.5074, -0.1278],
  ])('reads %s', (text, lat, lng) => {
    expect(parseCoordinate(text)).toEqual({
      lat: expect.closeTo(lat, 4),
      lng: expect.closeTo(lng, 4),
    });
  });

  it.each(['94110', 'Pier 39', '91.5, 10.5', '10.5, 181', '2.29 E, 48.85 N'])(
    'reads nothing from %s',
    text => {
      expect(parseCoordinate(text)).toBeUndefined();
    },
  );
});
