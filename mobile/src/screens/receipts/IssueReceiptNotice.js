import { calculateUnapprovedAmount, findReceiptBlocker, hasFinalBalanceDue, isOrderOverpaid } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Notice from '../../components/Notice';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat } from '../../hooks/useCompany';
import { selectIsOffline } from '../../store/sessionSelectors';
import BalanceNotice from '../payments/BalanceNotice';
import PaymentSheet from '../payments/PaymentSheet';

/** The highest-priority notice for issuing the receipt of `order`, if any. */
export default function IssueReceiptNotice({ order, form }) {
  const openOverlay = useOverlay();
  const formatAmount = useAmountFormat();
  const isOffline = useSelector(selectIsOffline);
  const blocker = findReceiptBlocker(order);
  const unapprovedAmount = calculateUnapprovedAmount(order);

  async function handleRecordPayment() {
    if (await openOverlay(PaymentSheet, { order })) {
      form.markPaymentTaken();
    }
  }

  if (blocker) {
    return !form.isSubmitting && <Notice>{ERROR_MESSAGES[blocker]}</Notice>;
  }
  if (isOffline && hasFinalBalanceDue(order)) {
    return (
      <Notice tone="neutral" action={{ label: 'Record payment', onPress: handleRecordPayment }}>
        You can take the payment now and issue the receipt later.
      </Notice>
    );
  }
  if (unapprovedAmount) {
    return <Notice icon="alert-outline">{formatAmount(unapprovedAmount)} of the total isn’t approved.</Notice>;
  }
  return isOrderOverpaid(order) && <BalanceNotice order={order} />;
}
