import { findReceiptBlocker, getActiveCredits, hasFinalBalanceDue } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import MoreFields from '../../components/forms/MoreFields';
import TextField from '../../components/forms/TextField';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useCompany, usePermission } from '../../hooks/useCompany';
import { selectOrder, selectOrderCustomer } from '../../store/recordSelectors';
import { selectIsOffline } from '../../store/sessionSelectors';
import { formatOrderTitle } from '../../utils/textFormat';
import CreditRow from '../payments/CreditRow';
import PaymentRow from '../payments/PaymentRow';
import AmountDueCard from './AmountDueCard';
import IssueReceiptNotice from './IssueReceiptNotice';
import ReceiptLinesCard from './ReceiptLinesCard';
import ReceiptPaymentCard from './ReceiptPaymentCard';
import { useIssueReceiptForm } from './useIssueReceiptForm';

function IssueReceiptForm({ order }) {
  const { currency, distanceUnit, taxLabel } = useCompany();
  const isOffline = useSelector(selectIsOffline);
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const form = useIssueReceiptForm(order);
  const credits = getActiveCredits(order);
  const expectsHandoverFields =
    Boolean(customer.paymentTermDays || order.purchaseOrderNumber) || order.exitMileage !== null;

  return (
    <Screen
      title="Issue receipt"
      subtitle={formatOrderTitle(order)}
      leading="close"
      footer={
        <Button
          icon={isOffline ? 'cloud-off-outline' : 'share-variant-outline'}
          isLoading={form.isSubmitting}
          disabled={isOffline || Boolean(findReceiptBlocker(order))}
          onPress={form.submitForm}
        >
          {isOffline ? 'Connect to issue' : 'Issue and share'}
        </Button>
      }
    >
      <ScrollContent>
        <AmountDueCard order={order} />
        <IssueReceiptNotice order={order} form={form} />
        {(hasFinalBalanceDue(order) || form.hasTypedAmount) && (
          <ReceiptPaymentCard order={order} customer={customer} form={form} />
        )}
        <MoreFields isOpen={expectsHandoverFields}>
          <Card>
            <Columns>
              <TextField form={form} name="purchaseOrderNumber" label="PO number" kind="code" nextField="exitMileage" />
              <TextField form={form} name="exitMileage" label="Mileage out" kind="integer" suffix={distanceUnit} />
            </Columns>
          </Card>
        </MoreFields>
        {order.payments.length > 0 && (
          <Card title="Earlier payments" icon="history" isList>
            {order.payments.map((payment) => (
              <PaymentRow key={payment.id} order={order} payment={payment} />
            ))}
          </Card>
        )}
        {credits.length > 0 && (
          <Card title="Taken off the price" icon="tag-minus-outline" isList>
            {credits.map((credit) => (
              <CreditRow key={credit.id} order={order} credit={credit} />
            ))}
          </Card>
        )}
        <ReceiptLinesCard lines={order.lines} currency={currency} taxLabel={taxLabel} />
      </ScrollContent>
    </Screen>
  );
}

export default function IssueReceiptScreen({ route }) {
  const order = useSelector((state) => selectOrder(state, route.params.orderId));
  const canIssue = usePermission('manageDocuments');
  return order && canIssue ? <IssueReceiptForm order={order} /> : <MissingRecordScreen title="Order" />;
}
