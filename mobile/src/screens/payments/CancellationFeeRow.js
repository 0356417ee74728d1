import { calculateChargedTotal, compareAmounts } from '@hoistbook/domain';

import ListRow from '../../components/lists/ListRow';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import CancellationFeeSheet from './CancellationFeeSheet';

/** Shows the fee that was kept from a cancelled order's deposit, or offers to keep one. */
export default function CancellationFeeRow({ order }) {
  const openOverlay = useOverlay();
  const formatAmount = useAmountFormat();
  const [handlePress] = useWriteAction(() => openOverlay(CancellationFeeSheet, { order }));
  const keptAmount = calculateChargedTotal(order);
  const hasFee = compareAmounts(keptAmount, 0) > 0;
  return (
    <ListRow
      icon="cash-lock"
      title={hasFee ? 'Cancellation fee' : 'Keep the deposit as a fee'}
      value={hasFee && formatAmount(keptAmount)}
      onPress={handlePress}
    />
  );
}
