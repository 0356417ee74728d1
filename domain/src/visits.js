// A booking and a hold are fields beside an order's status.

import { OPEN_STATUSES } from './enums.js';
import { hasPermission } from './permissions.js';

const BOOKABLE_STATUSES = ['received', 'diagnosing', 'awaiting_approval'];
const HOLDABLE_STATUSES = [...BOOKABLE_STATUSES, 'in_progress'];
const BOOKING_GRACE_PERIOD_MS = 60 * 60 * 1000;
const HOLD_FIELD_NAMES = ['holdReason', 'holdUntil'];

/** True for an open order whose vehicle has not arrived. */
export function isOrderBooked({ status, arrivedAt }) {
  return OPEN_STATUSES.includes(status) && arrivedAt === null;
}

/** True for a delivered order that was reopened although its vehicle has left. */
export function isOrderInCorrection({ status, previousDeliveryAt }) {
  return OPEN_STATUSES.includes(status) && Boolean(previousDeliveryAt);
}

export function isOrderInShop(order) {
  return OPEN_STATUSES.includes(order.status) && !isOrderBooked(order) && !isOrderInCorrection(order);
}

/** A booking is missed one hour after `bookedFor`. `now` is in epoch milliseconds. */
export function isBookingMissed(order, now) {
  return (
    isOrderBooked(order) && order.bookedFor !== null && now > Date.parse(order.bookedFor) + BOOKING_GRACE_PERIOD_MS
  );
}

/** An order can be booked until work on it starts. */
export function canBookOrder({ status }) {
  return BOOKABLE_STATUSES.includes(status);
}

/** An order can be on hold until it is ready or closed. */
export function canHoldOrder({ status }) {
  return HOLDABLE_STATUSES.includes(status);
}

export function isOrderOnHold(order) {
  return canHoldOrder(order) && order.holdReason !== null;
}

/** A technician can edit only the hold, and only of their own order. */
export function canEditOrderFields({ role, userId }, order, fieldNames) {
  const isOwnHold = order.assignedTo === userId && fieldNames.every((name) => HOLD_FIELD_NAMES.includes(name));
  return isOwnHold || hasPermission(role, 'manageOrders');
}

/** Returns the arrival and hold fields of `order` after a step to `status`. Starting work implies the arrival. */
export function buildVisitChanges(order, status, changedAt) {
  const keepsHold = canHoldOrder(order) && canHoldOrder({ status });
  return {
    arrivedAt: order.arrivedAt ?? (status === 'in_progress' ? changedAt : null),
    holdReason: keepsHold ? order.holdReason : null,
    holdUntil: keepsHold ? order.holdUntil : null,
  };
}
