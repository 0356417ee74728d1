import { isOrderOverpaid, isOrderUnpaid, negateAmount } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatShortDate } from '../../utils/dateFormat';
import { formatOrderTitle, formatPlate, joinDetails } from '../../utils/textFormat';

function HistoryRow({ order }) {
  const navigation = useNavigation();
  const formatAmount = useAmountFormat();
  const plate = useSelector((state) => formatPlate(selectOrderVehicle(state, order)));
  const customerName = useSelector((state) => selectOrderCustomer(state, order).name);

  return (
    <RowFrame onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.row}>
      <Row>
        <PlateBadge plate={plate} />
        <Fill>
          <Text weight="medium" numberOfLines={1}>
            {customerName}
          </Text>
        </Fill>
        {order.status === 'cancelled' ? (
          <Pill {...ORDER_STATUS_DISPLAY.cancelled} />
        ) : (
          <Text weight="medium">{formatAmount(order.total)}</Text>
        )}
      </Row>
      <Text variant="small" numberOfLines={1}>
        {order.complaint}
      </Text>
      <Row style={styles.details}>
        <Text variant="small" color="secondaryText">
          {joinDetails(formatShortDate(order.closedAt ?? order.openedAt), formatOrderTitle(order))}
        </Text>
        <PendingBadge record={order} />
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
