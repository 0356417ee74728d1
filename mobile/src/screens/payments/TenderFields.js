import { canGiveChange, listCashSuggestions } from '@hoistbook/domain';

import ChipGroup from '../../components/forms/ChipGroup';
import { useAmountFormat } from '../../hooks/useCompany';
import AmountField from './AmountField';
import PaymentMethodChips from './PaymentMethodChips';
import TenderOutcome from './TenderOutcome';

/** The fields of a `useTenderForm` form for money that the customer pays. `inputProps` go to the amount's field. */
export default function TenderFields({ form, order, showsRoundAmounts = true, ...inputProps }) {
  const formatAmount = useAmountFormat();
  const givesChange = canGiveChange(order, form.values.paymentMethod);

  return (
    <>
      <PaymentMethodChips form={form} />
      <AmountField form={form} label={givesChange ? 'Cash received' : 'Amount paid'} {...inputProps} />
      {givesChange && showsRoundAmounts && (
        <ChipGroup
          label="Round amounts"
          options={listCashSuggestions(order.balanceDue).map((value) => ({ value, label: formatAmount(value) }))}
          onChange={form.setAmount}
        />
      )}
      {form.tender && !form.getError('amount') && <TenderOutcome order={order} tender={form.tender} />}
    </>
  );
}
