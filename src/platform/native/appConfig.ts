import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { AppConfig } from '../types/system';

function getDevelopmentApiUrl(): string {
  // The Android emulator reaches the host's loopback interface at 10.0.2.2.
  const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  return `http://${host}:3000`;
}

export function readAppConfig(isDevelopment: boolean): AppConfig {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (isDevelopment) {
    return {
      apiUrl: apiUrl || getDevelopmentApiUrl(),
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
