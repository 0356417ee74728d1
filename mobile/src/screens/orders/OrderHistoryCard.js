import Card from '../../components/Card';
import PreviewRows from '../../components/lists/PreviewRows';
import HistoryStateRow from './HistoryStateRow';
import OrderRow from './OrderRow';

/** `orders` and `loadState` come from `useOrderHistory`. */
export default function OrderHistoryCard({ title, orders, loadState, action, showsPlate = false, onShowAll }) {
  return (
    <Card title={title} icon="history" action={action} isList>
      <PreviewRows
        items={orders}
        renderRow={(order) => <OrderRow order={order} showsPlate={showsPlate} />}
        hasMore={loadState === 'partial'}
        showAllLabel="Show all orders"
        onShowAll={onShowAll}
      />
      <HistoryStateRow orders={orders} loadState={loadState} />
    </Card>
  );
}
