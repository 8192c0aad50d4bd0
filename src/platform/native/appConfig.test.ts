import Config from 'react-native-config';

import { readAppConfig } from './appConfig';

jest.mock('react-native-config', () => ({}));

test('a debug build defaults to the development server', () => {
  Config.API_URL = '';
  expect(readAppConfig(true).apiUrl).toBe('http://localhost:3000');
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
