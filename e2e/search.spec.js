import { expect, test } from '@playwright/test';

import { createCustomer, createShop } from '../dev/testing/factories.js';
import { fillFields, openDrawerItem, signIn } from './support/app.js';

test.use({ viewport: { width: 320, height: 568 } });

test('a new search starts at the top of a list that was scrolled to its end', async ({ page }) => {
  const { client, user } = await createShop();
  for (let number = 10; number < 40; number += 1) {
    await createCustomer(client, { name: `Webb ${number}` });
  }
  await signIn(page, user.email);
  await openDrawerItem(page, 'Customers');
  await fillFields(page, { 'Name, phone or plate': 'web' });
  await page.getByRole('heading', { name: 'Matches' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('Webb 39')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });

  await fillFields(page, { 'Name, phone or plate': 'webb' });

  await expect(page.getByText('Webb 10')).toBeInViewport();
});
