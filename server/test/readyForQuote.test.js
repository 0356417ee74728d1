import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isReadyForQuote } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import { addMember, changeStatus, createOrderInStatus, createShop, getOrder } from '../../dev/testing/factories.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();
const shop = await createShop();
const technician = await addMember(shop, 'staff');

const createAssignedOrder = (status) => createOrderInStatus(shop.client, status, { assignedTo: technician.user.id });
const markReadyForQuote = (order) => technician.client.post(`/orders/${order.id}/ready-for-quote`);
const countMarks = (order) => order.events.filter((event) => event.eventType === 'ready_for_quote').length;

test('a manager sees the mark of the assigned technician', async () => {
  const order = await createAssignedOrder('diagnosing');

  await readBody(markReadyForQuote(order));

  assert.equal(isReadyForQuote(await getOrder(shop.client, order)), true);
});

test('marking twice records one event', async () => {
  const order = await createAssignedOrder('diagnosing');
  await readBody(markReadyForQuote(order));

  assert.equal(countMarks(await readBody(markReadyForQuote(order))), 1);
});

test('an order that returns to diagnosing is no longer marked', async () => {
  const order = await readBody(markReadyForQuote(await createAssignedOrder('diagnosing')));

  const receivedOrder = await changeStatus(shop.client, order, 'received');

  assert.equal(isReadyForQuote(await changeStatus(shop.client, receivedOrder, 'diagnosing')), false);
});

test('a mark that arrives after the quote was sent succeeds and records nothing', async () => {
  const order = await createAssignedOrder('awaiting_approval');

  assert.equal(countMarks(await readBody(markReadyForQuote(order))), 0);
});

test('marking a received order returns 409', async () => {
  const { status, body } = await markReadyForQuote(await createAssignedOrder('received'));

  assert.deepEqual([status, body.code], [409, 'invalid_transition']);
});

test('marking an order that is not assigned to the technician returns 404', async () => {
  const response = await markReadyForQuote(await createOrderInStatus(shop.client, 'diagnosing'));

  assert.equal(response.status, 404);
});
