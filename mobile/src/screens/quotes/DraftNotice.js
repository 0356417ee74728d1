import { areLinesLocked, isQuoteUnanswered } from '@hoistbook/domain';

import Notice from '../../components/Notice';

/** Shows why the draft cannot be issued, or which quote it replaces. */
export default function DraftNotice({ order }) {
  if (areLinesLocked(order)) {
    return <Notice>This order is closed or has a receipt, so it can’t get another quote.</Notice>;
  }
  if (order.lines.length === 0) {
    return <Notice>Add parts or labor to send this quote.</Notice>;
  }
  const replacedQuote = order.quotes.find(isQuoteUnanswered);
  return replacedQuote ? <Notice tone="info">This quote will replace {replacedQuote.number}.</Notice> : null;
}
