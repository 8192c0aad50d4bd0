import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/types/permissions';
import type { Coordinate } from '../../src/utils/geoTypes';
import type { DeviceActivity } from '../fakes/DeviceActivity';
import { DEFAULT_ACCURACY_M, DEFAULT_POSITION } from '../fakes/FakeGeolocation';

/** Everything about the simulated phone that outlives a restart of the app. */
export interface DeviceState {
  position: Coordinate;
  accuracyM: number;
  hasGpsSignal: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user answers to a permission prompt. */
  promptAnswer: PermissionStatus;
  allowsNotifications: boolean;
  isOffline: boolean;
  textScale: number;
  /** The demo photo that the cameras see. */
  photoName: string;
  /** The account that Google's sheet returns. Null makes the user cancel. */
  googleEmail: string | null;
  /** The keychain's content. */
  sessionToken: string | null;
  installationToken: string | null;
  /** Oldest first. */
  activities: DeviceActivity[];
}

export const DEVICE_STORAGE_KEY = 'hereabouts-preview-device';

export const FRESH_INSTALL_STATE: DeviceState = {
  position: DEFAULT_POSITION,
  accuracyM: DEFAULT_ACCURACY_M,
  hasGpsSignal: true,
  permissions: {
    location: 'requestable',
    camera: 'requestable',
    microphone: 'requestable',
  },
  promptAnswer: 'granted',
  allowsNotifications: true,
  isOffline: false,
  textScale: 1,
  photoName: 'rowing-boats.jpg',
  googleEmail: 'google.user@example.com',
  sessionToken: null,
  installationToken: null,
  activities: [],
};

export const GRANTED_PERMISSIONS: DeviceState['permissions'] = {
  location: 'granted',
  camera: 'granted',
  microphone: 'granted',
};
