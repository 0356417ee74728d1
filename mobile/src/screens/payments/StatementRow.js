import { isOrderOverpaid } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import PlateBadge from '../../components/PlateBadge';
import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { selectOrderVehicle } from '../../store/recordSelectors';
import { formatDay, formatShortDate, parseLocalDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { formatPlate, joinDetails } from '../../utils/textFormat';
import { formatBillTitle } from './balanceDisplay';

function describeItem({ order, billedOn, dueDate, overdueDayCount }) {
  if (isOrderOverpaid(order)) {
    return 'Overpaid';
  }
  if (overdueDayCount > 0) {
    return `${formatCount(overdueDayCount, 'day')} overdue`;
  }
  return dueDate
    ? `Due ${formatDay(parseLocalDate(dueDate))}`
    : joinDetails(formatShortDate(parseLocalDate(billedOn)), 'no receipt');
}

/** An `item` of `buildStatement`. */
export default function StatementRow({ item }) {
  const navigation = useNavigation();
  const formatAmount = useAmountFormat();
  const { order, overdueDayCount } = item;
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const textProps = overdueDayCount > 0 ? { color: 'primaryPressed', weight: 'medium' } : { color: 'secondaryText' };
  return (
    <ListRow
      leading={<PlateBadge plate={formatPlate(vehicle)} />}
      title={formatBillTitle(order)}
      value={formatAmount(order.balanceDue)}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      <Text variant="small" {...textProps}>
        {describeItem(item)}
      </Text>
    </ListRow>
  );
}
