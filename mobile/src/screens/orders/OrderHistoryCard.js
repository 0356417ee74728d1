import { sumAmounts } from '@hoistbook/domain';

import Card from '../../components/Card';
import { RowFrame } from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { formatCount } from '../../utils/numberFormat';
import OrderRow from './OrderRow';

const LOAD_STATE_MESSAGES = {
  loading: 'Checking for older visits…',
  incomplete: 'Older visits aren’t saved on this phone. Connect to see the full history.',
};

function HistoryTotalRow({ orders }) {
  const formatAmount = useAmountFormat();
  const deliveredOrders = orders.filter((order) => order.status === 'delivered');
  if (deliveredOrders.length === 0) {
    return <MessageRow>No finished visits yet.</MessageRow>;
  }
  return (
    <RowFrame>
      <Row>
        <Fill>
          <Text variant="small" color="secondaryText">
            {formatCount(deliveredOrders.length, 'visit')}
          </Text>
        </Fill>
        <Text variant="title">{formatAmount(sumAmounts(deliveredOrders.map((order) => order.total)))}</Text>
      </Row>
    </RowFrame>
  );
}

/** `orders` and `loadState` come from `useOrderHistory`. */
export default function OrderHistoryCard({ title, orders, loadState, action, showsPlate = false }) {
  return (
    <Card title={title} icon="history" action={action} isList>
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} showsPlate={showsPlate} />
      ))}
      {loadState === 'complete' ? (
        <HistoryTotalRow orders={orders} />
      ) : (
        <MessageRow>{LOAD_STATE_MESSAGES[loadState]}</MessageRow>
      )}
    </Card>
  );
}
