import {
  combineDateAndTime,
  createFormValues,
  movePin,
  moveStart,
  moveToTimeZone,
} from './eventForm';

const values = createFormValues(
  'America/Los_Angeles',
  Date.parse('2030-01-15T19:20:00-08:00'),
);

test('starts a new event at the next full hour', () => {
  expect(values.startAt).toEqual(new Date('2030-01-15T20:00:00-08:00'));
});

test('keeps the clock time when the pin moves to another zone', () => {
  expect(moveToTimeZone(values, 'Europe/Berlin').startAt).toEqual(
    new Date('2030-01-15T20:00:00+01:00'),
  );
});

test('keeps the clock time when the date crosses a daylight saving change', () => {
  const time = new Date('2030-01-15T20:00:00+01:00');
  expect(
    combineDateAndTime(new Date('2030-07-10T12:00:00Z'), time, 'Europe/Berlin'),
  ).toEqual(new Date('2030-07-10T18:00:00Z'));
});

test('keeps the duration when the start moves', () => {
  expect(moveStart(values, new Date('2030-02-01T10:00:00Z')).endAt).toEqual(
    new Date('2030-02-01T12:00:00Z'),
  );
});

test.each([
  [0.001, 'The bandstand'],
  [0.1, null],
])('names a venue moved by %d degrees %p', (lat, expectedName) => {
  expect(
    movePin(
      { pin: { lat: 0, lng: 0 }, placeName: 'The bandstand' },
      { lat, lng: 0 },
    ).placeName,
  ).toBe(expectedName);
});
