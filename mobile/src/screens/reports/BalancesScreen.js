import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/lists/GroupedList';
import Screen from '../../components/Screen';
import { BALANCE_AGE_LABELS } from '../../constants/labels';
import HistoryRow from '../history/HistoryRow';
import { useBalancesByAge } from './useBalancesByAge';

/** The unpaid and overpaid orders. `route.params.groupKey` limits them to one group of `groupBalancesByAge`. */
export default function BalancesScreen({ route: { params } }) {
  const sections = useBalancesByAge()
    .filter(({ key }) => !params.groupKey || key === params.groupKey)
    .map(({ key, orders }) => ({ key, title: BALANCE_AGE_LABELS[key], count: orders.length, data: orders }));
  return (
    <Screen title="Balances" subtitle="By days since billed">
      <GroupedList
        sections={sections}
        renderRow={(order) => <HistoryRow order={order} />}
        emptyState={<EmptyState icon="cash-check" title="All settled" message="No order here has a balance." />}
      />
    </Screen>
  );
}
