import { areLinesLocked, findLatestQuote, isQuoteUnanswered } from '@hoistbook/domain';

import Notice from '../../components/Notice';
import { useAmountFormat } from '../../hooks/useCompany';
import { describeUnapprovedAmount } from './quoteDisplay';

/** Says why the draft cannot be issued, or what it changes. It renders nothing for an order's first quote. */
export default function DraftNotice({ order }) {
  const formatAmount = useAmountFormat();
  if (areLinesLocked(order)) {
    return <Notice>This order is closed or has a receipt, so it can’t get another quote.</Notice>;
  }
  if (order.lines.length === 0) {
    return <Notice>Add parts or labor to send this quote.</Notice>;
  }
  const latestQuote = findLatestQuote(order);
  const sentences = [
    describeUnapprovedAmount(order, formatAmount),
    latestQuote && isQuoteUnanswered(latestQuote) && `This quote will replace ${latestQuote.number}.`,
  ].filter(Boolean);
  return sentences.length > 0 && <Notice tone="info">{sentences.join(' ')}</Notice>;
}
