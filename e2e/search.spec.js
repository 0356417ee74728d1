import { expect, test } from '@playwright/test';

import { createCustomer, createOrder, createShop, createVehicle } from '../dev/testing/factories.js';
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

test.describe('a tap that follows the last key at once copies the whole text', () => {
  /** One task types `text` and presses `button`, so that nothing renders between them. */
  async function typeAndPress(page, text, button) {
    await page.getByRole('searchbox').press('End');
    await button.evaluate((element, typedText) => {
      element.ownerDocument.execCommand('insertText', false, typedText);
      element.click();
    }, text);
  }

  test('from Add work to a new line', async ({ page }) => {
    const { client, user } = await createShop();
    const order = await createOrder(client);
    await signIn(page, user.email);
    await pressRow(page, order.vehicle.plate);
    await page.getByRole('button', { name: 'Add work' }).first().click();

    await typeAndPress(page, 'Steel bolt', page.getByRole('button', { name: 'New part' }));

    await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Steel bolt');
  });

  test('from the board to New order', async ({ page }) => {
    await signIn(page, (await createShop()).user.email);
    await pressButton(page, 'Search');

    await typeAndPress(page, 'marcus', page.getByRole('button', { name: 'New order' }));

    await expect(page.getByRole('searchbox', { name: 'Plate, name or phone' })).toHaveValue('marcus');
  });

  test('from Change owner to a new customer', async ({ page }) => {
    const { client, user } = await createShop();
    const { plate } = await createVehicle(client);
    await signIn(page, user.email);
    await pressButton(page, 'New order');
    await fillFields(page, { 'Plate, name or phone': plate });
    await page.getByText(plate, { exact: true }).click();
    await pressRow(page, 'Change owner');
    await fillFields(page, { 'Name, phone or plate': 'Priya Nai' });

    await typeAndPress(page, 'r', page.getByRole('button', { name: 'as a new customer' }));

    await expect(page.getByText(`Move ${plate} to Priya Nair?`)).toBeVisible();
  });
});
