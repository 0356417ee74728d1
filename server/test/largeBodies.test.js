import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { buildBaseChildren, listCustomerChildren, listOrderChildren } from '@hoistbook/domain';

import { createApiClient, readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  buildLine,
  buildVehicle,
  createCustomer,
  createOrder,
  createShop,
  getOrder,
} from '../../dev/testing/factories.js';
import { createJobTemplate } from '../../dev/testing/jobFactories.js';
import { copyLastChild } from '../../dev/testing/largeOrders.js';
import { createDraft } from '../../dev/testing/quoteFactories.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

// 100 such lines have 300 KB.
const LONG_LINE = buildLine({ description: '車'.repeat(1000) });

async function createLargeOrder(client) {
  const order = await addLine(client, await createOrder(client), LONG_LINE);
  await copyLastChild(services.database, order, { tableName: 'order_lines', copyCount: 99 });
  return getOrder(client, order);
}

test('an order is deleted with 300 KB of baseChildren', async () => {
  const { client } = await createShop();
  const order = await createLargeOrder(client);
  const baseChildren = buildBaseChildren(listOrderChildren(order, []));

  assert.equal((await client.delete(`/orders/${order.id}`, { baseValues: {}, baseChildren })).status, 204);
});

test('a customer is deleted with 3,000 vehicles in baseChildren', async () => {
  const { client } = await createShop();
  const { id: customerId } = await createCustomer(client);
  const vehicles = Array.from({ length: 3000 }, () => buildVehicle({ id: randomUUID(), customerId }));
  const baseChildren = buildBaseChildren(listCustomerChildren(vehicles, []));

  assert.equal((await client.delete(`/customers/${customerId}`, { baseValues: {}, baseChildren })).status, 204);
});

test('a draft is accepted with 300 KB of expectedLines', async () => {
  const { client } = await createShop();
  const draft = await createDraft(client, await createLargeOrder(client));

  const order = await readBody(client.patch(`/quotes/${draft.id}`, { status: 'accepted', expectedLines: draft.lines }));

  assert.equal(order.quotes[0].status, 'accepted');
});

for (const [method, expectedStatus] of [
  ['patch', 200],
  ['delete', 204],
]) {
  test(`a saved job with 300 KB of lines accepts a ${method}`, async () => {
    const { client } = await createShop();
    const { id, lines } = await createJobTemplate(client, { lines: Array(100).fill(LONG_LINE) });

    const response = await client[method](`/job-templates/${id}`, { lines: lines.slice(1), baseValues: { lines } });

    assert.equal(response.status, expectedStatus);
  });
}

test('a body over 8 MB returns 413', async () => {
  const { client } = await createShop();
  const { id } = await createOrder(client);

  const response = await client.delete(`/orders/${id}`, { baseValues: { complaint: 'x'.repeat(8 * 1024 * 1024) } });

  assert.equal(response.status, 413);
});

test('a route with a large body returns 401 before it parses the body', async () => {
  const response = await createApiClient().post('/job-templates', '{"name":').type('json');

  assert.equal(response.status, 401);
});
