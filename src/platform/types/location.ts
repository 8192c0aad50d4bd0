import type { Coordinate } from '../../utils/geoTypes';

export interface DeviceFix extends Coordinate {
  accuracyM: number;
  /** Milliseconds since the epoch, by the device's clock. */
  timestampMs: number;
  isMocked: boolean;
}

export interface Geolocation {
  /** Streams high-accuracy fixes until the returned function is called. Fixes can follow an error. */
  watchPosition(
    onFix: (fix: DeviceFix) => void,
    onError: (error: Error) => void,
  ): () => void;
}
