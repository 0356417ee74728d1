import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  calculateOrderAmounts,
  calculateTender,
  canRecordPayment,
  canVoidPayment,
  findReceiptBlocker,
  getAmountDue,
  isOrderOverpaid,
  isOrderUnpaid,
  listCashSuggestions,
} from '../src/index.js';
import { buildLine, buildOrder } from './support/records.js';

const VOIDED_AT = '2027-01-08T15:00:00.000Z';
const ACTIVE_RECEIPT = { voidedAt: null };

/** Returns an order with its amounts. By default it is ready, with a total of 100.00 and no payments. */
function buildPricedOrder({ paidAmounts = [], ...fields } = {}) {
  const payments = paidAmounts.map((amount) => ({ amount }));
  const order = buildOrder({ status: 'ready', lines: [buildLine()], payments, ...fields });
  return { ...order, ...calculateOrderAmounts(order) };
}

test('the balance is the total minus payments plus refunds', () => {
  assert.equal(buildPricedOrder({ paidAmounts: ['30.10', '20.20', '-5.00'] }).balanceDue, '54.70');
});

test('a void payment does not count toward the balance', () => {
  assert.equal(buildPricedOrder({ payments: [{ amount: '30.00', voidedAt: VOIDED_AT }] }).balanceDue, '100.00');
});

test('a cancelled order without a receipt owes its deposit back', () => {
  assert.equal(buildPricedOrder({ status: 'cancelled', paidAmounts: ['30.00'] }).balanceDue, '-30.00');
});

test('a cancelled order with a receipt still bills its total', () => {
  assert.equal(buildPricedOrder({ status: 'cancelled', receipts: [ACTIVE_RECEIPT] }).balanceDue, '100.00');
});

test('nothing is due on an overpaid order', () => {
  assert.equal(getAmountDue(buildPricedOrder({ paidAmounts: ['130.00'] })), '0.00');
});

for (const [description, fields, expected] of [
  ['a ready order without a receipt', {}, false],
  ['a ready order with a receipt', { receipts: [ACTIVE_RECEIPT] }, true],
  ['a delivered order that is a cent short', { status: 'delivered', paidAmounts: ['99.99'] }, true],
  ['a delivered order that is paid', { status: 'delivered', paidAmounts: ['100.00'] }, false],
]) {
  test(`isOrderUnpaid is ${expected} for ${description}`, () => {
    assert.equal(isOrderUnpaid(buildPricedOrder(fields)), expected);
  });
}

for (const [status, expected] of [
  ['diagnosing', false],
  ['ready', true],
  ['cancelled', true],
]) {
  test(`isOrderOverpaid is ${expected} for a payment above the total in status ${status}`, () => {
    assert.equal(isOrderOverpaid(buildPricedOrder({ status, paidAmounts: ['130.00'] })), expected);
  });
}

for (const [description, fields, expectedBlocker] of [
  ['a delivered order with a void receipt', { status: 'delivered', receipts: [{ voidedAt: VOIDED_AT }] }, null],
  ['an order with a receipt', { receipts: [ACTIVE_RECEIPT] }, 'receipt_exists'],
  ['a cancelled order', { status: 'cancelled' }, 'order_not_ready'],
  ['an order without lines', { lines: [] }, 'lines_required'],
]) {
  test(`the receipt blocker of ${description} is ${expectedBlocker}`, () => {
    assert.equal(findReceiptBlocker(buildPricedOrder(fields)), expectedBlocker);
  });
}

test('cash above the balance is change', () => {
  const tender = calculateTender(buildPricedOrder({ paidAmounts: ['30.10'] }), {
    paymentMethod: 'cash',
    amount: '80.00',
  });

  assert.deepEqual(tender, { amountPaid: '69.90', change: '10.10', balanceDue: '0.00' });
});

test('cash below the balance leaves the rest due', () => {
  const tender = calculateTender(buildPricedOrder(), { paymentMethod: 'cash', amount: '80.00' });

  assert.deepEqual(tender, { amountPaid: '80.00', change: '0.00', balanceDue: '20.00' });
});

for (const [description, status, paymentMethod] of [
  ['a transfer', 'ready', 'transfer'],
  ['a cash deposit', 'diagnosing', 'cash'],
]) {
  test(`${description} above the balance is recorded in full`, () => {
    const tender = calculateTender(buildPricedOrder({ status }), { paymentMethod, amount: '120.00' });

    assert.deepEqual(tender, { amountPaid: '120.00', change: '0.00', balanceDue: '-20.00' });
  });
}

for (const [amountDue, expectedAmounts] of [
  ['238.61', ['240.00', '250.00', '300.00']],
  ['40.00', ['50.00', '100.00']],
  ['100.00', []],
]) {
  test(`the cash suggestions for ${amountDue} are [${expectedAmounts.join(', ')}]`, () => {
    assert.deepEqual(listCashSuggestions(amountDue), expectedAmounts);
  });
}

test('a refund can be at most what earlier refunds left', () => {
  const order = buildPricedOrder({ paidAmounts: ['40.00', '-10.00'] });

  assert.equal(canRecordPayment(order, '-30.00'), true);
  assert.equal(canRecordPayment(order, '-30.01'), false);
});

test('of a payment and its refund, only the refund can be voided', () => {
  const order = buildPricedOrder({ paidAmounts: ['40.00', '-10.00'] });

  assert.deepEqual(
    order.payments.map((payment) => canVoidPayment(order, payment)),
    [false, true],
  );
});
