import Big from 'big.js';

import { calculateTotals, compareAmounts, roundAmount, subtractAmounts, sumAmounts } from './totals.js';

export const OVERPAYMENT_MESSAGE = 'This is more than the balance due.';

const RECEIPT_STATUSES = ['ready', 'delivered'];
const BANKNOTE_VALUES = [5, 10, 20, 50, 100];
const CASH_SUGGESTION_COUNT = 3;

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

/** False while work can still be added, so that a payment is a deposit. */
export function isTotalFinal(order) {
  return RECEIPT_STATUSES.includes(order.status) || order.status === 'cancelled' || Boolean(findActiveReceipt(order));
}

/** A deposit above a total that is not final is no overpayment. */
export function isOrderOverpaid(order) {
  return isTotalFinal(order) && compareAmounts(order.balanceDue ?? 0, 0) < 0;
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

/** True when the total is final and part of it is still to be paid. */
export function hasFinalBalanceDue(order) {
  return isTotalFinal(order) && compareAmounts(order.balanceDue, 0) > 0;
}

/** A cash deposit gets no change, because the total can still grow. */
export function canGiveChange(order, paymentMethod) {
  return paymentMethod === 'cash' && hasFinalBalanceDue(order);
}

/** Splits the `amount` that the customer hands over into `amountPaid` and `change`, with the resulting `balanceDue`. */
export function calculateTender(order, { amount, paymentMethod }) {
  const givesChange = canGiveChange(order, paymentMethod) && exceedsAmountDue(order, amount);
  const amountPaid = givesChange ? order.balanceDue : amount;
  return {
    amountPaid,
    change: subtractAmounts(amount, amountPaid),
    balanceDue: subtractAmounts(order.balanceDue, amountPaid),
  };
}

/** Returns the round amounts above `amountDue` that a customer is likely to hand over, lowest first. */
export function listCashSuggestions(amountDue) {
  const amounts = BANKNOTE_VALUES.map((value) =>
    roundAmount(new Big(amountDue).div(value).round(0, Big.roundUp).times(value)),
  );
  return [...new Set(amounts)]
    .filter((amount) => compareAmounts(amount, amountDue) > 0)
    .sort(compareAmounts)
    .slice(-CASH_SUGGESTION_COUNT);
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

/** A payment that was refunded can be voided only after its refund. */
export function canVoidPayment(order, payment) {
  return canRecordPayment(order, negateAmount(payment.amount));
}
