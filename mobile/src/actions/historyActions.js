import { CACHED_ORDER_DAYS, DAY_MS } from '@hoistbook/domain';

import { getServerTime } from '../sync/clockOffset';
import { requestOrder, sendRequest } from '../sync/directRequests';

/** Resolves to a page of closed orders without their children. Skips the cached period, apart from one day of overlap. */
export function fetchOlderOrderSummaries(params) {
  return (dispatch, getState, { services: { clock } }) => {
    const serverTime = getServerTime(getState(), clock);
    const closedBefore = new Date(serverTime - (CACHED_ORDER_DAYS - 1) * DAY_MS).toISOString();
    return dispatch(
      sendRequest({ url: '/orders', params: { ...params, state: 'closed', closedBefore, view: 'summary' } }),
    );
  };
}

export function fetchOrder(orderId) {
  return requestOrder({ url: `/orders/${orderId}`, retryCount: 0 });
}
