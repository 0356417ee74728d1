import { addDaysToLocalDate, compareAmounts, hasFinalBalanceDue } from '@hoistbook/domain';

import Button from '../../components/Button';
import Card from '../../components/Card';
import { useOverlay } from '../../context/OverlayContext';
import { useAmountFormat, useCompanyToday } from '../../hooks/useCompany';
import { formatDay, parseLocalDate } from '../../utils/dateFormat';
import PaymentSheet from '../payments/PaymentSheet';
import TenderFields from '../payments/TenderFields';

/** What the customer pays as the receipt is issued. `form` is the result of `useIssueReceiptForm`. */
export default function ReceiptPaymentCard({ order, customer, form }) {
  const openOverlay = useOverlay();
  const formatAmount = useAmountFormat();
  const today = useCompanyToday();
  const { tender } = form;
  const paysNothing = Boolean(tender) && compareAmounts(tender.amount, 0) === 0;
  const hint = customer.paymentTermDays
    ? `What isn’t paid now is due ${formatDay(parseLocalDate(addDaysToLocalDate(today, customer.paymentTermDays)))}.`
    : 'Enter 0 if the customer pays later.';

  /** The first part starts with what was entered here. The rest then starts with another method. */
  async function handleSplit() {
    const isPartialAmount = tender && !paysNothing && compareAmounts(tender.amount, order.balanceDue) < 0;
    const splitDefaults = { amount: isPartialAmount ? tender.amount : '', paymentMethod: form.values.paymentMethod };
    const firstMethod = await openOverlay(PaymentSheet, { order, splitDefaults });
    if (firstMethod) {
      form.resetAmount();
      form.setValue('paymentMethod', firstMethod === 'card' ? 'cash' : 'card');
    }
  }

  return (
    <Card title="Payment" icon="cash-multiple" action={{ label: 'Split payment', onPress: handleSplit }}>
      <TenderFields form={form} order={order} hint={hint} />
      {paysNothing && hasFinalBalanceDue(order) && (
        <Button variant="secondary" onPress={() => form.setAmount(order.balanceDue)}>
          Pay {formatAmount(order.balanceDue)} now
        </Button>
      )}
    </Card>
  );
}
