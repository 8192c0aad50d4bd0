import NativeGeolocation from '@react-native-community/geolocation';

import { createGeolocation, type NativePosition } from './geolocation';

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

function startWatch(geolocation = createGeolocation()) {
  const onFix = jest.fn();
  const onError = jest.fn();
  const stopWatch = geolocation.watchPosition(onFix, onError);
  return { geolocation, onFix, onError, stopWatch };
}

beforeEach(() => jest.clearAllMocks());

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

test.each([
  ['Android', { ...position, mocked: true }],
  ['iOS', { ...position, coords: { ...position.coords, mocked: true } }],
])('the mocked flag of %s is reported', (_system, mockedPosition) => {
  const { onFix } = startWatch();
  emitPosition(mockedPosition);
  expect(onFix.mock.lastCall[0].isMocked).toBe(true);
});

test('the watch accepts no cached fix and has no distance filter', () => {
  startWatch();
  expect(watchPosition.mock.lastCall?.[2]).toMatchObject({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
  });
});

test('a native error is reported with its code', () => {
  const { onError } = startWatch();
  emitError();
  expect(onError).toHaveBeenCalledWith(
    new Error('Geolocation failed with code 2: No provider'),
  );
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
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 60_000);
  startWatch(geolocation);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test('a new subscriber restarts a failed watch', () => {
  const { geolocation } = startWatch();
  emitError();
  startWatch(geolocation);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});
