import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addPayment,
  advanceOrder,
  changeStatus,
  createOrder,
  createOrderInStatus,
  createShop,
} from '../../dev/testing/factories.js';
import { createPastOrder } from '../../dev/testing/historyFactories.js';
import { addCredit, voidReceipt } from '../../dev/testing/receiptFactories.js';
import { createBilledOrder, getSummary, runAtTime } from './support/accounting.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

const DECEMBER = { startDate: '2019-12-01', endDate: '2019-12-31' };
const JANUARY = { startDate: '2020-01-01', endDate: '2020-01-31' };
const ALL_TIME = { startDate: '2019-01-01', endDate: '2090-12-31' };
const MID_DECEMBER = '2019-12-15T12:00:00-08:00';
const MID_JANUARY = '2020-01-15T12:00:00-08:00';
const TAXED_LINE = { unitPrice: '200.00', taxRate: '0.08' };

/** January 2020 of a shop in Los Angeles, whose offset is -08:00. */
async function createJanuary() {
  const { client } = await createShop({ timeZone: 'America/Los_Angeles' });

  const brakeOrder = await runAtTime('2020-01-10T10:00:00-08:00', () =>
    createBilledOrder(
      client,
      [
        { qty: '2', unitPrice: '50.00', taxRate: '0.16' },
        { kind: 'labor', unitPrice: '30.00' },
      ],
      { updatedAt: '2019-12-31T22:00:00-08:00' },
    ),
  );
  await addPayment(client, brakeOrder, { amount: '46.00', updatedAt: '2019-12-31T23:30:00-08:00' });
  await addPayment(client, brakeOrder, {
    amount: '100.00',
    paymentMethod: 'card',
    updatedAt: '2020-01-10T10:00:00-08:00',
  });
  await changeStatus(client, brakeOrder, 'delivered', { updatedAt: '2020-01-10T10:00:00-08:00' });

  const lateOrder = await runAtTime('2020-01-31T23:30:00-08:00', () =>
    createBilledOrder(client, [{ unitPrice: '200.00', taxRate: '0.08' }], { updatedAt: '2020-01-31T11:30:00-08:00' }),
  );
  await changeStatus(client, lateOrder, 'delivered', { updatedAt: '2020-01-31T23:30:00-08:00' });
  await addPayment(client, lateOrder, { amount: '216.00', updatedAt: '2020-02-01T00:00:00-08:00' });

  const voidOrder = await runAtTime(MID_JANUARY, () =>
    createBilledOrder(client, [{ unitPrice: '999.00', taxRate: '0.16' }]),
  );
  await runAtTime(MID_JANUARY, () => voidReceipt(client, voidOrder));
  const { payments } = await addPayment(client, voidOrder, { amount: '500.00', updatedAt: MID_JANUARY });
  await readBody(client.post(`/payments/${payments[0].id}/void`));

  const depositOrder = await createOrder(client, { updatedAt: MID_JANUARY });
  await addPayment(client, depositOrder, { amount: '40.00', updatedAt: MID_JANUARY });
  await addPayment(client, depositOrder, { amount: '-15.00', updatedAt: MID_JANUARY });
  return client;
}

const client = await createJanuary();
const january = await getSummary(client, JANUARY);

