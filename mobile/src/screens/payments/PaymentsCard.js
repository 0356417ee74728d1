import {
  calculatePaidTotal,
  compareAmounts,
  findReceiptBlocker,
  hasFinalBalanceDue,
  isTotalFinal,
} from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import MessageRow from '../../components/lists/MessageRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import ReceiptRow from '../receipts/ReceiptRow';
import BalanceRow from './BalanceRow';
import PaymentRow from './PaymentRow';
import PaymentSheet from './PaymentSheet';
import RefundSheet from './RefundSheet';

/** The order's receipts, payments and balance. It renders nothing for staff. */
export default function PaymentsCard({ order }) {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const canManage = usePermission('manageDocuments');
  const [handleIssue] = useWriteAction(() => navigation.navigate('IssueReceipt', { orderId: order.id }));
  const [handleAdd] = useWriteAction(() => {
    const openPaymentSheet = () => openOverlay(PaymentSheet, { order });
    if (compareAmounts(calculatePaidTotal(order), 0) === 0) {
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
  const showsBalance = order.payments.length > 0 || hasFinalBalanceDue(order);
  return (
    <Card
      title={order.receipts.length > 0 ? 'Receipt and payments' : 'Payments'}
      icon="cash-multiple"
      isList
      action={{ label: '+ Add', name: 'Add payment', onPress: handleAdd }}
    >
      {order.receipts.map((receipt) => (
        <ReceiptRow key={receipt.id} order={order} receipt={receipt} />
      ))}
      {order.status === 'delivered' && !findReceiptBlocker(order) && (
        <ListRow icon="receipt-text-plus-outline" title="Issue receipt" onPress={handleIssue} />
      )}
      {order.payments.map((payment) => (
        <PaymentRow key={payment.id} order={order} payment={payment} />
      ))}
      {showsBalance ? <BalanceRow order={order} /> : <MessageRow>No deposits or payments.</MessageRow>}
    </Card>
  );
}
