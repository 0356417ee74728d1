import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config.js';

export default defineConfig(testConfig, {
  testMatch: '*.tour.js',
  outputDir: '../results/screenshots',
  // A new sign-in code for a demo account replaces the one that another worker is about to use.
  workers: 1,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 } } },
    { name: '320x568', use: { viewport: { width: 320, height: 568 } } },
  ],
});
