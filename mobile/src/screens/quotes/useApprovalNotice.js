import {
  areLinesLocked,
  calculateUnapprovedAmount,
  findApprovedQuote,
  findLatestQuote,
  getQuoteStatus,
  isOrderBefore,
  listLineDifferences,
  listMissingApprovedLines,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import { useAmountFormat, useCompanyToday } from '../../hooks/useCompany';

/** Returns `{ message, quoteId? }`, or null. Without `quoteId`, the next step is a revised quote. */
function describeMissingApproval(order, { today, formatAmount }) {
  const quote = findLatestQuote(order);
  const amount = calculateUnapprovedAmount(order);
  if (!amount) {
    return null;
  }
  const status = getQuoteStatus(quote, today);
  const isQuoteCurrent = listLineDifferences(order.lines, quote.lines).length === 0;

  if (!findApprovedQuote(order)) {
    if (status === 'sent') {
      return isQuoteCurrent ? null : { message: 'The lines have changed since the quote was sent.' };
    }
    return { message: `${quote.number} ${status === 'expired' ? 'has expired' : 'was rejected'}.` };
  }
  if (status === 'rejected' && isQuoteCurrent) {
    return { message: `The customer declined ${formatAmount(amount)} of this work.`, quoteId: quote.id };
  }
  const isWaiting = status === 'sent' && isQuoteCurrent;
  return { message: `${formatAmount(amount)} isn’t approved yet.`, quoteId: isWaiting ? quote.id : undefined };
}

/** Another phone can have removed a line before the answer reached it. After work starts, a removal counts as intended. */
function describeMissingWork(order) {
  const [line] = isOrderBefore(order, 'in_progress') ? listMissingApprovedLines(order) : [];
  return line
    ? { message: `“${line.description}” is approved, but not on the order.`, quoteId: findApprovedQuote(order).id }
    : null;
}

/** Returns the `{ message, action }` of a manager's notice for an order whose lines are not those approved, or null. */
export function useApprovalNotice(order) {
  const navigation = useNavigation();
  const today = useCompanyToday();
  const formatAmount = useAmountFormat();

  if (areLinesLocked(order)) {
    return null;
  }
  const notice = describeMissingApproval(order, { today, formatAmount }) ?? describeMissingWork(order);
  if (!notice) {
    return null;
  }
  const { message, quoteId } = notice;
  const action = {
    label: quoteId ? 'Open quote' : 'Revise quote',
    onPress: () => navigation.navigate('Quote', { orderId: order.id, quoteId }),
  };
  return { message, action };
}
