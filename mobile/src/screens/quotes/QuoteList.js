import { CACHED_ORDER_DAYS } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/lists/GroupedList';
import SearchEmptyState from '../../components/lists/SearchEmptyState';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useCompanyToday } from '../../hooks/useCompany';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { selectNumberedOrder } from '../../store/recordSearch';
import HistoryRow from '../history/HistoryRow';
import QuoteRow from './QuoteRow';
import { selectMatchingQuoteItems, selectNumberedQuoteItems } from './quoteSearch';
import { buildQuoteSections } from './quoteSections';

const FILTERS = [
  { label: 'All', status: null },
  { label: 'Waiting', status: 'sent' },
  { label: 'Accepted', status: 'accepted' },
  { label: 'Rejected', status: 'rejected' },
];

/** Returns the items of an exact number. An order that has no quote is an item without one. */
function useNumberedItems(query) {
  const order = useSelector((state) => selectNumberedOrder(state, query));
  const items = useSelector((state) => selectNumberedQuoteItems(state, query));
  return order && items.length === 0 ? [{ id: order.id, order }] : items;
}

function moveToFirstSection(numberedItems, sections) {
  const otherSections = sections.map((section) => {
    const data = section.data.filter((item) => !numberedItems.includes(item));
    return { ...section, data, count: data.length };
  });
  return [{ key: 'exact', title: 'Exact match', data: numberedItems }, ...otherSections];
}

export default function QuoteList({ query, onClearQuery }) {
  const navigation = useNavigation();
  const [selectedStatus, setSelectedStatus] = useState(null);
  const today = useCompanyToday();
  const items = useSelector((state) => selectMatchingQuoteItems(state, query));
  const numberedItems = useNumberedItems(query);
  const lookupState = useNumberLookup(query);
  const sections = useMemo(() => buildQuoteSections(items, today), [items, today]);
  const filterSections = (status) => sections.filter(({ key }) => status === null || key === status);
  const countQuotes = (status) => filterSections(status).reduce((sum, { count }) => sum + count, 0);

  function handleShowAll() {
    onClearQuery();
    setSelectedStatus(null);
  }

  const emptyState =
    selectedStatus || query ? (
      <SearchEmptyState
        lookupState={lookupState}
        icon="file-search-outline"
        title="No matching quotes"
        message="Try another filter or search. Older quotes are on their orders in History."
        action={{ label: 'Show all quotes', onPress: handleShowAll }}
      />
    ) : (
      <EmptyState
        icon="file-document-outline"
        title="No quotes yet"
        message="Open an order, add its parts and labor, then tap Create quote."
        action={{ label: 'Go to the board', onPress: () => navigation.navigate('Board') }}
      />
    );

  return (
    <GroupedList
      query={query}
      header={
        <Row style={styles.tiles}>
          {FILTERS.map(({ label, status }) => (
            <StatTile
              key={label}
              label={label}
              value={countQuotes(status)}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </Row>
      }
      sections={moveToFirstSection(numberedItems, filterSections(selectedStatus))}
      renderRow={({ order, quote }) =>
        quote ? <QuoteRow order={order} quote={quote} today={today} showsCustomer /> : <HistoryRow order={order} />
      }
      emptyState={emptyState}
      ListFooterComponent={
        countQuotes(selectedStatus) > 0 && (
          <Text variant="small" color="secondaryText" style={styles.footnote}>
            Quotes of orders closed over {CACHED_ORDER_DAYS} days ago are in History.
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', paddingTop: SPACING.sm },
  footnote: { paddingTop: SPACING.lg, textAlign: 'center' },
});
