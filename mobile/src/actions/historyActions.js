import { CACHED_ORDER_DAYS, DAY_MS } from '@hoistbook/domain';

import { getServerTime } from '../sync/clockOffset';
import { fetchOrders, requestOrder } from '../sync/directRequests';

/** Skips the orders that sync keeps in the cache, apart from one day of overlap. */
export function fetchOlderOrders(params) {
  return (dispatch, getState, { services: { clock } }) => {
    const serverTime = getServerTime(getState(), clock);
    const closedBefore = new Date(serverTime - (CACHED_ORDER_DAYS - 1) * DAY_MS).toISOString();
    return dispatch(fetchOrders({ ...params, state: 'closed', closedBefore }));
  };
}

export function fetchOrder(orderId) {
  return requestOrder({ url: `/orders/${orderId}`, retryCount: 0 });
}
