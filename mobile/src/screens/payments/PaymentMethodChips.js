import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import { PAYMENT_METHOD_LABELS } from '../../constants/labels';

const METHOD_OPTIONS = buildOptions(PAYMENT_METHOD_LABELS);

export default function PaymentMethodChips({ form }) {
  return (
    <ChipGroup
      fillsWidth
      label="Payment method"
      options={METHOD_OPTIONS}
      value={form.values.paymentMethod}
      onChange={(paymentMethod) => form.setValue('paymentMethod', paymentMethod)}
    />
  );
}
