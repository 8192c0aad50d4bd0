import NativeGeolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { DeviceFix, Geolocation } from '../types/location';

/** The library's types omit `mocked`, which is top-level on Android and under `coords` on iOS. */
export type NativePosition = GeolocationResponse & {
  mocked?: boolean;
  coords: { mocked?: boolean };
};

interface Subscriber {
  onFix: (fix: DeviceFix) => void;
  onError: (error: Error) => void;
}

// Android's defaults accept a cached fix of any age and report only moves over 100 m.
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
};

/** A watch that has been silent for longer is restarted for a new subscriber, which yields a new fix. */
const MAX_SILENCE_MS = 15_000;

function convertToFix(position: NativePosition): DeviceFix {
  return {
    lat: position.coords.latitude,
    lng: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    timestampMs: position.timestamp,
    isMocked: position.mocked ?? position.coords.mocked ?? false,
  };
}

/**
 * All subscribers share one native watch. The library derives a watch id from the number of open
 * watches, so overlapping watches can receive the same id and cancel each other.
 */
export function createGeolocation(): Geolocation {
  const subscribers = new Set<Subscriber>();
  let watchId: number | null = null;
  let latestFix: DeviceFix | null = null;
  let latestFixReceivedAtMs = 0;
  let hasFailed = false;

  function handlePosition(position: NativePosition) {
    const fix = convertToFix(position);
    latestFix = fix;
    latestFixReceivedAtMs = Date.now();
    hasFailed = false;
    subscribers.forEach(subscriber => subscriber.onFix(fix));
  }

  function handleError({ code, message }: GeolocationError) {
    hasFailed = true;
    const error = new Error(`Geolocation failed with code ${code}: ${message}`);
    subscribers.forEach(subscriber => subscriber.onError(error));
  }

  function stopWatch() {
    if (watchId !== null) {
      NativeGeolocation.clearWatch(watchId);
    }
    watchId = null;
    latestFix = null;
    hasFailed = false;
  }

  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library falls back to Android's LocationManager without Play Services.
    locationProvider: 'playServices',
  });

  return {
    watchPosition(onFix, onError) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      const isSilent =
        latestFix !== null &&
        Date.now() - latestFixReceivedAtMs > MAX_SILENCE_MS;
      // A watch that started with location services off does not recover by itself.
      if (hasFailed || isSilent) {
        stopWatch();
      }
      watchId ??= NativeGeolocation.watchPosition(
        handlePosition,
        handleError,
        WATCH_OPTIONS,
      );
      // A stationary iPhone reports rarely, so a late subscriber starts from the latest fix.
      void Promise.resolve().then(() => {
        if (latestFix && subscribers.has(subscriber)) {
          onFix(latestFix);
        }
      });
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
