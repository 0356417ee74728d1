import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDaysToLocalDate,
  buildStatement,
  calculateCreditableAmount,
  calculateLineAmount,
  calculatePaidTotal,
  canVoidPayment,
  findActiveReceipt,
  getActiveCredits,
  getActivePayments,
  getAmountDue,
  groupBalancesByAge,
  needsReceipt,
  negateAmount,
  pickFields,
  subtractAmounts,
  sumAmounts,
  sumBalances,
} from '@hoistbook/domain';
import fc from 'fast-check';

import { readBody } from '../../dev/testing/apiClient.js';
import {
  addPayment,
  changeStatus,
  createShop,
  createVehicle,
  getOrder,
  issueReceipt,
} from '../../dev/testing/factories.js';
import { addCredit, voidReceipt } from '../../dev/testing/receiptFactories.js';
import { createReadyOrder, getSummary, readExportRows, runAtTime } from './support/accounting.js';
import { setUpTestServer } from './support/testServer.js';

await setUpTestServer();

// With one seed, every property gets the same histories, and each history runs once.
const RUN_OPTIONS = { seed: Date.now(), numRuns: 8 };
const ORDER_COUNT = 2;
const TIME_ZONE = 'America/Los_Angeles';
const FIRST_DATE = '2019-12-28';
const ALL_DAYS = { startDate: FIRST_DATE, endDate: '2020-01-27' };

// In UTC, this time is on the next date.
const getEveningTime = (date) => `${date}T20:00:00-08:00`;

/** Each takes an order and a step, and sends no request when it does not apply to that order. */
const OPERATIONS = {
  issueReceipt: (client, order) => !findActiveReceipt(order) && issueReceipt(client, order, { amountPaid: '0' }),
  voidReceipt: (client, order) => findActiveReceipt(order) && voidReceipt(client, order),
  addPayment(client, order, { fraction, updatedAt }) {
    const amount = calculateShare(order.total, fraction);
    return amount && addPayment(client, order, { amount, updatedAt });
  },
  addRefund(client, order, { fraction, updatedAt }) {
    const amount = calculateShare(calculatePaidTotal(order), fraction);
    return amount && addPayment(client, order, { amount: negateAmount(amount), paymentMethod: 'card', updatedAt });
  },
  async moveOverpayment(client, order, { otherOrder, updatedAt }) {
    await addPayment(client, order, { amount: sumAmounts([getAmountDue(order), '7.77']), updatedAt });
    const move = { sourceOrderId: order.id, orderId: otherOrder.id, amount: '7.77', updatedAt };
    return readBody(client.post('/overpayment-moves', move));
  },
  voidPayment(client, order, { updatedAt }) {
    const payment = getActivePayments(order).find(
      (candidate) => !candidate.counterpart && canVoidPayment(order, candidate),
    );
    return payment && readBody(client.post(`/payments/${payment.id}/void`, { updatedAt }));
  },
  addCredit(client, order, { fraction, updatedAt }) {
    const amount = calculateShare(calculateCreditableAmount(order), fraction);
    return amount && addCredit(client, order, { amount, updatedAt });
  },
  voidCredit(client, order, { updatedAt }) {
    const [credit] = getActiveCredits(order);
    return credit && readBody(client.post(`/credits/${credit.id}/void`, { updatedAt }));
  },
};

/** Returns null instead of "0.00". */
function calculateShare(amount, fraction) {
  const share = calculateLineAmount({ qty: fraction, unitPrice: amount });
  return share === '0.00' ? null : share;
}

const lineArbitrary = fc.record({
  kind: fc.constantFrom('part', 'labor'),
  qty: fc.constantFrom('1', '3', '0.7', '4.125'),
  unitPrice: fc.integer({ min: 0, max: 50_000 }).map((centCount) => (centCount / 100).toFixed(2)),
  taxRate: fc.constantFrom('0', '0.0825', '0.16'),
});

const stepArbitrary = fc.record({
  // Receipts and credits are listed again, so that most histories have credit notes to void.
  operationName: fc.constantFrom(...Object.keys(OPERATIONS), 'issueReceipt', 'issueReceipt', 'addCredit', 'addCredit'),
  orderIndex: fc.nat(ORDER_COUNT - 1),
  fraction: fc.constantFrom('1', '0.5', '0.333', '0.07'),
  // A phone that has been offline sends the time at which the write was made.
  updatedAt: fc.constantFrom(undefined, getEveningTime(FIRST_DATE)),
});

