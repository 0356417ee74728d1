import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculatePartsCost } from '../src/index.js';

const buildPart = (fields) => ({ kind: 'part', qty: '1', unitPrice: '50.00', unitCost: null, ...fields });

test('a part without a cost is in neither figure', () => {
  const lines = [buildPart({ qty: '4.125', unitPrice: '9.99', unitCost: '6.15' }), buildPart()];

  assert.deepEqual(calculatePartsCost(lines), { costedPartsSubtotal: '41.21', partsCost: '25.37' });
});

test('a cost of 0.00 is a cost', () => {
  assert.deepEqual(calculatePartsCost([buildPart({ unitCost: '0.00' })]), {
    costedPartsSubtotal: '50.00',
    partsCost: '0.00',
  });
});

test('both figures are null when no part has a cost', () => {
  assert.deepEqual(calculatePartsCost([buildPart()]), { costedPartsSubtotal: null, partsCost: null });
});
