import { canVoidPayment, isRefund, negateAmount } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { PAYMENT_METHOD_LABELS } from '../../constants/labels';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { queueWrite } from '../../sync/queueWrites';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';
import { VOID_DISPLAY } from './balanceDisplay';
import RowAmount from './RowAmount';

const METHOD_ICONS = { cash: 'cash', card: 'credit-card-outline', transfer: 'bank-outline', other: 'wallet-outline' };

/** A payment or refund. Pressing it offers to void it. */
export default function PaymentRow({ order, payment }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const noun = isRefund(payment) ? 'refund' : 'payment';

  const [handleVoid] = useWriteAction(async () => {
    if (!canVoidPayment(order, payment)) {
      await askConfirmation({ title: 'Can’t void this payment', message: ERROR_MESSAGES.payment_refunded });
      return;
    }
    const amount = formatAmount(isRefund(payment) ? negateAmount(payment.amount) : payment.amount);
    const isConfirmed = await askConfirmation({
      title: `Void this ${noun} of ${amount}?`,
      message: 'Use this for a mistake. It stops counting toward the balance. Receipts already issued don’t change.',
      confirmLabel: `Void ${noun}`,
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await dispatch(queueWrite('voidPayment', { orderId: order.id, id: payment.id }));
    }
  });

  return (
    <ListRow
      icon={isRefund(payment) ? 'cash-refund' : METHOD_ICONS[payment.paymentMethod]}
      title={`${PAYMENT_METHOD_LABELS[payment.paymentMethod]} ${noun}`}
      subtitle={capitalizeText(formatDayAndTime(payment.paidAt))}
      trailing={<RowAmount value={formatAmount(payment.amount)} status={payment.voidedAt && VOID_DISPLAY} />}
      onPress={payment.voidedAt ? undefined : handleVoid}
    >
      <PendingBadge record={payment} />
    </ListRow>
  );
}
