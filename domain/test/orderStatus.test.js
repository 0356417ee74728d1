import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  areLinesLocked,
  buildStatusChanges,
  canAttachToOrder,
  canDeleteOrder,
  canViewOrder,
  findStatusBlocker,
  listStatusSteps,
} from '../src/index.js';
import { buildOrder } from './support/records.js';

const TODAY = '2027-03-01';
const NOW = '2027-03-01T10:00:00.000Z';
const STAFF = { role: 'staff', userId: 'user-1' };

function findBlocker(orderFields, status, options) {
  return findStatusBlocker({ order: buildOrder(orderFields), status, role: 'manager', today: TODAY, ...options });
}

test('an order can move one step forward', () => {
  assert.equal(findBlocker({ status: 'received' }, 'diagnosing', { role: 'staff' }), null);
});

test('an order cannot skip a step', () => {
  assert.equal(findBlocker({ status: 'received' }, 'in_progress'), 'invalid_transition');
});

for (const [description, quote, expected] of [
  ['a draft', { status: 'draft', validUntil: TODAY }, 'quote_required'],
  ['a rejected quote', { status: 'rejected', validUntil: TODAY }, 'quote_required'],
  ['an expired quote', { status: 'sent', validUntil: '2027-02-28' }, 'quote_required'],
  ['a sent quote on its last day', { status: 'sent', validUntil: TODAY }, null],
  ['an accepted quote past its date', { status: 'accepted', validUntil: '2027-02-28' }, null],
]) {
  test(`awaiting_approval is ${expected ? 'blocked' : 'allowed'} with ${description}`, () => {
    assert.equal(findBlocker({ status: 'diagnosing', quotes: [quote] }, 'awaiting_approval'), expected);
  });
}

test('delivery is blocked when the only receipt is void', () => {
  assert.equal(findBlocker({ status: 'ready', receipts: [{ voidedAt: NOW }] }, 'delivered'), 'receipt_required');
});

test('staff can deliver an order that has a receipt', () => {
  assert.equal(findBlocker({ status: 'ready', receipts: [{ voidedAt: null }] }, 'delivered', { role: 'staff' }), null);
});

test('a manager can deliver without a receipt by giving a reason', () => {
  assert.equal(findBlocker({ status: 'ready' }, 'delivered', { overrideReason: 'Warranty' }), null);
});

test('staff cannot override a missing receipt', () => {
  assert.equal(
    findBlocker({ status: 'ready' }, 'delivered', { role: 'staff', overrideReason: 'Warranty' }),
    'forbidden',
  );
});

test('staff cannot move an order back', () => {
  assert.equal(findBlocker({ status: 'ready' }, 'in_progress', { role: 'staff' }), 'forbidden');
});

test('a step back to awaiting_approval needs no quote', () => {
  assert.equal(findBlocker({ status: 'in_progress' }, 'awaiting_approval'), null);
});

test('a ready order can be cancelled', () => {
  assert.equal(findBlocker({ status: 'ready' }, 'cancelled'), null);
});

test('a delivered order cannot be cancelled', () => {
  assert.equal(findBlocker({ status: 'delivered' }, 'cancelled'), 'invalid_transition');
});

test('a cancelled order reopens only to the status that it had', () => {
  const order = { status: 'cancelled', statusBeforeCancel: 'in_progress' };

  assert.equal(findBlocker(order, 'in_progress'), null);
  assert.equal(findBlocker(order, 'received'), 'invalid_transition');
});

test('cancelling sets closedAt and statusBeforeCancel', () => {
  const { closedAt, statusBeforeCancel } = buildStatusChanges({ status: 'ready' }, 'cancelled', NOW);

  assert.deepEqual([closedAt, statusBeforeCancel], [NOW, 'ready']);
});

test('reopening clears closedAt', () => {
  assert.equal(buildStatusChanges({ status: 'delivered' }, 'ready', NOW).closedAt, null);
});

test('a move over several statuses is listed as single steps', () => {
  assert.deepEqual(listStatusSteps({ status: 'received' }, 'awaiting_approval'), [
    { fromStatus: 'received', status: 'diagnosing' },
    { fromStatus: 'diagnosing', status: 'awaiting_approval' },
  ]);
});

test('only a non-void receipt locks the lines of an open order', () => {
  assert.equal(areLinesLocked(buildOrder({ receipts: [{ voidedAt: null }] })), true);
  assert.equal(areLinesLocked(buildOrder({ receipts: [{ voidedAt: NOW }] })), false);
});

test('the lines of a closed order are locked', () => {
  assert.equal(areLinesLocked(buildOrder({ status: 'cancelled' })), true);
});

test('an order with only a draft quote can be deleted', () => {
  assert.equal(canDeleteOrder(buildOrder({ quotes: [{ status: 'draft' }] })), true);
});

test('an order with a void payment cannot be deleted', () => {
  assert.equal(canDeleteOrder(buildOrder({ payments: [{ voidedAt: NOW }] })), false);
});

test('staff can view an open order only when it is assigned to them', () => {
  assert.equal(canViewOrder(STAFF, buildOrder({ assignedTo: 'user-1' })), true);
  assert.equal(canViewOrder(STAFF, buildOrder({ assignedTo: 'user-2' })), false);
});

test('staff can view any closed order', () => {
  assert.equal(canViewOrder(STAFF, buildOrder({ status: 'delivered' })), true);
});

test('staff can attach to an order only when it is or was assigned to them', () => {
  assert.equal(canAttachToOrder(STAFF, buildOrder({ events: [{ eventPayload: { assignedTo: 'user-1' } }] })), true);
  assert.equal(canAttachToOrder(STAFF, buildOrder({ events: [{ eventPayload: {} }] })), false);
});

test('requiresApproval is not met by an approval that a rejected revision follows', () => {
  const order = { status: 'awaiting_approval', quotes: [{ status: 'accepted' }, { status: 'rejected' }] };

  assert.equal(findBlocker(order, 'in_progress', { requiresApproval: true }), 'approval_required');
});
