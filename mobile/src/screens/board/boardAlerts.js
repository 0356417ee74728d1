import { hasFoundWork, isBookingMissed, isOrderBefore, isOrderOnHold, isQuoteRejected } from '@hoistbook/domain';

import { selectOpenOrders, selectOrderVehicle } from '../../store/recordSelectors';
import { selectActiveMembers } from '../../store/sessionSelectors';
import { convertToLocalDate, formatUpcomingDay, parseLocalDate } from '../../utils/dateFormat';
import { formatShortName, formatVehicleLabel, joinDetails } from '../../utils/textFormat';

/** The reasons for a manager to open an order, most urgent first. */
const ALERTS = [
  {
    label: 'Found more work',
    icon: 'flag-outline',
    matchesOrder: hasFoundWork,
    buildMessage: ({ vehicleLabel, finderName = 'A technician' }) => `${finderName} found more work on ${vehicleLabel}`,
  },
  {
    label: 'Quote rejected',
    icon: 'close-circle-outline',
    matchesOrder: (order) => isOrderBefore(order, 'ready') && isQuoteRejected(order),
    buildMessage: ({ vehicleLabel }) => `The quote for ${vehicleLabel} was rejected`,
  },
  {
    label: 'Missed booking',
    icon: 'calendar-alert-outline',
    matchesOrder: isBookingMissed,
    buildMessage: ({ vehicleLabel }) => `${vehicleLabel} missed its booking`,
  },
];

/** Returns undefined for a user who is not on the team. */
export function selectShortMemberName(state, userId) {
  const members = selectActiveMembers(state);
  const member = members.find((candidate) => candidate.userId === userId);
  return member && formatShortName(member, members);
}

function buildHoldTag({ holdReason, holdUntil }, now) {
  if (holdUntil && holdUntil < convertToLocalDate(now)) {
    return { label: joinDetails(holdReason, 'overdue'), tone: 'danger' };
  }
  return { label: joinDetails(holdReason, holdUntil && formatUpcomingDay(parseLocalDate(holdUntil))), tone: 'warning' };
}

/** Returns the Pill props of the order's one tag, or null. */
export function getOrderTag(order, now) {
  const alert = ALERTS.find(({ matchesOrder }) => matchesOrder(order, now));
  if (alert) {
    return { label: alert.label, tone: 'danger' };
  }
  return isOrderOnHold(order) ? buildHoldTag(order, now) : null;
}

/** Returns the `{ orderId, icon, message }` of the most urgent alert on the board, or null. */
export function selectBoardAlert(state, now) {
  for (const { icon, matchesOrder, buildMessage } of ALERTS) {
    const order = selectOpenOrders(state).find((openOrder) => matchesOrder(openOrder, now));
    if (order) {
      const vehicleLabel = formatVehicleLabel(selectOrderVehicle(state, order));
      const finderName = selectShortMemberName(state, order.foundWorkBy);
      return { orderId: order.id, icon, message: buildMessage({ vehicleLabel, finderName }) };
    }
  }
  return null;
}
