import { isOrderOverpaid, isOrderUnpaid, negateAmount } from '@hoistbook/domain';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import LabeledAmount from '../../components/LabeledAmount';
import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { COLORS, SPACING } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { useOpenOrder } from '../../hooks/useOpenOrder';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { getOrderDate } from '../../utils/orderTiming';
import { formatOrderTitle, formatPlate, joinDetails } from '../../utils/textFormat';
import { getStatusDisplay } from '../orders/statusDisplay';

function HistoryRow({ order }) {
  const [handlePress, isOpening] = useOpenOrder(order.id);
  const formatAmount = useAmountFormat();
  const plate = useSelector((state) => formatPlate(selectOrderVehicle(state, order)));
  const customerName = useSelector((state) => selectOrderCustomer(state, order).name);
  const isCancelled = order.status === 'cancelled';

  return (
    <RowFrame onPress={handlePress} style={styles.row}>
      <Row>
        <PlateBadge plate={plate} />
        <LabeledAmount amount={isCancelled ? '' : formatAmount(order.total)} minLabelWidth={64}>
          <Text weight="medium" numberOfLines={1}>
            {customerName}
          </Text>
        </LabeledAmount>
        {isOpening && <ActivityIndicator aria-label="Opening the order" color={COLORS.primary} />}
      </Row>
      <Text variant="small" numberOfLines={1}>
        {order.complaint}
      </Text>
      <Row style={styles.details}>
        <Text variant="small" color="secondaryText">
          {joinDetails(formatShortDate(getOrderDate(order)), formatOrderTitle(order))}
        </Text>
        <PendingBadge record={order} />
        {order.status !== 'delivered' && <Pill {...getStatusDisplay(order)} />}
        {isOrderUnpaid(order) && <Pill label={`${formatAmount(order.balanceDue)} unpaid`} tone="warning" />}
        {isOrderOverpaid(order) && (
          <Pill label={`${formatAmount(negateAmount(order.balanceDue))} overpaid`} tone="info" />
        )}
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  details: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
});

export default memo(HistoryRow);
