import type { Coordinate } from '../../utils/geoTypes';

export interface DeviceFix extends Coordinate {
  accuracyM: number;
  /** Milliseconds since the epoch, by the device's clock. */
  timestampMs: number;
  isMocked: boolean;
}

/** `precise` keeps the GPS receiver on. `lowPower` fixes can be 30 s apart or 100 m off. */
export type WatchMode = 'precise' | 'lowPower';

export interface Geolocation {
  /** Streams fixes until the returned function is called. A lost signal only pauses them. */
  watchPosition(mode: WatchMode, onFix: (fix: DeviceFix) => void): () => void;
}
