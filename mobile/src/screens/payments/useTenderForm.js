import { pickFields } from '@hoistbook/domain';

import { useForm } from '../../hooks/useForm';
import { formatDecimalInput, parseDecimalInput } from '../../utils/numberFormat';

/**
 * Returns a `useForm` form for an `amount` of money. The amount follows `defaultAmount`, and each other text field its
 * value in `defaultTexts`, until the user types in it. `initialChoices` has the fields that are not typed.
 * The form also has `hasTypedText`, and `tender`: the parsed values, or undefined while they are invalid.
 */
export function useTenderForm({ schema, defaultAmount, defaultTexts, initialChoices, parseTexts, onSubmit }) {
  const defaults = { amount: formatDecimalInput(defaultAmount), ...defaultTexts };
  const textNames = Object.keys(defaults);
  const applyDefaults = (values) => ({
    ...values,
    ...Object.fromEntries(textNames.map((name) => [name, values[name] ?? defaults[name]])),
  });

  function parseValues(typedValues) {
    const values = applyDefaults(typedValues);
    return { ...values, amount: parseDecimalInput(values.amount), ...parseTexts?.(values) };
  }

  const form = useForm({
    schema,
    initialValues: { ...initialChoices, ...pickFields({}, textNames) },
    parseValues,
    onSubmit,
  });

  return {
    ...form,
    values: applyDefaults(form.values),
    hasTypedAmount: form.values.amount !== null,
    hasTypedText: textNames.some((name) => form.values[name] !== null),
    tender: schema.safeParse(parseValues(form.values)).data,
    setAmount: (amount) => form.setValue('amount', formatDecimalInput(amount)),
    resetAmount: () => form.setValue('amount', null),
  };
}
