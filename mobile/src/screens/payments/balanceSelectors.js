import { isOrderUnpaid, listUnsettledOrders, sumBalances } from '@hoistbook/domain';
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

/** Returns the sum of the customer's unpaid orders, or null when there is none. Overpayments do not offset it. */
export function selectCustomerBalanceDue(state, customerId) {
  const unpaidOrders = selectUnsettledOrders(state, customerId).filter(isOrderUnpaid);
  return unpaidOrders.length > 0 ? sumBalances(unpaidOrders) : null;
}
