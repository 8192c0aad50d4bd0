import { findLongPressTarget, type LongPressTarget } from './longPressTargets';

const ZOOM = 15;
const DEGREES_PER_POINT = 360 / (256 * 2 ** ZOOM);

const pin: LongPressTarget = {
  coordinate: { lat: 60, lng: 10 },
  size: { width: 48, height: 56 },
  anchor: { x: 0.5, y: 1 },
  zIndex: 0,
  onLongPress: jest.fn(),
};

/** At latitude 60, a point spans half as many degrees of latitude as of longitude. */
function createPress(pointsEast: number, pointsNorth: number) {
  return {
    lat: 60 + (pointsNorth * DEGREES_PER_POINT) / 2,
    lng: 10 + pointsEast * DEGREES_PER_POINT,
  };
}

test.each([
  [0, 1],
  [-23, 55],
  [23, 28],
])(
  'a press %d points east and %d north of the tip hits the pin',
  (east, north) => {
    expect(findLongPressTarget([pin], createPress(east, north), ZOOM)).toBe(
      pin,
    );
  },
);

test.each([
  [0, -1],
  [0, 57],
  [25, 28],
  [-25, 28],
])(
  'a press %d points east and %d north of the tip misses the pin',
  (east, north) => {
    expect(
      findLongPressTarget([pin], createPress(east, north), ZOOM),
    ).toBeUndefined();
  },
);

test('the topmost of overlapping pins is hit', () => {
  const topPin = { ...pin, zIndex: 1 };
  expect(findLongPressTarget([pin, topPin], createPress(0, 9), ZOOM)).toBe(
    topPin,
  );
});

test('a pin is hit across the antimeridian', () => {
  const edgePin = { ...pin, coordinate: { lat: 60, lng: 179.9999 } };
  const press = { ...createPress(0, 9), lng: -179.9999 };
  expect(findLongPressTarget([edgePin], press, ZOOM)).toBe(edgePin);
});
