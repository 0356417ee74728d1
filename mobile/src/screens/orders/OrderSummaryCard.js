import { isOrderBooked, isOrderOnHold, isOrderOpen } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { usePermission } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectActiveMembers, selectMemberName, selectMembers } from '../../store/sessionSelectors';
import { formatDayAndTime } from '../../utils/dateFormat';
import { isOrderLate } from '../../utils/orderTiming';
import { capitalizeText, formatShortName, joinDetails } from '../../utils/textFormat';
import CustomerNotesRow from '../customers/CustomerNotesRow';
import HoldRow from './HoldRow';
import OrderCustomerRow from './OrderCustomerRow';
import OrderVehicleRow from './OrderVehicleRow';
import { getStatusDisplay } from './statusDisplay';
import StatusProgress from './StatusProgress';

// A longer complaint gets a smaller font.
const MAX_TITLE_LENGTH = 90;

/** Returns null for an unassigned order that is closed, or whose shop has one member. */
function selectAssigneeName(state, order) {
  const { assignedTo } = order;
  if (!assignedTo) {
    return isOrderOpen(order) && selectActiveMembers(state).length > 1 ? 'Unassigned' : null;
  }
  const members = selectMembers(state);
  const assignee = members.find((member) => member.userId === assignedTo);
  return assignee ? formatShortName(assignee, members) : selectMemberName(state, assignedTo);
}

function describeSchedule(order, isLate) {
  if (isOrderBooked(order) && order.bookedFor) {
    return `drop-off ${formatDayAndTime(order.bookedFor)}`;
  }
  return order.promisedAt && `${isLate ? 'late since' : 'due'} ${formatDayAndTime(order.promisedAt)}`;
}

function ScheduleText({ order, showsAssignee }) {
  const assigneeName = useSelector((state) => selectAssigneeName(state, order));
  const isLate = isOrderLate(order, useNow());
  return (
    <Text variant="small" color={isLate ? 'primaryPressed' : 'secondaryText'}>
      {capitalizeText(
        joinDetails(showsAssignee && assigneeName, isOrderOpen(order) && describeSchedule(order, isLate)),
      )}
    </Text>
  );
}

export default function OrderSummaryCard({ order }) {
  const navigation = useNavigation();
  const canManage = usePermission('manageOrders');
  const isOwnOrder = !canManage && isOrderOpen(order);
  const [handleEdit] = useWriteAction(() => navigation.navigate('IntakeForm', { orderId: order.id }));

  return (
    <Card isList>
      <Row style={styles.complaintRow}>
        <Text variant={order.complaint.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} style={styles.complaint}>
          {order.complaint}
        </Text>
        {canManage && (
          <Button variant="link" aria-label="Edit order details" onPress={handleEdit}>
            Edit
          </Button>
        )}
      </Row>
      {canManage && <OrderCustomerRow order={order} />}
      <OrderVehicleRow order={order} showsVisitCount={isOwnOrder} />
      <View style={styles.status}>
        <StatusProgress status={order.status} />
        <Row>
          <Pill {...getStatusDisplay(order)} />
          <Fill>
            <ScheduleText order={order} showsAssignee={!isOwnOrder} />
            <PendingBadge record={order} />
          </Fill>
        </Row>
      </View>
      {isOrderOnHold(order) && <HoldRow order={order} />}
      <CustomerNotesRow customerId={order.customerId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  complaintRow: { alignItems: 'flex-start', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  complaint: { flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
