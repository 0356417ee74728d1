import { areLinesLocked, findDraftQuote } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import { useCompanyToday, usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { listVisibleQuotes } from './quoteDisplay';
import QuoteRow from './QuoteRow';

/** The order's quotes, newest first. It renders nothing for staff, or before the first quote. */
export default function QuotesCard({ order }) {
  const navigation = useNavigation();
  const today = useCompanyToday();
  const canView = usePermission('manageDocuments');
  const quotes = listVisibleQuotes(order).reverse();
  const canRevise = !areLinesLocked(order) && !findDraftQuote(order);
  const [handleRevise] = useWriteAction(() => navigation.navigate('Quote', { orderId: order.id }));

  if (!canView || quotes.length === 0) {
    return null;
  }
  return (
    <Card
      title="Quotes"
      icon="file-document-outline"
      isList
      action={canRevise && { label: 'Revise', onPress: handleRevise }}
    >
      {quotes.map((quote) => (
        <QuoteRow key={quote.id} order={order} quote={quote} today={today} />
      ))}
    </Card>
  );
}
