import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectOrders } from '../store/recordSelectors';
import { selectIsOffline } from '../store/sessionSelectors';
import { fetchAllOrders } from '../sync/directRequests';

/**
 * Returns the cached orders whose `fieldName` ("vehicleId" or "customerId") is `id`, newest first, and fetches the
 * older ones. `loadState` is "loading", "complete" or "incomplete".
 */
export function useOrderHistory(fieldName, id) {
  const dispatch = useDispatch();
  const cachedOrders = useSelector(selectOrders);
  const isOffline = useSelector(selectIsOffline);
  const [loadState, setLoadState] = useState('loading');

  const refresh = useCallback(
    () =>
      dispatch(fetchAllOrders({ [fieldName]: id, state: 'closed' }))
        .then(() => setLoadState('complete'))
        .catch(() => setLoadState('incomplete')),
    [dispatch, fieldName, id],
  );

  useEffect(() => {
    if (!isOffline) {
      refresh();
    }
  }, [isOffline, refresh]);

  const orders = useMemo(
    () =>
      cachedOrders
        .filter((order) => order[fieldName] === id)
        .sort((left, right) => (left.openedAt < right.openedAt ? 1 : -1)),
    [cachedOrders, fieldName, id],
  );
  return { orders, refresh, loadState: isOffline && loadState === 'loading' ? 'incomplete' : loadState };
}
