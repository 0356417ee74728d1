import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addLine,
  addPayment,
  advanceOrder,
  answerQuote,
  changeStatus,
  createOrder,
  createOrderInStatus,
  createShop,
  issueReceipt,
  sendQuote,
} from '../../dev/testing/factories.js';
import { createQuotedOrder } from '../../dev/testing/quoteFactories.js';
import { voidReceipt } from '../../dev/testing/receiptFactories.js';
import { setUpTestServer } from './support/testServer.js';

const { services } = await setUpTestServer();

const getSummary = (client, startDate, endDate) =>
  readBody(client.get('/reports/summary').query({ startDate, endDate }));

/** The server issues a receipt at the current time, so SQL moves it to `issuedAt`. */
async function createBilledOrder(client, { openedAt, issuedAt, lines }) {
  let order = await createOrder(client, { updatedAt: openedAt });
  for (const line of lines) {
    order = await addLine(client, order, line);
  }
  order = await issueReceipt(client, await advanceOrder(client, order, 'ready'), { amountPaid: '0' });
  await services.database.execute('UPDATE receipts SET issued_at = $2 WHERE order_id = $1', [order.id, issuedAt]);
  return order;
}

/** January 2020 of a shop in Los Angeles, whose offset is -08:00. */
async function createJanuary() {
  const { client } = await createShop({ timeZone: 'America/Los_Angeles' });

  const brakeOrder = await createBilledOrder(client, {
    openedAt: '2020-01-09T10:00:00-08:00',
    issuedAt: '2020-01-10T10:00:00-08:00',
    lines: [
      { qty: '2', unitPrice: '50.00', taxRate: '0.16' },
      { kind: 'labor', unitPrice: '30.00' },
    ],
  });
  await addPayment(client, brakeOrder, { amount: '46.00', updatedAt: '2019-12-31T23:30:00-08:00' });
  await addPayment(client, brakeOrder, {
    amount: '100.00',
    paymentMethod: 'card',
    updatedAt: '2020-01-10T10:00:00-08:00',
  });
  await changeStatus(client, brakeOrder, 'delivered', { updatedAt: '2020-01-10T10:00:00-08:00' });

  const lateOrder = await createBilledOrder(client, {
    openedAt: '2020-01-31T11:30:00-08:00',
    issuedAt: '2020-01-31T23:30:00-08:00',
    lines: [{ unitPrice: '200.00', taxRate: '0.08' }],
  });
  await changeStatus(client, lateOrder, 'delivered', { updatedAt: '2020-01-31T23:30:00-08:00' });
  await addPayment(client, lateOrder, { amount: '216.00', updatedAt: '2020-02-01T00:00:00-08:00' });

  const midMonth = '2020-01-15T12:00:00-08:00';
  const voidOrder = await createBilledOrder(client, {
    issuedAt: midMonth,
    lines: [{ unitPrice: '999.00', taxRate: '0.16' }],
  });
  await voidReceipt(client, voidOrder);
  const { payments } = await addPayment(client, voidOrder, { amount: '500.00', updatedAt: midMonth });
  await readBody(client.post(`/payments/${payments[0].id}/void`));

  const depositOrder = await createOrder(client);
  await addPayment(client, depositOrder, { amount: '40.00', updatedAt: midMonth });
  await addPayment(client, depositOrder, { amount: '-15.00', updatedAt: midMonth });
  return client;
}

const client = await createJanuary();
const january = await getSummary(client, '2020-01-01', '2020-01-31');

test('billed counts the receipts that are not void', () => {
  assert.deepEqual([january.billedTotal, january.receiptCount], ['362.00', 2]);
});

test('billed is split into parts, labor and tax', () => {
  assert.deepEqual([january.partsTotal, january.laborTotal, january.taxTotal], ['300.00', '30.00', '32.00']);
});

test('tax is listed by rate', () => {
  assert.deepEqual(january.taxByRate, [
    { taxRate: '0.08', taxableAmount: '200.00', taxAmount: '16.00' },
    { taxRate: '0.16', taxableAmount: '100.00', taxAmount: '16.00' },
  ]);
});

test('collected counts deposits and refunds, and no void payment', () => {
  assert.equal(january.collectedTotal, '125.00');
  assert.deepEqual(january.collectedByMethod, [
    { paymentMethod: 'card', paymentCount: 1, amount: '100.00' },
    { paymentMethod: 'cash', paymentCount: 2, amount: '25.00' },
  ]);
});

test('a deposit counts on the local day on which it was taken', async () => {
  const december = await getSummary(client, '2019-12-01', '2019-12-31');

  assert.deepEqual([december.billedTotal, december.collectedTotal], ['0.00', '46.00']);
});

test('a receipt at 23:30 on the last day is not in the next month', async () => {
  const february = await getSummary(client, '2020-02-01', '2020-02-29');

  assert.deepEqual([february.billedTotal, february.collectedTotal], ['0.00', '216.00']);
});

test('deliveries have a count and an average stay', () => {
  assert.deepEqual([january.deliveredCount, january.averageStayHours], [2, 18]);
});

for (const [startDate, endDate, expectedLength, expectedItems] of [
  ['2020-01-31', '2020-01-31', 24, ['2020-01-31T23:00 216.00']],
  ['2020-01-01', '2020-01-31', 31, ['2020-01-10T00:00 146.00', '2020-01-31T00:00 216.00']],
  ['2020-01-01', '2020-12-31', 12, ['2020-01-01T00:00 362.00']],
]) {
  test(`the series from ${startDate} to ${endDate} has ${expectedLength} local intervals`, async () => {
    const { billedSeries } = await getSummary(client, startDate, endDate);

    const billedItems = billedSeries.filter(({ amount }) => amount !== '0.00');
    assert.equal(billedSeries.length, expectedLength);
    assert.deepEqual(
      billedItems.map(({ startsAt, amount }) => `${startsAt} ${amount}`),
      expectedItems,
    );
  });
}

test('quote acceptance counts each decided order once', async () => {
  const shop = await createShop();
  await createQuotedOrder(shop.client);
  await answerQuote(shop.client, await createQuotedOrder(shop.client), { status: 'rejected' });
  const revisedOrder = await answerQuote(shop.client, await createQuotedOrder(shop.client), { status: 'rejected' });
  await answerQuote(shop.client, await sendQuote(shop.client, revisedOrder));

  const summary = await getSummary(shop.client, '2020-01-01', '2090-12-31');

  assert.deepEqual([summary.acceptedQuoteCount, summary.decidedQuoteCount], [1, 2]);
});

test('a summary has only the figures of its own company', async () => {
  const shop = await createShop();
  await createOrderInStatus(shop.client, 'delivered');

  const summary = await getSummary(shop.client, '2019-01-01', '2090-12-31');

  assert.deepEqual([summary.billedTotal, summary.collectedTotal, summary.deliveredCount], ['100.00', '100.00', 1]);
});

test('an endDate before the startDate returns 422', async () => {
  const response = await client.get('/reports/summary?startDate=2020-02-01&endDate=2020-01-31');

  assert.equal(response.status, 422);
});
