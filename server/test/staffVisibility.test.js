import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  createCustomer,
  createOrder,
  createOrderInStatus,
  createReminder,
  createShop,
  createVehicle,
  issueReceipt,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const CONTACT_DETAILS = {
  phone: '2175550188',
  email: 'marcus@mail.example',
  address: '12 Elm Street',
  taxId: 'TAX-4471',
  notes: 'Pays late',
};

async function createShopWithTechnician() {
  const shop = await createShop();
  return { shop, technician: await addMember(shop, 'staff') };
}

/** One vehicle has a delivered order, an order with documents that is assigned to the technician, and an unassigned one. */
async function createShopWithHistory() {
  const { shop, technician } = await createShopWithTechnician();
  const { client } = shop;
  const customer = await createCustomer(client, CONTACT_DETAILS);
  const vehicle = await createVehicle(client, { customerId: customer.id });
  const closedOrder = await createOrderInStatus(client, 'delivered', { vehicle });
  const assignedOrder = await createOrderInStatus(client, 'ready', { vehicle, assignedTo: technician.user.id });
  await issueReceipt(client, assignedOrder);
  const unassignedOrder = await createOrder(client, { vehicle, complaint: 'Coolant leak' });
  await createReminder(client, { title: 'Chase the balance', orderId: assignedOrder.id });
  return { shop, technician, vehicle, closedOrder, assignedOrder, unassignedOrder };
}

// The tests that use this shop only read from it.
const history = await createShopWithHistory();

const RESTRICTED_TEXTS = [
  ...Object.values(CONTACT_DETAILS),
  history.shop.user.email,
  'Q-00000',
  'R-00000',
  'paymentMethod',
  'Coolant leak',
  'Chase the balance',
];

async function listRestrictedTexts({ client }, path) {
  const json = JSON.stringify(await readBody(client.get(path)));
  return RESTRICTED_TEXTS.filter((text) => json.includes(text));
}

async function listIds({ client }, path) {
  const { items } = await readBody(client.get(path));
  return items.map((item) => item.id);
}

test('the owner’s sync has every restricted text', async () => {
  assert.deepEqual(await listRestrictedTexts(history.shop, '/sync'), RESTRICTED_TEXTS);
});

for (const [responseName, path] of Object.entries({
  sync: '/sync',
  'the customer list': '/customers',
  'a customer': `/customers/${history.vehicle.customerId}`,
  'the vehicle list': '/vehicles',
  'a vehicle': `/vehicles/${history.vehicle.id}`,
  'the order list': '/orders',
  'their own order': `/orders/${history.assignedOrder.id}`,
  'a closed order': `/orders/${history.closedOrder.id}`,
})) {
  test(`for staff, ${responseName} has no contact details, documents, payments or reminders`, async () => {
    assert.deepEqual(await listRestrictedTexts(history.technician, path), []);
  });
}

for (const [filterName, query] of Object.entries({
  'no filter': '',
  search: 'search=webb',
  vehicleId: `vehicleId=${history.vehicle.id}`,
  customerId: `customerId=${history.vehicle.customerId}`,
})) {
  test(`GET /orders with ${filterName} gives staff their own and closed orders only`, async () => {
    const orderIds = await listIds(history.technician, `/orders?${query}`);

    assert.deepEqual(orderIds, [history.assignedOrder.id, history.closedOrder.id]);
  });
}

for (const path of [
  '/customers?search=5550188',
  '/vehicles?search=5550188',
  '/orders?search=5550188',
  '/orders?search=coolant',
  '/orders?search=R-000001',
]) {
  test(`GET ${path} finds records for the owner and none for staff`, async () => {
    assert.notDeepEqual(await listIds(history.shop, path), []);
    assert.deepEqual(await listIds(history.technician, path), []);
  });
}

test('staff get 404 for an unassigned open order, its lines and its notes', async () => {
  const { id } = history.unassignedOrder;

  for (const path of [`/orders/${id}`, `/orders/${id}/lines`, `/notes?orderId=${id}`]) {
    assert.equal((await history.technician.client.get(path)).status, 404, path);
  }
});

test('sync removes an order from the technician’s phone when it is reassigned', async () => {
  const { shop, technician } = await createShopWithTechnician();
  const { id } = await createOrder(shop.client, { assignedTo: technician.user.id });
  const { cursor } = await readBody(technician.client.get('/sync'));

  await readBody(shop.client.patch(`/orders/${id}`, { assignedTo: shop.user.id }));

  const { orders, removedRecords } = await readBody(technician.client.get('/sync').query({ cursor }));
  assert.deepEqual({ orders, removedRecords }, { orders: [], removedRecords: [{ type: 'order', id }] });
});
