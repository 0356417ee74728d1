import { useSelector } from 'react-redux';

import AddButton from '../../components/AddButton';
import GroupedList from '../../components/lists/GroupedList';
import { usePermission } from '../../hooks/useCompany';
import { useNumberLookup } from '../../hooks/useNumberLookup';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectMatchingOpenOrders } from '../../store/orderSearch';
import BoardEmptyState from './BoardEmptyState';
import BoardRow from './BoardRow';
import { BOOKED_FILTER, buildSection } from './boardSections';

/** The open orders that match `query`, or without one `filter`, and the "+" button. */
export default function BoardList({ query = '', filter, now, onShowAll, onNewOrder }) {
  const orders = useSelector((state) => selectMatchingOpenOrders(state, query));
  const lookupState = useNumberLookup(query);
  const canManage = usePermission('manageOrders');
  const [handleNewOrder] = useWriteAction(onNewOrder);
  const filteredOrders = orders.filter((order) => filter.matchesOrder(order, now));

  return (
    <>
      <GroupedList
        query={query}
        sections={query ? [buildSection('Matches', orders)] : filter.buildSections(filteredOrders, now, orders)}
        renderRow={(order) => <BoardRow order={order} now={now} isGroupedByDay={filter === BOOKED_FILTER} />}
        emptyState={
          <BoardEmptyState
            query={query}
            lookupState={lookupState}
            filter={filter}
            onShowAll={onShowAll}
            onNewOrder={canManage ? handleNewOrder : undefined}
          />
        }
      />
      {canManage && <AddButton label="New order" onPress={handleNewOrder} />}
    </>
  );
}
