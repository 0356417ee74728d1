import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addMember,
  addPayment,
  answerQuote,
  createOrderInStatus,
  createShop,
  getOrder,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const HOLD = { holdReason: 'Waiting for parts', holdUntil: '2090-03-06' };

async function createAssignedOrder() {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  const order = await createOrderInStatus(shop.client, 'in_progress', { assignedTo: technician.user.id });
  return { client: shop.client, technician, order };
}

test('a booked order stays booked when it is quoted and approved', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'awaiting_approval', { arrivedAt: null });

  assert.equal((await answerQuote(client, order)).arrivedAt, null);
});

test('starting work on a booked order records its arrival', async () => {
  const { client } = await createShop();

  const { arrivedAt, events } = await createOrderInStatus(client, 'in_progress', { arrivedAt: null });

  assert.equal(arrivedAt, events.at(-1).createdAt);
});

test('PATCH /orders/:id returns 422 for clearing the arrival after work has started', async () => {
  const { client, order } = await createAssignedOrder();

  assert.equal((await client.patch(`/orders/${order.id}`, { arrivedAt: null })).status, 422);
});

test('a technician can put their order on hold', async () => {
  const { technician, order } = await createAssignedOrder();

  const { holdReason, holdUntil } = await readBody(technician.client.patch(`/orders/${order.id}`, HOLD));

  assert.deepEqual({ holdReason, holdUntil }, HOLD);
});

test('a technician’s hold leaves the balance unchanged', async () => {
  const { client, technician, order } = await createAssignedOrder();
  await addPayment(client, order, { amount: '30.00' });

  await readBody(technician.client.patch(`/orders/${order.id}`, HOLD));

  assert.equal((await getOrder(client, order)).balanceDue, '70.00');
});

test('PATCH /orders/:id returns 403 when a technician sends another field with the hold', async () => {
  const { technician, order } = await createAssignedOrder();

  assert.equal((await technician.client.patch(`/orders/${order.id}`, { ...HOLD, complaint: 'Rattle' })).status, 403);
});

test('PATCH /orders/:id returns 403 for a technician’s hold on a closed order of someone else', async () => {
  const { client, technician } = await createAssignedOrder();
  const order = await createOrderInStatus(client, 'delivered');

  assert.equal((await technician.client.patch(`/orders/${order.id}`, HOLD)).status, 403);
});

test('a hold ends when the order is ready', async () => {
  const { client } = await createShop();

  const { holdReason, holdUntil } = await createOrderInStatus(client, 'ready', HOLD);

  assert.deepEqual([holdReason, holdUntil], [null, null]);
});
