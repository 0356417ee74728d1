import { OPEN_STATUSES, STATUS_FLOW } from './enums.js';
import { findActiveReceipt } from './payments.js';
import { buildVisitChanges } from './visits.js';
import { getOrderWriteTime } from './writeTimes.js';
import { hasPermission } from './permissions.js';
import { findLatestQuote, hasSentQuote } from './quotes.js';

/** A phone caches every order that was closed within this many days. */
export const CACHED_ORDER_DAYS = 90;

export function isOrderOpen(order) {
  return OPEN_STATUSES.includes(order.status);
}

/** Staff see an open order only while it is assigned to them. */
export function canViewOrder({ role, userId }, order) {
  return hasPermission(role, 'viewAllOrders') || !isOrderOpen(order) || order.assignedTo === userId;
}

/** For notes and media. A past assignment counts, so that work queued before a reassignment is not lost. */
export function canAttachToOrder({ role, userId }, order) {
  return hasPermission(role, 'viewAllOrders') || order.events.some((event) => event.eventPayload.assignedTo === userId);
}

export function areLinesLocked(order) {
  return !isOrderOpen(order) || Boolean(findActiveReceipt(order));
}

/** An order with a numbered document or a payment can be cancelled, but not deleted. */
export function canDeleteOrder({ quotes, receipts, payments }) {
  return quotes.every((quote) => quote.status === 'draft') && receipts.length === 0 && payments.length === 0;
}

/** Cancelling an order that has a receipt needs a manager. */
export function canCancelOrder(role, order) {
  return !findActiveReceipt(order) || hasPermission(role, 'manageOrders');
}

/** `customer` and `vehicle` are those of a closed order, and undefined once deleted. */
export function canReopenOrder({ customer, vehicle }) {
  return Boolean(customer && vehicle);
}

/** Returns undefined for a closed order. */
export function getNextStatus(order) {
  return isOrderOpen(order) ? STATUS_FLOW[STATUS_FLOW.indexOf(order.status) + 1] : undefined;
}

/** Returns the status that stepping back or reopening leads to, or undefined for a received order. */
export function getPreviousStatus(order) {
  return order.status === 'cancelled' ? order.statusBeforeCancel : STATUS_FLOW[STATUS_FLOW.indexOf(order.status) - 1];
}

/** Returns the single `{ fromStatus, status }` steps that lead from the order's status to `targetStatus`. */
export function listStatusSteps(order, targetStatus) {
  const startIndex = STATUS_FLOW.indexOf(order.status);
  const endIndex = STATUS_FLOW.indexOf(targetStatus);
  if (startIndex === -1 || endIndex < startIndex) {
    return [{ fromStatus: order.status, status: targetStatus }];
  }
  return STATUS_FLOW.slice(startIndex + 1, endIndex + 1).map((status, index) => ({
    fromStatus: STATUS_FLOW[startIndex + index],
    status,
  }));
}

function findForwardBlocker({ order, status, role, today, overrideReason, requiresApproval }) {
  if (status === 'awaiting_approval' && !hasSentQuote(order, today)) {
    return 'quote_required';
  }
  if (requiresApproval && findLatestQuote(order)?.status !== 'accepted') {
    return 'approval_required';
  }
  if (status === 'delivered' && !findActiveReceipt(order)) {
    if (!overrideReason) {
      return 'receipt_required';
    }
    return hasPermission(role, 'manageOrders') ? null : 'forbidden';
  }
  return null;
}

/** Returns the error code that blocks one step of `order` to `status`, or null when the step is allowed. */
export function findStatusBlocker({ order, status, role, today, overrideReason, requiresApproval }) {
  if (status === getNextStatus(order)) {
    return findForwardBlocker({ order, status, role, today, overrideReason, requiresApproval });
  }
  if (status === getPreviousStatus(order)) {
    return hasPermission(role, 'manageOrders') ? null : 'forbidden';
  }
  if (status === 'cancelled' && isOrderOpen(order)) {
    return canCancelOrder(role, order) ? null : 'forbidden';
  }
  return 'invalid_transition';
}

/**
 * Returns the fields of `order` that a step to `status` changes. A reopened order is delivered again at the time of its
 * previous delivery, unless the step that reopened it had `hasCarReturned`.
 */
export function buildStatusChanges(order, status, writtenAt, { hasCarReturned = false } = {}) {
  const changedAt = getOrderWriteTime(order, writtenAt);
  return {
    status,
    statusBeforeCancel: status === 'cancelled' ? order.status : null,
    closedAt: isOrderOpen({ status }) ? null : changedAt,
    ...buildVisitChanges(order, status, changedAt),
    ...(status === 'delivered' && { closedAt: order.previousDeliveryAt ?? changedAt, previousDeliveryAt: null }),
    ...(order.status === 'delivered' && { previousDeliveryAt: hasCarReturned ? null : order.closedAt }),
    ...(order.status === 'cancelled' && { cancellationFee: null }),
  };
}

/** True for an open order that has not reached `status`. */
export function isOrderBefore(order, status) {
  return STATUS_FLOW.slice(0, STATUS_FLOW.indexOf(status)).includes(order.status);
}
