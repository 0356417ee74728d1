import {
  buildCustomerSearchText,
  buildOrderSearchText,
  buildVehicleSearchText,
  listDocumentNames,
  parseSearchTerms,
  putRecordFirst,
  redactSearchText,
  removePluralEnding,
} from '@hoistbook/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSearchSelector, selectNumberedOrder } from './recordSearch';
import { selectCustomerTable, selectOpenOrders, selectVehicleTable } from './recordSelectors';
import { getRecord } from './recordTable';
import { selectRole } from './sessionSelectors';

const getOrderText = weakMapMemoize((order, role) => redactSearchText(buildOrderSearchText(order), role));

// A deleted vehicle or customer is only named in the order.
const getVehicleSummaryText = weakMapMemoize((order) =>
  buildVehicleSearchText(order.vehicle, listDocumentNames(order)),
);
const getCustomerSummaryText = weakMapMemoize((order) => buildCustomerSearchText(order.customer));

/** Returns `matchesQuery(order)`, which follows the rule of `GET /orders?search=`. */
export const selectOrderMatcher = createSearchSelector(
  [selectVehicleTable, selectCustomerTable, selectRole],
  (vehicleTable, customerTable, role, query) => {
    const terms = parseSearchTerms(query);
    const stems = terms.map(removePluralEnding);
    const getVehicleText = (order) =>
      getRecord(vehicleTable, order.vehicleId)?.searchText ?? getVehicleSummaryText(order);
    const getCustomerText = (order) =>
      getRecord(customerTable, order.customerId)?.searchText ?? getCustomerSummaryText(order);

    return (order) =>
      terms.every(
        (term, index) =>
          getVehicleText(order).includes(term) ||
          getCustomerText(order).includes(term) ||
          getOrderText(order, role).includes(stems[index]),
      );
  },
);

/** The order of an exact number, which can be closed, and then the open orders that match, oldest first. */
export const selectMatchingOpenOrders = createSearchSelector(
  [selectNumberedOrder, selectOpenOrders, selectOrderMatcher],
  (numberedOrder, orders, matchesQuery) => putRecordFirst(numberedOrder, orders.filter(matchesQuery)),
);
