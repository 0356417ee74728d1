import { calculatePaidTotal } from '@hoistbook/domain';

import { RowFrame } from '../../components/lists/ListRow';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from './AmountLine';
import { describeBalance } from './balanceDisplay';

export default function BalanceRow({ order }) {
  const formatAmount = useAmountFormat();
  const { label, amount } = describeBalance(order);
  return (
    <RowFrame>
      <AmountLine label="Paid so far" value={formatAmount(calculatePaidTotal(order))} />
      <AmountLine label={label} value={formatAmount(amount)} isTotal />
    </RowFrame>
  );
}
