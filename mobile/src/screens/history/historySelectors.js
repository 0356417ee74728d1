import {
  buildCustomerSearchText,
  buildOrderSearchText,
  buildVehicleSearchText,
  isOrderOpen,
  isOrderUnpaid,
  matchesSearchTerms,
  parseOrderSearchTerms,
} from '@hoistbook/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isSameMonth } from 'date-fns/isSameMonth';

import { createSearchSelector } from '../../store/recordSearch';
import { selectCustomerTable, selectOrders, selectVehicleTable } from '../../store/recordSelectors';
import { getRecord } from '../../store/recordTable';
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

const getOrderSearchText = weakMapMemoize(buildOrderSearchText);

function compareNewestFirst(left, right) {
  if (left.closedAt === right.closedAt) {
    return right.number - left.number;
  }
  return left.closedAt < right.closedAt ? 1 : -1;
}

const selectClosedOrders = createSelector([selectOrders], (orders) =>
  orders.filter((order) => !isOrderOpen(order)).sort(compareNewestFirst),
);

/** Returns the cached closed orders that match `query` by the rule of `GET /orders?search=`, newest first. */
export const selectMatchingClosedOrders = createSearchSelector(
  [selectClosedOrders, selectVehicleTable, selectCustomerTable],
  (orders, vehicleTable, customerTable, query) => {
    const terms = parseOrderSearchTerms(query);

    // A deleted vehicle or customer is only named in the order.
    function matchesQuery(order) {
      const vehicleText = getRecord(vehicleTable, order.vehicleId)?.searchText ?? buildVehicleSearchText(order.vehicle);
      const customerText =
        getRecord(customerTable, order.customerId)?.searchText ?? buildCustomerSearchText(order.customer);
      return matchesSearchTerms(`${getOrderSearchText(order)} ${vehicleText} ${customerText}`, terms);
    }

    return terms.length === 0 ? orders : orders.filter(matchesQuery);
  },
);

/** `orders` are sorted by `closedAt`. */
export function buildMonthSections(orders) {
  const sections = [];
  for (const order of orders) {
    const lastSection = sections.at(-1);
    if (lastSection && isSameMonth(lastSection.data[0].closedAt, order.closedAt)) {
      lastSection.data.push(order);
    } else {
      const title = formatMonth(order.closedAt);
      sections.push({ key: title, title, data: [order] });
    }
  }
  return sections;
}
