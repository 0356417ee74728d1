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
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { createNarrowingSearch } from './createNarrowingSearch';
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

/** Returns `createMatcher(terms)`, whose predicate for an order follows the rule of `GET /orders?search=`. */
const selectMatcherFactory = createSelector(
  [selectVehicleTable, selectCustomerTable, selectRole],
  (vehicleTable, customerTable, role) => {
    const getVehicleText = (order) =>
      getRecord(vehicleTable, order.vehicleId)?.searchText ?? getVehicleSummaryText(order);
    const getCustomerText = (order) =>
      getRecord(customerTable, order.customerId)?.searchText ?? getCustomerSummaryText(order);

    return (terms) => {
      const stems = terms.map(removePluralEnding);
      return (order) =>
        terms.every(
          (term, index) =>
            getVehicleText(order).includes(term) ||
            getCustomerText(order).includes(term) ||
            getOrderText(order, role).includes(stems[index]),
        );
    };
  },
);

/** Returns `matchesQuery(order)`. */
export const selectOrderMatcher = createSearchSelector([selectMatcherFactory], (createMatcher, query) =>
  createMatcher(parseSearchTerms(query)),
);

/** Creates a selector of `(state, query)` for the results of `selectCandidates` that match, in the same order. */
export function createOrderSearchSelector(selectCandidates) {
  const selectSearch = createSelector([selectCandidates, selectMatcherFactory], createNarrowingSearch);
  return createSearchSelector([selectSearch], (findOrders, query) => findOrders(parseSearchTerms(query)));
}

/** The order of an exact number, which can be closed, and then the open orders that match, oldest first. */
export const selectMatchingOpenOrders = createSearchSelector(
  [selectNumberedOrder, createOrderSearchSelector(selectOpenOrders)],
  putRecordFirst,
);
