import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addLine,
  changeStatus,
  createCustomer,
  createOrder,
  createShop,
  createVehicle,
} from '../../../dev/testing/factories';
import { createPastOrder } from '../../../dev/testing/historyFactories';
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

  await findHeading('Priya Nair');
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
  await pressButton('Change owner');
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

test('New order on the page of one of two customers with the same name is for that customer', async () => {
  const { shop } = await createShopWithVehicle();
  const { customerId } = await createVehicle(shop.client, { plate: 'CD-456' });
  await openCustomers(shop, 'CD-456');

  await pressButton('New order');
  await fillFields({ 'What’s wrong?': 'Squeal' });
  await pressButton('Create order');

  await waitForServerRecord(shop, '/orders', { items: [{ customerId }] });
});

test('New order for a customer with several vehicles lists only theirs', async () => {
  const { shop } = await createShopWithVehicle();
  const { customerId } = await createVehicle(shop.client, { plate: 'CD-456' });
  await createVehicle(shop.client, { customerId, plate: 'EF-789' });
  await openCustomers(shop, '2 vehicles');

  await pressButton('New order');

  expect(screen.getAllByText(/^[A-F]{2}-\d{3}$/).map((plate) => plate.props.children)).toEqual(['EF-789', 'CD-456']);
});

test('New order for a customer without a vehicle adds the vehicle to that customer', async () => {
  const { shop } = await createShopWithVehicle();
  const customer = await createCustomer(shop.client, { name: 'Priya Nair' });
  await openCustomers(shop, 'Priya Nair');

  await pressButton('New order');
  await fillFields({ Plate: 'CD-456', Make: 'Kia', Model: 'Soul', 'What’s wrong?': 'Squeal' });
  await pressButton('Create order');

  await waitForServerRecord(shop, '/orders', { items: [{ customerId: customer.id }] });
});

async function startMoveToNewBuyer() {
  const { shop, vehicle } = await createShopWithVehicle();
  await createOrder(shop.client, { vehicle });
  await openCustomers(shop, 'Marcus Webb', 'AB-123');
  await pressButton('More actions');
  await pressButton('Change owner');
  await fillFields({ 'Name, phone or plate': 'Priya Nair' });
  await pressText('Add “Priya Nair” as a new customer');
  return shop;
}

test('the open order of a sold vehicle moves to the buyer', async () => {
  const shop = await startMoveToNewBuyer();

  await pressButton('Move');

  await waitForServerRecord(shop, '/orders', { items: [{ customer: { name: 'Priya Nair' } }] });
});

test('the buyer of a vehicle can be given a phone', async () => {
  const shop = await startMoveToNewBuyer();

  await fillFields({ 'Buyer’s phone': '555-0131' });
  await pressButton('Move');

  await waitForServerRecord(shop, '/customers?search=priya', { items: [{ phone: '555-0131' }] });
});

test('a buyer who was searched by phone gets that phone and the typed name', async () => {
  const { shop } = await createShopWithVehicle();
  await openCustomers(shop, 'Marcus Webb', 'AB-123');
  await pressButton('More actions');
  await pressButton('Change owner');
  await fillFields({ 'Name, phone or plate': '217 555 0888' });
  await pressText('Add a new customer with this phone');

  await fillFields({ 'Buyer’s name': 'Priya Nair' });
  await pressButton('Move');

  await waitForServerRecord(shop, '/customers?search=priya', { items: [{ phone: '217 555 0888' }] });
});

test('making a customer tax exempt removes the tax from their open order', async () => {
  const shop = await createShop({ partTaxRate: '0.08' });
  const order = await addLine(shop.client, await createOrder(shop.client), { taxRate: '0.08' });
  await openCustomers(shop, 'Marcus Webb');
  await pressButton('Edit customer');
  await pressButton('More');

  await pressText('Tax exempt');
  await pressButton('Save');

  await waitForServerRecord(shop, `/orders/${order.id}`, { taxTotal: '0.00' });
});

test('a customer’s page shows their payment terms', async () => {
  const { shop } = await createShopWithVehicle();
  await openCustomers(shop, 'Marcus Webb');
  await pressButton('Edit customer');
  await pressButton('More');

  await fillFields({ 'Days to pay': '30' });
  await pressButton('Save');

  expect(await screen.findByText('Pays in 30 days')).toBeVisible();
});

test('a fleet’s page shows five vehicles, and the rest in their own list', async () => {
  const shop = await createShop();
  const { id: customerId } = await createCustomer(shop.client);
  await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((number) => createVehicle(shop.client, { customerId, plate: `TRK-${number}` })),
  );
  await openCustomers(shop, 'Marcus Webb');
  expect(screen.getAllByText(/^TRK-/)).toHaveLength(5);

  await pressButton('Show all vehicles');

  expect(screen.getAllByText(/^TRK-/)).toHaveLength(7);
});

test('overlapping visits of a vehicle are sorted by the date that they show', async () => {
  const { shop, vehicle } = await createShopWithVehicle();
  const longVisit = await createOrder(shop.client, {
    vehicle,
    complaint: 'Long visit',
    updatedAt: '2020-06-01T12:00:00Z',
  });
  await createPastOrder(shop.client, { vehicle, complaint: 'Short visit', closedAt: '2020-06-05T12:00:00Z' });
  await changeStatus(shop.client, longVisit, 'cancelled', { updatedAt: '2020-06-20T12:00:00Z' });

  await openCustomers(shop, 'Marcus Webb', 'AB-123');

  const rows = await screen.findAllByText(/^(Long|Short) visit$/);
  expect(rows.map((row) => row.props.children)).toEqual(['Long visit', 'Short visit']);
});
