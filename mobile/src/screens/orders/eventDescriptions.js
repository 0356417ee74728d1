import { APPROVAL_METHOD_LABELS, ORDER_STATUS_DISPLAY, PAYMENT_METHOD_LABELS } from '../../constants/labels';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { capitalizeText } from '../../utils/textFormat';

function describeIntakeChanges({ complaint, intakeMileage, assignedTo, promisedAt }, { getMemberName }) {
  const changes = [
    complaint !== undefined && `changed the job to “${complaint}”`,
    intakeMileage !== undefined &&
      (intakeMileage === null ? 'cleared the mileage' : `set the mileage to ${formatNumber(intakeMileage)}`),
    assignedTo !== undefined && (assignedTo ? `assigned to ${getMemberName(assignedTo)}` : 'unassigned'),
    promisedAt !== undefined &&
      (promisedAt ? `promised for ${formatDayAndTime(promisedAt)}` : 'cleared the promised date'),
  ];
  return capitalizeText(changes.filter(Boolean).join('; '));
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

function describePayment({ amount, paymentMethod }, { formatAmount }) {
  const noun = amount.startsWith('-') ? 'refund' : 'payment';
  return `a ${noun} of ${formatAmount(amount.replace('-', ''))} (${PAYMENT_METHOD_LABELS[paymentMethod].toLowerCase()})`;
}

/** For each `eventType`, a function of the event's payload and `{ formatAmount, getMemberName }`. */
export const EVENT_DESCRIPTIONS = {
  order_created: () => 'Checked the vehicle in',
  order_updated: describeIntakeChanges,
  status_changed: describeStatusChange,
  ready_for_quote: () => 'Marked ready for quote',
  line_added: ({ description }) => `Added “${description}”`,
  line_updated: ({ description }) => `Changed “${description}”`,
  line_removed: ({ description }) => `Removed “${description}”`,
  quote_sent: ({ number, total }, { formatAmount }) => `Sent quote ${number} for ${formatAmount(total)}`,
  quote_accepted: describeApproval,
  quote_rejected: ({ number }) => `Marked quote ${number} rejected`,
  receipt_issued: ({ number, total }, { formatAmount }) => `Issued receipt ${number} for ${formatAmount(total)}`,
  receipt_voided: ({ number, reason }) => `Voided receipt ${number}: ${reason}`,
  payment_recorded: (payload, formatters) => `Recorded ${describePayment(payload, formatters)}`,
  payment_voided: (payload, formatters) => `Voided ${describePayment(payload, formatters)}`,
};
