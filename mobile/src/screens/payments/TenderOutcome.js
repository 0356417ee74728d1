import { calculateTender, compareAmounts } from '@hoistbook/domain';

import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from './AmountLine';
import { describeBalance } from './balanceDisplay';

/** Shows the change to give, or the balance that the tender leaves. */
export default function TenderOutcome({ order, tender }) {
  const formatAmount = useAmountFormat();
  const { change, balanceDue } = calculateTender(order, tender);
  if (compareAmounts(change, 0) > 0) {
    return <AmountLine label="Change to give" value={formatAmount(change)} isTotal />;
  }
  const { label, amount } = describeBalance({ ...order, balanceDue });
  return <AmountLine label={`${label} after this`} value={formatAmount(amount)} />;
}
