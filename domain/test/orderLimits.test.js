import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateOrderBytes, EMPTY_ORDER_CHILDREN, findOrderLimitMessage } from '../src/index.js';

const buildOrder = (fields) => ({ ...EMPTY_ORDER_CHILDREN, closedAt: null, ...fields });
const buildItems = (length) => Array.from({ length }, () => ({}));
const FULL_ORDER = buildOrder({ complaint: 'x'.repeat(8 * 1024 * 1024) });

for (const [listName, maxCount] of Object.entries({
  notes: 500,
  payments: 200,
  quotes: 50,
  receipts: 50,
  credits: 50,
})) {
  test(`an order can have ${maxCount} ${listName} and no more`, () => {
    assert.equal(findOrderLimitMessage(buildOrder({ [listName]: buildItems(maxCount) })), null);
    assert.match(
      findOrderLimitMessage(buildOrder({ [listName]: buildItems(maxCount + 1) })),
      RegExp(`most ${maxCount} `),
    );
  });
}

test('an order with too many notes still takes a payment', () => {
  const order = buildOrder({ notes: buildItems(600) });

  assert.equal(findOrderLimitMessage({ ...order, payments: buildItems(1) }, order), null);
});

test('an order cannot grow past 8 MB', () => {
  assert.match(findOrderLimitMessage({ ...FULL_ORDER, notes: buildItems(1) }, FULL_ORDER), /order is full/);
});

test('a full order can shrink', () => {
  assert.equal(findOrderLimitMessage(FULL_ORDER, { ...FULL_ORDER, notes: buildItems(1) }), null);
});

test('a full order takes a payment', () => {
  assert.equal(findOrderLimitMessage({ ...FULL_ORDER, payments: buildItems(1) }, FULL_ORDER), null);
});

test('a payment of a full order can be voided', () => {
  const order = { ...FULL_ORDER, payments: [{ voidedAt: '2026-05-02T10:00:00.000Z' }] };

  assert.equal(findOrderLimitMessage(order, { ...FULL_ORDER, payments: buildItems(1) }), null);
});

test('a full order can be closed', () => {
  assert.equal(findOrderLimitMessage({ ...FULL_ORDER, closedAt: '2026-05-02T10:00:00.000Z' }, FULL_ORDER), null);
});

test('the size of an order counts its lines once more for each draft', () => {
  const order = buildOrder({ lines: [{ description: 'x'.repeat(10_000) }], quotes: [{ status: 'draft' }] });

  assert.equal(Math.round(calculateOrderBytes(order) / 1000), 20);
});
