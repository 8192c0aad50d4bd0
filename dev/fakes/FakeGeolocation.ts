import type { DeviceFix, Geolocation } from '../../src/platform/types/location';
import type { Coordinate } from '../../src/utils/geoTypes';
import { Listeners } from './Listeners';

export const DEFAULT_POSITION: Coordinate = { lat: 37.7692, lng: -122.4466 };
export const DEFAULT_ACCURACY_M = 8;

/** Gives each new watcher one fix, then one more after every `setFix` or `emitFix`. */
export class FakeGeolocation implements Geolocation {
  /** Without a signal, watchers receive nothing. */
  hasSignal = true;
  private fix = {
    ...DEFAULT_POSITION,
    accuracyM: DEFAULT_ACCURACY_M,
    isMocked: false,
  };
  private readonly fixListeners = new Listeners<DeviceFix>();
  private readonly errorListeners = new Listeners<Error>();

  get watcherCount(): number {
    return this.fixListeners.size;
  }

  watchPosition(
    onFix: (fix: DeviceFix) => void,
    onError: (error: Error) => void,
  ): () => void {
    const unsubscribeFromFixes = this.fixListeners.subscribe(onFix);
    const unsubscribeFromErrors = this.errorListeners.subscribe(onError);
    // A real receiver never answers before watchPosition returns.
    void Promise.resolve().then(() => this.emitFix());
    return () => {
      unsubscribeFromFixes();
      unsubscribeFromErrors();
    };
  }

  setFix(changes: Partial<Omit<DeviceFix, 'timestampMs'>>): void {
    this.fix = { ...this.fix, ...changes };
    this.emitFix();
  }

  setHasSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
    this.emitFix();
  }

  /** `overrides` apply to this fix only. */
  emitFix(overrides: Partial<DeviceFix> = {}): void {
    if (this.hasSignal) {
      this.fixListeners.emit({
        ...this.fix,
        timestampMs: Date.now(),
        ...overrides,
      });
    }
  }

  emitError(error: Error): void {
    this.errorListeners.emit(error);
  }
}
