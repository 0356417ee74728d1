import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fetchReportPage } from '../../actions/reportActions';
import { selectIsOffline } from '../../store/sessionSelectors';

/**
 * Fetches `GET /reports/<listName>` page by page. `filter` must be memoized. While the screen shows, a synced change
 * starts again at the first page. `loadState` is "loading", "partial", "complete", "failed" or "offline".
 */
export function useReportList(listName, { startDate, endDate }, filter) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const syncCursor = useSelector((state) => state.cache.cursor);
  const [list, setList] = useState({ items: [] });
  const { nextCursor: cursor, loadState } = list.syncCursor === syncCursor ? list : { loadState: 'loading' };
  const shouldFetch = loadState === 'loading' && isFocused && !isOffline;

  useEffect(() => {
    if (!shouldFetch) {
      return undefined;
    }
    let isCurrent = true;
    const updateList = (getChanges) =>
      isCurrent && setList((current) => ({ ...current, ...getChanges(current), syncCursor }));
    dispatch(fetchReportPage(listName, { startDate, endDate, ...filter, cursor })).then(
      ({ items, nextCursor }) =>
        updateList((current) => ({
          items: cursor ? [...current.items, ...items] : items,
          nextCursor,
          loadState: nextCursor ? 'partial' : 'complete',
        })),
      // Without a connection the page stays requested, so that it loads on reconnect.
      (error) => updateList(() => ({ nextCursor: cursor, loadState: error.code === 'offline' ? 'loading' : 'failed' })),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, listName, startDate, endDate, filter, cursor, shouldFetch, syncCursor]);

  return {
    items: list.items,
    loadState: isOffline && loadState !== 'complete' ? 'offline' : loadState,
    loadNextPage: () => setList({ ...list, loadState: 'loading' }),
  };
}
