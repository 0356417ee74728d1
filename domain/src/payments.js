import { calculateTotals, compareAmounts, subtractAmounts, sumAmounts } from './totals.js';
import { getOrderWriteTime } from './writeTimes.js';

export const OVERPAYMENT_MESSAGE = 'This is more than the balance due.';

const RECEIPT_STATUSES = ['ready', 'delivered'];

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

export function hasRefundableAmount(order) {
  return compareAmounts(calculatePaidTotal(order), 0) > 0;
}

export function getActiveCredits(order) {
  return order.credits.filter((credit) => !credit.voidedAt);
}

export function calculateCreditTotal(order) {
  return sumAmounts(getActiveCredits(order).map((credit) => credit.amount));
}

export function getLowerAmount(left, right) {
  return compareAmounts(left, right) < 0 ? left : right;
}

/** Such an order bills none of its lines. */
export function isCancelledWithoutReceipt(order) {
  return order.status === 'cancelled' && !findActiveReceipt(order);
}

/**
 * Returns what the customer has to pay in all: the total less credits, and at least 0. A cancellation fee is kept from
 * the deposit, so it never exceeds the paid total.
 */
export function calculateChargedTotal(order) {
  if (isCancelledWithoutReceipt(order)) {
    return getLowerAmount(order.cancellationFee ?? '0.00', calculatePaidTotal(order));
  }
  return subtractAmounts(order.total, getLowerAmount(calculateCreditTotal(order), order.total));
}

/** Returns `subtotal`, `taxTotal`, `total` and `balanceDue`. */
export function calculateOrderAmounts(order) {
  const totals = calculateTotals(order.lines);
  const chargedTotal = calculateChargedTotal({ ...order, ...totals });
  return { ...totals, balanceDue: subtractAmounts(chargedTotal, calculatePaidTotal(order)) };
}

/** True for a delivered or receipted order with a positive balance. `balanceDue` is null for staff. */
export function isOrderUnpaid(order) {
  const isBilled = order.status === 'delivered' || Boolean(findActiveReceipt(order));
  return isBilled && compareAmounts(order.balanceDue ?? 0, 0) > 0;
}

/** False while work can still be added, so that a payment is a deposit. */
export function isTotalFinal(order) {
  return RECEIPT_STATUSES.includes(order.status) || order.status === 'cancelled' || Boolean(findActiveReceipt(order));
}

/** A deposit above a total that is not final is no overpayment. */
export function isOrderOverpaid(order) {
  return isTotalFinal(order) && compareAmounts(order.balanceDue ?? 0, 0) < 0;
}

/** True for an unpaid or overpaid order. Work that is not billed yet, and a deposit for it, are no open balance. */
export function hasOpenBalance(order) {
  // Most orders are settled, and comparing the text skips them without decimal arithmetic.
  return order.balanceDue !== '0.00' && (isOrderUnpaid(order) || isOrderOverpaid(order));
}

/** Returns `balanceDue`, or "0.00" when it is negative. */
export function getAmountDue({ balanceDue }) {
  return compareAmounts(balanceDue, 0) > 0 ? balanceDue : '0.00';
}

export function exceedsAmountDue(order, amount) {
  return compareAmounts(amount, getAmountDue(order)) > 0;
}

/** Returns the error code that blocks issuing a receipt for `order`, or null. */
export function findReceiptBlocker(order) {
  if (findActiveReceipt(order)) {
    return 'receipt_exists';
  }
  if (!RECEIPT_STATUSES.includes(order.status)) {
    return 'order_not_ready';
  }
  return order.lines.length === 0 ? 'lines_required' : null;
}

/** True for delivered work that is charged but on no receipt, so that its tax is not reported. False for staff. */
export function needsReceipt(order) {
  const isUnreceipted = order.status === 'delivered' && order.balanceDue !== null && !findActiveReceipt(order);
  return isUnreceipted && compareAmounts(calculateChargedTotal(order), 0) > 0;
}

/** True when the total is final and part of it is still to be paid. */
export function hasFinalBalanceDue(order) {
  return isTotalFinal(order) && compareAmounts(order.balanceDue, 0) > 0;
}

export function isRefund(payment) {
  return compareAmounts(payment.amount, 0) < 0;
}

export function negateAmount(amount) {
  return subtractAmounts(0, amount);
}

/** Refunds never exceed payments. `amount` is negative for a refund. */
export function canRecordPayment(order, amount) {
  return compareAmounts(calculatePaidTotal(order), negateAmount(amount)) >= 0;
}

/** A fee is kept from what was paid on a cancelled order without a receipt. */
export function canKeepFee(order, amount) {
  return isCancelledWithoutReceipt(order) && compareAmounts(amount, calculatePaidTotal(order)) <= 0;
}

/** A payment that was refunded can be voided only after its refund. */
export function canVoidPayment(order, payment) {
  return canRecordPayment(order, negateAmount(payment.amount));
}

/** `paidAt` can precede `writtenAt`, as for a transfer that is recorded days later. */
export function buildNewPayment(order, { id, amount, paymentMethod, reference = null, paidAt }, writtenAt) {
  return {
    id,
    orderId: order.id,
    amount,
    paymentMethod,
    reference,
    counterpart: null,
    paidAt: getOrderWriteTime(order, paidAt && paidAt < writtenAt ? paidAt : writtenAt),
    voidedAt: null,
  };
}
