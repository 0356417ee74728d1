import { buildRepeatedLine, calculateLineAmount } from '@hoistbook/domain';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { formatShortDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import { useDeclinedLines } from './useDeclinedLines';

/** The work that the vehicle's owner turned down, at today's rates. It renders nothing when there is none. */
export default function DeclinedWorkCard({ vehicle }) {
  const company = useCompany();
  const formatAmount = useAmountFormat();
  const lines = useDeclinedLines(vehicle);

  if (lines.length === 0) {
    return null;
  }
  return (
    <Card title="Declined work" icon="close-circle-outline" isList>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          title={line.description}
          subtitle={joinDetails(LINE_KIND_LABELS[line.kind], `declined ${formatShortDate(line.declinedAt)}`)}
          value={formatAmount(calculateLineAmount(buildRepeatedLine(company, line)))}
        />
      ))}
      <MessageRow>A new order for this vehicle offers to add this work.</MessageRow>
    </Card>
  );
}
