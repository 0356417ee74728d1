import { expect, test } from '@playwright/test';

import { createOrder, createShop, getOrder } from '../dev/testing/factories.js';
import { addMedia, MEDIA_FIXTURES } from '../dev/testing/mediaFactories.js';
import { getHeading, pickFromLibrary, pressButton, pressRow, signIn } from './support/app.js';

async function openProOrder(page, files = []) {
  const { client, user } = await createShop({ plan: 'pro' });
  const order = await createOrder(client);
  for (const file of files) {
    await addMedia(client, order, { file });
  }
  await signIn(page, user.email);
  await pressRow(page, order.vehicle.plate);
  return { client, order };
}

test('a 20 s video added offline reaches done and plays from the server', async ({ page, context }) => {
  await openProOrder(page);
  await context.setOffline(true);

  await pickFromLibrary(page, MEDIA_FIXTURES.video20s.filePath);
  await expect(page.getByLabel('Video 1, queued')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, 'Video 1, uploaded');

  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
  expect(await video.evaluate((element) => Math.round(element.duration))).toBe(20);
  expect(await video.getAttribute('src')).toContain(`${process.env.TEST_API_URL}/media/`);
});

test('a large portrait PNG is stored as a JPEG of 1,920 px on its long side', async ({ page }) => {
  const { client, order } = await openProOrder(page);
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 1200, height: 2400 }).toDataURL('image/png'),
  );

  await pickFromLibrary(page, {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
  await pressButton(page, 'Photo 1, uploaded');

  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalHeight', 1920);
  expect((await getOrder(client, order)).media).toMatchObject([{ contentType: 'image/jpeg' }]);
});

test('the viewer opens at the pressed photo, zooms on a double tap and pages back', async ({ page }) => {
  await openProOrder(page, [MEDIA_FIXTURES.photo, MEDIA_FIXTURES.photo]);
  await pressButton(page, 'Photo 2, uploaded');
  const photo = page.getByRole('img', { name: 'Photo' });
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
  await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();

  await page.mouse.dblclick(195, 420);
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(4 * 390);
  await pressButton(page, 'Previous');

  await expect(getHeading(page, 'Photo 1 of 2')).toBeVisible();
});
