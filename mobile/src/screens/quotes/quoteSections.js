import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectCustomerTable, selectOrders, selectVehicleTable } from '../../store/recordSelectors';
import { getRecord } from '../../store/recordTable';
import { getDisplayStatus, listVisibleQuotes, QUOTE_STATUS_DISPLAY } from './quoteDisplay';

/** The quotes of the cached orders as `{ id, order, quote }`, most recently changed first. */
const selectQuoteItems = createSelector([selectOrders], (orders) =>
  orders
    .flatMap((order) => listVisibleQuotes(order).map((quote) => ({ id: quote.id, order, quote })))
    .sort((left, right) => (left.quote.updatedAt < right.quote.updatedAt ? 1 : -1)),
);

const selectSearchableItems = createSelector(
  [selectQuoteItems, selectCustomerTable, selectVehicleTable],
  (items, customers, vehicles) =>
    items.map((item) => {
      const { order, quote } = item;
      const { name, phone } = getRecord(customers, order.customerId) ?? order.customer;
      const { plate } = getRecord(vehicles, order.vehicleId) ?? order.vehicle;
      return { ...item, searchText: buildSearchText([quote.number, plate, name, phone]) };
    }),
);

/** Returns the items whose quote number, plate, customer or phone match `query`. */
export function selectMatchingQuoteItems(state, query) {
  const terms = parseSearchTerms(query);
  return terms.length === 0
    ? selectQuoteItems(state)
    : selectSearchableItems(state).filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}

/** Returns a section for each display status. Waiting quotes are sorted by expiry, soonest first. */
export function buildQuoteSections(items, today) {
  return Object.entries(QUOTE_STATUS_DISPLAY).map(([status, { sectionTitle }]) => {
    const data = items.filter(({ order, quote }) => getDisplayStatus(order, quote, today) === status);
    if (status === 'sent') {
      data.sort((left, right) => Date.parse(left.quote.validUntil) - Date.parse(right.quote.validUntil));
    }
    return { key: status, title: sectionTitle, count: data.length, data };
  });
}
