import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ListRow, { RowFrame } from '../../components/lists/ListRow';
import { useAmountFormat } from '../../hooks/useCompany';
import { formatShortDate } from '../../utils/dateFormat';
import { formatOrderTitle, formatPlate, joinDetails } from '../../utils/textFormat';
import AmountLine from './AmountLine';
import { describeBalance, getBalanceDisplay } from './balanceDisplay';
import { selectCustomerBalanceDue, selectUnsettledOrders } from './balanceSelectors';
import RowAmount from './RowAmount';

/** It renders nothing for a customer whose orders are settled, or for staff. */
export default function CustomerBalanceCard({ customerId }) {
  const navigation = useNavigation();
  const formatAmount = useAmountFormat();
  const orders = useSelector((state) => selectUnsettledOrders(state, customerId));
  const balanceDue = useSelector((state) => selectCustomerBalanceDue(state, customerId));

  if (orders.length === 0) {
    return null;
  }
  return (
    <Card title="Balance" icon="cash-clock" isList>
      {orders.map((order) => (
        <ListRow
          key={order.id}
          title={formatOrderTitle(order)}
          subtitle={joinDetails(formatShortDate(order.closedAt ?? order.openedAt), formatPlate(order.vehicle))}
          trailing={<RowAmount value={formatAmount(describeBalance(order).amount)} status={getBalanceDisplay(order)} />}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        />
      ))}
      {balanceDue && (
        <RowFrame>
          <AmountLine label="Balance due" value={formatAmount(balanceDue)} isTotal />
        </RowFrame>
      )}
    </Card>
  );
}
