import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchOlderOrders } from '../../actions/historyActions';
import { selectIsOffline } from '../../store/sessionSelectors';

const SEARCH_DEBOUNCE_MS = 200;

function createPaging(params) {
  return { params, loadState: params ? 'loading' : 'complete' };
}

function advancePaging(params, { items, nextCursor }) {
  return nextCursor
    ? { params, loadState: 'partial', cursor: nextCursor, oldestClosedAt: items.at(-1).closedAt }
    : { params, loadState: 'complete' };
}

/** Without a connection the page stays requested, so that it loads on reconnect. */
function failPaging({ params, cursor }, error) {
  return { params, cursor, error, loadState: error.code === 'offline' ? 'loading' : 'failed' };
}

/**
 * Fetches the older closed orders that match `params` into the cache, page by page. `params` must be memoized, and
 * null fetches nothing. `loadState` is "loading", "partial", "complete", "failed" or "offline". While more pages
 * exist, `oldestClosedAt` is where the fetched ones end.
 */
export function useOlderOrders(params) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [storedPaging, setPaging] = useState(() => createPaging(params));
  const paging = storedPaging.params === params ? storedPaging : createPaging(params);
  const { cursor, oldestClosedAt, error } = paging;
  const loadState = isOffline && paging.loadState !== 'complete' ? 'offline' : paging.loadState;

  useEffect(() => {
    if (loadState !== 'loading') {
      return undefined;
    }
    let isCurrent = true;
    async function loadPage() {
      const nextPaging = await dispatch(fetchOlderOrders({ ...params, cursor })).then(
        (page) => advancePaging(params, page),
        (requestError) => failPaging({ params, cursor }, requestError),
      );
      if (isCurrent) {
        setPaging(nextPaging);
      }
    }
    const timer = setTimeout(loadPage, params.search && !cursor ? SEARCH_DEBOUNCE_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, params, cursor, loadState]);

  return { loadState, oldestClosedAt, error, loadNextPage: () => setPaging({ ...paging, loadState: 'loading' }) };
}
