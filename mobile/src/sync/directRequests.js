// Requests that need a connection and are not queued.

import { OPERATIONS } from '../store/operations';
import { selectCompanyId } from '../store/sessionSelectors';
import { AppError } from '../utils/AppError';
import { cacheRecords } from './cacheUpdates';
import { synchronizeRecords } from './synchronizeRecords';

/** Sends `request`, an axios config, for the open company. Resolves to the response body. */
export function sendRequest(request) {
  return (dispatch, getState, { api }) =>
    api.sendRequest({ companyId: selectCompanyId(getState()) ?? undefined, ...request });
}

/** True when records have left the cache since `earlierCache`. Caching an older response could bring them back. */
export function hasRemovedRecords({ cache }, earlierCache) {
  return cache.cacheKey === earlierCache.cacheKey && cache.removalCount !== earlierCache.removalCount;
}

/** Fetches a page of `GET /orders` and caches its orders. Resolves to `{ items, nextCursor }`. */
export function fetchOrders(params) {
  return async (dispatch, getState) => {
    const { cache } = getState();
    const page = await dispatch(sendRequest({ url: '/orders', params }));
    if (hasRemovedRecords(getState(), cache)) {
      return dispatch(fetchOrders(params));
    }
    await dispatch(cacheRecords({ cacheKey: cache.cacheKey, tableName: 'orders', records: page.items }));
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

/** Caches an `order` that was requested when the cache was `earlierCache`, or pulls it if that is not safe. */
export function cacheOrderResponse(order, earlierCache) {
  return (dispatch, getState) =>
    dispatch(
      hasRemovedRecords(getState(), earlierCache)
        ? synchronizeRecords()
        : cacheRecords({ cacheKey: earlierCache.cacheKey, tableName: 'orders', records: [order] }),
    );
}

/** Sends a write that returns an order, and caches that order. */
export function requestOrder(request) {
  return async (dispatch, getState) => {
    const { cache } = getState();
    const order = await dispatch(sendRequest(request));
    await dispatch(cacheOrderResponse(order, cache));
    return order;
  };
}

/** Syncs, or rejects. A timeout of the sync in progress counts as its own, so that the user never waits through two. */
export function requireSync() {
  return async (dispatch, getState, { syncRunner }) => {
    const nextRun = dispatch(synchronizeRecords());
    const earlierResult = await syncRunner.getCurrentRun();
    const { error } = earlierResult?.error?.details?.isTimeout ? earlierResult : await nextRun;
    if (error) {
      throw error;
    }
  };
}

/** Syncs, and rejects while the order has waiting or rejected entries. Call it before numbering a document. */
export function requireSyncedOrder(orderId) {
  return async (dispatch, getState) => {
    await dispatch(requireSync());
    if (getState().outbox.some(({ type, payload }) => OPERATIONS[type].getRecordId(payload) === orderId)) {
      throw new AppError('order_not_synced', `order ${orderId} has outbox entries`);
    }
  };
}
