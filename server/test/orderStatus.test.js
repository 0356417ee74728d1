import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { createPastOrder } from '../../dev/testing/historyFactories.js';
import {
  addLine,
  addMember,
  advanceOrder,
  issueReceipt,
  changeStatus,
  createOrder,
  createOrderInStatus,
  createShop,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const postStatus = (client, order, body) =>
  client.post(`/orders/${order.id}/status`, { fromStatus: order.status, ...body });

for (const [fromStatus, status, expectedCode] of [
  ['received', 'ready', 'invalid_transition'],
  ['diagnosing', 'awaiting_approval', 'quote_required'],
  ['ready', 'delivered', 'receipt_required'],
  ['delivered', 'cancelled', 'invalid_transition'],
]) {
  test(`the step from ${fromStatus} to ${status} returns 409 ${expectedCode}`, async () => {
    const { client } = await createShop();

    const response = await postStatus(client, await createOrderInStatus(client, fromStatus), { status });

    assert.deepEqual([response.status, response.body.code], [409, expectedCode]);
  });
}

test('a step to the current status changes nothing', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'diagnosing');

  assert.deepEqual(await readBody(postStatus(client, order, { fromStatus: 'received', status: 'diagnosing' })), order);
});

test('a step with an outdated fromStatus returns 409 with the order', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'diagnosing');

  const { body } = await postStatus(client, order, { fromStatus: 'received', status: 'cancelled' });

  assert.deepEqual([body.code, body.record.status], ['conflict', 'diagnosing']);
});

test('a status step does not change the order’s updatedAt', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);

  assert.equal((await changeStatus(client, order, 'diagnosing')).updatedAt, order.updatedAt);
});

test('a delivery override records its actor and reason', async () => {
  const { client, user } = await createShop();
  const order = await createOrderInStatus(client, 'ready');

  const { events } = await changeStatus(client, order, 'delivered', { overrideReason: 'Warranty' });

  assert.deepEqual([events.at(-1).actorId, events.at(-1).eventPayload.overrideReason], [user.id, 'Warranty']);
});

test('a queued cancellation closes the order at its updatedAt', async () => {
  const { client } = await createShop();
  const order = await createOrder(client, { updatedAt: '2026-05-02T10:00:00Z' });

  const { closedAt } = await changeStatus(client, order, 'cancelled', { updatedAt: '2026-05-03T10:00:00Z' });

  assert.equal(closedAt, '2026-05-03T10:00:00.000Z');
});

test('reopening a cancelled order restores its balance', async () => {
  const { client } = await createShop();
  const cancelledOrder = await changeStatus(client, await createOrderInStatus(client, 'diagnosing'), 'cancelled');

  const reopenedOrder = await changeStatus(client, cancelledOrder, 'diagnosing');

  assert.deepEqual([cancelledOrder.balanceDue, reopenedOrder.balanceDue], ['0.00', '100.00']);
});

test('an order whose vehicle is deleted cannot be reopened', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'delivered');
  await readBody(client.delete(`/vehicles/${order.vehicleId}`));

  assert.equal((await postStatus(client, order, { status: 'ready' })).body.code, 'parent_deleted');
});

test('a technician cannot cancel an order that has a receipt', async () => {
  const shop = await createShop();
  const technician = await addMember(shop, 'staff');
  const order = await createOrderInStatus(shop.client, 'ready', { assignedTo: technician.user.id });
  await issueReceipt(shop.client, order);

  const response = await postStatus(technician.client, order, {
    status: 'cancelled',
    updatedAt: '2001-01-01T00:00:00Z',
  });

  assert.equal(response.status, 403);
});

for (const [title, hasCarReturned] of [
  ['an order that is reopened for a correction keeps its delivery time', undefined],
  ['an order that is reopened with hasCarReturned gets a new delivery time', true],
]) {
  test(title, async () => {
    const { client } = await createShop();
    const pastOrder = await createPastOrder(client, { closedAt: '2025-12-19T16:00:00.000Z' });
    const order = await addLine(client, await changeStatus(client, pastOrder, 'ready', { hasCarReturned }));

    const { closedAt, events } = await advanceOrder(client, order, 'delivered');

    assert.equal(closedAt, hasCarReturned ? events.at(-1).createdAt : '2025-12-19T16:00:00.000Z');
  });
}
