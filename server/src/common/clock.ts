export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of the current time, in SQL too, so that tests can advance it. */
export class Clock {
  now(): Date {
    return new Date();
  }

  /** Returns the time `offsetMs` from now. A negative offset is in the past. */
  getOffsetTime(offsetMs: number): Date {
    return new Date(this.now().getTime() + offsetMs);
  }
}
