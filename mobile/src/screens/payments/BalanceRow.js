import { calculateChargedTotal, calculatePaidTotal, getActiveCredits } from '@hoistbook/domain';

import { RowFrame } from '../../components/lists/ListRow';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from './AmountLine';
import { describeBalance } from './balanceDisplay';

export default function BalanceRow({ order }) {
  const formatAmount = useAmountFormat();
  const { label, amount } = describeBalance(order);
  return (
    <RowFrame>
      {getActiveCredits(order).length > 0 && (
        <AmountLine label="Price after credits" value={formatAmount(calculateChargedTotal(order))} />
      )}
      <AmountLine label="Paid so far" value={formatAmount(calculatePaidTotal(order))} />
      <AmountLine label={label} value={formatAmount(amount)} isTotal />
    </RowFrame>
  );
}
