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

/** Returns `createTermMatcher(term)`, whose predicate for an order follows the rule of `GET /orders?search=`. */
const selectTermMatcherFactory = createSelector(
  [selectVehicleTable, selectCustomerTable, selectRole],
  (vehicleTable, customerTable, role) => {
    const getVehicleText = (order) =>
      getRecord(vehicleTable, order.vehicleId)?.searchText ?? getVehicleSummaryText(order);
    const getCustomerText = (order) =>
      getRecord(customerTable, order.customerId)?.searchText ?? getCustomerSummaryText(order);

    return (term) => {
      const stem = removePluralEnding(term);
      return (order) =>
        getVehicleText(order).includes(term) ||
        getCustomerText(order).includes(term) ||
        getOrderText(order, role).includes(stem);
    };
  },
);

/** Returns `matchesQuery(order)`. */
export const selectOrderMatcher = createSearchSelector([selectTermMatcherFactory], (createTermMatcher, query) => {
  const matchers = parseSearchTerms(query).map(createTermMatcher);
  return (order) => matchers.every((hasTerm) => hasTerm(order));
});

/** Creates a selector of `(state, query)` for the results of `selectCandidates` that match, in the same order. */
export function createOrderSearchSelector(selectCandidates) {
  const selectSearch = createSelector([selectCandidates, selectTermMatcherFactory], createNarrowingSearch);
  return createSearchSelector([selectSearch, selectOrderMatcher], (findOrders, matchesQuery, query) => {
    const [firstTerm = '', ...otherTerms] = parseSearchTerms(query);
    const orders = findOrders(firstTerm);
    return otherTerms.length > 0 ? orders.filter(matchesQuery) : orders;
  });
}

/** The order of an exact number, which can be closed, and then the open orders that match, oldest first. */
export const selectMatchingOpenOrders = createSearchSelector(
  [selectNumberedOrder, createOrderSearchSelector(selectOpenOrders)],
  putRecordFirst,
);
