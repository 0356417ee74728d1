// An overpayment moves to another order of the customer as a pair of payments: a negative one on the overpaid order, and a
// positive one on the unpaid order. Each names the other as its `counterpart`. No money is taken or returned.

import { buildNewPayment, getLowerAmount, isOrderOverpaid, isOrderUnpaid, negateAmount } from './payments.js';
import { listUnsettledOrders } from './statements.js';
import { findLastPaymentMethod } from './tenders.js';
import { compareAmounts, subtractAmounts } from './totals.js';
import { getOrderWriteTime } from './writeTimes.js';

export function canMoveOverpayment(sourceOrder, targetOrder, amount) {
  return (
    sourceOrder.id !== targetOrder.id &&
    sourceOrder.customerId === targetOrder.customerId &&
    isOrderOverpaid(sourceOrder) &&
    compareAmounts(amount, negateAmount(sourceOrder.balanceDue)) <= 0
  );
}

/** Returns the `sourcePayment` and `targetPayment` of a move. They have one time and one method, so they sum to 0 in any report. */
export function buildMovedPayments(sourceOrder, targetOrder, { id, sourcePaymentId, amount }, writtenAt) {
  const paymentMethod = findLastPaymentMethod([sourceOrder]);
  const movedAt = getOrderWriteTime(sourceOrder, getOrderWriteTime(targetOrder, writtenAt));
  return {
    sourcePayment: {
      ...buildNewPayment(sourceOrder, { id: sourcePaymentId, amount: negateAmount(amount), paymentMethod }, movedAt),
      counterpart: { id, orderId: targetOrder.id, orderNumber: targetOrder.number },
    },
    targetPayment: {
      ...buildNewPayment(targetOrder, { id, amount, paymentMethod }, movedAt),
      counterpart: { id: sourcePaymentId, orderId: sourceOrder.id, orderNumber: sourceOrder.number },
    },
  };
}

/**
 * Settles the unpaid ones of a customer's `orders` with the overpaid ones, oldest first. Returns the `moves`, each
 * `{ sourceOrder, order, amount }`, and the orders that are still unpaid, with their remaining `balanceDue`.
 */
export function allocateOverpayments(orders) {
  const unsettledOrders = listUnsettledOrders(orders);
  let unpaidOrders = unsettledOrders.filter(isOrderUnpaid);
  const moves = [];
  for (const sourceOrder of unsettledOrders.filter(isOrderOverpaid)) {
    let remainingAmount = negateAmount(sourceOrder.balanceDue);
    while (unpaidOrders.length > 0 && compareAmounts(remainingAmount, 0) > 0) {
      const [order, ...laterOrders] = unpaidOrders;
      const amount = getLowerAmount(remainingAmount, order.balanceDue);
      const changedOrder = { ...order, balanceDue: subtractAmounts(order.balanceDue, amount) };
      moves.push({ sourceOrder, order, amount });
      remainingAmount = subtractAmounts(remainingAmount, amount);
      unpaidOrders = isOrderUnpaid(changedOrder) ? [changedOrder, ...laterOrders] : laterOrders;
    }
  }
  return { moves, unpaidOrders };
}
