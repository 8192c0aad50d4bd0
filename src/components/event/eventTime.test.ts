import { formatCountdown, formatSchedule } from './eventTime';

const NOW_MS = Date.parse('2030-01-15T16:20:00-08:00');
const LOS_ANGELES_CLOCK = {
  timeZone: 'America/Los_Angeles',
  uses24HourClock: false,
};

describe('formatSchedule', () => {
  it('shows a July event in Berlin as 20:00 CEST to a phone in Los Angeles in January', () => {
    const schedule = {
      startAt: '2030-07-10T18:00:00Z',
      endAt: null,
      timeZone: 'Europe/Berlin',
    };
    expect(
      formatSchedule(
        schedule,
        { ...LOS_ANGELES_CLOCK, uses24HourClock: true },
        NOW_MS,
      ),
    ).toBe('Wed, Jul 10, 20:00 CEST');
  });

  it.each([
    ['2030-01-15T14:00', '2030-01-15T18:00', 'Today, 2:00 – 6:00 PM'],
    ['2030-01-16T10:00', '2030-01-16T13:00', 'Tomorrow, 10:00 AM – 1:00 PM'],
    [
      '2030-01-15T22:00',
      '2030-01-16T02:00',
      'Today, 10:00 PM – Tomorrow, 2:00 AM',
    ],
  ])('writes %s to %s as "%s"', (start, end, expectedText) => {
    const schedule = {
      startAt: `${start}-08:00`,
      endAt: `${end}-08:00`,
      timeZone: 'America/Los_Angeles',
    };
    expect(formatSchedule(schedule, LOS_ANGELES_CLOCK, NOW_MS)).toBe(
      expectedText,
    );
  });

  it.each([
    ['US/Pacific', 'Sun, Jan 20, 4:00 AM'],
    ['Asia/Dubai', 'Sun, Jan 20, 4:00 PM GMT+04'],
  ])(
    'labels %s only when its clocks differ from the phone',
    (timeZone, expectedText) => {
      const schedule = {
        startAt: '2030-01-20T12:00:00Z',
        endAt: null,
        timeZone,
      };
      expect(formatSchedule(schedule, LOS_ANGELES_CLOCK, NOW_MS)).toBe(
        expectedText,
      );
    },
  );
});

describe('formatCountdown', () => {
  it('counts down to the end of an ongoing event', () => {
    const event = {
      state: 'ongoing',
      startAt: '2030-01-15T14:00-08:00',
      endAt: '2030-01-15T18:00-08:00',
    } as const;
    expect(formatCountdown(event, NOW_MS)).toMatch(/^Ends in 1\sh 40\smin$/);
  });
});
