// Renders the SVG files in images/ to the PNG and JPEG files beside them. Run it with node after editing one.

import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from '../testing/chromium.js';

const FILE_NAMES = ['logo.png', 'cracked-belt.jpg', 'scored-rotor.jpg', 'worn-pads.jpg'];

const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage();
for (const fileName of FILE_NAMES) {
  const outputPath = path.join(import.meta.dirname, 'images', fileName);
  await page.goto(pathToFileURL(outputPath.replace(/\.\w+$/, '.svg')).href);
  await page.locator('svg').screenshot({ path: outputPath });
}
await browser.close();
