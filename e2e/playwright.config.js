import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from '../dev/testing/chromium.js';

export default defineConfig({
  globalSetup: path.join(import.meta.dirname, 'support/globalSetup.js'),
  outputDir: './results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
