import { matchesSearchTerms, OPEN_STATUSES, parseSearchTerms } from '@hoistbook/domain';

import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { selectCustomer, selectOpenOrders, selectVehicle } from '../../store/recordSelectors';
import { isOrderDueToday, isOrderLate } from '../../utils/orderTiming';

export const BOARD_FILTERS = [
  { label: 'In shop', matchesOrder: () => true },
  { label: 'Due today', matchesOrder: isOrderDueToday, emptyTitle: 'Nothing is due today' },
  { label: 'Late', matchesOrder: isOrderLate, emptyTitle: 'Nothing is late' },
  { label: 'Ready', matchesOrder: (order) => order.status === 'ready', emptyTitle: 'Nothing is ready for pickup' },
];

/** Returns the open orders whose plate, customer, phone or number match `query`. */
export function selectMatchingOpenOrders(state, query) {
  const terms = parseSearchTerms(query);
  return selectOpenOrders(state).filter((order) => {
    const vehicle = selectVehicle(state, order.vehicleId);
    const customer = selectCustomer(state, order.customerId);
    return matchesSearchTerms([order.number, vehicle?.searchText, customer?.searchText].join(' '), terms);
  });
}

export function buildBoardSections(orders) {
  return OPEN_STATUSES.map((status) => {
    const data = orders.filter((order) => order.status === status);
    return { key: status, title: ORDER_STATUS_DISPLAY[status].label, count: data.length, data };
  });
}
