import { calculatePaidTotal, compareAmounts, getActivePayments, getAmountDue } from '@hoistbook/domain';

import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { joinDetails } from '../../utils/textFormat';
import DocumentSummaryCard from '../orders/DocumentSummaryCard';

const DUE_DISPLAY = { label: 'Due', tone: 'warning' };
const NOTHING_DUE_DISPLAY = { label: 'Nothing due', tone: 'success' };

export default function AmountDueCard({ order }) {
  const formatAmount = useAmountFormat();
  return (
    <DocumentSummaryCard
      order={order}
      totalText={formatAmount(getAmountDue(order))}
      status={compareAmounts(order.balanceDue, 0) > 0 ? DUE_DISPLAY : NOTHING_DUE_DISPLAY}
    >
      {getActivePayments(order).length > 0 && (
        <Text variant="small" color="secondaryText">
          {joinDetails(`Total ${formatAmount(order.total)}`, `paid ${formatAmount(calculatePaidTotal(order))}`)}
        </Text>
      )}
    </DocumentSummaryCard>
  );
}
