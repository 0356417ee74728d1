import { sumAmounts } from '@hoistbook/domain';

import { RowFrame } from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { formatCount } from '../../utils/numberFormat';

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

/** The total of a complete history, or the reason why it is not complete. */
export default function HistoryStateRow({ orders, loadState }) {
  if (loadState === 'complete') {
    return <HistoryTotalRow orders={orders} />;
  }
  return loadState === 'partial' ? null : <MessageRow>{LOAD_STATE_MESSAGES[loadState]}</MessageRow>;
}
