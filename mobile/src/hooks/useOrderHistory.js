import { compareStrings } from '@hoistbook/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectHasUnsyncedCreate } from '../store/outboxSelectors';
import { selectOrders } from '../store/recordSelectors';
import { selectIsOffline } from '../store/sessionSelectors';
import { loadHistory, loadLatestHistory, selectIsHistoryComplete } from '../sync/orderHistories';
import { getOrderDate } from '../utils/orderTiming';

/** A vehicle or customer whose create has not synced has no older orders. */
function selectHasAllOrders(state, id) {
  return selectIsHistoryComplete(state, id) || selectHasUnsyncedCreate(state, id);
}

/**
 * Returns the cached orders whose `fieldName` ("vehicleId" or "customerId") is `id`, newest first, and fetches the
 * older ones: all of them, or with `isPreview` one page. `loadState` is "loading", "complete", "incomplete" (the fetch
 * failed) or "partial" (there are more pages).
 */
export function useOrderHistory(fieldName, id, { isPreview = false } = {}) {
  const dispatch = useDispatch();
  const cachedOrders = useSelector(selectOrders);
  const isOffline = useSelector(selectIsOffline);
  const isComplete = useSelector((state) => selectHasAllOrders(state, id));
  const [fetchState, setFetchState] = useState('loading');

  const refresh = useCallback(
    () =>
      dispatch(isPreview ? loadLatestHistory(fieldName, id) : loadHistory(fieldName, id)).then(
        () => setFetchState('partial'),
        () => setFetchState('incomplete'),
      ),
    [dispatch, fieldName, id, isPreview],
  );

  useEffect(() => {
    if (!isOffline && !isComplete) {
      refresh();
    }
  }, [isOffline, isComplete, refresh]);

  const orders = useMemo(
    () =>
      cachedOrders
        .filter((order) => order[fieldName] === id)
        .sort((left, right) => compareStrings(getOrderDate(right), getOrderDate(left))),
    [cachedOrders, fieldName, id],
  );
  const unfinishedState = isOffline ? 'incomplete' : fetchState;
  return { orders, refresh, loadState: isComplete ? 'complete' : unfinishedState };
}
