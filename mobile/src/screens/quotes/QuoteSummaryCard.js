import PendingBadge from '../../components/PendingBadge';
import Text from '../../components/Text';
import { useCompany } from '../../hooks/useCompany';
import { formatDayAndTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import DocumentSummaryCard from '../orders/DocumentSummaryCard';
import { describeQuoteTiming, formatQuoteTotal, formatValidUntil, QUOTE_STATUS_DISPLAY } from './quoteDisplay';

function describeDates(quote, status) {
  if (status !== 'sent' && status !== 'expired') {
    return describeQuoteTiming(quote, status);
  }
  const validity = `${status === 'sent' ? 'valid' : 'was valid'} until ${formatValidUntil(quote)}`;
  return joinDetails(`Sent ${formatDayAndTime(quote.sentAt)}`, validity);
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
      <PendingBadge record={quote} />
    </DocumentSummaryCard>
  );
}
