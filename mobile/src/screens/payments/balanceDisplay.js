import { compareAmounts, findActiveReceipt, isOrderOverpaid, isOrderUnpaid, negateAmount } from '@hoistbook/domain';

import { formatOrderTitle } from '../../utils/textFormat';

export const VOID_DISPLAY = { label: 'Void', tone: 'danger' };

/** Returns the `label` and unsigned `amount` that show the order's balance. */
export function describeBalance(order) {
  if (compareAmounts(order.balanceDue, 0) >= 0) {
    return { label: 'Balance due', amount: order.balanceDue };
  }
  return { label: isOrderOverpaid(order) ? 'Overpaid' : 'Paid in advance', amount: negateAmount(order.balanceDue) };
}

/** Returns the Pill props for the balance of a billed order. */
function getBalanceDisplay(order) {
  if (isOrderUnpaid(order)) {
    return { label: 'Unpaid', tone: 'warning' };
  }
  return isOrderOverpaid(order) ? { label: 'Overpaid', tone: 'info' } : { label: 'Paid', tone: 'success' };
}

/** Returns the Pill props of `receipt`. An active receipt follows the order's current balance. */
export function getReceiptDisplay(order, receipt) {
  return receipt.voidedAt ? VOID_DISPLAY : getBalanceDisplay(order);
}

export function buildOverpaymentPrompt(orderName, amountText) {
  return {
    title: 'More than the balance?',
    message: `${orderName} will be overpaid by ${amountText}.`,
    confirmLabel: 'Save anyway',
  };
}

/** Names an order as its customer knows it: by its receipt's number, when it has one. */
export function formatBillTitle(order) {
  return findActiveReceipt(order)?.number ?? formatOrderTitle(order);
}

export function getCreditReasonHint(order) {
  return findActiveReceipt(order) && 'Printed on the credit note.';
}
