import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  buildLine,
  createOrder,
  createOrderInStatus,
  createShop,
  issueReceipt,
} from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const getLineUrl = (order) => `/orders/${order.id}/lines/${order.lines[0].id}`;

async function listSuggestions(client) {
  const { lineSuggestions } = await readBody(client.get('/sync'));
  return lineSuggestions
    .filter(({ useCount }) => useCount > 0)
    .map(({ description, unitPrice, useCount }) => [description, unitPrice, useCount]);
}

test('a line without taxRate takes the company’s rate for its kind', async () => {
  const { client } = await createShop({ partTaxRate: '0.09975' });

  const order = await addLine(client, await createOrder(client), { unitPrice: '140.00', taxRate: undefined });

  assert.equal(order.taxTotal, '13.97');
});

test('a line restored with its createdAt returns to its index', async () => {
  const { client } = await createShop();
  const order = await addLine(client, await createOrderInStatus(client, 'received'), { description: 'Front rotors' });
  const { id, createdAt } = order.lines[0];
  await readBody(client.delete(getLineUrl(order)));

  const { lines } = await addLine(client, order, { id, createdAt });

  assert.deepEqual(
    lines.map(({ description }) => description),
    ['Front brake pads', 'Front rotors'],
  );
});

test('editing a line recalculates the order', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'received');

  const { total, balanceDue } = await readBody(client.patch(getLineUrl(order), { qty: 2.5 }));

  assert.deepEqual([total, balanceDue], ['250.00', '250.00']);
});

test('deleting a line returns the recalculated order', async () => {
  const { client } = await createShop();
  const order = await createOrderInStatus(client, 'received');

  const { lines, total } = await readBody(client.delete(getLineUrl(order)));

  assert.deepEqual([lines, total], [[], '0.00']);
});

test('a line cannot be reached through another order', async () => {
  const { client } = await createShop();
  const { lines } = await createOrderInStatus(client, 'received');
  const otherOrder = await createOrder(client);

  assert.equal((await client.delete(getLineUrl({ id: otherOrder.id, lines }))).status, 404);
});

test('a receipt locks the lines', async () => {
  const { client } = await createShop();
  const order = await issueReceipt(client, await createOrderInStatus(client, 'ready'));

  assert.equal((await client.patch(getLineUrl(order), { qty: 2 })).body.code, 'order_locked');
});

test('an order takes 200 lines of the largest amount, and no 201st', async () => {
  const { client } = await createShop();
  const order = await createOrder(client);
  for (let index = 0; index < 200; index += 1) {
    await addLine(client, order, { qty: '99999.999', unitPrice: '999999999.99', taxRate: '1' });
  }

  const response = await client.post(`/orders/${order.id}/lines`, buildLine());

  assert.deepEqual(response.body.fieldErrors, { lines: 'An order can have at most 200 lines.' });
});

test('lines with the same description share a suggestion with the last price', async () => {
  const { client } = await createShop();
  const order = await addLine(client, await createOrder(client), { description: 'oil filter', unitPrice: '9.00' });

  await addLine(client, order, { description: 'Oil filter', unitPrice: '11.00' });

  assert.deepEqual(await listSuggestions(client), [['Oil filter', '11.00', 2]]);
});

test('a corrected description is no longer suggested', async () => {
  const { client } = await createShop();
  const order = await addLine(client, await createOrder(client), { description: 'Oil filtre' });

  await readBody(client.patch(getLineUrl(order), { description: 'Oil filter' }));

  assert.deepEqual(await listSuggestions(client), [['Oil filter', '100.00', 1]]);
});

test('a removed line’s price is no longer suggested', async () => {
  const { client } = await createShop();
  await addLine(client, await createOrder(client), { unitPrice: '50.00' });
  const order = await addLine(client, await createOrder(client), { unitPrice: '5000.00' });

  await readBody(client.delete(getLineUrl(order)));

  assert.deepEqual(await listSuggestions(client), [['Front brake pads', '50.00', 1]]);
});

test('a deleted order’s price is no longer suggested', async () => {
  const { client } = await createShop();
  await addLine(client, await createOrder(client), { unitPrice: '50.00' });
  const order = await addLine(client, await createOrder(client), { unitPrice: '5000.00' });

  await readBody(client.delete(`/orders/${order.id}`));

  assert.deepEqual(await listSuggestions(client), [['Front brake pads', '50.00', 1]]);
});

async function createTaxExemptOrder(client) {
  const order = await createOrder(client);
  await readBody(client.patch(`/customers/${order.customerId}`, { isTaxExempt: true }));
  return order;
}

test('a tax-exempt customer’s line without taxRate has no tax', async () => {
  const { client } = await createShop({ partTaxRate: '0.0825' });

  const order = await addLine(client, await createTaxExemptOrder(client), { taxRate: undefined });

  assert.equal(order.taxTotal, '0.00');
});

test('a suggestion keeps its own tax rate after a use for a tax-exempt customer', async () => {
  const { client } = await createShop({ partTaxRate: '0.0825' });
  await addLine(client, await createOrder(client), { taxRate: '0.05' });

  await addLine(client, await createTaxExemptOrder(client), { taxRate: '0' });

  const [{ taxRate, hasOwnTaxRate }] = (await readBody(client.get('/sync'))).lineSuggestions;
  assert.deepEqual([taxRate, hasOwnTaxRate], ['0.05', true]);
});

test('a discounted price is stored with all of its decimals', async () => {
  const { client } = await createShop();

  const order = await addLine(client, await createOrder(client), {
    qty: '40',
    unitPrice: '0.135',
    listUnitPrice: '0.15',
  });

  assert.equal(order.total, '5.40');
});
