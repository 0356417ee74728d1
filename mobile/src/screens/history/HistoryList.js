import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import GroupedList from '../../components/lists/GroupedList';
import ListSpinner from '../../components/lists/ListSpinner';
import Notice from '../../components/Notice';
import { SPACING } from '../../constants/theme';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { selectNumberedOrder } from '../../store/recordSearch';
import { getErrorMessage } from '../../utils/AppError';
import HistoryEmptyState from './HistoryEmptyState';
import HistoryRow from './HistoryRow';
import { buildMonthSections, HISTORY_FILTERS, selectMatchingClosedOrders } from './historySelectors';
import { useOlderOrders } from './useOlderOrders';

/** The order of an exact number comes first, whatever its status and the filter. */
export default function HistoryList({ query, filterName, onChangeFilter }) {
  const filter = HISTORY_FILTERS[filterName];
  const params = useMemo(() => filter.params && { ...filter.params, search: query }, [filter, query]);
  const { summaries, loadState, oldestClosedAt = '', error, loadNextPage } = useOlderOrders(params);
  const cachedMatches = useSelector((state) => selectMatchingClosedOrders(state, query));
  const numberedOrder = useSelector((state) => selectNumberedOrder(state, query));
  const lookupState = useNumberLookup(query);
  const isOffline = loadState === 'offline';
  const isLoading = loadState === 'loading' || lookupState === 'loading';

  const monthSections = useMemo(() => {
    const orders = cachedMatches.filter(filter.matchesOrder);
    // The cache has gaps after the last fetched page. The list ends there, so that the next page only appends rows.
    return buildMonthSections(
      isOffline ? orders : [...orders, ...summaries].filter((order) => order.closedAt >= oldestClosedAt),
    );
  }, [cachedMatches, filter, isOffline, oldestClosedAt, summaries]);

  return (
    <>
      {isOffline && (
        <View style={styles.notice}>
          <Notice icon="cloud-off-outline">Showing only the orders saved on this phone.</Notice>
        </View>
      )}
      {loadState === 'failed' && (
        <View style={styles.notice}>
          <Notice action={{ label: 'Retry', onPress: loadNextPage }}>
            Couldn’t load older orders. {getErrorMessage(error)}
          </Notice>
        </View>
      )}
      <GroupedList
        query={query}
        sections={[
          { key: 'exact', title: 'Exact match', data: numberedOrder ? [numberedOrder] : [] },
          ...monthSections,
        ]}
        renderRow={(order) => <HistoryRow order={order} />}
        keyboardDismissMode="on-drag"
        onEndReached={loadState === 'partial' ? loadNextPage : undefined}
        emptyState={
          isLoading ? null : (
            <HistoryEmptyState
              isComplete={loadState === 'complete'}
              isSearching={query !== ''}
              filterName={filterName}
              onShowAll={() => onChangeFilter('all')}
            />
          )
        }
        ListFooterComponent={<ListSpinner label="Loading older orders" isLoading={isLoading} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
});
