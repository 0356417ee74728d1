import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  areLinesEqual,
  buildRepeatedLine,
  calculateDiscountedPrices,
  diffLines,
  discountSchema,
  getFieldErrors,
  parseTypedPercent,
} from '../src/index.js';
import { buildLine } from './support/records.js';

const COMPANY = { laborRate: '120.00', laborTaxRate: '0', partTaxRate: '0.0825' };
const DISCOUNTED_LINE = buildLine({ hasOwnTaxRate: false, unitPrice: '90.00', listUnitPrice: '100.00' });

function parseDiscount(text) {
  return discountSchema.safeParse({ discountRate: parseTypedPercent(text) });
}

test('a discount lowers the unit price, rounded half up, and keeps the list price', () => {
  const prices = calculateDiscountedPrices(buildLine({ unitPrice: '54.50' }), '0.15');

  assert.deepEqual(prices, { unitPrice: '46.33', listUnitPrice: '54.50' });
});

test('a second discount replaces the first', () => {
  assert.deepEqual(calculateDiscountedPrices(DISCOUNTED_LINE, '0.2'), { unitPrice: '80.00', listUnitPrice: '100.00' });
});

test('a discount of 0 restores the list price', () => {
  assert.deepEqual(calculateDiscountedPrices(DISCOUNTED_LINE, '0'), { unitPrice: '100.00', listUnitPrice: null });
});

test('a free line gets no list price from a discount', () => {
  const prices = calculateDiscountedPrices(buildLine({ unitPrice: '0.00' }), '0.1');

  assert.deepEqual(prices, { unitPrice: '0.00', listUnitPrice: null });
});

for (const text of ['12.5', '12,5', ' 12.5 % ']) {
  test(`the typed discount "${text}" is the rate 0.125`, () => {
    assert.equal(parseDiscount(text).data.discountRate, '0.125');
  });
}

for (const [text, expectedMessage] of [
  ['', 'Enter a percent, like 10.'],
  ['ten', 'Enter a percent, like 10.'],
  ['-5', 'Enter 0 or more.'],
  ['101', 'Enter 100% or less.'],
]) {
  test(`the typed discount "${text}" is refused`, () => {
    assert.deepEqual(getFieldErrors(parseDiscount(text).error), { discountRate: expectedMessage });
  });
}

test('a repeated part takes its undiscounted price and the current tax rate', () => {
  const { unitPrice, taxRate } = buildRepeatedLine(COMPANY, DISCOUNTED_LINE);

  assert.deepEqual({ unitPrice, taxRate }, { unitPrice: '100.00', taxRate: '0.0825' });
});

test('repeated labor takes the current labor rate', () => {
  assert.equal(buildRepeatedLine(COMPANY, buildLine({ kind: 'labor', hasOwnPrice: false })).unitPrice, '120.00');
});

test('repeated labor keeps its price while the company has no labor rate', () => {
  assert.equal(
    buildRepeatedLine({ ...COMPANY, laborRate: '0.00' }, buildLine({ kind: 'labor', hasOwnPrice: false })).unitPrice,
    '100.00',
  );
});

test('diffLines finds the removed, changed and added lines', () => {
  const lines = [buildLine({ id: 'same' }), buildLine({ id: 'changed', qty: '4' }), buildLine({ id: 'removed' })];
  const targetLines = [buildLine({ id: 'same' }), buildLine({ id: 'changed', qty: '2' }), buildLine({ id: 'added' })];

  assert.deepEqual(diffLines(lines, targetLines), {
    removedLines: [buildLine({ id: 'removed' })],
    changedLines: [buildLine({ id: 'changed', qty: '2' })],
    addedLines: [buildLine({ id: 'added' })],
  });
});

test('lines that differ only in their timestamps are equal', () => {
  assert.equal(areLinesEqual([buildLine()], [buildLine({ updatedAt: '2027-03-01T10:00:00.000Z' })]), true);
});
