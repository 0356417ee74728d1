import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addLine, addMember, buildLine, createOrder, createShop, sendQuote } from '../../dev/testing/factories.js';
import { copyLastChild } from '../../dev/testing/largeOrders.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

/** Creates three orders of about 410 KB, of which a page holds two. */
async function createLargeOrders(client, fields) {
  for (let index = 0; index < 3; index++) {
    const order = await createOrder(client, fields);
    await readBody(client.post('/notes', { orderId: order.id, text: 'n'.repeat(5000) }));
    await copyLastChild(services.database, order, { tableName: 'notes', copyCount: 79 });
  }
}

async function pullPages(client, cursor) {
  const page = await readBody(client.get('/sync').query({ cursor }));
  return [page, ...(page.hasMore ? await pullPages(client, page.cursor) : [])];
}

const listNumbers = (orders) => orders.map(({ number }) => number);

test('a sync page ends at 1 MB of orders', async () => {
  const { client } = await createShop();
  await createLargeOrders(client);

  const pages = await pullPages(client);

  assert.deepEqual(
    pages.map(({ orders }) => listNumbers(orders)),
    [[1, 2], [3]],
  );
});

test('the orders that one write changed can span sync pages', async () => {
  const shop = await createShop();
  const { user, membership } = await addMember(shop, 'staff');
  await createLargeOrders(shop.client, { assignedTo: user.id });
  await readBody(shop.client.delete(`/team/${membership.id}`));

  const pages = await pullPages(shop.client);

  assert.deepEqual(
    pages.map(({ orders, progress }) => [orders.length, progress === 1]),
    [
      [2, false],
      [1, true],
    ],
  );
  assert.deepEqual(listNumbers(pages.flatMap(({ orders }) => orders)).sort(), [1, 2, 3]);
});

test('a sync page ends at 1 MB of saved jobs', async () => {
  const { client } = await createShop();
  const lines = Array.from({ length: 200 }, () => buildLine({ description: 'd'.repeat(1000) }));
  for (let index = 0; index < 6; index++) {
    await readBody(client.post('/job-templates', { name: `Job ${index}`, lines }));
  }

  const pages = await pullPages(client);

  assert.deepEqual(
    pages.map(({ jobTemplates }) => jobTemplates.length),
    [5, 1],
  );
});

test('a list page ends at 1 MB, and its cursor continues there', async () => {
  const { client } = await createShop();
  await createLargeOrders(client);

  const firstPage = await readBody(client.get('/orders'));
  const secondPage = await readBody(client.get('/orders').query({ cursor: firstPage.nextCursor }));

  assert.deepEqual([listNumbers(firstPage.items), listNumbers(secondPage.items)], [[3, 2], [1]]);
});

for (const fileName of ['orders.csv', 'quotes.csv']) {
  test(`${fileName} continues after an order that fills a batch`, async () => {
    const { client, company } = await createShop();
    for (let index = 0; index < 2; index++) {
      await sendQuote(client, await addLine(client, await createOrder(client)));
    }
    await services.database.execute('UPDATE orders SET size_bytes = 5e6 WHERE company_id = $1', [company.id]);

    const { text } = await client.get(`/exports/${fileName}`);

    assert.equal(text.trim().split('\n').length, 3);
  });
}
