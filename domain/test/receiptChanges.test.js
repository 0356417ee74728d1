import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listReceiptChanges } from '../src/index.js';

const [DEPOSITED_AT, ISSUED_AT, CHANGED_AT, VOIDED_AT] = [1, 2, 3, 4].map((day) => `2027-03-0${day}T12:00:00.000Z`);
const DEPOSIT = { amount: '30.00', paymentMethod: 'cash', paidAt: DEPOSITED_AT };
const RECEIPT_PAYMENT = { amount: '50.00', paymentMethod: 'card', paidAt: ISSUED_AT };
const LATER_PAYMENT = { amount: '20.00', paymentMethod: 'transfer', paidAt: CHANGED_AT };
const RECEIPT = {
  amountPaid: '50.00',
  paymentMethod: 'card',
  issuedAt: ISSUED_AT,
  snapshot: { earlierPayments: [DEPOSIT] },
};

function summarizeChanges({ payments = [DEPOSIT, RECEIPT_PAYMENT], credits = [], receipt = RECEIPT } = {}) {
  return listReceiptChanges({ payments, credits }, receipt).map(({ type, amount }) => `${type} ${amount}`);
}

test('the payments that a receipt prints are no changes', () => {
  assert.deepEqual(summarizeChanges(), []);
});

test('a later payment is a change', () => {
  assert.deepEqual(summarizeChanges({ payments: [DEPOSIT, RECEIPT_PAYMENT, LATER_PAYMENT] }), ['payment 20.00']);
});

test('an earlier payment that syncs after the issue is a change, even if it equals a printed one', () => {
  assert.deepEqual(summarizeChanges({ payments: [DEPOSIT, { ...DEPOSIT }, RECEIPT_PAYMENT] }), ['payment 30.00']);
});

test('the void of a printed payment is a change, even if it is dated before the issue', () => {
  const payments = [{ ...DEPOSIT, voidedAt: DEPOSITED_AT }, RECEIPT_PAYMENT];

  assert.deepEqual(summarizeChanges({ payments }), ['paymentVoid -30.00']);
});

test('a payment that was already void at the issue is no change', () => {
  const payments = [{ ...DEPOSIT, voidedAt: DEPOSITED_AT }, DEPOSIT, RECEIPT_PAYMENT];

  assert.deepEqual(summarizeChanges({ payments }), []);
});

test('changes are sorted by their time', () => {
  const payments = [DEPOSIT, RECEIPT_PAYMENT, { ...LATER_PAYMENT, voidedAt: VOIDED_AT }];
  const credits = [{ amount: '5.00', issuedAt: ISSUED_AT }];

  assert.deepEqual(summarizeChanges({ payments, credits }), ['credit 5.00', 'payment 20.00', 'paymentVoid -20.00']);
});

test('a void credit is no change', () => {
  assert.deepEqual(summarizeChanges({ credits: [{ amount: '5.00', issuedAt: CHANGED_AT, voidedAt: VOIDED_AT }] }), []);
});

test('a void receipt has no changes', () => {
  assert.deepEqual(summarizeChanges({ payments: [LATER_PAYMENT], receipt: { ...RECEIPT, voidedAt: VOIDED_AT } }), []);
});
