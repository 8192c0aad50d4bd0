import { getBuildNumber, getVersion } from 'react-native-device-info';
import {
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type { DeviceInfo } from '../types/system';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  buildNumber: getBuildNumber(),
  // Getters, because these settings can change while the process is alive.
  get usesMetricSystem() {
    return usesMetricSystem();
  },
  get uses24HourClock() {
    return uses24HourClock();
  },
  get timeZone() {
    return getTimeZone();
  },
};
