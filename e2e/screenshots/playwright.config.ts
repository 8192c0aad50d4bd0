import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  metadata: { isSeeded: true },
  timeout: 300_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
});
