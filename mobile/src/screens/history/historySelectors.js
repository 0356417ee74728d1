import { compareStrings, isOrderOpen, isOrderUnpaid } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';
import { startOfMonth } from 'date-fns/startOfMonth';

import { createOrderSearchSelector } from '../../store/orderSearch';
import { createSearchSelector, selectNumberedOrder } from '../../store/recordSearch';
import { selectOrders } from '../../store/recordSelectors';
import { formatMonth } from '../../utils/dateFormat';

/** `params` narrow `GET /orders`. Unpaid needs no request, because the cache has every order with a balance. */
export const HISTORY_FILTERS = {
  all: { label: 'All', params: {}, matchesOrder: () => true },
  delivered: {
    label: 'Delivered',
    params: { status: 'delivered' },
    matchesOrder: (order) => order.status === 'delivered',
  },
  cancelled: {
    label: 'Cancelled',
    params: { status: 'cancelled' },
    matchesOrder: (order) => order.status === 'cancelled',
  },
  unpaid: { label: 'Unpaid', params: null, matchesOrder: isOrderUnpaid },
};

function compareNewestFirst(left, right) {
  return compareStrings(right.closedAt, left.closedAt) || right.number - left.number;
}

const selectClosedOrders = createSelector([selectOrders], (orders) =>
  orders.filter((order) => !isOrderOpen(order)).sort(compareNewestFirst),
);

/** Returns the cached closed orders that match `query`, newest first, without the order of an exact number. */
export const selectMatchingClosedOrders = createSearchSelector(
  [selectNumberedOrder, createOrderSearchSelector(selectClosedOrders)],
  (numberedOrder, orders) => orders.filter((order) => order !== numberedOrder),
);

/** Groups closed `orders` by the month of `closedAt`, newest first. */
export function buildMonthSections(orders) {
  const sections = [];
  let monthStart;
  for (const order of [...orders].sort(compareNewestFirst)) {
    if (!monthStart || order.closedAt < monthStart) {
      monthStart = startOfMonth(order.closedAt).toISOString();
      sections.push({ key: monthStart, title: formatMonth(order.closedAt), data: [] });
    }
    sections.at(-1).data.push(order);
  }
  return sections;
}
