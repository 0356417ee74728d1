// Requests that need a connection and are not queued.

import { connectionChanged } from '../store/connectionSlice';
import { selectCompanyId } from '../store/sessionSelectors';
import { AppError } from '../utils/AppError';
import { cacheRecords } from './cacheUpdates';
import { OPERATIONS } from './operations';
import { synchronize } from './synchronize';

/** Sends `request`, an axios config, for the open company. Resolves to the response body. */
export function sendRequest(request) {
  return async (dispatch, getState, { api }) => {
    try {
      return await api.sendRequest({ companyId: selectCompanyId(getState()) ?? undefined, ...request });
    } catch (error) {
      if (error.code === 'offline') {
        dispatch(connectionChanged({ isOffline: true }));
      }
      throw error;
    }
  };
}

/** Fetches a page of `GET /orders` and caches its orders. Resolves to `{ items, nextCursor }`. */
export function fetchOrders(params) {
  return async (dispatch, getState) => {
    const { cacheKey } = getState().cache;
    const page = await dispatch(sendRequest({ url: '/orders', params }));
    await dispatch(cacheRecords({ cacheKey, tableName: 'orders', records: page.items }));
    return page;
  };
}

export function fetchAllOrders(params) {
  return async (dispatch) => {
    let page;
    do {
      page = await dispatch(fetchOrders({ ...params, cursor: page?.nextCursor }));
    } while (page.nextCursor);
  };
}

/** Sends a request that answers with an order, and caches that order. */
export function requestOrder(request) {
  return async (dispatch, getState) => {
    const { cacheKey } = getState().cache;
    const order = await dispatch(sendRequest(request));
    await dispatch(cacheRecords({ cacheKey, tableName: 'orders', records: [order] }));
    return order;
  };
}

/** Syncs, and rejects while the order has waiting or rejected entries. Call it before numbering a document. */
export function requireSyncedOrder(orderId) {
  return async (dispatch, getState) => {
    const { error } = await dispatch(synchronize());
    if (error) {
      throw error;
    }
    if (getState().outbox.some(({ type, payload }) => OPERATIONS[type].getRecordId(payload) === orderId)) {
      throw new AppError('order_not_synced', `order ${orderId} has outbox entries`);
    }
  };
}
