import NativeGeolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { DeviceFix, Geolocation, WatchMode } from '../types/location';

/** The library's types omit `mocked`. */
export type NativePosition = GeolocationResponse & { mocked?: boolean };

interface Subscriber {
  mode: WatchMode;
  onFix: (fix: DeviceFix) => void;
}

interface NativeWatch {
  id: number;
  mode: WatchMode;
  latest?: { fix: DeviceFix; receivedAtMs: number };
  hasFailed?: boolean;
}

/** A watch that has been silent for longer is restarted for a new subscriber, which yields a new fix. */
const MAX_SILENCE_MS = 15_000;

/**
 * A watch starts precise, and stays so for this long without a precise subscriber. That avoids quick
 * restarts: Android registers a watch asynchronously, and never stops one that is cleared before then.
 */
export const LOW_POWER_DELAY_MS = 10_000;

function buildWatchOptions(mode: WatchMode): GeolocationOptions {
  const isPrecise = mode === 'precise';
  return {
    // Without high accuracy, iOS aims for 100 m but Android only for the city. Android saves power
    // through the interval instead, which iOS ignores.
    enableHighAccuracy: isPrecise || Platform.OS === 'android',
    interval: isPrecise ? 1000 : 30_000,
    fastestInterval: 1000,
    // Android's defaults accept a cached fix of any age and report only moves over 100 m.
    maximumAge: 0,
    distanceFilter: 0,
  };
}

function convertToFix(position: NativePosition): DeviceFix {
  return {
    lat: position.coords.latitude,
    lng: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    timestampMs: position.timestamp,
    isMocked: position.mocked ?? false,
  };
}

/** A watch that started with location services off does not recover by itself. */
function isStalled({ hasFailed, latest }: NativeWatch): boolean {
  const silenceMs = latest ? Date.now() - latest.receivedAtMs : 0;
  return hasFailed || silenceMs > MAX_SILENCE_MS;
}

/**
 * All subscribers share one native watch, which is precise while any of them is. The library applies
 * only the first watch's options, and overlapping watches can receive the same id.
 */
export function createGeolocation(): Geolocation {
  const subscribers = new Set<Subscriber>();
  let watch: NativeWatch | null = null;
  let lowPowerTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWatch() {
    if (watch) {
      NativeGeolocation.clearWatch(watch.id);
    }
    watch = null;
  }

  function restartWatch(mode: WatchMode) {
    stopWatch();
    const newWatch: NativeWatch = {
      mode,
      id: NativeGeolocation.watchPosition(
        position => {
          const fix = convertToFix(position);
          newWatch.latest = { fix, receivedAtMs: Date.now() };
          newWatch.hasFailed = false;
          subscribers.forEach(({ onFix }) => onFix(fix));
        },
        () => {
          newWatch.hasFailed = true;
        },
        buildWatchOptions(mode),
      ),
    };
    watch = newWatch;
  }

  function scheduleLowPower() {
    clearTimeout(lowPowerTimer);
    const needsPrecise = [...subscribers].some(
      ({ mode }) => mode === 'precise',
    );
    if (watch?.mode === 'precise' && !needsPrecise) {
      lowPowerTimer = setTimeout(
        () => restartWatch('lowPower'),
        LOW_POWER_DELAY_MS,
      );
    }
  }

  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library falls back to Android's LocationManager without Play Services.
    locationProvider: 'playServices',
  });

  return {
    watchPosition(mode, onFix) {
      const subscriber = { mode, onFix };
      subscribers.add(subscriber);
      const needsUpgrade = mode === 'precise' && watch?.mode === 'lowPower';
      if (!watch || needsUpgrade || isStalled(watch)) {
        restartWatch('precise');
      }
      scheduleLowPower();
      // A stationary iPhone reports rarely, so a late subscriber starts from the latest fix.
      void Promise.resolve().then(() => {
        if (watch?.latest && subscribers.has(subscriber)) {
          onFix(watch.latest.fix);
        }
      });
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
        scheduleLowPower();
      };
    },
  };
}
