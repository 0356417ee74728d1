import { calculateChargedTotal, calculatePaidTotal, getActiveCredits } from '@hoistbook/domain';

import { RowFrame } from '../../components/lists/ListRow';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountLine from './AmountLine';
import { describeBalance } from './balanceDisplay';

export default function BalanceRow({ order }) {
  const formatAmount = useAmountFormat();
  const { label, amount } = describeBalance(order);
  const hasCredits = getActiveCredits(order).length > 0;
  return (
    <RowFrame>
      {hasCredits && <AmountLine label="Price after credits" value={formatAmount(calculateChargedTotal(order))} />}
      {(hasCredits || order.payments.length > 1) && (
        <AmountLine label="Paid so far" value={formatAmount(calculatePaidTotal(order))} />
      )}
      <AmountLine label={label} value={formatAmount(amount)} isTotal />
    </RowFrame>
  );
}
