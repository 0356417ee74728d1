import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildVisitChanges,
  isBookingMissed,
  isOrderBooked,
  isOrderInCorrection,
  isOrderInShop,
  isOrderOnHold,
} from '../src/index.js';
import { buildOrder } from './support/records.js';

const BOOKED_FOR = '2026-05-04T09:00:00.000Z';
const CHANGED_AT = '2026-05-04T09:30:00.000Z';
const HOLD = { holdReason: 'Waiting for parts', holdUntil: '2026-05-11' };

const buildBooking = (fields) => buildOrder({ arrivedAt: null, bookedFor: BOOKED_FOR, ...fields });

test('an open order without an arrival is booked and not in the shop', () => {
  const order = buildBooking();

  assert.deepEqual([isOrderBooked(order), isOrderInShop(order)], [true, false]);
});

test('an order that is reopened for a correction is not in the shop', () => {
  const order = buildOrder({ status: 'ready', previousDeliveryAt: CHANGED_AT });

  assert.deepEqual([isOrderInCorrection(order), isOrderInShop(order)], [true, false]);
});

test('a cancelled booking is no longer booked', () => {
  assert.equal(isOrderBooked(buildBooking({ status: 'cancelled' })), false);
});

test('a booking is missed one hour after its time', () => {
  const times = ['2026-05-04T10:00:00Z', '2026-05-04T10:01:00Z'].map(Date.parse);

  assert.deepEqual(
    times.map((now) => isBookingMissed(buildBooking(), now)),
    [false, true],
  );
});

test('a booking without a date is never missed', () => {
  assert.equal(isBookingMissed(buildBooking({ bookedFor: null }), Date.parse('2030-01-01')), false);
});

test('a step to awaiting_approval keeps an order booked', () => {
  assert.equal(
    buildVisitChanges(buildBooking({ status: 'diagnosing' }), 'awaiting_approval', CHANGED_AT).arrivedAt,
    null,
  );
});

test('a step to in_progress keeps the hold', () => {
  const order = buildOrder({ status: 'awaiting_approval', ...HOLD });

  assert.equal(buildVisitChanges(order, 'in_progress', CHANGED_AT).holdReason, 'Waiting for parts');
});

test('a hold that syncs after the order became ready has no effect', () => {
  assert.equal(isOrderOnHold(buildOrder({ status: 'ready', ...HOLD })), false);
});
