import { listApprovedLinesAfter, splitQuoteTotal } from '@hoistbook/domain';

import Columns from '../../components/Columns';
import LabeledValue from '../../components/LabeledValue';
import PendingBadge from '../../components/PendingBadge';
import Text from '../../components/Text';
import { useCompany } from '../../hooks/useCompany';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';
import DocumentSummaryCard from '../orders/DocumentSummaryCard';
import {
  describeQuoteTiming,
  formatQuoteTotal,
  formatValidUntil,
  getQuoteCurrency,
  QUOTE_STATUS_DISPLAY,
} from './quoteDisplay';

function describeDates(quote, status) {
  if (status !== 'sent' && status !== 'expired') {
    return describeQuoteTiming(quote, status);
  }
  const validity = `${status === 'sent' ? 'valid' : 'was valid'} until ${formatValidUntil(quote)}`;
  return joinDetails(`Sent ${formatDayAndTime(quote.sentAt)}`, validity);
}

/** Splits the total of a revision. It renders nothing for a quote that asks for all of its work, or for none. */
function RevisionAmounts({ order, quote }) {
  const currency = getQuoteCurrency(quote, useCompany());
  const lines = listApprovedLinesAfter(order, quote);
  const { earlierTotal, askedAmount } = splitQuoteTotal(order, { ...quote, lines });
  if (Number(earlierTotal) === 0 || Number(askedAmount) === 0) {
    return null;
  }
  return (
    <Columns>
      <LabeledValue label="Approved before" value={formatMoney(earlierTotal, currency)} />
      <LabeledValue
        label={quote.status === 'accepted' ? 'Added' : 'Asked now'}
        value={formatMoney(askedAmount, currency)}
      />
    </Columns>
  );
}

export default function QuoteSummaryCard({ order, quote, status }) {
  const company = useCompany();
  return (
    <DocumentSummaryCard
      order={order}
      snapshot={quote.snapshot}
      totalText={formatQuoteTotal({ order, quote, company })}
      status={QUOTE_STATUS_DISPLAY[status]}
    >
      <Text variant="small" color="secondaryText">
        {describeDates(quote, status)}
      </Text>
      <RevisionAmounts order={order} quote={quote} />
      <PendingBadge record={quote} />
    </DocumentSummaryCard>
  );
}
