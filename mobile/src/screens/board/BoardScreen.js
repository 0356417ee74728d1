import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AddButton from '../../components/AddButton';
import DrawerScreen from '../../components/DrawerScreen';
import SearchField from '../../components/forms/SearchField';
import IconButton from '../../components/IconButton';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectMatchingOpenOrders } from '../../store/orderSearch';
import ReminderBell from '../reminders/ReminderBell';
import BoardEmptyState from './BoardEmptyState';
import BoardNotice from './BoardNotice';
import BoardRow from './BoardRow';
import { BOARD_FILTERS, buildSection } from './boardSections';

const IN_SHOP_FILTER = BOARD_FILTERS.at(0);
const BOOKED_FILTER = BOARD_FILTERS.at(-1);

export default function BoardScreen({ navigation }) {
  const [filter, setFilter] = useState(IN_SHOP_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const orders = useSelector((state) => selectMatchingOpenOrders(state, query));
  const lookupState = useNumberLookup(query);
  const canManage = usePermission('manageOrders');
  const now = useNow();
  const filterOrders = ({ matchesOrder }) => orders.filter((order) => matchesOrder(order, now));

  function resetView({ showsSearch }) {
    setIsSearching(showsSearch);
    setQuery('');
    setFilter(IN_SHOP_FILTER);
  }

  // The view is reset so that it shows the new order afterwards.
  const [handleNewOrder] = useWriteAction(() => {
    const isBooked = filter === BOOKED_FILTER;
    navigation.navigate('NewOrder', { query, isBooked });
    if (!isBooked) {
      resetView({ showsSearch: false });
    }
  });

  return (
    <DrawerScreen
      title="Shop board"
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={() => resetView({ showsSearch: !isSearching })}
          />
          <ReminderBell />
        </>
      }
    >
      <ListToolbar>
        {isSearching ? (
          <SearchField
            placeholder="Plate, customer, phone or order number"
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        ) : (
          <Row style={styles.tiles}>
            {BOARD_FILTERS.map((tileFilter) => (
              <StatTile
                key={tileFilter.label}
                label={tileFilter.label}
                value={filterOrders(tileFilter).length}
                isSelected={tileFilter === filter}
                onPress={() => setFilter(tileFilter)}
              />
            ))}
          </Row>
        )}
        {canManage && !isSearching && <BoardNotice now={now} />}
      </ListToolbar>
      <GroupedList
        key={filter.label}
        query={query}
        sections={
          query.trim() ? [buildSection('Matches', orders)] : filter.buildSections(filterOrders(filter), now, orders)
        }
        renderRow={(order) => <BoardRow order={order} now={now} isGroupedByDay={filter === BOOKED_FILTER} />}
        emptyState={
          <BoardEmptyState
            query={query}
            lookupState={lookupState}
            filter={filter}
            onShowAll={() => setFilter(IN_SHOP_FILTER)}
            onNewOrder={canManage ? handleNewOrder : undefined}
          />
        }
      />
      {canManage && <AddButton label="New order" onPress={handleNewOrder} />}
    </DrawerScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
