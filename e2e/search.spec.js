import { expect, test } from '@playwright/test';

import { createCustomer, createOrder, createShop } from '../dev/testing/factories.js';
import { fillFields, openDrawerItem, pressButton, pressRow, signIn } from './support/app.js';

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

test('Clear search empties the field and lists every customer', async ({ page }) => {
  const { client, user } = await createShop();
  await createCustomer(client, { name: 'Marcus Webb' });
  await signIn(page, user.email);
  await openDrawerItem(page, 'Customers');
  await fillFields(page, { 'Name, phone or plate': 'nair' });

  await pressButton(page, 'Clear search');

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByText('Marcus Webb')).toBeVisible();
});

test('Return after fast typing in Add work keeps the whole description', async ({ page }) => {
  const { client, user } = await createShop();
  const order = await createOrder(client);
  await signIn(page, user.email);
  await pressRow(page, order.vehicle.plate);
  await page.getByRole('button', { name: 'Add work' }).first().click();
  await page.getByRole('searchbox').click();

  // One task sends both events, so that nothing renders between them.
  await page.getByRole('searchbox').evaluate((field) => {
    field.ownerDocument.execCommand('insertText', false, 'Steel bolt');
    field.dispatchEvent(new globalThis.KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });

  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Steel bolt');
});
