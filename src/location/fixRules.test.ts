import { buildFix, getPositionNorth } from '../../test/draftBuilders';
import { recordServerDate } from '../utils/serverClock';
import { convertToServerFix, findFixProblem, isNearOrigin } from './fixRules';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

test.each([
  ['an accuracy of exactly 100 m', { accuracyM: 100 }, null],
  ['an accuracy of 100.1 m', { accuracyM: 100.1 }, 'inaccurate'],
  ['a negative accuracy', { accuracyM: -1 }, 'invalid'],
  ['an age of exactly 60 s', { timestampMs: NOW_MS - 60_000 }, null],
  ['an age over 60 s', { timestampMs: NOW_MS - 60_001 }, 'stale'],
  ['the position (0, 0)', { lat: 0, lng: 0 }, 'invalid'],
  ['a position on the prime meridian', { lat: 51.4779, lng: 0 }, null],
  ['a mocked position', { isMocked: true }, 'mocked'],
])('judges a fix with %s', (_, overrides, expectedProblem) => {
  expect(findFixProblem(buildFix(overrides), false)).toBe(expectedProblem);
});

test('accepts a mocked fix in a build that allows it', () => {
  expect(findFixProblem(buildFix({ isMocked: true }), true)).toBeNull();
});

test.each([
  [250, 8, true],
  [251, 8, false],
  [550, 300, true],
  [551, 300, false],
])(
  'a position %d m from an origin with accuracy %d m is near: %s',
  (distanceM, accuracyM, isExpectedNear) => {
    expect(
      isNearOrigin(getPositionNorth(distanceM), buildFix({ accuracyM })),
    ).toBe(isExpectedNear);
  },
);

test('corrects fixAt by a clock offset that was measured after the fix', () => {
  const fix = buildFix();
  recordServerDate('Sun, 10 Jan 2027 12:10:00 GMT');
  expect(convertToServerFix(fix).fixAt).toBe('2027-01-10T12:10:00.000Z');
});
