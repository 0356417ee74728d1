import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  calculateCreditableAmount,
  getLowerAmount,
  calculateOrderAmounts,
  calculateRefund,
  calculateRefundCredit,
  calculateTotalsBreakdown,
  getDefaultRefundAmount,
  needsReceipt,
  splitCredit,
  sumAmounts,
} from '../src/index.js';
import { buildLine, buildOrder } from './support/records.js';

const MIXED_LINES = [
  buildLine({ unitPrice: '100.00', taxRate: '0.2' }),
  buildLine({ unitPrice: '50.00', taxRate: '0.1', kind: 'labor' }),
  buildLine({ unitPrice: '25.00' }),
];

/** By default, a delivered order with a receipt for 100.00. */
function buildBilledOrder({ lines = [buildLine()], paid = '0.00', ...fields }) {
  const receipts = [{ snapshot: { totals: calculateTotalsBreakdown(lines) } }];
  const order = buildOrder({ status: 'delivered', lines, receipts, payments: [{ amount: paid }], ...fields });
  return { ...order, ...calculateOrderAmounts(order) };
}

const CANCELLED = { status: 'cancelled', receipts: [] };

for (const [title, fields, expectedBalance] of [
  ['a credit lowers the balance', { paid: '60.00', credits: [{ amount: '25.00' }] }, '15.00'],
  ['a void credit does not count', { credits: [{ amount: '25.00', voidedAt: '2027-01-01' }] }, '100.00'],
  ['credits above a total that has fallen lower the price only to 0', { credits: [{ amount: '130.00' }] }, '0.00'],
  [
    'a cancellation fee leaves the rest of the deposit overpaid',
    { ...CANCELLED, paid: '60.00', cancellationFee: '40.00' },
    '-20.00',
  ],
  [
    'a cancellation fee that was refunded is no debt',
    { ...CANCELLED, paid: '10.00', cancellationFee: '40.00' },
    '0.00',
  ],
]) {
  test(title, () => {
    assert.equal(buildBilledOrder(fields).balanceDue, expectedBalance);
  });
}

for (const [description, fields, expectedCredit] of [
  ['a paid order', { paid: '100.00' }, '25.00'],
  ['a partly paid order', { paid: '60.00' }, '25.00'],
  ['a cancelled receipt with 25.00 paid', { status: 'cancelled', paid: '25.00' }, '100.00'],
  ['a cancelled receipt with 60.00 paid', { status: 'cancelled', paid: '60.00' }, '25.00'],
  ['a void receipt with 25.00 paid', { receipts: [{ voidedAt: '2027-01-01' }], paid: '25.00' }, '100.00'],
  ['an active receipt with 25.00 paid', { paid: '25.00' }, '25.00'],
  ['an order that is overpaid by 25.00', { paid: '125.00' }, null],
  ['an order that is overpaid by 10.00', { paid: '110.00' }, '15.00'],
  ['a deposit', { status: 'in_progress', receipts: [], paid: '60.00' }, null],
  ['a cancellation fee', { ...CANCELLED, paid: '60.00', cancellationFee: '60.00' }, null],
]) {
  test(`a refund of 25.00 on ${description} has a credit of ${expectedCredit}`, () => {
    assert.equal(calculateRefundCredit(buildBilledOrder(fields), '25.00'), expectedCredit);
  });
}

for (const [description, fields, expected] of [
  ['a paid delivery without a receipt', { receipts: [], paid: '100.00' }, true],
  ['a delivery whose receipt is void', { receipts: [{ voidedAt: '2027-01-01' }] }, true],
  ['a delivery with a receipt', {}, false],
  ['a delivery at no charge', { receipts: [], credits: [{ amount: '100.00' }] }, false],
  ['a ready order', { status: 'ready', receipts: [] }, false],
]) {
  test(`needsReceipt is ${expected} for ${description}`, () => {
    assert.equal(needsReceipt(buildBilledOrder(fields)), expected);
  });
}

test('a credit note is split over the tax rates in proportion', () => {
  assert.deepEqual(splitCredit(buildBilledOrder({ lines: MIXED_LINES }), '40.00'), {
    subtotal: '35.00',
    taxTotal: '5.00',
    total: '40.00',
    partsSubtotal: '25.00',
    laborSubtotal: '10.00',
    taxes: [
      { taxRate: '0.1', taxableAmount: '10.00', taxAmount: '1.00' },
      { taxRate: '0.2', taxableAmount: '20.00', taxAmount: '4.00' },
    ],
  });
});

test('credit notes that sum to the total reverse every figure of the receipt, and none has a negative figure', () => {
  const amountArbitrary = fc.integer({ min: 1, max: 20_000 }).map((centCount) => (centCount / 100).toFixed(2));
  const lineArbitrary = fc.record({
    unitPrice: amountArbitrary,
    kind: fc.constantFrom('part', 'labor'),
    taxRate: fc.constantFrom('0', '0.0825', '0.09975', '0.2'),
  });
  const listFigures = ({ subtotal, taxTotal, partsSubtotal, laborSubtotal, taxes }) => [
    subtotal,
    taxTotal,
    partsSubtotal,
    laborSubtotal,
    ...taxes.flatMap((tax) => [tax.taxableAmount, tax.taxAmount]),
  ];

  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1 }), fc.array(amountArbitrary), (lineFields, amounts) => {
      const order = buildBilledOrder({ lines: lineFields.map(buildLine), credits: [] });
      for (const requestedAmount of [...amounts, order.total]) {
        const amount = getLowerAmount(requestedAmount, calculateCreditableAmount(order));
        order.credits.push({ amount, snapshot: { totals: splitCredit(order, amount) } });
      }

      const creditFigures = order.credits.map((credit) => listFigures(credit.snapshot.totals));
      const expectedSums = listFigures(order.receipts[0].snapshot.totals);
      const sums = expectedSums.map((_, index) => sumAmounts(creditFigures.map((figures) => figures[index])));
      assert.deepEqual(sums, expectedSums);
      assert.ok(creditFigures.flat().every((figure) => Number(figure) >= 0));
    }),
  );
});

for (const [lowersPrice, expected] of [
  [true, { creditAmount: '25.00', balanceDue: '0.00' }],
  [false, { creditAmount: null, balanceDue: '25.00' }],
]) {
  test(`a refund of 25.00 with lowersPrice ${lowersPrice} leaves ${expected.balanceDue} due`, () => {
    assert.deepEqual(calculateRefund(buildBilledOrder({ paid: '100.00' }), { amount: '25.00', lowersPrice }), expected);
  });
}

for (const [title, fields, expectedAmount] of [
  ['an overpaid order', { paid: '130.00' }, '30.00'],
  ['a cancelled order with a receipt', { status: 'cancelled', paid: '60.00' }, '60.00'],
  ['a paid order', { paid: '100.00' }, null],
]) {
  test(`the default refund of ${title} is ${expectedAmount}`, () => {
    assert.equal(getDefaultRefundAmount(buildBilledOrder(fields)), expectedAmount);
  });
}
