import {
  areLinesLocked,
  findApprovedQuote,
  findLatestQuote,
  listLineDifferences,
  listMissingApprovedLines,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { addLines } from '../../actions/lineActions';
import Notice from '../../components/Notice';
import { useCompany } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatQuoteTotal } from './quoteDisplay';

/** Shows how `quote` relates to the order as it is now. It renders nothing when there is nothing to explain. */
export default function IssuedQuoteNotice({ order, quote, status }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const company = useCompany();
  const latestQuote = findLatestQuote(order);
  const approvedQuote = findApprovedQuote(order);
  const buildLink = (label, quoteId) => ({
    label,
    onPress: () => navigation.replace('Quote', { orderId: order.id, quoteId }),
  });
  const missingLines = quote === approvedQuote && !areLinesLocked(order) ? listMissingApprovedLines(order) : [];
  const [handleAddBack] = useWriteAction(() => dispatch(addLines(order.id, missingLines)));

  if (missingLines.length > 0) {
    return (
      <Notice action={{ label: 'Add back', onPress: handleAddBack }}>
        Approved, but not on the order: {missingLines.map((line) => line.description).join(', ')}.
      </Notice>
    );
  }
  if (quote.number === null) {
    return <Notice tone="neutral">This quote gets its number and PDF when the phone syncs.</Notice>;
  }
  if (quote !== latestQuote) {
    return (
      <Notice tone="neutral" action={buildLink('Open latest', latestQuote.id)}>
        {quote === approvedQuote
          ? 'This approval stands until a revised quote is accepted.'
          : 'A revised quote has replaced this one.'}
      </Notice>
    );
  }
  if (status === 'rejected' && approvedQuote) {
    return (
      <Notice tone="info" action={buildLink('Open approval', approvedQuote.id)}>
        The earlier approval for {formatQuoteTotal({ order, quote: approvedQuote, company })} still stands.
      </Notice>
    );
  }
  if (status === 'expired') {
    return <Notice>This quote can no longer be accepted. Revise it to offer the work again.</Notice>;
  }
  if (status === 'sent' && listLineDifferences(order.lines, quote.lines).length > 0) {
    return <Notice action={buildLink('Revise')}>The order’s lines have changed since this quote was sent.</Notice>;
  }
  return null;
}
