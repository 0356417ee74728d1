import { areTermsNarrower, EMPTY_ORDER_CHILDREN, parseSearchTerms } from '@hoistbook/domain';
import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { fetchOlderOrderSummaries } from '../../actions/historyActions';
import { SEARCH_DEBOUNCE_MS } from '../../actions/searchActions';
import { selectOrderMatcher } from '../../store/orderSearch';
import { selectOrder } from '../../store/recordSelectors';
import { selectIsOffline } from '../../store/sessionSelectors';

function createPaging(params, summaries = []) {
  return { params, summaries, loadState: params ? 'loading' : 'complete' };
}

/**
 * Until the first page of `params` arrives, the list keeps the summaries that still match. It needs no page when the
 * search narrows a complete one, and all summaries match. One that does not could still match by its lines.
 */
function changeSearch(paging, params, matchesQuery) {
  const summaries = paging.summaries.filter(matchesQuery);
  const isComplete =
    paging.loadState === 'complete' &&
    summaries.length === paging.summaries.length &&
    areTermsNarrower(parseSearchTerms(params.search), parseSearchTerms(paging.params.search));
  return isComplete ? { ...paging, params } : createPaging(params, summaries);
}

function advancePaging({ params, cursor, summaries: shownSummaries }, { items, nextCursor }) {
  // An unchanged order keeps its object, so that its row does not render again.
  const findShown = (item) =>
    shownSummaries.find(({ id, syncVersion }) => id === item.id && syncVersion === item.syncVersion);
  const pageSummaries = items.map((item) => findShown(item) ?? { ...item, ...EMPTY_ORDER_CHILDREN });
  const summaries = cursor ? [...shownSummaries, ...pageSummaries] : pageSummaries;
  return nextCursor
    ? { params, summaries, loadState: 'partial', cursor: nextCursor, oldestClosedAt: items.at(-1).closedAt }
    : { params, summaries, loadState: 'complete' };
}

/** Without a connection the page stays requested, so that it loads on reconnect. */
function failPaging({ params, summaries, cursor }, error) {
  return { params, summaries, cursor, error, loadState: error.code === 'offline' ? 'loading' : 'failed' };
}

/**
 * Fetches the older closed orders that match `params`, page by page, and returns the `summaries` of those that are not
 * cached. `params` must be memoized, only its `search` can change, and null fetches nothing. `loadState` is "loading",
 * "partial", "complete", "failed" or "offline". While more pages exist, `oldestClosedAt` is where the fetched ones end.
 */
export function useOlderOrders(params) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const matchesQuery = useSelector((state) => selectOrderMatcher(state, params?.search ?? ''));
  const [storedPaging, setPaging] = useState(() => createPaging(params));
  const paging = storedPaging.params === params ? storedPaging : changeSearch(storedPaging, params, matchesQuery);
  const { cursor, oldestClosedAt, error } = paging;
  const loadState = isOffline && paging.loadState !== 'complete' ? 'offline' : paging.loadState;

  // A summary is discarded once its order is cached, so that it cannot reappear when that order is deleted.
  const summaries = useSelector((state) => paging.summaries.filter(({ id }) => !selectOrder(state, id)), shallowEqual);
  if (paging !== storedPaging || summaries.length < paging.summaries.length) {
    setPaging({ ...paging, summaries });
  }

  useEffect(() => {
    if (loadState !== 'loading') {
      return undefined;
    }
    let isCurrent = true;
    // A response can arrive after a new search has rendered, and before this effect's cleanup.
    const applyResult = (getPaging, result) =>
      isCurrent && setPaging((current) => (current.params === params ? getPaging(current, result) : current));
    function loadPage() {
      dispatch(fetchOlderOrderSummaries({ ...params, cursor })).then(
        (page) => applyResult(advancePaging, page),
        (requestError) => applyResult(failPaging, requestError),
      );
    }
    const timer = setTimeout(loadPage, params.search && !cursor ? SEARCH_DEBOUNCE_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, params, cursor, loadState]);

  const loadNextPage = () => setPaging({ ...paging, loadState: 'loading' });
  return { summaries, loadState, oldestClosedAt, error, loadNextPage };
}
