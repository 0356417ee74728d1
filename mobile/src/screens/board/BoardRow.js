import { isBookingMissed, isOrderBooked, isOrderInCorrection, isOrderOpen } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RowFrame } from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { usePermission } from '../../hooks/useCompany';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { formatShortDate, formatTime, formatUpcomingDay } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { countDaysInShop, hasOpenDeadline, isOrderDueToday, isOrderLate } from '../../utils/orderTiming';
import { formatPlate, joinDetails } from '../../utils/textFormat';
import { getStatusDisplay } from '../orders/statusDisplay';
import { getOrderTag, selectShortMemberName } from './boardAlerts';

function describeStay(order, now) {
  if (isOrderBooked(order)) {
    return order.bookedFor ? formatTime(order.bookedFor) : 'No date';
  }
  if (!isOrderOpen(order)) {
    return formatShortDate(order.closedAt);
  }
  if (isOrderInCorrection(order)) {
    return `Left ${formatShortDate(order.previousDeliveryAt)}`;
  }
  const dayCount = countDaysInShop(order, now);
  return dayCount === 0 ? 'In today' : formatCount(dayCount, 'day');
}

function DeadlineText({ order, now }) {
  const dueTime = isOrderDueToday(order, now) ? formatTime(order.promisedAt) : formatUpcomingDay(order.promisedAt);
  if (!isOrderLate(order, now)) {
    return `due ${dueTime}`;
  }
  return (
    <Text variant="caption" weight="bold" color="primaryPressed">
      late since {dueTime}
    </Text>
  );
}

/** `isGroupedByDay` is for a list whose headings name the day of each booking that is not missed. */
function BoardRow({ order, now, isGroupedByDay = false }) {
  const navigation = useNavigation();
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const technicianName = useSelector((state) => selectShortMemberName(state, order.assignedTo));
  const showsTechnician = usePermission('manageOrders');
  const showsBookingDay = isOrderBooked(order) && order.bookedFor && (!isGroupedByDay || isBookingMissed(order, now));
  const tag = getOrderTag(order, now);

  return (
    <RowFrame onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.row}>
      <Row>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text variant="heading" numberOfLines={1}>
            {vehicle.make} {vehicle.model}
          </Text>
        </Fill>
        <Text variant="small" color="secondaryText">
          {describeStay(order, now)}
        </Text>
      </Row>
      <Row>
        <Fill>
          <Text variant="small" numberOfLines={1}>
            {order.complaint}
          </Text>
        </Fill>
        <PendingBadge record={order} />
        <Pill {...getStatusDisplay(order)} />
      </Row>
      <Row style={styles.details}>
        <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.people}>
          {joinDetails(
            customer.name,
            showsTechnician && technicianName,
            showsBookingDay && formatUpcomingDay(order.bookedFor),
          )}
          {hasOpenDeadline(order) && (
            <>
              {' · '}
              <DeadlineText order={order} now={now} />
            </>
          )}
        </Text>
        {tag && (
          <View style={styles.tag}>
            <Pill {...tag} />
          </View>
        )}
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.sm },
  details: { flexWrap: 'wrap', rowGap: 2 },
  people: { flexShrink: 1 },
  tag: { flexShrink: 1, marginLeft: 'auto' },
});

export default memo(BoardRow);
