import {
  calculateCreditTotal,
  calculatePaidTotal,
  compareAmounts,
  getActiveCredits,
  getActivePayments,
  getAmountDue,
} from '@hoistbook/domain';

import Text from '../../components/Text';
import { useAmountFormat } from '../../hooks/useCompany';
import { joinDetails } from '../../utils/textFormat';
import DocumentSummaryCard from '../orders/DocumentSummaryCard';

const DUE_DISPLAY = { label: 'Due', tone: 'warning' };
const NOTHING_DUE_DISPLAY = { label: 'Nothing due', tone: 'success' };

export default function AmountDueCard({ order }) {
  const formatAmount = useAmountFormat();
  const creditText = getActiveCredits(order).length > 0 && `${formatAmount(calculateCreditTotal(order))} off`;
  const paidText = getActivePayments(order).length > 0 && `paid ${formatAmount(calculatePaidTotal(order))}`;
  return (
    <DocumentSummaryCard
      order={order}
      totalText={formatAmount(getAmountDue(order))}
      status={compareAmounts(order.balanceDue, 0) > 0 ? DUE_DISPLAY : NOTHING_DUE_DISPLAY}
    >
      {(creditText || paidText) && (
        <Text variant="small" color="secondaryText">
          {joinDetails(`Total ${formatAmount(order.total)}`, creditText, paidText)}
        </Text>
      )}
    </DocumentSummaryCard>
  );
}
