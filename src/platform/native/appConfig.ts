import Config from 'react-native-config';

import type { AppConfig } from '../types/system';

// `npm run android` forwards this port from the emulator or phone with `adb reverse`.
const DEVELOPMENT_API_URL = 'http://localhost:3000';

function readOptionalUrl(settingName: string): string | null {
  const url = (Config[settingName] ?? '').trim();
  if (url !== '' && !url.startsWith('https://')) {
    throw new Error(
      `${settingName} is "${url}"; it must be empty or an https:// URL in .env`,
    );
  }
  return url || null;
}

export function readAppConfig(isDevelopment: boolean): AppConfig {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  const operatorUrls = {
    support: readOptionalUrl('SUPPORT_URL'),
    terms: readOptionalUrl('TERMS_URL'),
    privacy: readOptionalUrl('PRIVACY_URL'),
  };
  if (isDevelopment) {
    return {
      apiUrl: apiUrl || DEVELOPMENT_API_URL,
      allowsMockedFixes: true,
      operatorUrls,
    };
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL is "${apiUrl}"; a release build requires an https:// origin in .env`,
    );
  }
  return { apiUrl, allowsMockedFixes: false, operatorUrls };
}
