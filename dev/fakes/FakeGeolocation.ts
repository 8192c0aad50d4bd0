import type {
  DeviceFix,
  Geolocation,
  WatchMode,
} from '../../src/platform/types/location';
import type { Coordinate } from '../../src/utils/geoTypes';

export const DEFAULT_POSITION: Coordinate = { lat: 37.7692, lng: -122.4466 };
export const DEFAULT_ACCURACY_M = 8;

interface Watcher {
  mode: WatchMode;
  onFix: (fix: DeviceFix) => void;
}

/** Gives each new watcher one fix, then one more after every `setFix` or `emitFix`. */
export class FakeGeolocation implements Geolocation {
  /** Without a signal, watchers receive nothing. */
  hasSignal = true;
  private fix = {
    ...DEFAULT_POSITION,
    accuracyM: DEFAULT_ACCURACY_M,
    isMocked: false,
  };
  private readonly watchers = new Set<Watcher>();

  get watchModes(): WatchMode[] {
    return [...this.watchers].map(({ mode }) => mode);
  }

  watchPosition(mode: WatchMode, onFix: Watcher['onFix']): () => void {
    const watcher = { mode, onFix };
    this.watchers.add(watcher);
    // A real receiver never answers before watchPosition returns.
    void Promise.resolve().then(() => this.emitFix());
    return () => {
      this.watchers.delete(watcher);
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
      const fix = { ...this.fix, timestampMs: Date.now(), ...overrides };
      [...this.watchers].forEach(({ onFix }) => onFix(fix));
    }
  }
}
