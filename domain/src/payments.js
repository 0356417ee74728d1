import { calculateTotals, compareAmounts, subtractAmounts, sumAmounts } from './totals.js';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'];

/** Returns the order's non-void receipt. There is at most one. */
export function findActiveReceipt(order) {
  return order.receipts.find((receipt) => !receipt.voidedAt);
}

export function getActivePayments(order) {
  return order.payments.filter((payment) => !payment.voidedAt);
}

export function calculatePaidTotal(order) {
  return sumAmounts(getActivePayments(order).map((payment) => payment.amount));
}

/** Returns `subtotal`, `taxTotal`, `total` and `balanceDue`. A cancelled order without a receipt bills nothing. */
export function calculateOrderAmounts(order) {
  const totals = calculateTotals(order.lines);
  const billedTotal = order.status === 'cancelled' && !findActiveReceipt(order) ? 0 : totals.total;
  return { ...totals, balanceDue: subtractAmounts(billedTotal, calculatePaidTotal(order)) };
}

/** True for a delivered or receipted order with a positive balance. `balanceDue` is null for staff. */
export function isOrderUnpaid(order) {
  const isBilled = order.status === 'delivered' || Boolean(findActiveReceipt(order));
  return isBilled && compareAmounts(order.balanceDue ?? 0, 0) > 0;
}
