import { compareAmounts, listUnsettledOrders, sumBalances } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectOrders } from '../../store/recordSelectors';

const NO_ORDERS = [];

const selectUnsettledOrdersByCustomerId = createSelector([selectOrders], (orders) => {
  const ordersByCustomerId = {};
  for (const order of listUnsettledOrders(orders)) {
    ordersByCustomerId[order.customerId] ??= [];
    ordersByCustomerId[order.customerId].push(order);
  }
  return ordersByCustomerId;
});

/** Returns the customer's unpaid and overpaid orders, oldest first. The cache holds them at any age. */
export const selectUnsettledOrders = (state, customerId) =>
  selectUnsettledOrdersByCustomerId(state)[customerId] ?? NO_ORDERS;

/** Returns the sum of the customer's unpaid orders less their overpayments, or null when nothing remains. */
export function selectCustomerBalanceDue(state, customerId) {
  const balanceDue = sumBalances(selectUnsettledOrders(state, customerId));
  return compareAmounts(balanceDue, 0) > 0 ? balanceDue : null;
}
