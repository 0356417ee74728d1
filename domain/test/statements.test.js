import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  allocateOverpayments,
  allocatePayment,
  buildStatement,
  groupBalancesByAge,
  isPaymentExpectedAtIssue,
} from '../src/index.js';
import { buildOrder } from './support/records.js';

const TODAY = '2027-01-08';

function buildInvoice(issuedOn, balanceDue, dueDate) {
  const receipts = [{ issuedAt: `${issuedOn}T12:00:00.000Z`, snapshot: { issuedOn, dueDate } }];
  return buildOrder({ id: issuedOn, status: 'delivered', total: '500.00', balanceDue, receipts });
}

const ORDERS = [
  buildInvoice('2026-12-20', '189.40', '2027-01-19'),
  buildInvoice('2026-12-03', '412.00', '2027-01-02'),
  buildInvoice('2026-11-01', '0.00'),
  buildInvoice('2026-12-24', '-10.00'),
  buildOrder({ status: 'in_progress', total: '80.00', balanceDue: '80.00' }),
];

test('a statement lists unpaid and overpaid orders, oldest first, with their overdue days', () => {
  const { items } = buildStatement(ORDERS, TODAY, 'UTC');

  assert.deepEqual(
    items.map((item) => [item.billedOn, item.overdueDayCount]),
    [
      ['2026-12-03', 6],
      ['2026-12-20', 0],
      ['2026-12-24', 0],
    ],
  );
});

test('a statement sums what is unpaid, overdue and overpaid', () => {
  const { unpaidTotal, overdueTotal, overpaidTotal, balanceDue } = buildStatement(ORDERS, TODAY, 'UTC');

  assert.deepEqual([unpaidTotal, overdueTotal, overpaidTotal, balanceDue], ['601.40', '402.00', '10.00', '591.40']);
});

test('a receipt without a dueDate is due on the day of its issue', () => {
  const { items } = buildStatement([buildInvoice('2027-01-07', '5.00')], TODAY, 'UTC');

  assert.equal(items[0].overdueDayCount, 1);
});

test('a delivery without a receipt is billed on its local day, and has no due date', () => {
  const order = buildOrder({
    status: 'delivered',
    closedAt: '2027-01-02T03:00:00.000Z',
    total: '5.00',
    balanceDue: '5.00',
  });

  const [{ billedOn, dueDate }] = buildStatement([order], TODAY, 'America/Chicago').items;

  assert.deepEqual([billedOn, dueDate], ['2027-01-01', null]);
});

test('balances are grouped by the days since billing', () => {
  const orders = [
    buildInvoice('2026-12-09', '1.00'),
    buildInvoice('2026-12-08', '2.00'),
    buildInvoice('2026-10-09', '4.00'),
    buildInvoice('2026-01-01', '-8.00'),
  ];

  const groups = groupBalancesByAge(orders, TODAY, 'UTC');

  assert.deepEqual(Object.fromEntries(groups.map(({ key, balanceDue }) => [key, balanceDue])), {
    upTo30: '1.00',
    upTo60: '2.00',
    upTo90: '0.00',
    over90: '4.00',
    overpaid: '-8.00',
  });
});

for (const [title, amount, expectedShares] of [
  ['a small payment goes to the oldest order', '100.00', { '2026-12-03': '100.00' }],
  ['a payment settles the oldest order before the next', '500.00', { '2026-12-03': '412.00', '2026-12-20': '88.00' }],
  [
    'a payment above all balances overpays the newest order',
    '611.40',
    { '2026-12-03': '412.00', '2026-12-20': '199.40' },
  ],
]) {
  test(title, () => {
    const shares = allocatePayment(ORDERS, amount).map((allocation) => [allocation.order.id, allocation.amount]);

    assert.deepEqual(Object.fromEntries(shares), expectedShares);
  });
}

for (const [description, orderFields, customer, expected] of [
  ['the first receipt of a ready order', {}, {}, true],
  ['a reissued receipt', { receipts: [{ voidedAt: TODAY }] }, {}, false],
  ['an order that was already delivered', { status: 'delivered' }, {}, false],
  ['a customer with payment terms', {}, { paymentTermDays: 30 }, false],
]) {
  test(`isPaymentExpectedAtIssue is ${expected} for ${description}`, () => {
    assert.equal(isPaymentExpectedAtIssue(buildOrder({ status: 'ready', ...orderFields }), customer), expected);
  });
}

test('overpayments settle the oldest unpaid orders first', () => {
  const { moves } = allocateOverpayments([...ORDERS, buildInvoice('2026-12-28', '-500.00')]);

  assert.deepEqual(
    moves.map(({ sourceOrder, order, amount }) => [sourceOrder.id, order.id, amount]),
    [
      ['2026-12-24', '2026-12-03', '10.00'],
      ['2026-12-28', '2026-12-03', '402.00'],
      ['2026-12-28', '2026-12-20', '98.00'],
    ],
  );
});

test('an overpayment moves no more than is unpaid', () => {
  const { moves } = allocateOverpayments([buildInvoice('2026-12-01', '-50.00'), buildInvoice('2026-12-02', '20.00')]);

  assert.deepEqual(
    moves.map((move) => move.amount),
    ['20.00'],
  );
});
