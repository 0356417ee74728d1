import {
  calculatePaidTotal,
  calculateRefund,
  calculateRefundCredit,
  canRecordPayment,
  getDefaultPaymentMethod,
  getDefaultRefundAmount,
  negateAmount,
  refundTenderSchema,
} from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queueRefund } from '../../actions/paymentActions';
import ChipGroup from '../../components/forms/ChipGroup';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAmountFormat } from '../../hooks/useCompany';
import { createFieldError } from '../../utils/AppError';
import AmountField from './AmountField';
import BalanceChangeNotice from './BalanceChangeNotice';
import { getCreditReasonHint } from './balanceDisplay';
import BalanceOutcome from './BalanceOutcome';
import PaymentMethodChips from './PaymentMethodChips';
import { useOrderBalanceGuard } from './useBalanceGuard';
import { useTenderForm } from './useTenderForm';

const PRICE_OPTIONS = [
  { value: true, label: 'Lower the price' },
  { value: false, label: 'Still owed' },
];

export default function RefundSheet({ order: initialOrder, onClose }) {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormat();
  const { order, hasBalanceChanged, checkBalance } = useOrderBalanceGuard(initialOrder);
  const paidTotal = calculatePaidTotal(order);
  const form = useTenderForm({
    schema: refundTenderSchema,
    defaultAmount: getDefaultRefundAmount(order) ?? '',
    defaultTexts: { reason: '' },
    initialChoices: { paymentMethod: getDefaultPaymentMethod([order]), lowersPrice: true },
    async onSubmit(refund) {
      if (!canRecordPayment(order, negateAmount(refund.amount))) {
        throw createFieldError('amount', ERROR_MESSAGES.refund_exceeds_paid);
      }
      if (await checkBalance()) {
        await dispatch(queueRefund(order, refund));
        onClose();
      }
    },
  });
  const { lowersPrice } = form.values;
  const amount = form.tender?.amount ?? paidTotal;
  const creditAmount = calculateRefundCredit(order, amount);
  const { balanceDue } = calculateRefund(order, { amount, lowersPrice });

  return (
    <Sheet title="Record refund" hasChanges={form.hasTypedText} onClose={onClose} footer={<SubmitButton form={form} />}>
      {hasBalanceChanged && !form.isSubmitting && <BalanceChangeNotice balanceDue={order.balanceDue} />}
      <PaymentMethodChips form={form} />
      <AmountField
        form={form}
        label="Amount refunded"
        hint={`The customer has paid ${formatAmount(paidTotal)}.`}
        autoFocus={!getDefaultRefundAmount(order)}
      />
      {creditAmount && (
        <ChipGroup
          label="Effect on the price"
          options={PRICE_OPTIONS}
          value={lowersPrice}
          onChange={(value) => form.setValue('lowersPrice', value)}
        />
      )}
      {creditAmount && lowersPrice && (
        <TextField form={form} name="reason" label="Reason (optional)" hint={getCreditReasonHint(order)} />
      )}
      {form.tender && !form.getError('amount') && <BalanceOutcome order={order} balanceDue={balanceDue} />}
    </Sheet>
  );
}
