import { expect, test } from '@playwright/test';

import { answerQuote, buildEmail, createOrderInStatus, createShop, getOrder } from '../dev/testing/factories.js';
import {
  closeShareDialog,
  fillFields,
  getHeading,
  getShareDialog,
  launchApp,
  openDrawerItem,
  pressButton,
  pressOption,
  pressRow,
  signIn,
} from './support/app.js';

test('a new owner takes a car from check-in to delivery', async ({ page }) => {
  await test.step('create the company and buy Basic', async () => {
    await signIn(page, buildEmail());
    await fillFields(page, { 'Shop name': 'Test Motors' });
    await pressButton(page, 'Create company');
    await pressButton(page, 'Create an order');
    await pressButton(page, 'Get Basic');
  });

  await test.step('check the car in', async () => {
    await fillFields(page, { 'Plate, name or phone': 'ab 123' });
    await pressRow(page, 'New vehicle');
    await fillFields(page, {
      Make: 'Toyota',
      Model: 'RAV4',
      'Customer name': 'Marcus Webb',
      'What’s wrong?': 'Grinding noise',
    });
    await pressButton(page, 'Create order');
    await expect(page.getByText('Order #1 · arrived today')).toBeVisible();
  });

  await test.step('send a quote', async () => {
    await pressButton(page, 'Add work');
    await pressButton(page, 'New part');
    await fillFields(page, { Description: 'Front rotors', Quantity: '2', 'Unit price': '50', Tax: '16' });
    await pressButton(page, 'Save');
    await pressButton(page, 'Create quote');
    await pressButton(page, 'Send');
    await closeShareDialog(page, 'Q-000001.pdf');
  });

  await test.step('record the approval and repair', async () => {
    await pressButton(page, 'Mark accepted');
    await pressOption(page, 'By phone');
    await pressButton(page, 'Record approval');
    await pressButton(page, 'Start work');
    await pressButton(page, 'Mark ready');
  });

  await test.step('issue the receipt and deliver', async () => {
    await pressButton(page, 'Issue receipt');
    await pressButton(page, 'Issue and share');
    await expect(getShareDialog(page, 'R-000001.pdf').frameLocator('iframe').locator('body')).toContainText('$116.00');
    await closeShareDialog(page, 'R-000001.pdf');
    await pressButton(page, 'Mark delivered');
    await pressButton(page, 'Done');
  });

  await expect(getHeading(page, 'No vehicles in the shop')).toBeVisible();
  await openDrawerItem(page, 'History');
  await expect(page.getByRole('button', { name: /AB-123/ })).toContainText('$116.00');
});

test('the dev panel signs in to the demo shop', async ({ page }) => {
  await launchApp(page);

  await pressButton(page, 'Open dev panel');
  await pressButton(page, 'Owner');

  await expect(page.getByRole('button', { name: 'In shop: 10' })).toBeVisible();
});

test('a double tap on the footer takes one step', async ({ page }) => {
  const { client, user } = await createShop();
  const order = await answerQuote(client, await createOrderInStatus(client, 'awaiting_approval'));
  await signIn(page, user.email);
  await pressRow(page, order.vehicle.plate);

  await page.getByRole('button', { name: 'Start work' }).dblclick({ delay: 50 });

  await expect.poll(async () => (await getOrder(client, order)).status).toBe('in_progress');
  await expect(page.getByRole('button', { name: 'Mark ready' })).toBeVisible();
});
