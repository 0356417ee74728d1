import { isOrderOverpaid, isOrderUnpaid } from '@hoistbook/domain';

import Notice from '../../components/Notice';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { describeBalance } from './balanceDisplay';
import PaymentSheet from './PaymentSheet';
import RefundSheet from './RefundSheet';

/** Offers to settle an unpaid or overpaid order. It renders nothing for other orders, or for staff. */
export default function BalanceNotice({ order }) {
  const openOverlay = useOverlay();
  const formatAmount = useAmountFormat();
  const isUnpaid = isOrderUnpaid(order);
  const [handleSettle] = useWriteAction(() => openOverlay(isUnpaid ? PaymentSheet : RefundSheet, { order }));

  if (!isUnpaid && !isOrderOverpaid(order)) {
    return null;
  }
  const amount = formatAmount(describeBalance(order).amount);
  return (
    <Notice
      tone={isUnpaid ? 'warning' : 'info'}
      icon={isUnpaid ? 'cash-clock' : 'cash-refund'}
      action={{ label: isUnpaid ? 'Record payment' : 'Record refund', onPress: handleSettle }}
    >
      {isUnpaid ? `${amount} still due` : `${amount} overpaid`}
    </Notice>
  );
}
