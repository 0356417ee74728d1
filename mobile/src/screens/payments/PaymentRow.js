import { canVoidPayment, findRefundCredit, isRefund, negateAmount } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queuePaymentVoid } from '../../actions/paymentActions';
import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { PAYMENT_METHOD_LABELS } from '../../constants/labels';
import { useAmountFormat } from '../../hooks/useCompany';
import { useConfirm } from '../../hooks/useConfirm';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatPaymentMove } from '../../utils/paymentFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { VOID_DISPLAY } from './balanceDisplay';
import RowAmount from './RowAmount';

const METHOD_ICONS = { cash: 'cash', card: 'credit-card-outline', transfer: 'bank-outline', other: 'wallet-outline' };

/** Returns the row's `icon` and `title`, and the `noun` and `voidEffect` for the confirmation of a void. */
function describePayment(order, payment) {
  if (payment.counterpart) {
    const title = capitalizeText(formatPaymentMove(payment));
    return { icon: 'swap-horizontal', title, noun: 'move', voidEffect: 'It goes back to the order that was overpaid.' };
  }
  const noun = isRefund(payment) ? 'refund' : 'payment';
  return {
    icon: isRefund(payment) ? 'cash-refund' : METHOD_ICONS[payment.paymentMethod],
    title: `${PAYMENT_METHOD_LABELS[payment.paymentMethod]} ${noun}`,
    noun,
    voidEffect: findRefundCredit(order, payment)
      ? 'The price that it lowered goes back up.'
      : 'It stops counting toward the balance.',
  };
}

/** A payment, refund or moved overpayment. Pressing it offers to void it. */
export default function PaymentRow({ order, payment }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const formatAmount = useAmountFormat();
  const { icon, title, noun, voidEffect } = describePayment(order, payment);

  const [handleVoid] = useWriteAction(async () => {
    if (!canVoidPayment(order, payment)) {
      await askConfirmation({ title: 'Can’t void this payment', message: ERROR_MESSAGES.payment_refunded });
      return;
    }
    const amount = formatAmount(isRefund(payment) ? negateAmount(payment.amount) : payment.amount);
    const isConfirmed = await askConfirmation({
      title: `Void this ${noun} of ${amount}?`,
      message: `Use this for a mistake. ${voidEffect}`,
      confirmLabel: `Void ${noun}`,
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) {
      await dispatch(queuePaymentVoid(order, payment));
    }
  });

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={joinDetails(capitalizeText(formatDayAndTime(payment.paidAt)), payment.reference)}
      trailing={<RowAmount value={formatAmount(payment.amount)} status={payment.voidedAt && VOID_DISPLAY} />}
      onPress={payment.voidedAt ? undefined : handleVoid}
    >
      <PendingBadge record={payment} />
    </ListRow>
  );
}
