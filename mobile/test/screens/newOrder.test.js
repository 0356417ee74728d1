import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { buildLine, createCustomer, createOrder, createShop, createVehicle } from '../../../dev/testing/factories';
import { createPastOrder } from '../../../dev/testing/historyFactories';
import { fillFields, findHeading, findOrderScreen, openBoard, pressButton, pressText } from '../support/app';
import { openNewOrder, pickReturningVehicle } from '../support/newOrder';
import { listServerRecords } from '../support/syncedStore';

test('a returning car is checked in with three taps', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: '8XPD917', mileage: 56902 });
  await openBoard(shop);

  await pressButton('New order');
  await fillFields({ 'Plate, name or phone': 'xpd' });
  await pressText('8XPD917');
  await fillFields({ 'What’s wrong?': 'Grinding noise', Mileage: '61,480' });
  await pressButton('Create order');

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([
    { complaint: 'Grinding noise', intakeMileage: 61480 },
  ]);
});

test('in a one-person shop, one tap assigns the owner', async () => {
  const shop = await pickReturningVehicle();

  await pressText('Sam');
  await pressButton('Create order');

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ assignedTo: shop.user.id }]);
});

test('a double tap on Create order creates one order', async () => {
  await pickReturningVehicle();
  const button = screen.getByRole('button', { name: 'Create order' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await pressButton('Back');
  expect(await findHeading('Received: 1')).toBeVisible();
});

test('a lower mileage is saved after a confirmation', async () => {
  const shop = await pickReturningVehicle();
  await fillFields({ Mileage: '5000' });
  await pressButton('Create order');
  await screen.findByText('You entered 5,000 mi, but the last recorded mileage is 56,902 mi.');

  await pressButton('Save anyway');

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ intakeMileage: 5000 }]);
});

test('an invalid field shows its message and the form keeps its values', async () => {
  await pickReturningVehicle();
  await fillFields({ Mileage: 'lots' });

  await pressButton('Create order');

  expect(await screen.findByText('Enter a whole number.')).toBeVisible();
  expect(screen.getByLabelText('What’s wrong?')).toHaveDisplayValue('Grinding noise');
});

test('closing the form with typed text asks before discarding it', async () => {
  await pickReturningVehicle();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('What’s wrong?')).toHaveDisplayValue('Grinding noise');
});

test('a vehicle that is on the board offers its open order', async () => {
  const shop = await createShop();
  const order = await createOrder(shop.client);
  await openNewOrder(shop, 'marcus');
  await pressText(order.vehicle.plate);

  await pressButton('Open order');

  expect(await findOrderScreen(1)).toBeVisible();
});

test('a new vehicle can be added to an existing customer', async () => {
  const shop = await createShop();
  const customer = await createCustomer(shop.client, { name: 'José Ruiz' });
  await openNewOrder(shop, 'ab 123');
  await pressText('New vehicle');
  await fillFields({ Make: 'Kia', Model: 'Soul', 'What’s wrong?': 'Oil change', 'Customer name': 'jose' });

  await pressText('José Ruiz');
  await pressButton('Create order');

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([
    { customerId: customer.id, vehicle: { plate: 'AB-123' } },
  ]);
});

test('makes are suggested, and then the models that the shop has seen', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { make: 'Subaru', model: 'Outback' });
  await openNewOrder(shop, 'new-1');
  await pressText('New vehicle');
  await fillFields({ Make: 'sub' });

  await pressButton('Subaru');
  await pressButton('Outback');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Outback');
});

test('a sold vehicle is checked in for a new customer', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'AB-123' });
  await openBoard(shop);
  await pressButton('New order');
  await fillFields({ 'Plate, name or phone': 'ab1' });
  await pressText('AB-123');

  await pressButton('Change owner');
  await fillFields({ 'Name, phone or plate': 'Priya Nair' });
  await pressText('Add “Priya Nair” as a new customer');
  await pressButton('Move');
  await fillFields({ 'What’s wrong?': 'Squeal' });
  await pressButton('Create order');

  await waitFor(async () =>
    expect(await listServerRecords(shop, '/orders')).toMatchObject([{ customer: { name: 'Priya Nair' } }]),
  );
});

