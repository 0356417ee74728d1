import { calculateUnapprovedAmount, compareAmounts, findReceiptBlocker, hasFinalBalanceDue } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat, useCompany, usePermission } from '../../hooks/useCompany';
import { selectOrder } from '../../store/recordSelectors';
import { selectIsOffline } from '../../store/sessionSelectors';
import { formatOrderTitle } from '../../utils/textFormat';
import BalanceNotice from '../payments/BalanceNotice';
import PaymentRow from '../payments/PaymentRow';
import PaymentSheet from '../payments/PaymentSheet';
import TenderFields from '../payments/TenderFields';
import AmountDueCard from './AmountDueCard';
import ReceiptLinesCard from './ReceiptLinesCard';
import { useIssueReceiptForm } from './useIssueReceiptForm';

function IssueReceiptForm({ order }) {
  const openOverlay = useOverlay();
  const { currency, taxLabel } = useCompany();
  const formatAmount = useAmountFormat();
  const isOffline = useSelector(selectIsOffline);
  const form = useIssueReceiptForm(order);
  const blocker = findReceiptBlocker(order);
  const unapprovedAmount = calculateUnapprovedAmount(order);

  async function handleRecordPayment() {
    if (await openOverlay(PaymentSheet, { order })) {
      form.resetAmount();
    }
  }

  /** The first part starts with what was entered here. The rest then starts with another method. */
  async function handleSplit() {
    const isPartialAmount = form.tender && compareAmounts(form.tender.amount, order.balanceDue) < 0;
    const splitDefaults = {
      defaultAmount: isPartialAmount ? form.tender.amount : '',
      defaultMethod: form.values.paymentMethod,
    };
    const firstMethod = await openOverlay(PaymentSheet, { order, splitDefaults });
    if (firstMethod) {
      form.resetAmount();
      form.setValue('paymentMethod', firstMethod === 'card' ? 'cash' : 'card');
    }
  }

  return (
    <Screen
      title="Issue receipt"
      subtitle={formatOrderTitle(order)}
      leading="close"
      footer={
        <Button
          icon={isOffline ? 'cloud-off-outline' : 'share-variant-outline'}
          isLoading={form.isSubmitting}
          disabled={isOffline || Boolean(blocker)}
          onPress={form.submitForm}
        >
          {isOffline ? 'Connect to issue' : 'Issue and share'}
        </Button>
      }
    >
      <ScrollContent>
        {blocker && !form.isSubmitting && <Notice>{ERROR_MESSAGES[blocker]}</Notice>}
        {isOffline && hasFinalBalanceDue(order) && (
          <Notice tone="neutral" action={{ label: 'Record payment', onPress: handleRecordPayment }}>
            You can take the payment now and issue the receipt later.
          </Notice>
        )}
        {unapprovedAmount && (
          <Notice icon="alert-outline">
            The total is {formatAmount(unapprovedAmount)} more than the customer approved.
          </Notice>
        )}
        <BalanceNotice order={order} />
        <AmountDueCard order={order} />
        {(hasFinalBalanceDue(order) || form.hasTypedAmount) && (
          <Card title="Payment" icon="cash-multiple" action={{ label: 'Split payment', onPress: handleSplit }}>
            <TenderFields form={form} order={order} hint="Enter 0 if the customer pays later." />
          </Card>
        )}
        {order.payments.length > 0 && (
          <Card title="Earlier payments" icon="history" isList>
            {order.payments.map((payment) => (
              <PaymentRow key={payment.id} order={order} payment={payment} />
            ))}
          </Card>
        )}
        <ReceiptLinesCard lines={order.lines} totals={order} currency={currency} taxLabel={taxLabel} />
      </ScrollContent>
    </Screen>
  );
}

export default function IssueReceiptScreen({ route }) {
  const order = useSelector((state) => selectOrder(state, route.params.orderId));
  const canIssue = usePermission('manageDocuments');
  return order && canIssue ? <IssueReceiptForm order={order} /> : <MissingRecordScreen title="Order" />;
}
