import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectHasUnsyncedCreate } from '../store/outboxSelectors';
import { selectOrders } from '../store/recordSelectors';
import { selectIsOffline } from '../store/sessionSelectors';
import { loadHistory, selectIsHistoryComplete } from '../sync/orderHistories';

/** A vehicle or customer whose create has not synced has no older orders. */
function selectHasAllOrders(state, id) {
  return selectIsHistoryComplete(state, id) || selectHasUnsyncedCreate(state, id);
}

/**
 * Returns the cached orders whose `fieldName` ("vehicleId" or "customerId") is `id`, newest first, and fetches the
 * older ones. `loadState` is "loading", "complete" or "incomplete".
 */
export function useOrderHistory(fieldName, id) {
  const dispatch = useDispatch();
  const cachedOrders = useSelector(selectOrders);
  const isOffline = useSelector(selectIsOffline);
  const isComplete = useSelector((state) => selectHasAllOrders(state, id));
  const [hasFailed, setHasFailed] = useState(false);

  const refresh = useCallback(
    () => dispatch(loadHistory(fieldName, id)).catch(() => setHasFailed(true)),
    [dispatch, fieldName, id],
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
        .sort((left, right) => (left.openedAt < right.openedAt ? 1 : -1)),
    [cachedOrders, fieldName, id],
  );
  const fetchState = isOffline || hasFailed ? 'incomplete' : 'loading';
  return { orders, refresh, loadState: isComplete ? 'complete' : fetchState };
}
