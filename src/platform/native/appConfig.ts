import Config from 'react-native-config';

import type { AppConfig } from '../types/system';

// `npm run android` forwards this port from the emulator or phone with `adb reverse`.
const DEVELOPMENT_API_URL = 'http://localhost:3000';

export function readAppConfig(isDevelopment: boolean): AppConfig {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (isDevelopment) {
    return {
      apiUrl: apiUrl || DEVELOPMENT_API_URL,
      allowsMockedFixes: true,
    };
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL is "${apiUrl}"; a release build requires an https:// origin in .env`,
    );
  }
  return { apiUrl, allowsMockedFixes: false };
}
