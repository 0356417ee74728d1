import { compareStrings, parseRecordNumber } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { createOrderSearchSelector } from '../../store/orderSearch';
import { createSearchSelector, selectNumberedOrder } from '../../store/recordSearch';
import { selectOrders } from '../../store/recordSelectors';
import { selectRole } from '../../store/sessionSelectors';
import { listVisibleQuotes } from './quoteDisplay';

/** The quotes of the cached orders as `{ id, order, quote }`, most recently changed first. */
const selectQuoteItems = createSelector([selectOrders], (orders) =>
  orders
    .flatMap((order) => listVisibleQuotes(order).map((quote) => ({ id: quote.id, order, quote })))
    .sort((left, right) => compareStrings(right.quote.updatedAt, left.quote.updatedAt)),
);

/** The item of an exact quote number, or all items of the order that any other exact number belongs to. */
export const selectNumberedQuoteItems = createSearchSelector(
  [selectQuoteItems, selectNumberedOrder, selectRole],
  (items, numberedOrder, role, query) => {
    if (!numberedOrder) {
      return [];
    }
    const { listName, number } = parseRecordNumber(query, role);
    return items.filter(({ order, quote }) =>
      listName === 'quotes' ? quote.number === number : order === numberedOrder,
    );
  },
);

/** The items of an exact number, and then those of the orders that match. */
export const selectMatchingQuoteItems = createSearchSelector(
  [selectNumberedQuoteItems, selectQuoteItems, createOrderSearchSelector(selectOrders)],
  (numberedItems, items, orders) => {
    const matchingOrders = new Set(orders);
    return [
      ...numberedItems,
      ...items.filter((item) => matchingOrders.has(item.order) && !numberedItems.includes(item)),
    ];
  },
);
