import { findDraftQuote } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import MissingRecordScreen from '../../components/MissingRecordScreen';
import { usePermission } from '../../hooks/useCompany';
import { selectOrder } from '../../store/recordSelectors';
import DraftQuote from './DraftQuote';
import IssuedQuote from './IssuedQuote';

function OrderQuote({ order, initialQuoteId }) {
  // The id stays fixed, so that the screen follows a draft when it is issued.
  const [quoteId] = useState(() => initialQuoteId ?? findDraftQuote(order)?.id ?? randomUUID());
  const quote = order.quotes.find(({ id }) => id === quoteId);

  return quote && quote.status !== 'draft' ? (
    <IssuedQuote order={order} quote={quote} />
  ) : (
    <DraftQuote order={order} quoteId={quoteId} />
  );
}

/** `route.params` has `orderId`, and `quoteId` unless the screen opens the order's draft. */
export default function QuoteScreen({ route: { params } }) {
  const order = useSelector((state) => selectOrder(state, params.orderId));
  const canView = usePermission('manageDocuments');
  return order && canView ? (
    <OrderQuote order={order} initialQuoteId={params.quoteId} />
  ) : (
    <MissingRecordScreen title="Quote" />
  );
}
