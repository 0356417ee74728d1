import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import DrawerScreen from '../../components/DrawerScreen';
import IconButton from '../../components/IconButton';
import ListToolbar from '../../components/lists/ListToolbar';
import SearchView from '../../components/lists/SearchView';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectOpenOrders } from '../../store/recordSelectors';
import ReminderBell from '../reminders/ReminderBell';
import BoardList from './BoardList';
import BoardNotice from './BoardNotice';
import { BOARD_FILTERS, BOOKED_FILTER, IN_SHOP_FILTER } from './boardSections';

function FilterTiles({ selectedFilter, now, onSelect }) {
  const orders = useSelector(selectOpenOrders);
  return (
    <Row style={styles.tiles}>
      {BOARD_FILTERS.map((filter) => (
        <StatTile
          key={filter.label}
          label={filter.label}
          value={orders.filter((order) => filter.matchesOrder(order, now)).length}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </Row>
  );
}

export default function BoardScreen({ navigation }) {
  const [filter, setFilter] = useState(IN_SHOP_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const canManage = usePermission('manageOrders');
  const now = useNow();

  function resetView({ showsSearch }) {
    setIsSearching(showsSearch);
    setFilter(IN_SHOP_FILTER);
  }

  // The view is reset so that it shows the new order afterwards.
  function handleNewOrder(query) {
    const isBooked = filter === BOOKED_FILTER;
    navigation.navigate('NewOrder', { query, isBooked });
    if (!isBooked) {
      resetView({ showsSearch: false });
    }
  }

  const listProps = { filter, now, onShowAll: () => setFilter(IN_SHOP_FILTER) };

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
      {isSearching ? (
        <SearchView
          placeholder="Plate, customer, phone or order number"
          autoFocus
          renderResults={(query, { getTypedText }) => (
            <BoardList {...listProps} query={query} onNewOrder={() => handleNewOrder(getTypedText())} />
          )}
        />
      ) : (
        <>
          <ListToolbar>
            <FilterTiles selectedFilter={filter} now={now} onSelect={setFilter} />
            {canManage && <BoardNotice now={now} />}
          </ListToolbar>
          <BoardList key={filter.label} {...listProps} onNewOrder={() => handleNewOrder('')} />
        </>
      )}
    </DrawerScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
