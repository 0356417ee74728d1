import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from './AmountLine';
import { describeBalance } from './balanceDisplay';

/** Shows the `balanceDue` that `order` has once the sheet is saved. */
export default function BalanceOutcome({ order, balanceDue }) {
  const formatAmount = useAmountFormat();
  const { label, amount } = describeBalance({ ...order, balanceDue });
  return <AmountLine label={`${label} after this`} value={formatAmount(amount)} />;
}
