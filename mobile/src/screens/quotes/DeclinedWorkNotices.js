import { buildRepeatedLine, calculateTotals } from '@hoistbook/domain';

import Notice from '../../components/Notice';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { formatShortDate } from '../../utils/dateFormat';
import { useDeclinedLines } from './useDeclinedLines';

const MAX_NAMED_LINE_COUNT = 2;

function summarizeLines(lines) {
  const names = lines.slice(0, MAX_NAMED_LINE_COUNT).map((line) => line.description);
  const remainingCount = lines.length - names.length;
  return remainingCount > 0 ? `${names.join(', ')} and ${remainingCount} more` : names.join(', ');
}

/**
 * Offers the vehicle's declined work at check-in, with a notice for each order that it was declined on.
 * `addedLines` are the items of `vehicle.declinedLines` that the user has added, and `onChange` gets the new list.
 */
export default function DeclinedWorkNotices({ vehicle, addedLines, onChange }) {
  const company = useCompany();
  const formatAmount = useAmountFormat();
  const declinedLines = useDeclinedLines(vehicle);
  const orderIds = [...new Set(declinedLines.map((line) => line.orderId))];

  return orderIds.map((orderId) => {
    const lines = declinedLines.filter((line) => line.orderId === orderId);
    const { total } = calculateTotals(lines.map((line) => buildRepeatedLine(company, line)));
    const summary = `${summarizeLines(lines)}, ${formatAmount(total)}`;
    const handleRemove = () => onChange(addedLines.filter((line) => line.orderId !== orderId));

    return addedLines.some((line) => line.orderId === orderId) ? (
      <Notice key={orderId} tone="success" icon="check" action={{ label: 'Remove', onPress: handleRemove }}>
        Added: {summary}
      </Notice>
    ) : (
      <Notice key={orderId} action={{ label: 'Add', onPress: () => onChange([...addedLines, ...lines]) }}>
        Declined {formatShortDate(lines[0].declinedAt)}: {summary}
      </Notice>
    );
  });
}
