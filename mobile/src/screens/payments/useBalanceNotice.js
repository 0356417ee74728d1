import { isOrderOverpaid, isOrderUnpaid, needsReceipt, negateAmount } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import PaymentSheet from './PaymentSheet';
import RefundSheet from './RefundSheet';

/**
 * Returns the `message`, `action`, `tone` and `icon` of a Notice for an order that is unpaid, is overpaid or needs a
 * receipt. Returns null for other orders, and for staff.
 */
export function useBalanceNotice(order) {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const formatAmount = useAmountFormat();
  const [handlePayment] = useWriteAction(() => openOverlay(PaymentSheet, { order }));
  const [handleRefund] = useWriteAction(() => openOverlay(RefundSheet, { order }));
  const [handleIssue] = useWriteAction(() => navigation.navigate('IssueReceipt', { orderId: order.id }));

  if (isOrderUnpaid(order)) {
    return {
      tone: 'warning',
      icon: 'cash-clock',
      message: `${formatAmount(order.balanceDue)} still due`,
      action: { label: 'Record payment', onPress: handlePayment },
    };
  }
  if (isOrderOverpaid(order)) {
    return {
      tone: 'info',
      icon: 'cash-refund',
      message: `${formatAmount(negateAmount(order.balanceDue))} overpaid`,
      action: { label: 'Record refund', onPress: handleRefund },
    };
  }
  if (needsReceipt(order)) {
    return {
      tone: 'warning',
      icon: 'receipt-text-outline',
      message: 'Paid, but needs a receipt',
      action: { label: 'Issue it', onPress: handleIssue },
    };
  }
  return null;
}
