import * as NativePermissions from 'react-native-permissions';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
  requestMultiple,
} = jest.mocked(NativePermissions);
const { ANDROID } = NativePermissions.PERMISSIONS;

beforeEach(() => {
  jest.clearAllMocks();
  setOperatingSystem('ios');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('the status %s maps to %s', async (status, expectedStatus) => {
  check.mockResolvedValueOnce(status);
  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test('the microphone is RECORD_AUDIO on Android', async () => {
  setOperatingSystem('android');
  await permissions.requestPermission('microphone');
  expect(request).toHaveBeenCalledWith(ANDROID.RECORD_AUDIO);
});

test('reduced accuracy on iOS is approximate', async () => {
  checkLocationAccuracy.mockResolvedValueOnce('reduced');
  expect(await permissions.checkPermission('location')).toBe('approximate');
});

test('a location request on iOS asks for precise accuracy', async () => {
  await permissions.requestPermission('location');
  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'VerifyPost',
  });
});

test('iOS is not asked for accuracy after a refusal', async () => {
  request.mockResolvedValueOnce('blocked');
  await permissions.requestPermission('location');
  expect(requestLocationAccuracy).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
] as const)(
  'fine %s with coarse %s on Android is %s',
  async (fineStatus, coarseStatus, expectedStatus) => {
    setOperatingSystem('android');
    (requestMultiple as jest.Mock).mockResolvedValueOnce({
      [ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
    });
    expect(await permissions.requestPermission('location')).toBe(
      expectedStatus,
    );
  },
);
