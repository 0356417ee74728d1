import { sumAmounts } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { formatCount } from '../../utils/numberFormat';
import HistoryRow from '../history/HistoryRow';
import { selectUnpaidOrders } from './orderFilters';

const VISIBLE_ORDER_COUNT = 3;

export default function UnpaidCard() {
  const navigation = useNavigation();
  const formatAmount = useAmountFormat();
  const orders = useSelector(selectUnpaidOrders);
  const unpaidTotal = sumAmounts(orders.map((order) => order.balanceDue));
  const action = { label: 'See all', name: 'See all unpaid', onPress: () => navigation.navigate('UnpaidOrders') };

  return (
    <Card title="Unpaid balances" icon="cash-clock" isList action={orders.length > VISIBLE_ORDER_COUNT && action}>
      {orders.slice(0, VISIBLE_ORDER_COUNT).map((order) => (
        <HistoryRow key={order.id} order={order} />
      ))}
      {orders.length === 0 ? (
        <MessageRow>Nobody owes you anything.</MessageRow>
      ) : (
        <ListRow
          accessible
          title="Total owed"
          subtitle={formatCount(orders.length, 'order')}
          trailing={<Text variant="title">{formatAmount(unpaidTotal)}</Text>}
        />
      )}
    </Card>
  );
}
