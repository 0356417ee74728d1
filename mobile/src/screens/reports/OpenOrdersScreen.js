import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/lists/GroupedList';
import Screen from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import BoardRow from '../board/BoardRow';
import { filterOpenOrders, selectOrdersInShop } from './orderFilters';

/** The orders behind a figure of "In the shop now". `route.params` has `title`, and `filter` for `filterOpenOrders`. */
export default function OpenOrdersScreen({ route: { params } }) {
  const now = useNow();
  const orders = filterOpenOrders(useSelector(selectOrdersInShop), params.filter, now);
  return (
    <Screen title={params.title} subtitle="In the shop now">
      <GroupedList
        sections={[{ key: 'orders', title: 'Longest stay first', count: orders.length, data: orders }]}
        renderRow={(order) => <BoardRow order={order} now={now} />}
        emptyState={<EmptyState icon="garage-open" title="No vehicles" message="There are none here right now." />}
      />
    </Screen>
  );
}
