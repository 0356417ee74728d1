import { useDeferredValue, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import DrawerScreen from '../../components/DrawerScreen';
import ChipGroup from '../../components/forms/ChipGroup';
import SearchField from '../../components/forms/SearchField';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import Notice from '../../components/Notice';
import { COLORS, SPACING } from '../../constants/theme';
import { getErrorMessage } from '../../utils/AppError';
import HistoryEmptyState from './HistoryEmptyState';
import HistoryRow from './HistoryRow';
import { buildMonthSections, HISTORY_FILTERS, selectMatchingClosedOrders } from './historySelectors';
import { useOlderOrders } from './useOlderOrders';

const FILTER_OPTIONS = Object.entries(HISTORY_FILTERS).map(([value, { label }]) => ({ value, label }));

export default function HistoryScreen() {
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState('all');
  const filter = HISTORY_FILTERS[filterName];
  const search = useDeferredValue(query.trim());
  const params = useMemo(() => filter.params && { ...filter.params, search }, [filter, search]);
  const { loadState, oldestClosedAt, error, loadNextPage } = useOlderOrders(params);
  const matches = useSelector((state) => selectMatchingClosedOrders(state, search));

  // The cache has gaps after the last fetched page. The list ends there, so that the next page only appends rows.
  const minClosedAt = loadState === 'offline' ? '' : (oldestClosedAt ?? '');
  const sections = useMemo(
    () => buildMonthSections(matches.filter((order) => order.closedAt >= minClosedAt && filter.matchesOrder(order))),
    [matches, minClosedAt, filter],
  );
  const isLoading = loadState === 'loading';

  return (
    <DrawerScreen title="History">
      <ListToolbar>
        <SearchField placeholder="Plate, customer, number or work" value={query} onChangeText={setQuery} />
        <ChipGroup isSingleLine label="Show" options={FILTER_OPTIONS} value={filterName} onChange={setFilterName} />
        {loadState === 'offline' && (
          <Notice icon="cloud-off-outline">Showing only the orders saved on this phone.</Notice>
        )}
        {loadState === 'failed' && (
          <Notice action={{ label: 'Retry', onPress: loadNextPage }}>
            Couldn’t load older orders. {getErrorMessage(error)}
          </Notice>
        )}
      </ListToolbar>
      <GroupedList
        sections={sections}
        renderRow={(order) => <HistoryRow order={order} />}
        keyboardDismissMode="on-drag"
        onEndReached={loadState === 'partial' ? loadNextPage : undefined}
        emptyState={
          isLoading ? null : (
            <HistoryEmptyState
              isComplete={loadState === 'complete'}
              isSearching={search !== ''}
              filterName={filterName}
              onShowAll={() => setFilterName('all')}
            />
          )
        }
        ListFooterComponent={
          isLoading ? (
            <ActivityIndicator aria-label="Loading older orders" color={COLORS.primary} style={styles.spinner} />
          ) : null
        }
      />
    </DrawerScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.xl },
});
