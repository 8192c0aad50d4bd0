import { getTimeZone } from 'react-native-localize';

import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('the version and the build number come from the installed app', () => {
  expect([deviceInfo.appVersion, deviceInfo.buildNumber]).toEqual([
    '1.2.0',
    '34',
  ]);
});

test('the time zone follows a change made after start-up', () => {
  jest.mocked(getTimeZone).mockReturnValue('Asia/Seoul');
  expect(deviceInfo.timeZone).toBe('Asia/Seoul');
});
