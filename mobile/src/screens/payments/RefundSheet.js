import {
  calculatePaidTotal,
  canRecordPayment,
  isOrderOverpaid,
  negateAmount,
  paymentTenderSchema,
} from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queuePayment } from '../../actions/paymentActions';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { createFieldError } from '../../utils/AppError';
import PaymentMethodChips from './PaymentMethodChips';
import TenderOutcome from './TenderOutcome';
import { useTenderForm } from './useTenderForm';

export default function RefundSheet({ order, onClose }) {
  const dispatch = useDispatch();
  const { currency } = useCompany();
  const formatAmount = useAmountFormat();
  const convertToRefund = (tender) => ({ ...tender, amount: negateAmount(tender.amount) });
  const form = useTenderForm({
    order,
    schema: paymentTenderSchema,
    defaultAmount: isOrderOverpaid(order) ? negateAmount(order.balanceDue) : '',
    async onSubmit(tender) {
      const refund = convertToRefund(tender);
      if (!canRecordPayment(order, refund.amount)) {
        throw createFieldError('amount', ERROR_MESSAGES.refund_exceeds_paid);
      }
      await dispatch(queuePayment(order, refund));
      onClose();
    },
  });

  return (
    <Sheet
      title="Record refund"
      hasChanges={form.hasTypedAmount}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <PaymentMethodChips form={form} />
      <TextField
        form={form}
        name="amount"
        label="Amount refunded"
        kind="decimal"
        suffix={currency}
        hint={`The customer has paid ${formatAmount(calculatePaidTotal(order))}.`}
        autoFocus={!isOrderOverpaid(order)}
      />
      {form.tender && !form.getError('amount') && <TenderOutcome order={order} tender={convertToRefund(form.tender)} />}
      {!isOrderOverpaid(order) && (
        <Notice tone="neutral">
          A refund doesn’t lower the price. To charge less, also discount the lines, after voiding any receipt.
        </Notice>
      )}
    </Sheet>
  );
}
