import { Clock } from '../src/common/clock.js';

/** A clock that the seed and tests can set. It follows the system clock until they do. */
export class AdjustableClock extends Clock {
  private fixedTime: Date | undefined;

  override now(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  setTime(time: Date): void {
    this.fixedTime = time;
  }

  advanceBy(durationMs: number): void {
    this.setTime(this.getOffsetTime(durationMs));
  }

  resumeSystemTime(): void {
    this.fixedTime = undefined;
  }
}
