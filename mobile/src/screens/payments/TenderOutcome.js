import { calculateTender, compareAmounts } from '@hoistbook/domain';

import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from './AmountLine';
import BalanceOutcome from './BalanceOutcome';

/** Shows the change to give, or the balance that the tender leaves. */
export default function TenderOutcome({ order, tender }) {
  const formatAmount = useAmountFormat();
  const { change, balanceDue } = calculateTender(order, tender);
  if (compareAmounts(change, 0) > 0) {
    return <AmountLine label="Change to give" value={formatAmount(change)} isTotal />;
  }
  return <BalanceOutcome order={order} balanceDue={balanceDue} />;
}
