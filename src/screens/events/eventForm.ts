import moment from 'moment-timezone';

import type { EventDetails } from '../../api/eventsApi';
import type { Visibility } from '../../api/types';
import { LIMITS } from '../../config/limits';
import { i18n } from '../../i18n';
import { getDistanceM, wrapLongitude } from '../../utils/geo';
import type { Coordinate } from '../../utils/geoTypes';
import { countGraphemes } from '../../utils/text';

const DEFAULT_DURATION_HOURS = 2;

interface EventSchedule {
  startAt: Date;
  endAt: Date | null;
  /** The zone in which the user reads and enters both times. */
  timeZone: string;
}

export interface EventFormValues extends EventSchedule {
  title: string;
  description: string;
  pin: Coordinate | null;
  placeName: string;
  rules: string;
  visibility: Visibility;
}

export interface EnteredValues extends Omit<EventFormValues, 'placeName'> {
  /** Null until a search or the user names the spot. The form then shows the nearest place. */
  placeName: string | null;
}

export type EventFormErrors = Partial<
  Record<'title' | 'pin' | 'placeName' | 'endAt', string>
>;

export function getDefaultEnd(startAt: Date): Date {
  return moment(startAt).add(DEFAULT_DURATION_HOURS, 'hours').toDate();
}

export function createFormValues(
  timeZone: string,
  nowMs: number,
): EventFormValues {
  const startAt = moment
    .tz(nowMs, timeZone)
    .startOf('hour')
    .add(1, 'hour')
    .toDate();
  return {
    title: '',
    description: '',
    pin: null,
    placeName: '',
    startAt,
    endAt: getDefaultEnd(startAt),
    timeZone,
    rules: '',
    visibility: 'public',
  };
}

export function toFormValues(event: EventDetails): EventFormValues {
  const {
    title,
    description,
    lat,
    lng,
    placeName,
    timeZone,
    rules,
    visibility,
  } = event;
  return {
    title,
    description,
    pin: { lat, lng },
    placeName,
    startAt: new Date(event.startAt),
    endAt: event.endAt === null ? null : new Date(event.endAt),
    timeZone,
    rules,
    visibility,
  };
}

/** A small adjustment of the pin keeps the venue's name. */
export function movePin(
  { pin, placeName }: Pick<EventFormValues, 'pin' | 'placeName'>,
  { lat, lng }: Coordinate,
): Partial<EnteredValues> {
  const isNear =
    pin !== null && getDistanceM(pin, { lat, lng }) <= LIMITS.eventPostRadiusM;
  return {
    pin: { lat, lng: wrapLongitude(lng) },
    placeName: isNear && placeName ? placeName : null,
  };
}

/** Keeps what the clocks show: 20:00 stays 20:00 when the pin moves to another zone. */
export function moveToTimeZone<Values extends EventSchedule>(
  values: Values,
  timeZone: string,
): Values {
  if (timeZone === values.timeZone) {
    return values;
  }
  const moveTime = (time: Date) =>
    moment.tz(time, values.timeZone).tz(timeZone, true).toDate();
  return {
    ...values,
    timeZone,
    startAt: moveTime(values.startAt),
    endAt: values.endAt && moveTime(values.endAt),
  };
}

/** Moves the end along with the start, so that the duration stays the same. */
export function moveStart(
  { startAt, endAt }: EventSchedule,
  nextStartAt: Date,
): Partial<EventSchedule> {
  const shiftMs = nextStartAt.getTime() - startAt.getTime();
  return {
    startAt: nextStartAt,
    endAt: endAt && new Date(endAt.getTime() + shiftMs),
  };
}

/** Combines the day of `date` with the hour and minute of `time`, as read in `timeZone`. */
export function combineDateAndTime(
  date: Date,
  time: Date,
  timeZone: string,
): Date {
  const day = moment.tz(date, timeZone).format('YYYY-MM-DD');
  const clockTime = moment.tz(time, timeZone).format('HH:mm');
  return moment.tz(`${day} ${clockTime}`, timeZone).toDate();
}

export function getEndError(
  { startAt, endAt }: EventSchedule,
  nowMs: number,
): string | undefined {
  if (endAt && endAt <= startAt) {
    return i18n.t('events.form.endBeforeStart');
  }
  return endAt && endAt.getTime() <= nowMs
    ? i18n.t('events.form.endInPast')
    : undefined;
}

export function getRequiredFieldErrors({
  title,
  pin,
  placeName,
}: EventFormValues): EventFormErrors {
  return {
    title: title.trim() ? undefined : i18n.t('events.form.titleRequired'),
    pin: pin ? undefined : i18n.t('events.form.pinRequired'),
    placeName: placeName.trim()
      ? undefined
      : i18n.t('events.form.placeNameRequired'),
  };
}

/** Each text field shows its own length error. */
export function hasExcessText(values: EventFormValues): boolean {
  return (
    countGraphemes(values.title) > LIMITS.maxEventTitleLength ||
    countGraphemes(values.description) > LIMITS.maxEventDescriptionLength ||
    countGraphemes(values.placeName) > LIMITS.maxPlaceNameLength ||
    countGraphemes(values.rules) > LIMITS.maxRulesLength
  );
}

export function toRequestFields(
  values: EventFormValues,
  { lat, lng }: Coordinate,
) {
  const { title, description, placeName, rules, visibility } = values;
  return {
    title,
    description,
    lat,
    lng,
    placeName,
    startAt: values.startAt.toISOString(),
    endAt: values.endAt?.toISOString() ?? null,
    rules,
    visibility,
  };
}
