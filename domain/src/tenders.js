import Big from 'big.js';

import { exceedsAmountDue, getActivePayments, hasFinalBalanceDue } from './payments.js';
import { compareAmounts, roundAmount, subtractAmounts } from './totals.js';

const BANKNOTE_VALUES = [5, 10, 20, 50, 100];
const CASH_SUGGESTION_COUNT = 3;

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

/** True when the customer is at the counter to pay: at the first receipt of a vehicle that is waiting for pickup. */
export function isPaymentExpectedAtIssue(order, customer) {
  return (
    order.status === 'ready' && order.receipts.length === 0 && !order.previousDeliveryAt && !customer?.paymentTermDays
  );
}

/** Returns the method of the latest active payment of `orders`, or undefined. */
export function findLastPaymentMethod(orders) {
  const payments = orders.flatMap(getActivePayments);
  return payments.sort((left, right) => Date.parse(left.paidAt) - Date.parse(right.paidAt)).at(-1)?.paymentMethod;
}

/** A customer with payment terms usually pays by transfer. `customer` is optional. */
export function getDefaultPaymentMethod(orders, customer) {
  return findLastPaymentMethod(orders) ?? (customer?.paymentTermDays ? 'transfer' : 'card');
}
