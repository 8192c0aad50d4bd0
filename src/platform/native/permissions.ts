import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type PermissionStatus as NativeStatus,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus } from '../types/permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'VerifyPost';

const CAPTURE_PERMISSIONS = {
  ios: { camera: IOS.CAMERA, microphone: IOS.MICROPHONE },
  android: { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO },
};

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getCapturePermission(name: 'camera' | 'microphone') {
  return CAPTURE_PERMISSIONS[Platform.OS === 'ios' ? 'ios' : 'android'][name];
}

async function resolveIosLocation(shouldPrompt: boolean) {
  const resolveStatus = shouldPrompt ? request : check;
  const status = STATUSES[await resolveStatus(IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') {
    return status;
  }
  const accuracy = shouldPrompt
    ? await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      })
    : await checkLocationAccuracy();
  return accuracy === 'full' ? 'granted' : 'approximate';
}

async function resolveAndroidLocation(shouldPrompt: boolean) {
  const resolveStatuses = shouldPrompt ? requestMultiple : checkMultiple;
  // Android 12 ignores a request for fine location that omits coarse location.
  const statuses = await resolveStatuses([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  const fineStatus = STATUSES[statuses[ANDROID.ACCESS_FINE_LOCATION]];
  const isCoarseOnly =
    fineStatus !== 'granted' &&
    statuses[ANDROID.ACCESS_COARSE_LOCATION] === 'granted';
  return isCoarseOnly ? 'approximate' : fineStatus;
}

function resolveLocation(options: { shouldPrompt: boolean }) {
  return Platform.OS === 'ios'
    ? resolveIosLocation(options.shouldPrompt)
    : resolveAndroidLocation(options.shouldPrompt);
}

export const permissions: Permissions = {
  async checkPermission(name) {
    return name === 'location'
      ? resolveLocation({ shouldPrompt: false })
      : STATUSES[await check(getCapturePermission(name))];
  },

  async requestPermission(name) {
    return name === 'location'
      ? resolveLocation({ shouldPrompt: true })
      : STATUSES[await request(getCapturePermission(name))];
  },

  openSettings: () => openSettings('application'),
};
