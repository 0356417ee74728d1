import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  calculateLineAmount,
  calculateLineTax,
  calculateTotals,
  calculateTotalsBreakdown,
  convertRateToPercent,
  sumAmounts,
} from '../src/index.js';
import { buildLine } from './support/records.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

/** Formats the BigInt 1234n with 2 decimals as "12.34". */
function formatScaledInteger(value, decimalCount) {
  const digits = String(value).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

const lineArbitrary = fc
  .record({
    kind: fc.constantFrom('part', 'labor'),
    qtyThousandths: fc.bigInt(1n, 99_999_999n),
    priceCents: fc.bigInt(0n, 99_999_999_999n),
    rateMillionths: fc.bigInt(0n, 1_000_000n),
  })
  .map((line) => ({
    ...line,
    qty: formatScaledInteger(line.qtyThousandths, 3),
    unitPrice: formatScaledInteger(line.priceCents, 2),
    taxRate: formatScaledInteger(line.rateMillionths, 6),
  }));

test('totals add the line amounts and the tax of each line', () => {
  const lines = [buildLine({ qty: '2', unitPrice: '50.00', taxRate: '0.16' }), buildLine({ unitPrice: '30.00' })];

  assert.deepEqual(calculateTotals(lines), { subtotal: '130.00', taxTotal: '16.00', total: '146.00' });
});

test('an order without lines totals 0.00', () => {
  assert.deepEqual(calculateTotals([]), { subtotal: '0.00', taxTotal: '0.00', total: '0.00' });
});

test('a line amount rounds half up', () => {
  assert.equal(calculateLineAmount({ qty: '0.5', unitPrice: '2.01' }), '1.01');
});

test('the tax on 140.00 at 9.975% rounds half up to 13.97', () => {
  assert.equal(calculateLineTax(buildLine({ unitPrice: '140.00', taxRate: '0.09975' })), '13.97');
});

test('the tax on 1,000.00 at 8.875% is 88.75', () => {
  assert.equal(calculateLineTax(buildLine({ unitPrice: '1000.00', taxRate: '0.08875' })), '88.75');
});

test('the rate 0.08875 is 8.875 percent', () => {
  assert.equal(convertRateToPercent('0.08875'), '8.875');
});

test('tax is rounded for each line and not on the sum', () => {
  const line = buildLine({ unitPrice: '0.05', taxRate: '0.1' });

  assert.equal(calculateTotals([line, line]).taxTotal, '0.02');
});

test('the breakdown groups tax by rate, lowest first, without the zero rate', () => {
  const lines = ['0.16', '0', '0.05', '0.16'].map((taxRate) => buildLine({ taxRate }));

  assert.deepEqual(calculateTotalsBreakdown(lines).taxes, [
    { taxRate: '0.05', taxableAmount: '100.00', taxAmount: '5.00' },
    { taxRate: '0.16', taxableAmount: '200.00', taxAmount: '32.00' },
  ]);
});

test('property: the total equals the same calculation in integer cents', () => {
  const property = fc.property(fc.array(lineArbitrary), (lines) => {
    let expectedCents = 0n;
    for (const { qtyThousandths, priceCents, rateMillionths } of lines) {
      const amountCents = (qtyThousandths * priceCents + 500n) / 1000n;
      expectedCents += amountCents + (amountCents * rateMillionths + 500_000n) / 1_000_000n;
    }
    assert.equal(calculateTotals(lines).total, formatScaledInteger(expectedCents, 2));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: the parts of the breakdown add up to the total', () => {
  const property = fc.property(fc.array(lineArbitrary), (lines) => {
    const { partsSubtotal, laborSubtotal, taxes, total } = calculateTotalsBreakdown(lines);
    assert.equal(sumAmounts([partsSubtotal, laborSubtotal, ...taxes.map((tax) => tax.taxAmount)]), total);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
