import { expect, test } from '@playwright/test';

import { readBody } from '../dev/testing/apiClient.js';
import { createShop } from '../dev/testing/factories.js';
import { fillFields, getHeading, pressButton, pressRow, signIn } from './support/app.js';

test('a check-in, approval and deposit made offline survive a reload and reach the server once', async ({ page }) => {
  const { client, user } = await createShop();
  await signIn(page, user.email);
  await getHeading(page, 'Shop board').waitFor();
  // Only the API is cut off, because a reload needs the app's own files.
  await page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());

  await pressButton(page, 'New order');
  await pressRow(page, 'New vehicle');
  await fillFields(page, {
    Plate: 'ab-123',
    Make: 'Toyota',
    Model: 'RAV4',
    'Customer name': 'Marcus Webb',
    'What’s wrong?': 'Squeal',
  });
  await pressButton(page, 'Create order');
  await pressButton(page, 'Add work');
  await pressButton(page, 'New part');
  await fillFields(page, { Description: 'Front brake pads', 'Unit price': '68' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Create quote');
  await pressButton(page, 'Approved in person');
  await pressButton(page, 'Record approval');
  await pressButton(page, 'Add payment');
  await fillFields(page, { 'Amount paid': '20' });
  await pressButton(page, 'Save');
  await page.getByText('Card payment').waitFor();
  await page.reload();
  await expect(page.getByRole('button', { name: /AB-123/ })).toContainText('Pending sync');
  await page.unrouteAll();

  await expect
    .poll(async () => (await readBody(client.get('/orders'))).items)
    .toMatchObject([
      {
        number: 1,
        status: 'in_progress',
        vehicle: { plate: 'AB-123' },
        quotes: [{ number: 'Q-000001', status: 'accepted', total: '68.00' }],
        payments: [{ amount: '20.00' }],
      },
    ]);
});
