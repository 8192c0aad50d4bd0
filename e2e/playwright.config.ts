import { defineConfig } from '@playwright/test';

import { PHONE_SIZES } from '../dev/device/phoneSizes';
import { findChromium } from './support/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // The global set-up sets this variable before the workers load this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    viewport: PHONE_SIZES.standard,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // The map needs WebGL, also on a machine without a GPU.
        '--enable-unsafe-swiftshader',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
});
