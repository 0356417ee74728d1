import { calculateTotals, getApprovedLines } from '@hoistbook/domain';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useCompany } from '../../hooks/useCompany';
import { formatMoney } from '../../utils/numberFormat';
import LineRow from '../lines/LineRow';
import TotalsRow from '../lines/TotalsRow';

/** The frozen lines of an issued quote. Those that the customer declined get a card of their own. */
export default function QuoteLinesCards({ quote }) {
  const company = useCompany();
  const { currency, taxLabel } = quote.snapshot ?? company;
  const remainingLines = getApprovedLines(quote);
  const declinedLines = quote.lines.filter((line) => !remainingLines.includes(line));
  const renderLine = (line) => <LineRow key={line.id} line={line} currency={currency} />;

  return (
    <>
      <Card title="Parts and labor" icon="wrench-outline" isList>
        {remainingLines.map(renderLine)}
        <TotalsRow totals={calculateTotals(remainingLines)} currency={currency} taxLabel={taxLabel} />
      </Card>
      {declinedLines.length > 0 && (
        <Card title="Declined" icon="close-circle-outline" isList>
          {declinedLines.map(renderLine)}
          <MessageRow>The full quote came to {formatMoney(quote.total, currency)}.</MessageRow>
        </Card>
      )}
    </>
  );
}
