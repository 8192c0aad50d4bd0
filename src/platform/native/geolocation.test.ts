import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { WatchMode } from '../types/location';
import {
  createGeolocation,
  LOW_POWER_DELAY_MS,
  type NativePosition,
} from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const { watchPosition, clearWatch } = jest.mocked(NativeGeolocation);

const position: NativePosition = {
  coords: {
    latitude: 37.77,
    longitude: -122.45,
    accuracy: 12,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
  timestamp: 1_800_000_000_000,
};

function emitPosition(nativePosition: NativePosition) {
  watchPosition.mock.lastCall?.[0](nativePosition);
}

function emitError() {
  watchPosition.mock.lastCall?.[1]?.({
    code: 2,
    message: 'No provider',
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  });
}

function startWatch(
  geolocation = createGeolocation(),
  mode: WatchMode = 'precise',
) {
  const onFix = jest.fn();
  const stopWatch = geolocation.watchPosition(mode, onFix);
  return { geolocation, onFix, stopWatch };
}

function startLowPowerWatch() {
  const watch = startWatch(createGeolocation(), 'lowPower');
  jest.advanceTimersByTime(LOW_POWER_DELAY_MS);
  return watch;
}

function getWatchOptions() {
  return watchPosition.mock.lastCall?.[2];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});
afterEach(() => jest.useRealTimers());

test('a position becomes a fix', () => {
  const { onFix } = startWatch();
  emitPosition(position);
  expect(onFix).toHaveBeenCalledWith({
    lat: 37.77,
    lng: -122.45,
    accuracyM: 12,
    timestampMs: 1_800_000_000_000,
    isMocked: false,
  });
});

test('a mocked position is reported as mocked', () => {
  const { onFix } = startWatch();
  emitPosition({ ...position, mocked: true });
  expect(onFix.mock.lastCall[0].isMocked).toBe(true);
});

test('a precise watch accepts no cached fix and has no distance filter', () => {
  startWatch();
  expect(getWatchOptions()).toMatchObject({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
  });
});

test('a low-power watch lowers the accuracy on iOS', () => {
  startLowPowerWatch();
  expect(getWatchOptions()).toMatchObject({ enableHighAccuracy: false });
});

test('a low-power watch lengthens the interval on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  startLowPowerWatch();
  expect(getWatchOptions()).toMatchObject({
    enableHighAccuracy: true,
    interval: 30_000,
  });
});

test('subscribers of both modes that start together start one native watch', () => {
  startWatch(startWatch(createGeolocation(), 'lowPower').geolocation);
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('a precise subscriber upgrades a low-power watch at once', () => {
  startWatch(startLowPowerWatch().geolocation);
  expect(getWatchOptions()).toMatchObject({ enableHighAccuracy: true });
});

test('a precise subscriber does not receive the latest low-power fix', async () => {
  const { geolocation } = startLowPowerWatch();
  emitPosition(position);
  const { onFix } = startWatch(geolocation);
  await Promise.resolve();
  expect(onFix).not.toHaveBeenCalled();
});

test('the watch returns to low power after its last precise subscriber', () => {
  startWatch(startLowPowerWatch().geolocation).stopWatch();
  jest.advanceTimersByTime(LOW_POWER_DELAY_MS);
  expect(getWatchOptions()).toMatchObject({ enableHighAccuracy: false });
});

test('consecutive precise subscribers share one native watch', () => {
  const { geolocation } = startLowPowerWatch();
  startWatch(geolocation).stopWatch();
  clearWatch.mockClear();
  startWatch(geolocation);
  jest.advanceTimersByTime(LOW_POWER_DELAY_MS);
  expect(clearWatch).not.toHaveBeenCalled();
});

test('a pending return to low power does not restart a stopped watch', () => {
  const { geolocation, stopWatch } = startLowPowerWatch();
  startWatch(geolocation).stopWatch();
  stopWatch();
  watchPosition.mockClear();
  jest.advanceTimersByTime(LOW_POWER_DELAY_MS);
  expect(watchPosition).not.toHaveBeenCalled();
});

test('the native watch ends with its last subscriber', () => {
  const first = startWatch();
  const second = startWatch(first.geolocation);
  first.stopWatch();
  expect(clearWatch).not.toHaveBeenCalled();
  second.stopWatch();
  expect(clearWatch).toHaveBeenCalledWith(1000);
});

test('a late subscriber receives the latest fix', async () => {
  const { geolocation } = startWatch();
  emitPosition(position);
  const { onFix } = startWatch(geolocation);
  await Promise.resolve();
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('a new subscriber restarts a watch that has gone silent', () => {
  const { geolocation } = startWatch();
  emitPosition(position);
  jest.advanceTimersByTime(60_000);
  startWatch(geolocation);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test('a new subscriber restarts a failed watch', () => {
  const { geolocation } = startWatch();
  emitError();
  startWatch(geolocation);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});
