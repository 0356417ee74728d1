import { getActivePayments } from '@hoistbook/domain';

import { useForm } from '../../hooks/useForm';
import { formatDecimalInput, parseDecimalInput } from '../../utils/numberFormat';

const DEFAULT_PAYMENT_METHOD = 'card';

/**
 * Returns the form of a tender, `{ paymentMethod, amount }`, for `order`. The amount follows `defaultAmount` until the
 * user types one. The form also has `hasTypedAmount`, and `tender`: the parsed values, or undefined while invalid.
 */
export function useTenderForm({ order, schema, defaultAmount, defaultMethod, onSubmit }) {
  const getAmountText = (values) => values.amount ?? formatDecimalInput(defaultAmount);
  const parseValues = (values) => ({ ...values, amount: parseDecimalInput(getAmountText(values)) });
  const paymentMethod = defaultMethod ?? getActivePayments(order).at(-1)?.paymentMethod ?? DEFAULT_PAYMENT_METHOD;
  const form = useForm({ schema, initialValues: { paymentMethod, amount: null }, parseValues, onSubmit });

  return {
    ...form,
    values: { ...form.values, amount: getAmountText(form.values) },
    hasTypedAmount: form.values.amount !== null,
    tender: schema.safeParse(parseValues(form.values)).data,
    setAmount: (amount) => form.setValue('amount', formatDecimalInput(amount)),
    resetAmount: () => form.setValue('amount', null),
  };
}
