// A history is every order of a vehicle or customer. Once it has been fetched, pulls keep it complete.

import { historyCompleted } from '../store/cacheSlice';
import { selectOpenOrders } from '../store/recordSelectors';
import { updateCache } from './cacheUpdates';
import { fetchAllOrders, fetchOrders, hasRemovedRecords } from './directRequests';

const LATEST_ORDER_COUNT = 20;

export const selectIsHistoryComplete = (state, id) => state.cache.completeHistoryIds.includes(id);

/** Caches the closed orders whose `fieldName` ("vehicleId" or "customerId") is `id`, unless they are cached. */
export function loadHistory(fieldName, id) {
  return async (dispatch, getState) => {
    if (selectIsHistoryComplete(getState(), id)) {
      return;
    }
    const { cache } = getState();
    await dispatch(fetchAllOrders({ [fieldName]: id, state: 'closed' }));
    await dispatch(
      hasRemovedRecords(getState(), cache)
        ? loadHistory(fieldName, id)
        : updateCache(historyCompleted({ cacheKey: cache.cacheKey, id })),
    );
  };
}

/** Like `loadHistory`, but stops after the first page, which is the whole of most histories. */
export function loadLatestHistory(fieldName, id) {
  return async (dispatch, getState) => {
    const { cacheKey } = getState().cache;
    const { nextCursor } = await dispatch(
      fetchOrders({ [fieldName]: id, state: 'closed', pageSize: LATEST_ORDER_COUNT }),
    );
    if (!nextCursor) {
      await dispatch(updateCache(historyCompleted({ cacheKey, id })));
    }
  };
}

export function prefetchBoardHistories() {
  return async (dispatch, getState) => {
    const { cacheKey } = getState().cache;
    for (const { vehicleId } of selectOpenOrders(getState())) {
      if (getState().cache.cacheKey === cacheKey) {
        await dispatch(loadHistory('vehicleId', vehicleId));
      }
    }
  };
}
