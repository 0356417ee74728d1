import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  createCustomer,
  createOrder,
  createOrderInStatus,
  createReminder,
  createShop,
  issueReceipt,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

/** Moves the vehicle of `order` to a new customer, and resolves to that customer's id. */
async function sellVehicle(client, order) {
  const { id: customerId } = await createCustomer(client, { name: 'Priya Nair' });
  await readBody(client.patch(`/vehicles/${order.vehicleId}`, { customerId }));
  return customerId;
}

test('an open order moves to the buyer of its vehicle', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'in_progress');
  const customerId = await sellVehicle(client, order);

  const { customer } = await readBody(client.patch(`/orders/${order.id}`, { customerId }));

  assert.equal(customer.name, 'Priya Nair');
});

test('the reminders of an order move with it', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);
  const reminder = await createReminder(client, { orderId: order.id });
  const customerId = await sellVehicle(client, order);

  await readBody(client.patch(`/orders/${order.id}`, { customerId }));

  assert.equal((await readBody(client.get(`/reminders/${reminder.id}`))).customerName, 'Priya Nair');
});

test('PATCH /orders/:id returns 409 for a new customer of an order with a receipt', async () => {
  const { client } = await createShop();
  const order = await issueReceipt(client, await createOrderInStatus(client, 'ready'));
  const customerId = await sellVehicle(client, order);

  assert.equal((await client.patch(`/orders/${order.id}`, { customerId })).body.code, 'order_locked');
});

test('PATCH /orders/:id returns 422 for a customer who does not own the vehicle', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);
  const { id: customerId } = await createCustomer(client);

  const response = await client.patch(`/orders/${order.id}`, { customerId });

  assert.deepEqual(response.body.fieldErrors, { customerId: 'This vehicle belongs to another customer.' });
});
