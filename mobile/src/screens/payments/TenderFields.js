import { canGiveChange, listCashSuggestions } from '@hoistbook/domain';

import ChipGroup from '../../components/forms/ChipGroup';
import TextField from '../../components/forms/TextField';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import PaymentMethodChips from './PaymentMethodChips';
import TenderOutcome from './TenderOutcome';

/** The fields of a `useTenderForm` form for money that the customer pays. `inputProps` go to the amount's field. */
export default function TenderFields({ form, order, showsRoundAmounts = true, ...inputProps }) {
  const { currency } = useCompany();
  const formatAmount = useAmountFormat();
  const givesChange = canGiveChange(order, form.values.paymentMethod);

  return (
    <>
      <PaymentMethodChips form={form} />
      <TextField
        form={form}
        name="amount"
        label={givesChange ? 'Cash received' : 'Amount paid'}
        kind="decimal"
        suffix={currency}
        {...inputProps}
      />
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
