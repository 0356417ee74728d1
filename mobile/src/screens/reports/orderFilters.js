import { isOrderUnpaid } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectOrders } from '../../store/recordSelectors';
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

/** Oldest first. The list is complete offline too, because the cache has every order with a balance. */
export const selectUnpaidOrders = createSelector([selectOrders], (orders) =>
  orders.filter(isOrderUnpaid).sort((left, right) => (left.openedAt < right.openedAt ? -1 : 1)),
);
