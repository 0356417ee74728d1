import { isOrderOverpaid } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import LabeledAmount from '../../components/LabeledAmount';
import { RowFrame } from '../../components/lists/ListRow';
import PlateBadge from '../../components/PlateBadge';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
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
    <RowFrame onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.row}>
      <LabeledAmount amount={formatAmount(order.balanceDue)} minLabelWidth={170} labelStyle={styles.row}>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text>{formatBillTitle(order)}</Text>
          <Text variant="small" {...textProps}>
            {describeItem(item)}
          </Text>
        </Fill>
      </LabeledAmount>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
