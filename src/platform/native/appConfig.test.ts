import Config from 'react-native-config';

import { readAppConfig } from './appConfig';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.keys(Config).forEach(settingName => delete Config[settingName]);
});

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

test('the operator URLs are read without surrounding spaces', () => {
  Config.SUPPORT_URL = 'https://example.com/support';
  Config.TERMS_URL = ' https://example.com/terms ';
  Config.PRIVACY_URL = 'https://example.com/privacy/';
  expect(readAppConfig(true).operatorUrls).toEqual({
    support: 'https://example.com/support',
    terms: 'https://example.com/terms',
    privacy: 'https://example.com/privacy/',
  });
});

test('a release build accepts absent and empty operator URLs', () => {
  Config.API_URL = 'https://api.example.com';
  Config.TERMS_URL = '';
  expect(readAppConfig(false).operatorUrls).toEqual({
    support: null,
    terms: null,
    privacy: null,
  });
});

test('an operator URL without https is refused by name', () => {
  Config.PRIVACY_URL = 'example.com/privacy';
  expect(() => readAppConfig(true)).toThrow(
    'PRIVACY_URL is "example.com/privacy"',
  );
});
