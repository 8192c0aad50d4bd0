import { listBoundsPoints } from './coordinates';

test.each([
  ['a small box', -10, 30, 10],
  ['a box wider than 180 degrees', -170, 170, 0],
  ['a box across the antimeridian', 170, -150, -170],
])(
  'the middle point of %s lies inside it',
  (_name, west, east, expectedLongitude) => {
    const points = listBoundsPoints({ west, east, south: 0, north: 1 });
    expect(points[1]?.longitude).toBe(expectedLongitude);
  },
);
