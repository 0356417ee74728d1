import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { hasFoundWork, listFoundWorkReports, OPEN_STATUSES } from '@hoistbook/domain';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addMember,
  changeStatus,
  createOrderInStatus,
  createShop,
  getOrder,
  sendQuote,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();
const shop = await createShop();
const technician = await addMember(shop, 'staff');

const getPath = (order) => `/orders/${order.id}/ready-for-quote`;
const createAssignedOrder = (status = 'in_progress') =>
  createOrderInStatus(shop.client, status, { assignedTo: technician.user.id });
const reportFoundWork = (order, body = { noteId: randomUUID() }) =>
  readBody(technician.client.post(getPath(order), body));
const clearFoundWork = (order, body) => readBody(shop.client.delete(getPath(order)).send(body));

for (const status of OPEN_STATUSES) {
  test(`a technician’s report flags an order in status ${status}`, async () => {
    const order = await getOrder(shop.client, await reportFoundWork(await createAssignedOrder(status)));

    assert.deepEqual([hasFoundWork(order), order.foundWorkBy], [true, technician.user.id]);
  });
}

test('a repeated request without a body records one report', async () => {
  const order = await reportFoundWork(await createAssignedOrder(), {});

  assert.equal(listFoundWorkReports(await reportFoundWork(order, {})).length, 1);
});

test('the flag stays when the status changes', async () => {
  const order = await reportFoundWork(await createAssignedOrder());

  assert.equal(hasFoundWork(await changeStatus(shop.client, order, 'ready')), true);
});

test('sending a quote clears the flag', async () => {
  const order = await addLine(shop.client, await reportFoundWork(await createAssignedOrder()));

  assert.equal(hasFoundWork(await sendQuote(shop.client, order)), false);
});

test('a manager can clear the flag', async () => {
  const order = await reportFoundWork(await createAssignedOrder());

  assert.equal(hasFoundWork(await clearFoundWork(order, { seenReportCount: 1 })), false);
});

test('clearing keeps the flag when the order has a report that the manager has not seen', async () => {
  const order = await reportFoundWork(await reportFoundWork(await createAssignedOrder()));

  assert.equal(hasFoundWork(await clearFoundWork(order, { seenReportCount: 1 })), true);
});

test('a report after clearing is the only open one', async () => {
  const order = await clearFoundWork(await reportFoundWork(await createAssignedOrder()));
  const noteId = randomUUID();

  const reports = listFoundWorkReports(await reportFoundWork(order, { noteId }));

  assert.deepEqual(
    reports.map((event) => event.eventPayload),
    [{ noteId }],
  );
});

test('a queued report from the previous assignee flags the order', async () => {
  const order = await createAssignedOrder();
  await readBody(shop.client.patch(`/orders/${order.id}`, { assignedTo: null }));

  await reportFoundWork(order);

  assert.equal(hasFoundWork(await getOrder(shop.client, order)), true);
});

test('a report that arrives after delivery succeeds and changes nothing', async () => {
  const order = await reportFoundWork(await createAssignedOrder('delivered'));

  assert.equal(order.foundWorkAt, null);
});

test('a report on an order that was never assigned to the technician returns 404', async () => {
  const order = await createOrderInStatus(shop.client, 'diagnosing');

  assert.equal((await technician.client.post(getPath(order))).status, 404);
});
