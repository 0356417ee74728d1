import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  buildEmail,
  createOrder,
  createShop,
  createVehicle,
  getOrder,
  getSignInCode,
} from '../../../dev/testing/factories';
import {
  fillFields,
  findHeading,
  findOrderScreen,
  launchApp,
  openBoard,
  openOrder,
  pressButton,
  pressText,
} from '../support/app';
import { createPhone } from '../support/phone';

async function submitOrderForNewVehicle(plate) {
  await pressButton('New order');
  await pressText('New vehicle');
  await fillFields({
    Plate: plate,
    Make: 'Honda',
    Model: 'Civic',
    'Customer name': 'Priya Nair',
    'What’s wrong?': 'Oil change',
  });
  await pressButton('Create order');
}

test('first sign-in: creating a company opens an empty board for its owner', async () => {
  const email = buildEmail();
  launchApp(await createPhone());

  await fillFields({ Email: email });
  await pressButton('Sign in');
  await findHeading('Check your email');
  await fillFields({ Code: await getSignInCode(email) });
  await pressButton('Continue');
  await fillFields({ 'Shop name': 'Test Motors' });
  await pressButton('Create company');

  expect(await screen.findByText('No vehicles in the shop')).toBeVisible();
  await pressButton('Open menu');
  expect(await screen.findByText('Sam Carter · Owner')).toBeOnTheScreen();
});

test('order creation: the plate is stored in upper case and the order is on the board under Received', async () => {
  const shop = await createShop({ plan: 'basic' });
  await openBoard(shop);

  await submitOrderForNewVehicle('ab-123');
  await findOrderScreen(1);
  await pressButton('Back');

  expect(await findHeading('Received: 1')).toBeVisible();
  expect(screen.getByText('AB-123')).toBeVisible();
  expect((await readBody(shop.client.get('/vehicles'))).items).toMatchObject([{ plate: 'AB-123' }]);
});

test('duplicate plate: the save is blocked with an error', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'AB-123' });
  await openBoard(shop);

  await submitOrderForNewVehicle('AB-123');

  expect(await screen.findByText('Another vehicle already has this plate: Toyota RAV4.')).toBeVisible();
  expect((await readBody(shop.client.get('/vehicles'))).items).toHaveLength(1);
});

test('totals: the app and the server agree on subtotal, tax and total', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  await openOrder(shop, order);

  await pressButton('Add work');
  await pressButton('New part');
  await fillFields({ Description: 'Rotors', Quantity: '2', 'Unit price': '50.00', Tax: '16' });
  await pressButton('Add another');
  await screen.findByText('Added “Rotors”.');
  await fillFields({ Description: 'Fluid', Quantity: '1', 'Unit price': '30.00', Tax: '0' });
  await pressButton('Save');

  expect(await screen.findByText('Subtotal $130.00')).toBeVisible();
  expect(screen.getByText('Tax $16.00')).toBeVisible();
  expect(screen.getByLabelText('Total $146.00')).toBeVisible();
  await waitFor(async () =>
    expect(await getOrder(shop.client, order)).toMatchObject({
      subtotal: '130.00',
      taxTotal: '16.00',
      total: '146.00',
    }),
  );
});
