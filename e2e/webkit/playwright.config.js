// Runs the page break tests with WebKit, which iPhones print with. It needs the packages that .ci/run installs.

import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config.js';

export default defineConfig(testConfig, {
  testDir: '..',
  testMatch: 'pdfPageBreaks.spec.js',
  globalSetup: [],
  outputDir: '../results/webkit',
  use: { printEngine: 'webkit' },
});
