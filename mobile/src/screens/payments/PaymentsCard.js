import {
  findReceiptBlocker,
  hasFinalBalanceDue,
  hasRefundableAmount,
  isCancelledWithoutReceipt,
  isOrderUnpaid,
  isTotalFinal,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import ReceiptRow from '../receipts/ReceiptRow';
import BalanceRow from './BalanceRow';
import CancellationFeeRow from './CancellationFeeRow';
import CreditRow from './CreditRow';
import PaymentRow from './PaymentRow';
import PaymentSheet from './PaymentSheet';
import RefundSheet from './RefundSheet';
import WriteOffSheet from './WriteOffSheet';

/** The order's receipts, credits, payments and balance. It renders nothing for staff. */
export default function PaymentsCard({ order, listsReceipts = true }) {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const canManage = usePermission('manageDocuments');
  const canRefund = hasRefundableAmount(order);
  const [handleIssue] = useWriteAction(() => navigation.navigate('IssueReceipt', { orderId: order.id }));
  const [handleWriteOff] = useWriteAction(() => openOverlay(WriteOffSheet, { order }));
  const [handleAdd] = useWriteAction(() => {
    const openPaymentSheet = () => openOverlay(PaymentSheet, { order });
    if (!canRefund) {
      return openPaymentSheet();
    }
    const actions = [
      { icon: 'cash-plus', label: isTotalFinal(order) ? 'Payment' : 'Deposit', onPress: openPaymentSheet },
      { icon: 'cash-refund', label: 'Refund', onPress: () => openOverlay(RefundSheet, { order }) },
    ];
    return openOverlay(ActionSheet, { title: 'Record', actions });
  });

  if (!canManage) {
    return null;
  }
  const receipts = listsReceipts ? order.receipts : [];
  const showsBalance = order.payments.length > 0 || order.credits.length > 0 || hasFinalBalanceDue(order);
  return (
    <Card
      title={receipts.length > 0 ? 'Receipt and payments' : 'Payments'}
      icon="cash-multiple"
      isList
      action={{ label: '+ Add', name: 'Add payment', onPress: handleAdd }}
    >
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.id} order={order} receipt={receipt} />
      ))}
      {order.status === 'delivered' && !findReceiptBlocker(order) && (
        <ListRow icon="receipt-text-plus-outline" title="Issue receipt" onPress={handleIssue} />
      )}
      {order.credits.map((credit) => (
        <CreditRow key={credit.id} order={order} credit={credit} />
      ))}
      {order.payments.map((payment) => (
        <PaymentRow key={payment.id} order={order} payment={payment} />
      ))}
      {canRefund && isCancelledWithoutReceipt(order) && <CancellationFeeRow order={order} />}
      {showsBalance && <BalanceRow order={order} />}
      {isOrderUnpaid(order) && <ListRow icon="cash-remove" title="Write off the balance" onPress={handleWriteOff} />}
    </Card>
  );
}
