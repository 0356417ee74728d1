import { isRefund } from '@hoistbook/domain';

import { APPROVAL_METHOD_LABELS, ORDER_STATUS_DISPLAY, PAYMENT_METHOD_LABELS } from '../../constants/labels';
import { formatDay, formatDayAndTime, formatShortDate, formatTime, parseLocalDate } from '../../utils/dateFormat';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { formatPaymentMove } from '../../utils/paymentFormat';
import { capitalizeText } from '../../utils/textFormat';

/** For each field of an `order_updated` payload, a function of its new value and the formatters. */
const FIELD_CHANGE_DESCRIPTIONS = {
  customerId: () => 'moved the order to another customer',
  complaint: (complaint) => `changed what’s wrong to “${complaint}”`,
  arrivedAt: (arrivedAt) => (arrivedAt ? 'checked the vehicle in' : 'marked the vehicle as not here yet'),
  bookedFor: (bookedFor) => (bookedFor ? `booked for ${formatDayAndTime(bookedFor)}` : 'cleared the booked time'),
  intakeMileage: (mileage) =>
    mileage === null ? 'cleared the mileage' : `set the mileage to ${formatNumber(mileage)}`,
  assignedTo: (userId, { getMemberName }) => (userId ? `assigned to ${getMemberName(userId)}` : 'unassigned'),
  promisedAt: (promisedAt) =>
    promisedAt ? `promised for ${formatDayAndTime(promisedAt)}` : 'cleared the promised date',
  holdReason: (holdReason) => (holdReason ? `put on hold: ${holdReason}` : 'ended the hold'),
  holdUntil: (holdUntil) => holdUntil && `on hold until ${formatDay(parseLocalDate(holdUntil))}`,
  purchaseOrderNumber: (number) => (number ? `set the PO number to ${number}` : 'cleared the PO number'),
  exitMileage: (mileage) =>
    mileage === null ? 'cleared the mileage out' : `set the mileage out to ${formatNumber(mileage)}`,
};

function describeOrderChanges(payload, formatters) {
  const changes = Object.entries(FIELD_CHANGE_DESCRIPTIONS).map(
    ([fieldName, describeChange]) => fieldName in payload && describeChange(payload[fieldName], formatters),
  );
  return capitalizeText(changes.filter(Boolean).join('; ') || 'edited the order');
}

function describeStatusChange({ fromStatus, status, overrideReason }) {
  if (status === 'delivered') {
    return overrideReason ? `Delivered without a receipt: ${overrideReason}` : 'Delivered the vehicle';
  }
  if (status === 'cancelled') {
    return 'Cancelled the order';
  }
  const verb = fromStatus === 'delivered' || fromStatus === 'cancelled' ? 'Reopened as' : 'Moved to';
  return `${verb} ${ORDER_STATUS_DISPLAY[status].label}`;
}

function describeApproval(payload, { formatAmount }) {
  const { number, approvedTotal, approvedByName, approvalMethod, declinedLineCount } = payload;
  const details = [
    `Marked quote ${number} accepted for ${formatAmount(approvedTotal)}`,
    approvedByName && `approved by ${approvedByName}`,
    APPROVAL_METHOD_LABELS[approvalMethod]?.toLowerCase(),
    declinedLineCount > 0 && `${formatCount(declinedLineCount, 'line')} declined`,
  ];
  return details.filter(Boolean).join(', ');
}

function describePayment({ amount, paymentMethod, counterpart }, { formatAmount }) {
  const amountText = formatAmount(amount.replace('-', ''));
  if (counterpart) {
    return `an overpayment of ${amountText} ${formatPaymentMove({ amount, counterpart })}`;
  }
  const noun = isRefund({ amount }) ? 'refund' : 'payment';
  return `a ${noun} of ${amountText} (${PAYMENT_METHOD_LABELS[paymentMethod].toLowerCase()})`;
}

function describeTimeCorrection({ number, previousApprovedAt, approvedAt }) {
  const formatInstant = (instant) => `${formatShortDate(instant)}, ${formatTime(instant)}`;
  return `Corrected the approval time of ${number} from ${formatInstant(previousApprovedAt)} to ${formatInstant(approvedAt)}`;
}

/** For each `eventType`, a function of the event's payload and `{ formatAmount, getMemberName }`. */
export const EVENT_DESCRIPTIONS = {
  order_created: () => 'Opened the order',
  order_updated: describeOrderChanges,
  status_changed: describeStatusChange,
  ready_for_quote: () => 'Found more work to quote',
  found_work_cleared: () => 'Cleared “Found more work”',
  line_added: ({ description }) => `Added “${description}”`,
  line_updated: ({ description }) => `Changed “${description}”`,
  line_removed: ({ description }) => `Removed “${description}”`,
  quote_sent: ({ number, total }, { formatAmount }) => `Sent quote ${number} for ${formatAmount(total)}`,
  quote_accepted: describeApproval,
  approval_time_corrected: describeTimeCorrection,
  quote_rejected: ({ number }) => `Marked quote ${number} rejected`,
  receipt_issued: ({ number, total }, { formatAmount }) => `Issued receipt ${number} for ${formatAmount(total)}`,
  receipt_voided: ({ number, reason }) => `Voided receipt ${number}: ${reason}`,
  payment_recorded: (payload, formatters) => `Recorded ${describePayment(payload, formatters)}`,
  payment_voided: (payload, formatters) => `Voided ${describePayment(payload, formatters)}`,
  credit_recorded: ({ number, amount, reason }, { formatAmount }) =>
    `${number ? `Issued credit note ${number} for` : 'Wrote off'} ${formatAmount(amount)}: ${reason}`,
  credit_voided: ({ number, amount }, { formatAmount }) =>
    `Voided ${number ? `credit note ${number}` : `a write-off of ${formatAmount(amount)}`}`,
  cancellation_fee_set: ({ amount }, { formatAmount }) => `Kept ${formatAmount(amount)} of the deposit as a fee`,
};
