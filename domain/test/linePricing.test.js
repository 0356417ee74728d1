import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyLineChanges,
  buildNewLine,
  buildRepeatedLine,
  buildRepeatedLines,
  calculateMarkedUpPrice,
  calculateTotals,
} from '../src/index.js';
import { buildLine } from './support/records.js';

function buildPricing(companyFields, customer) {
  return { company: { laborRate: '120.00', laborTaxRate: '0', partTaxRate: '0.0825', ...companyFields }, customer };
}

const PRICING = buildPricing();
const RAISED_PRICING = buildPricing({ laborRate: '130.00', partTaxRate: '0.09' });
const EXEMPT_PRICING = buildPricing({}, { isTaxExempt: true });

function billLine(fields, pricing = PRICING) {
  return buildNewLine(pricing, buildLine({ taxRate: undefined, ...fields }), '2027-03-01T10:00:00.000Z');
}

test('lines billed without tax are reused without tax', () => {
  const lines = [
    billLine({ unitPrice: '30.00', taxRate: '0' }),
    billLine({ qty: '4', unitPrice: '2.50', taxRate: '0' }),
  ];

  assert.equal(calculateTotals(buildRepeatedLines(PRICING, lines)).total, '40.00');
});

test('a line billed at the shop’s tax rate is reused at the current one', () => {
  assert.equal(buildRepeatedLine(RAISED_PRICING, billLine()).taxRate, '0.09');
});

test('a line is reused without its discount', () => {
  const { unitPrice, listUnitPrice } = buildRepeatedLine(
    PRICING,
    billLine({ unitPrice: '90.00', listUnitPrice: '100.00' }),
  );

  assert.deepEqual([unitPrice, listUnitPrice], ['100.00', null]);
});

for (const [description, fields, pricing, expectedPrice] of [
  ['at the labor rate', { unitPrice: '120.00' }, PRICING, '130.00'],
  ['at the discounted labor rate', { unitPrice: '108.00', listUnitPrice: '120.00' }, PRICING, '130.00'],
  ['at its own hourly price', { qty: '2', unitPrice: '90.00' }, PRICING, '90.00'],
  ['at a flat price that equals the labor rate', { unitPrice: '120.00', hasFlatPrice: true }, PRICING, '120.00'],
  ['without a labor rate', { unitPrice: '650.00' }, buildPricing({ laborRate: '0.00' }), '650.00'],
]) {
  test(`labor billed ${description} is reused at ${expectedPrice} once the rate is 130.00`, () => {
    const line = billLine({ kind: 'labor', ...fields }, pricing);

    assert.equal(buildRepeatedLine(RAISED_PRICING, line).unitPrice, expectedPrice);
  });
}

test('reused labor keeps its price while the company has no labor rate', () => {
  const line = billLine({ kind: 'labor', unitPrice: '120.00' });

  assert.equal(buildRepeatedLine(buildPricing({ laborRate: '0.00' }), line).unitPrice, '120.00');
});

test('a tax-exempt customer’s new line has no tax', () => {
  assert.equal(billLine({}, EXEMPT_PRICING).taxRate, '0');
});

test('a line with its own tax rate is reused without tax for a tax-exempt customer', () => {
  assert.equal(buildRepeatedLine(EXEMPT_PRICING, billLine({ taxRate: '0.05' })).taxRate, '0');
});

test('a tax-exempt customer’s line is reused with tax for another customer', () => {
  assert.equal(buildRepeatedLine(PRICING, billLine({ taxRate: '0' }, EXEMPT_PRICING)).taxRate, '0.0825');
});

test('an edit to another tax rate makes the rate the line’s own', () => {
  assert.equal(applyLineChanges(PRICING, billLine(), { taxRate: '0' }).hasOwnTaxRate, true);
});

test('a discount after a change of the labor rate does not make the old rate the line’s own', () => {
  const line = billLine({ kind: 'labor', unitPrice: '120.00' });

  assert.equal(
    applyLineChanges(RAISED_PRICING, line, { unitPrice: '108.00', listUnitPrice: '120.00' }).hasOwnPrice,
    false,
  );
});

test('a quoted line of release 1.0.0 keeps a single labor price and a tax rate of 0', () => {
  const line = buildLine({ kind: 'labor', unitPrice: '650.00', taxRate: '0', hasFlatPrice: false });

  const { unitPrice, taxRate } = buildRepeatedLine(buildPricing({ laborTaxRate: '0.05' }), line);

  assert.deepEqual([unitPrice, taxRate], ['650.00', '0']);
});

test('a markup raises the cost, rounded half up', () => {
  assert.equal(calculateMarkedUpPrice({ partsMarkupRate: '0.5' }, '10.01'), '15.02');
});

test('without a markup, a cost gives no price', () => {
  assert.equal(calculateMarkedUpPrice({ partsMarkupRate: '0' }, '10.00'), null);
});
