import axios from 'axios';

import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/types/permissions';
import type {
  GoogleSignIn,
  TokenStorage,
} from '../../src/platform/types/system';
import type { DeviceActivity } from '../fakes/DeviceActivity';
import { FakeGeolocation } from '../fakes/FakeGeolocation';
import { FakePermissions } from '../fakes/FakePermissions';
import { FakePushService } from '../fakes/FakePushService';
import {
  observeDeviceState,
  updateDeviceState,
  updatePermissions,
  useDeviceStore,
} from './deviceStore';
import { setIsInBackground } from './simulateAppState';

const FIX_INTERVAL_MS = 1000;
const MAX_ACTIVITY_COUNT = 50;
const PERMISSION_NAMES: PermissionName[] = ['location', 'camera', 'microphone'];

export function recordActivity(activity: DeviceActivity): void {
  useDeviceStore.setState(({ activities }) => ({
    activities: [...activities, activity].slice(-MAX_ACTIVITY_COUNT),
  }));
}

export function createGeolocation(): FakeGeolocation {
  const geolocation = new FakeGeolocation();
  observeDeviceState(({ position, accuracyM, hasGpsSignal }) => {
    geolocation.hasSignal = hasGpsSignal;
    geolocation.setFix({ ...position, accuracyM });
  });
  setInterval(() => geolocation.emitFix(), FIX_INTERVAL_MS);
  return geolocation;
}

class PersistentPermissions extends FakePermissions {
  override async requestPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const status = await super.requestPermission(name);
    updatePermissions({ [name]: status });
    return status;
  }
}

export function createPermissions(): FakePermissions {
  const permissions = new PersistentPermissions(recordActivity);
  observeDeviceState(state => {
    permissions.promptAnswer = state.promptAnswer;
    const changedNames = PERMISSION_NAMES.filter(
      name => permissions.getStatus(name) !== state.permissions[name],
    );
    changedNames.forEach(name =>
      permissions.setStatus(name, state.permissions[name]),
    );
    // Outside a prompt, a permission changes in Settings, so the app leaves and returns.
    if (changedNames.length > 0) {
      setIsInBackground(true);
      setIsInBackground(false);
    }
  });
  return permissions;
}

export function createPushService(): FakePushService {
  const pushService = new FakePushService(recordActivity);
  pushService.token =
    useDeviceStore.getState().installationToken ?? crypto.randomUUID();
  updateDeviceState({ installationToken: pushService.token });
  observeDeviceState(({ allowsNotifications }) => {
    pushService.isAllowed = allowsNotifications;
  });
  return pushService;
}

export const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(useDeviceStore.getState().sessionToken),
  writeToken(sessionToken) {
    updateDeviceState({ sessionToken });
    return Promise.resolve();
  },
  deleteToken() {
    updateDeviceState({ sessionToken: null });
    return Promise.resolve();
  },
};

/** The development server issues the ID token, and verifies it as it would Google's. */
export function createGoogleSignIn(apiUrl: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const email = useDeviceStore.getState().googleEmail;
      if (email === null) {
        return null;
      }
      const response = await axios.post<{ idToken: string }>(
        `${apiUrl}/dev/google-id-tokens`,
        { email },
      );
      return response.data.idToken;
    },
    signOut: () => Promise.resolve(),
  };
}
