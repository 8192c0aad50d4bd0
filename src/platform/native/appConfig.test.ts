import Config from 'react-native-config';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { readAppConfig } from './appConfig';

jest.mock('react-native-config', () => ({}));

test.each([
  ['ios', 'http://localhost:3000'],
  ['android', 'http://10.0.2.2:3000'],
] as const)('a debug build on %s defaults to %s', (system, expectedUrl) => {
  setOperatingSystem(system);
  Config.API_URL = '';
  expect(readAppConfig(true).apiUrl).toBe(expectedUrl);
});

test('API_URL loses surrounding spaces and its trailing slash', () => {
  Config.API_URL = ' https://api.example.com/ ';
  expect(readAppConfig(false).apiUrl).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com'])(
  'a release build refuses API_URL %p',
  apiUrl => {
    Config.API_URL = apiUrl;
    expect(() => readAppConfig(false)).toThrow('requires an https:// origin');
  },
);

test('a release build does not allow mocked fixes', () => {
  Config.API_URL = 'https://api.example.com';
  expect(readAppConfig(false).allowsMockedFixes).toBe(false);
});
