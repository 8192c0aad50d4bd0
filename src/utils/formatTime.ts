import moment, { type MomentInput } from 'moment';

import { i18n } from '../i18n';
import { getServerTimeMs } from './serverClock';

const MAX_RELATIVE_DAYS = 7;

function formatDate(time: MomentInput, nowMs: number): string {
  const date = moment(time);
  return date.format(date.isSame(nowMs, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** The compact form for tiles: "now", "12 min", "2 h", "3 d", then "Jan 3". */
export function formatAge(
  time: MomentInput,
  nowMs = getServerTimeMs(),
): string {
  const age = moment.duration(moment(nowMs).diff(time));
  if (age.asMinutes() < 1) {
    return i18n.t('common.time.now');
  }
  if (age.asHours() < 1) {
    return i18n.t('common.units.minutes', { value: age.minutes() });
  }
  if (age.asDays() < 1) {
    return i18n.t('common.units.hours', { value: age.hours() });
  }
  return age.asDays() < MAX_RELATIVE_DAYS
    ? i18n.t('common.units.days', { value: age.days() })
    : formatDate(time, nowMs);
}

/** "just now", "2 h ago", then "Jan 3". */
export function formatRelativeTime(
  time: MomentInput,
  nowMs = getServerTimeMs(),
): string {
  const age = moment.duration(moment(nowMs).diff(time));
  if (age.asMinutes() < 1) {
    return i18n.t('common.time.justNow');
  }
  return age.asDays() < MAX_RELATIVE_DAYS
    ? i18n.t('common.time.ago', { age: formatAge(time, nowMs) })
    : formatDate(time, nowMs);
}

/** "Today", "Tomorrow", "Yesterday" or "Sat, Jan 16". A moment is read at its own UTC offset. */
export function formatDay(
  time: MomentInput,
  nowMs = getServerTimeMs(),
): string {
  const date = moment(time);
  const otherDayFormat = date.isSame(nowMs, 'year')
    ? 'ddd, MMM D'
    : 'ddd, MMM D, YYYY';
  return date.calendar(nowMs, {
    sameDay: `[${i18n.t('common.time.today')}]`,
    nextDay: `[${i18n.t('common.time.tomorrow')}]`,
    lastDay: `[${i18n.t('common.time.yesterday')}]`,
    nextWeek: otherDayFormat,
    lastWeek: otherDayFormat,
    sameElse: otherDayFormat,
  });
}

/** "2:00 PM" or "14:00". A moment is read at its own UTC offset. */
export function formatClockTime(
  time: MomentInput,
  uses24HourClock: boolean,
): string {
  return moment(time).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** The two largest units, rounded up to a minute: "40 min", "1 h 40 min", "2 d 3 h". */
export function formatTimeSpan(spanMs: number): string {
  const span = moment.duration(
    Math.max(1, Math.ceil(spanMs / 60_000)),
    'minutes',
  );
  const dayCount = Math.floor(span.asDays());
  const parts = [
    { key: 'common.units.days', value: dayCount },
    { key: 'common.units.hours', value: span.hours() },
    { key: 'common.units.minutes', value: dayCount > 0 ? 0 : span.minutes() },
  ] as const;
  return parts
    .filter(({ value }) => value > 0)
    .map(({ key, value }) => i18n.t(key, { value }))
    .join(' ');
}

/** A media position or length: "0:07", "12:30", "1:00:00". */
export function formatDuration(durationSec: number): string {
  const time = moment.utc(Math.max(0, durationSec) * 1000);
  return time.format(time.hours() > 0 ? 'H:mm:ss' : 'm:ss');
}
