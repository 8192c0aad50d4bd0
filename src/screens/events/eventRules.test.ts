import { buildEvent } from '../../../test/eventBuilders';
import { advanceEventState } from './eventRules';

const startAt = '2030-07-10T18:00:00Z';
const endAt = '2030-07-10T20:00:00Z';

test.each([
  ['upcoming', '2030-07-10T17:59:59Z', 'upcoming'],
  ['upcoming', startAt, 'ongoing'],
  ['upcoming', endAt, 'ended'],
  ['ongoing', endAt, 'ended'],
  ['cancelled', startAt, 'cancelled'],
] as const)(
  'shows an event that was fetched as %s at %s as %s',
  (state, time, expectedState) => {
    const event = buildEvent({ state, startAt, endAt });
    expect(advanceEventState(event, Date.parse(time)).state).toBe(
      expectedState,
    );
  },
);

test('never ends an event without an end', () => {
  const event = buildEvent({ startAt, endAt: null });
  expect(advanceEventState(event, Date.parse(endAt)).state).toBe('ongoing');
});
