import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from '@playwright/test';

const DOCS_IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
const ANIMATION_MS = 500;

/** Saves a screenshot. At 390×844 it also replaces the picture of the same name in the docs, if there is one. */
export async function captureScreen(page, name) {
  const { project } = test.info();
  const filePath = path.join(project.outputDir, project.name, `${name}.png`);
  const docsFilePath = path.join(DOCS_IMAGE_DIRECTORY, `${name}.png`);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: filePath, style: '[aria-label="Open dev panel"] { display: none }' });
  if (project.name === '390x844' && existsSync(docsFilePath)) {
    await copyFile(filePath, docsFilePath);
  }
}

/** Scrolls the heading `headingName` to the top, and saves a screenshot. */
export async function captureSection(page, headingName, name) {
  await page
    .getByRole('heading', { name: headingName })
    .last()
    .evaluate((heading) => {
      heading.style.scrollMarginTop = '24px';
      heading.scrollIntoView();
    });
  await captureScreen(page, name);
}