test('a receipt and its void in one period cancel out', () => {
  assert.deepEqual([january.billedTotal, january.receiptCount, january.reversalCount], ['362.00', 3, 1]);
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

test('sales are listed by rate, untaxed ones last, before and after credits and voids', () => {
  assert.deepEqual(january.salesByRate, [
    { taxRate: '0.16', salesAmount: '1099.00', reversedAmount: '-999.00', netAmount: '100.00', taxAmount: '16.00' },
    { taxRate: '0.08', salesAmount: '200.00', reversedAmount: '0.00', netAmount: '200.00', taxAmount: '16.00' },
    { taxRate: '0', salesAmount: '30.00', reversedAmount: '0.00', netAmount: '30.00', taxAmount: '0.00' },
  ]);
});

test('a December receipt voided in January keeps its tax in December, and reverses it in January', async () => {
  const shop = await createShop();
  const order = await runAtTime(MID_DECEMBER, () => createBilledOrder(shop.client, [TAXED_LINE]));

  await runAtTime(MID_JANUARY, () => voidReceipt(shop.client, order));

  const summaries = [await getSummary(shop.client, DECEMBER), await getSummary(shop.client, JANUARY)];
  assert.deepEqual(
    summaries.map(({ billedTotal, taxTotal }) => [billedTotal, taxTotal]),
    [
      ['216.00', '16.00'],
      ['-216.00', '-16.00'],
    ],
  );
});

test('a receipt that is refunded and credited in full leaves no tax', async () => {
  const shop = await createShop();
  const order = await createBilledOrder(shop.client, [TAXED_LINE]);
  await addPayment(shop.client, order, { amount: '216.00' });

  await addPayment(shop.client, order, { amount: '-216.00' });
  await addCredit(shop.client, order, { amount: '216.00' });

  const { billedTotal, taxTotal, collectedTotal, reversalSubtotal } = await getSummary(shop.client, ALL_TIME);
  assert.deepEqual([billedTotal, taxTotal, collectedTotal, reversalSubtotal], ['0.00', '0.00', '0.00', '-200.00']);
});

test('a write-off is reported, and changes neither billed nor tax', async () => {
  const shop = await createShop();

  await addCredit(shop.client, await createPastOrder(shop.client, { isPaid: false }), { amount: '40.00' });

  const { writeOffTotal, billedTotal, reversalCount } = await getSummary(shop.client, ALL_TIME);
  assert.deepEqual([writeOffTotal, billedTotal, reversalCount], ['40.00', '0.00', 0]);
});

test('a cancellation fee counts as far as the deposit covers it', async () => {
  const shop = await createShop();
  const order = await addPayment(shop.client, await createOrder(shop.client), { amount: '50.00' });
  await changeStatus(shop.client, order, 'cancelled');
  await readBody(shop.client.post(`/orders/${order.id}/cancellation-fee`, { amount: '50.00' }));

  await addPayment(shop.client, order, { amount: '-20.00' });

  const { cancellationFeeCount, cancellationFeeTotal } = await getSummary(shop.client, ALL_TIME);
  assert.deepEqual([cancellationFeeCount, cancellationFeeTotal], [1, '30.00']);
});

const COSTED_LINES = [{ qty: '2', unitPrice: '50.00', unitCost: '30.00' }, { unitPrice: '100.00' }];

test('parts profit covers only the parts that have a cost', async () => {
  const shop = await createShop();
  await createBilledOrder(shop.client, COSTED_LINES);

  const { partsProfit } = await getSummary(shop.client, ALL_TIME);

  assert.deepEqual(partsProfit, { salesTotal: '100.00', costTotal: '60.00', profit: '40.00' });
});

test('a credit note lowers the parts profit by its share of those parts', async () => {
  const shop = await createShop();
  await addCredit(shop.client, await createBilledOrder(shop.client, COSTED_LINES), { amount: '20.00' });

  const { partsProfit } = await getSummary(shop.client, ALL_TIME);

  assert.deepEqual(partsProfit, { salesTotal: '90.00', costTotal: '60.00', profit: '30.00' });
});

test('a void reverses the parts profit on its own day', async () => {
  const shop = await createShop();
  const order = await runAtTime(MID_DECEMBER, () => createBilledOrder(shop.client, COSTED_LINES));
  await runAtTime(MID_JANUARY, () => voidReceipt(shop.client, order));

  const { partsProfit } = await getSummary(shop.client, JANUARY);

  assert.deepEqual(partsProfit, { salesTotal: '-100.00', costTotal: '-60.00', profit: '-40.00' });
});

test('parts profit is null when no part has a cost', () => {
  assert.equal(january.partsProfit, null);
});

test('collected counts deposits and refunds, and no void payment', () => {
  assert.equal(january.collectedTotal, '125.00');
  assert.deepEqual(january.collectedByMethod, [
    { paymentMethod: 'card', paymentCount: 1, amount: '100.00' },
    { paymentMethod: 'cash', paymentCount: 2, amount: '25.00' },
  ]);
});

test('refunds are also reported apart from what was received', () => {
  assert.deepEqual([january.refundCount, january.refundTotal], [1, '-15.00']);
  assert.deepEqual(january.receivedByMethod, [
    { paymentMethod: 'card', paymentCount: 1, amount: '100.00' },
    { paymentMethod: 'cash', paymentCount: 1, amount: '40.00' },
  ]);
});

for (const [filter, expectedAmounts] of [
  [{ paymentMethod: 'cash' }, ['-15.00', '40.00']],
  [{ isRefund: true }, ['-15.00']],
  [{ isRefund: false }, ['100.00', '40.00']],
]) {
  test(`the period's payments are filtered by ${JSON.stringify(filter)}`, async () => {
    const { items } = await readBody(client.get('/reports/payments').query({ ...JANUARY, ...filter }));

    assert.deepEqual(items.map((payment) => payment.amount).sort(), expectedAmounts);
  });
}

test('payments of the same time appear once across pages', async () => {
  const query = { ...JANUARY, paymentMethod: 'cash', pageSize: 1 };

  const firstPage = await readBody(client.get('/reports/payments').query(query));
  const secondPage = await readBody(client.get('/reports/payments').query({ ...query, cursor: firstPage.nextCursor }));

  const amounts = [...firstPage.items, ...secondPage.items].map((payment) => payment.amount);
  assert.deepEqual([amounts.sort(), secondPage.nextCursor], [['-15.00', '40.00'], null]);
});

test('a delivered order needs a receipt unless it has one or is written off', async () => {
  const shop = await createShop();
  const paidOrder = await createPastOrder(shop.client);
  const voidedOrder = await voidReceipt(shop.client, await createOrderInStatus(shop.client, 'delivered'));
  await createOrderInStatus(shop.client, 'delivered');
  await addCredit(shop.client, await createPastOrder(shop.client, { isPaid: false }), { amount: '100.00' });

  const { items } = await readBody(shop.client.get('/reports/missing-receipts').query(ALL_TIME));
  const { missingReceiptCount, missingReceiptTotal } = await getSummary(shop.client, ALL_TIME);

  assert.deepEqual(
    items.map((order) => order.id),
    [voidedOrder.id, paidOrder.id],
  );
  assert.deepEqual([missingReceiptCount, missingReceiptTotal], [2, '200.00']);
});

test('a deposit counts on the local day on which it was taken', async () => {
  const december = await getSummary(client, DECEMBER);

  assert.deepEqual([december.billedTotal, december.collectedTotal], ['0.00', '46.00']);
});

test('a receipt at 23:30 on the last day is not in the next month', async () => {
  const february = await getSummary(client, { startDate: '2020-02-01', endDate: '2020-02-29' });

  assert.deepEqual([february.billedTotal, february.collectedTotal], ['0.00', '216.00']);
});

test('deliveries have a count and an average stay', () => {
  assert.deepEqual([january.deliveredCount, january.averageStayHours], [2, 120]);
});

test('the stay of a booked vehicle starts at its arrival', async () => {
  const shop = await createShop();
  const order = await runAtTime(MID_DECEMBER, () => createOrderInStatus(shop.client, 'received', { arrivedAt: null }));
  const arrivedAt = '2020-01-15T09:00:00-08:00';
  await runAtTime(arrivedAt, () => readBody(shop.client.patch(`/orders/${order.id}`, { arrivedAt })));
  await runAtTime(MID_JANUARY, () => advanceOrder(shop.client, order, 'delivered'));

  const { averageStayHours } = await getSummary(shop.client, JANUARY);

  assert.equal(averageStayHours, 3);
});

for (const [startDate, endDate, expectedLength, expectedItems] of [
  ['2020-01-31', '2020-01-31', 24, ['2020-01-31T23:00 216.00']],
  ['2020-01-01', '2020-01-31', 31, ['2020-01-10T00:00 146.00', '2020-01-31T00:00 216.00']],
  ['2020-01-01', '2020-12-31', 12, ['2020-01-01T00:00 362.00']],
]) {
  test(`the series from ${startDate} to ${endDate} has ${expectedLength} local intervals`, async () => {
    const { billedSeries } = await getSummary(client, { startDate, endDate });

    const billedItems = billedSeries.filter(({ amount }) => amount !== '0.00');
    assert.equal(billedSeries.length, expectedLength);
    assert.deepEqual(
      billedItems.map(({ startsAt, amount }) => `${startsAt} ${amount}`),
      expectedItems,
    );
  });
}

test('a summary has only the figures of its own company', async () => {
  const shop = await createShop();
  await createOrderInStatus(shop.client, 'delivered');

  const summary = await getSummary(shop.client, ALL_TIME);

  assert.deepEqual([summary.billedTotal, summary.collectedTotal, summary.deliveredCount], ['100.00', '100.00', 1]);
});

test('an endDate before the startDate returns 422', async () => {
  const response = await client.get('/reports/summary?startDate=2020-02-01&endDate=2020-01-31');

  assert.equal(response.status, 422);
});
