import { formatCount } from './formatCount';
import { formatDistance } from './formatDistance';
import {
  formatAge,
  formatDay,
  formatDuration,
  formatRelativeTime,
  formatTimeSpan,
} from './formatTime';

const MINUTE_MS = 60_000;
const nowMs = new Date(2027, 5, 15, 12).getTime();
const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00A0', ' ');

test.each([
  [999, '999'],
  [1299, '1.2k'],
  [999_999, '999k'],
  [3_400_000, '3.4M'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [8.4, true, '8 m'],
  [423, true, '420 m'],
  [998, true, '1 km'],
  [1_234_000, true, '1,234 km'],
  [8, false, '26 ft'],
  [500, false, '0.3 mi'],
])(
  'formats %d metres (metric: %s) as %s',
  (distanceM, usesMetricSystem, expected) => {
    expect(
      replaceNoBreakSpaces(formatDistance(distanceM, usesMetricSystem)),
    ).toBe(expected);
  },
);

test.each([
  [-5, 'now', 'just now'],
  [12, '12 min', '12 min ago'],
  [150, '2 h', '2 h ago'],
  [3 * 1440, '3 d', '3 d ago'],
  [10 * 1440, 'Jun 5', 'Jun 5'],
  [365 * 1440, 'Jun 15, 2026', 'Jun 15, 2026'],
])('formats an age of %d minutes as %s and %s', (minuteCount, ...expected) => {
  const timeMs = nowMs - minuteCount * MINUTE_MS;
  expect(
    [formatAge(timeMs, nowMs), formatRelativeTime(timeMs, nowMs)].map(
      replaceNoBreakSpaces,
    ),
  ).toEqual(expected);
});

test.each([
  [14, 'Yesterday'],
  [15, 'Today'],
  [19, 'Sat, Jun 19'],
])('names day %d of the month %s', (day, expected) => {
  expect(formatDay(new Date(2027, 5, day, 23), nowMs)).toBe(expected);
});

test.each([
  [0.2, '1 min'],
  [100, '1 h 40 min'],
  [120, '2 h'],
  [51 * 60 + 5, '2 d 3 h'],
])('formats a span of %d minutes as %s', (minuteCount, expected) => {
  expect(replaceNoBreakSpaces(formatTimeSpan(minuteCount * MINUTE_MS))).toBe(
    expected,
  );
});

test.each([
  [7.9, '0:07'],
  [750, '12:30'],
  [3600, '1:00:00'],
])('formats a duration of %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
