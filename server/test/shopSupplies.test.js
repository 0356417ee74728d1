import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import { addLine, answerQuote, createOrder, createShop, sendQuote } from '../../dev/testing/factories.js';
import { setUpSharedServer } from './support/sharedServer.js';

await setUpSharedServer();

const getLineUrl = (line) => `/orders/${line.orderId}/lines/${line.id}`;
const listSuppliesPrices = (order) => order.lines.filter((line) => line.isShopSupplies).map((line) => line.unitPrice);
const addLabor = (client, order, unitPrice) =>
  addLine(client, order, { kind: 'labor', description: `Labor ${unitPrice}`, unitPrice });

/** The shop charges 5% of labor, up to 25.00. The order has 100.00 of labor. */
async function createOrderWithSupplies(companyFields) {
  const { client } = await createShop({ suppliesRate: '0.05', suppliesCap: '25.00', ...companyFields });
  const order = await addLabor(client, await createOrder(client), '100.00');
  const [laborLine, suppliesLine] = order.lines;
  return { client, order, laborLine, suppliesLine };
}

test('shop supplies are off by default', async () => {
  const { order } = await createOrderWithSupplies({ suppliesRate: undefined });

  assert.deepEqual(listSuppliesPrices(order), []);
});

test('shop supplies are a part at the tax rate for parts', async () => {
  const { suppliesLine } = await createOrderWithSupplies({ partTaxRate: '0.08' });

  assert.deepEqual([suppliesLine.kind, suppliesLine.unitPrice, suppliesLine.taxRate], ['part', '5.00', '0.08']);
});

test('more labor raises the one supplies line, up to the cap', async () => {
  const { client, order } = await createOrderWithSupplies();

  assert.deepEqual(listSuppliesPrices(await addLabor(client, order, '900.00')), ['25.00']);
});

test('a discount on labor lowers shop supplies', async () => {
  const { client, laborLine } = await createOrderWithSupplies();

  const order = await readBody(client.patch(getLineUrl(laborLine), { unitPrice: '80.00', listUnitPrice: '100.00' }));

  assert.deepEqual(listSuppliesPrices(order), ['4.00']);
});

test('shop supplies leave with the last labor', async () => {
  const { client, laborLine } = await createOrderWithSupplies();

  assert.deepEqual((await readBody(client.delete(getLineUrl(laborLine)))).lines, []);
});

test('declined labor lowers shop supplies', async () => {
  const { client, order } = await createOrderWithSupplies();
  const quotedOrder = await sendQuote(client, await addLabor(client, order, '200.00'));

  const answeredOrder = await answerQuote(client, quotedOrder, { declinedLineIds: [quotedOrder.lines.at(-1).id] });

  assert.deepEqual(listSuppliesPrices(answeredOrder), ['5.00']);
});

test('removed shop supplies do not return with more labor', async () => {
  const { client, order, suppliesLine } = await createOrderWithSupplies();
  await readBody(client.delete(getLineUrl(suppliesLine)));

  assert.deepEqual(listSuppliesPrices(await addLabor(client, order, '200.00')), []);
});

test('restored shop supplies follow the current labor', async () => {
  const { client, order, suppliesLine } = await createOrderWithSupplies();
  await readBody(client.delete(getLineUrl(suppliesLine)));
  await addLabor(client, order, '200.00');

  assert.deepEqual(listSuppliesPrices(await addLine(client, order, suppliesLine)), ['15.00']);
});

test('the tax of shop supplies can be removed', async () => {
  const { client, suppliesLine } = await createOrderWithSupplies({ partTaxRate: '0.08' });

  assert.equal((await readBody(client.patch(getLineUrl(suppliesLine), { taxRate: '0' }))).taxTotal, '0.00');
});

test('the price of shop supplies cannot be edited', async () => {
  const { client, suppliesLine } = await createOrderWithSupplies();

  const { body } = await client.patch(getLineUrl(suppliesLine), { unitPrice: '9.00' });

  assert.match(body.fieldErrors.unitPrice, /^Shop supplies follow the labor/);
});
