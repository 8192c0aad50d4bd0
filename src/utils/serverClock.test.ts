import { getServerClockOffsetMs, recordServerDate } from './serverClock';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00.900Z') }),
);
afterEach(() => jest.useRealTimers());

test('measures a device clock that is minutes slow', () => {
  recordServerDate('Sun, 10 Jan 2027 12:10:00 GMT');
  expect(getServerClockOffsetMs()).toBe(599_100);
});

test('treats an offset within the header’s resolution as none', () => {
  recordServerDate('Sun, 10 Jan 2027 12:00:00 GMT');
  expect(getServerClockOffsetMs()).toBe(0);
});
