import {
  calculateChargedTotal,
  calculatePaidTotal,
  cancellationFeeSchema,
  canKeepFee,
  compareAmounts,
  subtractAmounts,
} from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { queueCancellationFee } from '../../actions/paymentActions';
import SubmitButton from '../../components/forms/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAmountFormat } from '../../hooks/useCompany';
import { createFieldError } from '../../utils/AppError';
import AmountField from './AmountField';
import AmountLine from './AmountLine';
import { useTenderForm } from './useTenderForm';

/** Keeps all or part of a cancelled order's deposit. */
export default function CancellationFeeSheet({ order, onClose }) {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormat();
  const paidTotal = calculatePaidTotal(order);
  const keptAmount = calculateChargedTotal(order);
  const form = useTenderForm({
    schema: cancellationFeeSchema,
    defaultAmount: compareAmounts(keptAmount, 0) > 0 ? keptAmount : paidTotal,
    async onSubmit({ amount }) {
      if (!canKeepFee(order, amount)) {
        throw createFieldError('amount', ERROR_MESSAGES.fee_exceeds_deposit);
      }
      await dispatch(queueCancellationFee(order, amount));
      onClose();
    },
  });

  return (
    <Sheet
      title="Cancellation fee"
      hasChanges={form.hasTypedText}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <AmountField form={form} label="Amount kept" hint={`The customer has paid ${formatAmount(paidTotal)}.`} />
      {form.tender && canKeepFee(order, form.tender.amount) && (
        <AmountLine label="Left to refund" value={formatAmount(subtractAmounts(paidTotal, form.tender.amount))} />
      )}
    </Sheet>
  );
}
