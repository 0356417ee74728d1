import { compareStrings, isOrderInShop } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectOpenOrders } from '../../store/recordSelectors';
import { isOrderLate } from '../../utils/orderTiming';

/** `filter` has any of `status`, `assignedTo` (null for unassigned) and `isLate`. It is a route parameter. */
export function filterOpenOrders(openOrders, { status, assignedTo, isLate }, now) {
  return openOrders.filter(
    (order) =>
      (!status || order.status === status) &&
      (assignedTo === undefined || order.assignedTo === assignedTo) &&
      (!isLate || isOrderLate(order, now)),
  );
}

/** The open orders whose vehicle has arrived, longest stay first. */
export const selectOrdersInShop = createSelector([selectOpenOrders], (orders) =>
  orders.filter(isOrderInShop).sort((left, right) => compareStrings(left.arrivedAt, right.arrivedAt)),
);
