import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/lists/GroupedList';
import Screen from '../../components/Screen';
import HistoryRow from '../history/HistoryRow';
import { selectUnpaidOrders } from './orderFilters';

export default function UnpaidOrdersScreen() {
  const orders = useSelector(selectUnpaidOrders);
  return (
    <Screen title="Unpaid balances">
      <GroupedList
        sections={[{ key: 'orders', title: 'Oldest first', count: orders.length, data: orders }]}
        renderRow={(order) => <HistoryRow order={order} />}
        emptyState={<EmptyState icon="cash-check" title="All paid up" message="Nobody owes you anything." />}
      />
    </Screen>
  );
}
