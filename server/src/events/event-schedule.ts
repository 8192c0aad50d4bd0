import { ApiError } from '../errors/api-error.js';

interface Schedule {
  startAt: Date;
  endAt?: Date | null;
}

interface ScheduleAndPin extends Schedule {
  lat: number;
  lng: number;
}

/** The start may be in the past: that creates an ongoing event. */
export function assertValidSchedule(
  { startAt, endAt }: Schedule,
  now: Date,
): void {
  if (endAt && (endAt <= startAt || endAt <= now)) {
    throw new ApiError(
      'event_end_invalid',
      `endAt is ${endAt.toISOString()}; it must be after startAt (${startAt.toISOString()}) and in the future`,
    );
  }
}

export function hasScheduleOrPinChanged(
  previous: ScheduleAndPin,
  next: ScheduleAndPin,
): boolean {
  return (
    previous.startAt.getTime() !== next.startAt.getTime() ||
    previous.endAt?.getTime() !== next.endAt?.getTime() ||
    previous.lat !== next.lat ||
    previous.lng !== next.lng
  );
}
