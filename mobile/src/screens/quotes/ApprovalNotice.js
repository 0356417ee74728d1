import {
  areLinesEqual,
  areLinesLocked,
  findApprovedQuote,
  findLatestQuote,
  getQuoteStatus,
  listUnapprovedLines,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';
import { useAmountFormat, useCompanyToday, usePermission } from '../../hooks/useCompany';
import { describeUnapprovedAmount } from './quoteDisplay';

const OUTCOME_TEXTS = { sent: 'is waiting for an answer', expired: 'has expired', rejected: 'was rejected' };

/** Names the first priced line that is not on the approved quote, if there is one. */
function describeUnapprovedLine(order) {
  const [line] = listUnapprovedLines(order);
  return line && `“${line.description}” isn’t on the approved quote.`;
}

/** Returns `{ message, quoteId? }`, or null. Without `quoteId`, the next step is a revised quote. */
function describeMissingApproval(order, { today, formatAmount }) {
  const quote = findLatestQuote(order);
  if (!quote || areLinesLocked(order)) {
    return null;
  }
  const status = getQuoteStatus(quote, today);
  const outcome = `${quote.number} ${OUTCOME_TEXTS[status]}.`;
  const isQuoteCurrent = status !== 'accepted' && areLinesEqual(order.lines, quote.lines);

  if (findApprovedQuote(order)) {
    const excess = describeUnapprovedAmount(order, formatAmount) ?? describeUnapprovedLine(order);
    if (!excess) {
      return null;
    }
    return isQuoteCurrent ? { message: `${excess} ${outcome}`, quoteId: quote.id } : { message: excess };
  }
  if (status !== 'sent') {
    return { message: outcome, quoteId: isQuoteCurrent ? quote.id : undefined };
  }
  return isQuoteCurrent ? null : { message: `The lines have changed since ${quote.number} was sent.` };
}

/** Warns on an order whose lines the customer has not approved. It renders nothing for staff. */
export default function ApprovalNotice({ order }) {
  const navigation = useNavigation();
  const today = useCompanyToday();
  const formatAmount = useAmountFormat();
  const notice = usePermission('manageDocuments') && describeMissingApproval(order, { today, formatAmount });
  if (!notice) {
    return null;
  }
  const { message, quoteId } = notice;
  const action = {
    label: quoteId ? 'Open quote' : 'Revise quote',
    onPress: () => navigation.navigate('Quote', { orderId: order.id, quoteId }),
  };
  return (
    <Notice icon="alert-outline" action={action}>
      {message}
    </Notice>
  );
}