async function submitNewVehicle(shop, query, textsByLabel) {
  await openNewOrder(shop, query);
  await pressText('New vehicle');
  await fillFields({
    Make: 'Kia',
    Model: 'Soul',
    'Customer name': 'Marcus',
    'What’s wrong?': 'Won’t start',
    ...textsByLabel,
  });
  await pressButton('Create order');
}

test('a plate without its dash offers the existing vehicle', async () => {
  const shop = await createShop();
  const vehicle = await createVehicle(shop.client, { plate: 'AB-123' });
  await submitNewVehicle(shop, '', { Plate: 'ab123' });

  await pressButton('Use this vehicle');
  await pressButton('Create order');

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([
    { vehicleId: vehicle.id, customerId: vehicle.customerId },
  ]);
});

test('a vehicle that is found by its VIN takes the typed plate', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'AB-123', vin: '2T3W1RFV0KW012345' });
  await submitNewVehicle(shop, '', { Plate: 'new 1', VIN: '2T3W1RFV0KW012345' });

  await pressButton('Use this vehicle');

  expect(await screen.findByText('NEW-1')).toBeVisible();
});

test('a similar plate can be saved as a different vehicle', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'AB-123' });
  await submitNewVehicle(shop, 'ab123');

  await pressButton('No, it’s a different one');

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ vehicle: { plate: 'AB123' } }]);
});

test('a second vehicle with the plate NONE is checked in without a plate', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'NONE' });

  await submitNewVehicle(shop, '', { Plate: 'none' });

  await findOrderScreen(1);
  expect(await listServerRecords(shop, '/orders')).toMatchObject([{ vehicle: { hasPlate: false } }]);
});

test('the mileage 851206 after 84200 needs a confirmation', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: 'AB-123', mileage: 84200 });
  await openNewOrder(shop, 'ab1');
  await pressText('AB-123');
  await fillFields({ 'What’s wrong?': 'Oil change', Mileage: '851206' });

  await pressButton('Create order');

  expect(
    await screen.findByText('You entered 851,206 mi, but the last recorded mileage is 84,200 mi.'),
  ).toBeOnTheScreen();
});

test('changing the vehicle clears the mileage', async () => {
  await pickReturningVehicle();
  await fillFields({ Mileage: '61480' });

  await pressButton('Change vehicle');
  await pressText('New vehicle');

  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('');
});

test('check-in shows the customer’s notes and unpaid balance', async () => {
  const shop = await createShop();
  const customer = await createCustomer(shop.client, { notes: 'Texts only' });
  const vehicle = await createVehicle(shop.client, { customerId: customer.id, plate: 'AB-123' });
  await createPastOrder(shop.client, { vehicle, isPaid: false });
  await openNewOrder(shop, 'ab1');

  await pressText('AB-123');

  expect(screen.getByText('Texts only')).toBeVisible();
  expect(screen.getByText('Owes $100.00')).toBeVisible();
});

test('one tap on a saved job fills the complaint and adds its lines, without tax for an exempt customer', async () => {
  const shop = await createShop({ partTaxRate: '0.08' });
  const customer = await createCustomer(shop.client, { isTaxExempt: true });
  await createVehicle(shop.client, { customerId: customer.id, plate: 'AB-123' });
  await readBody(shop.client.post('/job-templates', { name: 'Front brakes', lines: [buildLine({ taxRate: '0.08' })] }));
  await openNewOrder(shop, 'ab1');
  await pressText('AB-123');

  await pressText('Front brakes');
  await pressButton('Create order');

  await waitFor(async () =>
    expect(await listServerRecords(shop, '/orders')).toMatchObject([{ complaint: 'Front brakes', total: '100.00' }]),
  );
});
