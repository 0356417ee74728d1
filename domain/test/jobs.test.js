import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildJobLines,
  buildNewOrderLines,
  buildTemplateLine,
  calculateTotals,
  groupLinesByJob,
} from '../src/index.js';
import { buildLine } from './support/records.js';

const company = { laborRate: '120.00', laborTaxRate: '0', partTaxRate: '0' };

test('lines are grouped by job, followed by the loose lines and then shop supplies', () => {
  const groups = groupLinesByJob([
    buildLine({ id: 'supplies', isShopSupplies: true, unitPrice: '5.00' }),
    buildLine({ id: 'pads', jobName: 'Brakes' }),
    buildLine({ id: 'bulb' }),
    buildLine({ id: 'oil', jobName: 'Oil change' }),
    buildLine({ id: 'rotors', jobName: 'Brakes' }),
  ]);

  assert.deepEqual(
    groups.map(({ jobName, lines, subtotal }) => [jobName, lines.map(({ id }) => id), subtotal]),
    [
      ['Brakes', ['pads', 'rotors'], '200.00'],
      ['Oil change', ['oil'], '100.00'],
      [null, ['bulb', 'supplies'], '105.00'],
    ],
  );
});

test('a saved job that the order already has is added under a numbered name', () => {
  const [line] = buildJobLines({ company }, { name: 'Tire repair', lines: [buildLine()] }, [
    buildLine({ jobName: 'tire repair' }),
  ]);

  assert.equal(line.jobName, 'Tire repair (2)');
});

test('a saved job keeps a line’s price before its discount', () => {
  assert.equal(
    buildTemplateLine(company, buildLine({ unitPrice: '90.00', listUnitPrice: '100.00' })).unitPrice,
    '100.00',
  );
});

test('declined work that a new order also repeats is added once', () => {
  const lines = [buildLine({ description: 'Timing belt', unitPrice: '850.00' })];

  const newLines = buildNewOrderLines({ company }, { repeatedLines: lines, declinedLines: lines });

  assert.equal(calculateTotals(newLines).total, '850.00');
});

test('a declined job keeps a line whose description a repeated job also has', () => {
  const repeatedLines = [buildLine({ description: 'Labor', jobName: 'Front brakes' })];
  const declinedLines = [buildLine({ description: 'Labor', jobName: 'Rear brakes' })];

  assert.equal(buildNewOrderLines({ company }, { repeatedLines, declinedLines }).length, 2);
});

test('a repeated order does not copy shop supplies', () => {
  assert.deepEqual(buildNewOrderLines({ company }, { repeatedLines: [buildLine({ isShopSupplies: true })] }), []);
});
