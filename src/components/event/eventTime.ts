import moment, { type Moment, type MomentInput } from 'moment-timezone';

import type { EventDetails } from '../../api/eventsApi';
import { i18n } from '../../i18n';
import type { DeviceInfo } from '../../platform/types/system';
import {
  formatClockTime,
  formatDay,
  formatRelativeTime,
  formatTimeSpan,
} from '../../utils/formatTime';

type Schedule = Pick<EventDetails, 'startAt' | 'endAt' | 'timeZone'>;
export type DeviceClock = Pick<DeviceInfo, 'timeZone' | 'uses24HourClock'>;

/** The venue's zone, such as "CEST" or "GMT+04". Null when its clocks show the device's time. */
export function getZoneLabel(
  time: MomentInput,
  timeZone: string,
  deviceTimeZone: string,
): string | null {
  const venueTime = moment(time).tz(timeZone);
  const getOffset = (name: string) =>
    moment.tz.zone(name)?.utcOffset(venueTime.valueOf());
  return getOffset(timeZone) === getOffset(deviceTimeZone)
    ? null
    : venueTime.format('z').replace(/^(?=[+-])/, 'GMT');
}

function formatDayAndTime(
  time: Moment,
  clock: DeviceClock,
  nowMs: number,
): string {
  return `${formatDay(time, nowMs)}, ${formatClockTime(time, clock.uses24HourClock)}`;
}

function formatRange(
  start: Moment,
  end: Moment,
  clock: DeviceClock,
  nowMs: number,
): string {
  const startText = formatDayAndTime(start, clock, nowMs);
  if (!start.isSame(end, 'day')) {
    return `${startText} – ${formatDayAndTime(end, clock, nowMs)}`;
  }
  // "2:00 – 6:00 PM" names a shared meridiem once.
  const shortStartText = startText.replace(end.format(' A'), '');
  return `${shortStartText} – ${formatClockTime(end, clock.uses24HourClock)}`;
}

/** "Today, 2:00 – 6:00 PM" or "Sat, Jul 10, 20:00 CEST", in the venue's zone. */
export function formatSchedule(
  { startAt, endAt, timeZone }: Schedule,
  clock: DeviceClock,
  nowMs: number,
): string {
  const start = moment.tz(startAt, timeZone);
  const text = endAt
    ? formatRange(start, moment.tz(endAt, timeZone), clock, nowMs)
    : formatDayAndTime(start, clock, nowMs);
  const zoneLabel = getZoneLabel(endAt ?? startAt, timeZone, clock.timeZone);
  return zoneLabel ? `${text} ${zoneLabel}` : text;
}

/** "Starts in 2 d 3 h", "Ends in 1 h 40 min" or "Ended 2 h ago". */
export function formatCountdown(
  { state, startAt, endAt }: Pick<EventDetails, 'state' | 'startAt' | 'endAt'>,
  nowMs: number,
): string {
  const getSpan = (time: string) => formatTimeSpan(Date.parse(time) - nowMs);
  switch (state) {
    case 'upcoming':
      return i18n.t('events.time.startsIn', { span: getSpan(startAt) });
    case 'ongoing':
      return endAt
        ? i18n.t('events.time.endsIn', { span: getSpan(endAt) })
        : i18n.t('events.time.openEnded');
    case 'ended':
      return i18n.t('events.time.ended', {
        age: formatRelativeTime(endAt, nowMs),
      });
    case 'cancelled':
      return i18n.t('events.time.cancelled');
  }
}
