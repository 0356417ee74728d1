import assert from 'node:assert/strict';
import { test } from 'node:test';

import Big from 'big.js';
import fc from 'fast-check';

import {
  applyDiscount,
  calculateLineAmount,
  calculateListAmount,
  calculateMaxDiscount,
  calculateTotals,
  compareAmounts,
  createAmountDiscountSchema,
  getFieldErrors,
  parseTypedPercent,
  percentDiscountSchema,
  removeDiscount,
  roundAmount,
  subtractAmounts,
  updateLineSchema,
} from '../src/index.js';
import { buildLine } from './support/records.js';

const FREE_DIAGNOSIS = buildLine({ kind: 'labor', unitPrice: '0.00', listUnitPrice: '60.00' });

const listAmounts = (lines) => lines.map(calculateLineAmount);
const getSubtotal = (lines) => calculateTotals(lines).subtotal;
const parsePercent = (text) => percentDiscountSchema.safeParse({ discountRate: parseTypedPercent(text) });

for (const [qty, unitPrice, discountRate, expectedAmount] of [
  ['40', '0.15', '0.1', '5.40'],
  ['650', '0.05', '0.1', '29.25'],
  ['650', '0.05', '0.15', '27.63'],
  ['650', '0.05', '0.25', '24.38'],
  ['1', '54.50', '0.15', '46.33'],
]) {
  test(`${qty} × ${unitPrice} at the discount rate ${discountRate} is ${expectedAmount}`, () => {
    assert.equal(getSubtotal(applyDiscount([buildLine({ qty, unitPrice })], { discountRate })), expectedAmount);
  });
}

test('a discounted line stays exact when its quantity changes', () => {
  const [line] = applyDiscount([buildLine({ unitPrice: '0.15' })], { discountRate: '0.1' });

  assert.equal(calculateLineAmount({ ...line, qty: '40' }), '5.40');
});

test('a discount on all lines leaves a free line free', () => {
  const lines = [FREE_DIAGNOSIS, buildLine({ unitPrice: '200.00', taxRate: '0.1' })];

  assert.equal(calculateTotals(applyDiscount(lines, { discountRate: '0.1' })).total, '198.00');
});

test('a discount replaces the larger one that the lines share', () => {
  const lines = applyDiscount([FREE_DIAGNOSIS, buildLine(), buildLine({ unitPrice: '33.33' })], {
    discountRate: '0.2',
  });

  assert.deepEqual(listAmounts(applyDiscount(lines, { discountRate: '0.1' })), ['0.00', '90.00', '30.00']);
});

test('a discount replaces a line’s smaller own discount', () => {
  const lines = [buildLine({ unitPrice: '95.00', listUnitPrice: '100.00' }), buildLine()];

  assert.deepEqual(listAmounts(applyDiscount(lines, { discountRate: '0.1' })), ['90.00', '90.00']);
});

test('an amount is split over the lines without losing a cent', () => {
  const lines = applyDiscount([buildLine(), buildLine(), buildLine()], { discountAmount: '10.00' });

  assert.deepEqual(listAmounts(lines), ['96.66', '96.67', '96.67']);
});

test('shop supplies and lines priced at 0 take no discount', () => {
  const lines = [buildLine({ isShopSupplies: true }), buildLine({ unitPrice: '0.00' })];

  assert.deepEqual(applyDiscount(lines, { discountRate: '0.1' }), lines);
});

test('removing a shared discount keeps a line’s own', () => {
  const lines = applyDiscount([FREE_DIAGNOSIS, buildLine()], { discountRate: '0.1' });

  assert.deepEqual(listAmounts(removeDiscount(lines)), ['0.00', '100.00']);
});

test('without a shared discount, removing clears the lines’ own', () => {
  assert.deepEqual(listAmounts(removeDiscount([FREE_DIAGNOSIS, buildLine()])), ['60.00', '100.00']);
});

test('an amount above the price is refused', () => {
  const schema = createAmountDiscountSchema(calculateMaxDiscount([FREE_DIAGNOSIS, buildLine()]));

  const { error } = schema.safeParse({ discountAmount: '100.01' });

  assert.deepEqual(getFieldErrors(error), { discountAmount: 'That’s more than the price before tax.' });
});

for (const text of ['12.5', '12,5', ' 12.5 % ', '١٢٫٥٪']) {
  test(`the typed discount "${text}" is the rate 0.125`, () => {
    assert.equal(parsePercent(text).data.discountRate, '0.125');
  });
}

for (const [text, expectedMessage] of [
  ['', 'Enter a percent, like 10.'],
  ['ten', 'Enter a percent, like 10.'],
  ['-5', 'Enter 0 or more.'],
  ['101', 'Enter 100% or less.'],
]) {
  test(`the typed discount "${text}" is refused`, () => {
    assert.deepEqual(getFieldErrors(parsePercent(text).error), { discountRate: expectedMessage });
  });
}

/** Decimals of `scale` steps to the unit, as often below 500 steps as up to `maxStepCount`. */
function createDecimalArbitrary({ minStepCount, maxStepCount, scale }) {
  const stepCounts = [500, maxStepCount].map((max) => fc.integer({ min: minStepCount, max }));
  return fc.oneof(...stepCounts).map((stepCount) => new Big(stepCount).div(scale).toFixed());
}

const rateArbitrary = createDecimalArbitrary({ minStepCount: 0, maxStepCount: 10_000, scale: 10_000 });
const lineArbitrary = fc
  .record({
    qty: createDecimalArbitrary({ minStepCount: 1, maxStepCount: 99_999_999, scale: 1000 }),
    unitPrice: createDecimalArbitrary({ minStepCount: 0, maxStepCount: 99_999_999_999, scale: 100 }).map(roundAmount),
  })
  .map(buildLine);
const linesArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 8 });
const discountedLineArbitrary = fc
  .tuple(lineArbitrary, rateArbitrary)
  .map(([line, discountRate]) => applyDiscount([line], { discountRate })[0]);
const mixedLinesArbitrary = fc.array(fc.oneof(lineArbitrary, discountedLineArbitrary), { minLength: 1, maxLength: 8 });

function assertProperty(linesSource, assertResult) {
  fc.assert(fc.property(linesSource, rateArbitrary, assertResult), { numRuns: 200 });
}

test('any percent discount leaves the subtotal less that percent, rounded once', () => {
  assertProperty(linesArbitrary, (lines, discountRate) => {
    const expectedSubtotal = roundAmount(new Big(1).minus(discountRate).times(getSubtotal(lines)));

    assert.equal(getSubtotal(applyDiscount(lines, { discountRate })), expectedSubtotal);
  });
});

test('any amount discount takes off exactly that amount', () => {
  assertProperty(mixedLinesArbitrary, (lines, fraction) => {
    const subtotal = calculateMaxDiscount(lines);
    const discountAmount = roundAmount(new Big(subtotal).times(fraction));

    assert.equal(getSubtotal(applyDiscount(lines, { discountAmount })), subtractAmounts(subtotal, discountAmount));
  });
});

test('any discounted line is valid input, and costs at most its list amount', () => {
  assertProperty(mixedLinesArbitrary, (lines, discountRate) => {
    for (const line of applyDiscount(lines, { discountRate })) {
      assert.equal(updateLineSchema.parse(line).unitPrice, line.unitPrice);
      assert.ok(compareAmounts(calculateLineAmount(line), calculateListAmount(line)) <= 0);
    }
  });
});
