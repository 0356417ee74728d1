import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addLine, addMember, buildLine, createOrder, createShop, sendQuote } from '../../dev/testing/factories.js';
import { copyLastChild } from '../../dev/testing/largeOrders.js';
import { setUpTestServer } from './support/testServer.js';

const WRITES_PER_MINUTE = 20;
const { services, url } = await setUpTestServer({ serviceOverrides: { writesPerMinute: WRITES_PER_MINUTE } });

const CHILD_FIELDS = {
  notes: { text: 'Check the belt' },
  payments: { amount: '1', paymentMethod: 'cash' },
  quotes: {},
};

async function createOrderWithChildren(tableName, childCount) {
  const { client } = await createShop();
  const { id: orderId } = await createOrder(client);
  const postChild = () => client.post(`/${tableName}`, { orderId, ...CHILD_FIELDS[tableName] });
  const order = await readBody(postChild());
  await copyLastChild(services.database, order, { tableName, copyCount: childCount - 1 });
  return { client, order, postChild };
}

const postCustomer = (client) => client.post('/customers', { name: 'Priya Nair' });
const exhaustWrites = (client) => Promise.all(Array.from({ length: WRITES_PER_MINUTE }, () => postCustomer(client)));

for (const [tableName, maxCount, expectedMessage] of [
  ['notes', 500, 'An order can have at most 500 notes.'],
  ['payments', 200, 'An order can have at most 200 payments.'],
  ['quotes', 50, 'An order can have at most 50 quotes and drafts.'],
]) {
  test(`POST /${tableName} returns 422 once the order has ${maxCount}`, async () => {
    const { postChild } = await createOrderWithChildren(tableName, maxCount - 1);
    await postChild().expect(201);

    const { status, body } = await postChild();

    assert.deepEqual([status, body.fieldErrors], [422, { order: expectedMessage }]);
  });
}

test('a note of an order that is past the limit can be edited', async () => {
  const { client, order } = await createOrderWithChildren('notes', 600);

  assert.equal((await client.patch(`/notes/${order.notes[0].id}`, { text: 'Check both belts' })).status, 200);
});

test('a write past the rate limit returns 429 with Retry-After', async () => {
  const { client } = await createShop();
  await exhaustWrites(client);

  const { status, body, headers } = await postCustomer(client);

  assert.deepEqual([status, body.limit], [429, 'writes']);
  assert.match(headers['retry-after'], /^[1-9]\d?$/);
});

test('one user’s write rate does not limit a colleague', async () => {
  const shop = await createShop();
  const manager = await addMember(shop, 'manager');
  await exhaustWrites(shop.client);

  assert.equal((await postCustomer(manager.client)).status, 201);
});

for (const encoding of ['gzip', 'br']) {
  test(`adding a line to a quoted order returns at most 2.5 KB with ${encoding}`, async () => {
    const { client, accessToken } = await createShop();
    const order = await createOrder(client);
    for (const description of ['Front brake pads', 'Brake fluid flush', 'Cabin air filter']) {
      await addLine(client, order, { description });
    }
    await sendQuote(client, order);
    const headers = {
      Authorization: `Bearer ${accessToken}`,
      'Accept-Encoding': encoding,
      'Content-Type': 'application/json',
    };

    const request = http.request(`${url}/orders/${order.id}/lines`, { method: 'POST', headers });
    const [response] = await once(request.end(JSON.stringify(buildLine())), 'response');
    const { length } = await buffer(response);

    assert.equal(response.statusCode, 201);
    assert.ok(length <= 2500, `response has ${length} bytes`);
  });
}

test('a large body counts as one write for each 256 KB', async () => {
  const { client } = await createShop();
  const { id } = await createOrder(client);
  const baseValues = { complaint: 'x'.repeat(WRITES_PER_MINUTE * 256 * 1024) };

  const response = await client.delete(`/orders/${id}`, { baseValues });

  assert.equal(response.status, 429);
});
