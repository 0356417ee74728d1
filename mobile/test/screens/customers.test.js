import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import { changeStatus, createCustomer, createOrder, createShop, createVehicle } from '../../../dev/testing/factories';
import { fillFields, findHeading, openBoard, openDrawerItem, pressButton, pressText } from '../support/app';

async function createShopWithVehicle() {
  const shop = await createShop();
  return { shop, vehicle: await createVehicle(shop.client, { plate: 'AB-123' }) };
}

/** Opens the customer list, and then each row of `rowTexts` in turn. */
async function openCustomers(shop, ...rowTexts) {
  await openBoard(shop);
  await openDrawerItem('Customers');
  for (const rowText of rowTexts) {
    await pressText(rowText);
  }
}

function waitForServerRecord(shop, url, expectedFields) {
  return waitFor(async () => expect(await readBody(shop.client.get(url))).toMatchObject(expectedFields));
}

test('the list finds a customer by plate', async () => {
  const { shop } = await createShopWithVehicle();
  await createCustomer(shop.client, { name: 'Priya Nair' });
  await openCustomers(shop);

  await fillFields({ 'Name, phone or plate': 'ab 12' });

  expect(screen.getByText('Marcus Webb')).toBeVisible();
  expect(screen.queryByText('Priya Nair')).toBeNull();
});

test('a new customer reaches the server', async () => {
  const shop = await createShop();
  await openCustomers(shop);

  await pressButton('New customer');
  await fillFields({ Name: ' Priya Nair ', Email: 'Priya@Mail.example' });
  await pressButton('Save');

  await findHeading('Customer');
  await waitForServerRecord(shop, '/customers', { items: [{ name: 'Priya Nair', email: 'priya@mail.example' }] });
});

test('an edit keeps a field that another phone changed while the form was open', async () => {
  const { shop, vehicle } = await createShopWithVehicle();
  const customerUrl = `/customers/${vehicle.customerId}`;
  await openCustomers(shop, 'Marcus Webb');
  await pressButton('Edit customer');
  await readBody(shop.client.patch(customerUrl, { notes: 'Pays cash' }));

  await fillFields({ Phone: '555-0188' });
  await pressButton('Save');

  await waitForServerRecord(shop, customerUrl, { phone: '555-0188', notes: 'Pays cash' });
});

test('a customer is deleted after a confirmation', async () => {
  const { shop } = await createShopWithVehicle();
  await openCustomers(shop, 'Marcus Webb');

  await pressButton('Delete customer');
  await pressButton('Delete');

  expect(await screen.findByText('No customers yet')).toBeVisible();
  await waitForServerRecord(shop, '/customers', { items: [] });
});

test('deleting a customer with an open order is blocked with the reason', async () => {
  const shop = await createShop();
  await createOrder(shop.client);
  await openCustomers(shop, 'Marcus Webb');

  await pressButton('Delete customer');

  expect(await screen.findByText('Marcus Webb has an open order. Deliver or cancel it first.')).toBeOnTheScreen();
});

test('a vehicle can be edited', async () => {
  const { shop, vehicle } = await createShopWithVehicle();
  await openCustomers(shop, 'Marcus Webb', 'AB-123');

  await pressButton('Edit vehicle');
  await fillFields({ Year: '2019', Mileage: '61 480' });
  await pressButton('Save');

  await waitForServerRecord(shop, `/vehicles/${vehicle.id}`, { year: 2019, mileage: 61480 });
});

test('a vehicle can move to another customer', async () => {
  const { shop, vehicle } = await createShopWithVehicle();
  const buyer = await createCustomer(shop.client, { name: 'Priya Nair' });
  await openCustomers(shop, 'Marcus Webb', 'AB-123');

  await pressButton('More actions');
  await pressButton('Move to another customer');
  await pressText('Priya Nair');
  await pressButton('Move');

  await waitForServerRecord(shop, `/vehicles/${vehicle.id}`, { customerId: buyer.id });
});

test('a vehicle is deleted after a confirmation', async () => {
  const { shop } = await createShopWithVehicle();
  await openCustomers(shop, 'Marcus Webb', 'AB-123');

  await pressButton('More actions');
  await pressButton('Delete vehicle');
  await pressButton('Delete');

  await waitForServerRecord(shop, '/vehicles', { items: [] });
});

test('a vehicle’s history fetches orders that are too old for the cache', async () => {
  const { shop, vehicle } = await createShopWithVehicle();
  const updatedAt = '2020-06-15T12:00:00Z';
  const order = await createOrder(shop.client, { vehicle, complaint: 'Timing belt', updatedAt });
  await changeStatus(shop.client, order, 'cancelled', { updatedAt });

  await openCustomers(shop, 'Marcus Webb', 'AB-123');

  expect(await screen.findByText('Timing belt')).toBeVisible();
});
