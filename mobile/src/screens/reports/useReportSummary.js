import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isSamePeriod, listLatestSummaries, readStoredSummaries, refreshSummary } from '../../actions/reportActions';
import { selectIsOffline } from '../../store/sessionSelectors';

/** Returns the last fetched `summary` of `period`, if any. While the screen shows, each synced change refreshes it. */
export function useReportSummary(period) {
  const { startDate, endDate } = period;
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const syncCursor = useSelector((state) => state.cache.cursor);
  const [summaries, setSummaries] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  const refresh = useCallback(
    () =>
      dispatch(refreshSummary({ startDate, endDate }))
        .then((summary) => {
          setSummaries((current) => listLatestSummaries([summary, ...current]));
          setHasFailed(false);
        })
        .catch(() => setHasFailed(true)),
    [dispatch, startDate, endDate],
  );

  useEffect(() => {
    dispatch(readStoredSummaries()).then((storedSummaries) =>
      setSummaries((current) => listLatestSummaries([...current, ...storedSummaries])),
    );
  }, [dispatch]);

  useEffect(() => {
    if (isFocused && !isOffline) {
      refresh();
    }
  }, [isFocused, isOffline, syncCursor, refresh]);

  return { summary: summaries.find((summary) => isSamePeriod(summary, period)), isOffline, hasFailed, refresh };
}