const historyArbitrary = fc.record({
  linesByOrder: fc.array(fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: ORDER_COUNT,
    maxLength: ORDER_COUNT,
  }),
  stepsByDay: fc.array(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), { minLength: 4, maxLength: 7 }),
  periodStartIndex: fc.nat(3),
  periodDayCount: fc.nat(4),
});

async function createDeliveredOrders(client, linesByOrder) {
  const vehicle = await createVehicle(client);
  const orders = [];
  for (const lines of linesByOrder) {
    const order = await createReadyOrder(client, lines, { vehicle });
    orders.push(await changeStatus(client, order, 'delivered', { overrideReason: 'On account' }));
  }
  return orders;
}

/** Runs a history for one customer of a new shop. `closingFigures` has each date's figures at the end of that day. */
async function runHistory({ linesByOrder, stepsByDay }) {
  const closingFigures = new Map();
  const { client } = await createShop({ timeZone: TIME_ZONE });
  let orders = await runAtTime(getEveningTime(FIRST_DATE), () => createDeliveredOrders(client, linesByOrder));
  for (const [dayIndex, steps] of stepsByDay.entries()) {
    const date = addDaysToLocalDate(FIRST_DATE, dayIndex);
    await runAtTime(getEveningTime(date), async () => {
      for (const step of steps) {
        const otherOrder = orders.at(step.orderIndex - 1);
        await OPERATIONS[step.operationName](client, orders[step.orderIndex], { ...step, otherOrder });
        orders = await Promise.all(orders.map((order) => getOrder(client, order)));
      }
    });
    closingFigures.set(date, await getBilledFigures(client, date));
  }
  return { client, orders, closingFigures };
}

const resultsByHistory = new Map();

function getHistoryResult(history) {
  const key = JSON.stringify(history);
  if (!resultsByHistory.has(key)) {
    resultsByHistory.set(key, runHistory(history));
  }
  return resultsByHistory.get(key);
}

async function getBilledFigures(client, date) {
  const summary = await getSummary(client, { startDate: date, endDate: date });
  return pickFields(summary, ['billedTotal', 'partsTotal', 'laborTotal', 'taxTotal', 'salesByRate']);
}

function sumColumn(rows, columnName) {
  return sumAmounts(rows.map((row) => row[columnName] || 0));
}

test('no receipt, payment, credit or void changes the billed or tax of a past day', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { client, closingFigures } = await getHistoryResult(history);

    for (const [date, expectedFigures] of closingFigures) {
      assert.deepEqual(await getBilledFigures(client, date), expectedFigures);
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('the exports of any period sum to its report', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { client } = await getHistoryResult(history);
    const startDate = addDaysToLocalDate(FIRST_DATE, history.periodStartIndex);
    const period = { startDate, endDate: addDaysToLocalDate(startDate, history.periodDayCount) };

    const summary = await getSummary(client, period);
    const [receipts, credits, taxes, payments] = await Promise.all(
      ['receipts', 'credits', 'taxes', 'payments'].map((name) => readExportRows(client, name, period)),
    );

    assert.deepEqual(
      ['Parts', 'Labor', 'Tax', 'Total'].map((columnName) => sumColumn([...receipts, ...credits], columnName)),
      [summary.partsTotal, summary.laborTotal, summary.taxTotal, summary.billedTotal],
    );
    assert.deepEqual([sumColumn(taxes, 'Tax'), sumColumn(taxes, 'Total')], [summary.taxTotal, summary.billedTotal]);
    assert.equal(sumColumn(payments, 'Amount'), summary.collectedTotal);
    assert.equal(sumColumn(summary.billedSeries, 'amount'), summary.billedTotal);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('the statement, the balances, the report and the export agree on what is owed', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { client, orders } = await getHistoryResult(history);

    const { balanceDue } = buildStatement(orders, ALL_DAYS.endDate, TIME_ZONE);
    const { billedTotal, collectedTotal, writeOffTotal, missingReceiptCount } = await getSummary(client, ALL_DAYS);

    const unreceiptedTotals = orders.filter((order) => !findActiveReceipt(order)).map((order) => order.total);
    const deliveredTotal = sumAmounts([billedTotal, ...unreceiptedTotals]);
    assert.equal(subtractAmounts(deliveredTotal, sumAmounts([collectedTotal, writeOffTotal])), balanceDue);
    assert.equal(sumBalances(groupBalancesByAge(orders, ALL_DAYS.endDate, TIME_ZONE)), balanceDue);
    assert.equal(sumColumn(await readExportRows(client, 'orders'), 'Balance due'), balanceDue);
    assert.equal(missingReceiptCount, orders.filter(needsReceipt).length);
  });
  await fc.assert(property, RUN_OPTIONS);
});
