import { parseRecordNumber } from '@hoistbook/domain';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchNumberedOrder, SEARCH_DEBOUNCE_MS } from '../actions/searchActions';
import { selectNumberedOrder } from '../store/recordSearch';
import { selectIsOffline, selectRole } from '../store/sessionSelectors';

function selectNeedsLookup(state, query) {
  return parseRecordNumber(query, selectRole(state)) !== null && !selectNumberedOrder(state, query);
}

/**
 * When `query` is the number of an order or document that is not cached, fetches its order into the cache, where the
 * search selectors find it. Returns "loading", "failed" or "complete".
 */
export function useNumberLookup(query) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const needsLookup = useSelector((state) => selectNeedsLookup(state, query));
  const [lookupState, setLookupState] = useState('loading');

  useEffect(() => {
    if (!needsLookup || isOffline) {
      return undefined;
    }
    let isCurrent = true;
    async function loadOrder() {
      const nextState = await dispatch(fetchNumberedOrder(query)).then(
        () => 'complete',
        () => 'failed',
      );
      if (isCurrent) {
        setLookupState(nextState);
      }
    }
    const timer = setTimeout(loadOrder, SEARCH_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      setLookupState('loading');
    };
  }, [dispatch, query, needsLookup, isOffline]);

  if (!needsLookup) {
    return 'complete';
  }
  return isOffline ? 'failed' : lookupState;
}
