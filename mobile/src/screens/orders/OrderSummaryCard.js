import { isOrderOpen } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { ORDER_STATUS_DISPLAY } from '../../constants/labels';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { useCompany, usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { selectMemberName } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatMileage } from '../../utils/numberFormat';
import { isOrderLate } from '../../utils/orderTiming';
import { formatPlate, formatVehicleName } from '../../utils/textFormat';
import ContactButtons from '../customers/ContactButtons';
import { buildCustomerMessage } from './customerMessage';
import StatusProgress from './StatusProgress';

function ScheduleText({ order }) {
  const assigneeName = useSelector((state) =>
    order.assignedTo ? selectMemberName(state, order.assignedTo) : 'Unassigned',
  );
  const isLate = isOrderLate(order, useNow());
  return (
    <>
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        {assigneeName}
      </Text>
      {order.promisedAt && isOrderOpen(order) && (
        <Text variant="small" color={isLate ? 'primaryPressed' : 'secondaryText'}>
          {isLate ? 'Was due' : 'Due'} {formatDayAndTime(order.promisedAt)}
        </Text>
      )}
    </>
  );
}

export default function OrderSummaryCard({ order }) {
  const navigation = useNavigation();
  const company = useCompany();
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const canEdit = usePermission('manageOrders');
  const mileage = formatMileage(order.intakeMileage, company.distanceUnit);
  const [handleEdit] = useWriteAction(() => navigation.navigate('IntakeForm', { orderId: order.id }));

  return (
    <Card isList>
      <Touchable onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })} style={styles.vehicle}>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text variant="heading">{formatVehicleName(vehicle)}</Text>
          {mileage && (
            <Text variant="caption" color="secondaryText">
              {mileage}
            </Text>
          )}
        </Fill>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.details}>
        <Row style={styles.customerRow}>
          <Touchable
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
            style={styles.customer}
          >
            <Text>{customer.name}</Text>
            <Text variant="small" color="secondaryText">
              {order.complaint}
            </Text>
          </Touchable>
          <ContactButtons customer={customer} message={buildCustomerMessage({ order, vehicle, company })} />
        </Row>
        <StatusProgress status={order.status} />
        <Row style={styles.statusRow}>
          <Pill {...ORDER_STATUS_DISPLAY[order.status]} />
          <Fill>
            <ScheduleText order={order} />
            <PendingBadge record={order} />
          </Fill>
          {canEdit && (
            <Button variant="link" aria-label="Change job details" onPress={handleEdit}>
              Change
            </Button>
          )}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
  details: { paddingHorizontal: SPACING.md },
  customerRow: { alignItems: 'flex-start', marginBottom: SPACING.sm },
  customer: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  statusRow: { minHeight: TOUCH_SIZE, marginRight: -SPACING.sm, paddingVertical: SPACING.xs },
});
