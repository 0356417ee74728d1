import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { View } from 'react-native';

import FieldMessage from '../../components/forms/FieldMessage';
import PickerChips from '../../components/forms/PickerChips';
import TextField from '../../components/forms/TextField';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/dateFormat';
import { capitalizeText, formatOrderTitle } from '../../utils/textFormat';

const TODAY_OPTION = { value: null, label: 'Paid today' };

const getNoon = (date) => setHours(startOfDay(date), 12).toISOString();

/** Returns why a payment for `orders` cannot be dated `paidAt`, or undefined. Null is the current time. */
export function findPaymentDateError(orders, paidAt) {
  if (!paidAt) {
    return undefined;
  }
  const laterOrder = orders.find((order) => startOfDay(order.openedAt) > new Date(paidAt));
  if (laterOrder) {
    return `${formatOrderTitle(laterOrder)} was only opened ${formatDay(laterOrder.openedAt)}. Choose a later day.`;
  }
  return new Date(paidAt) > new Date() ? 'Choose today or an earlier day.' : undefined;
}

/** The `reference` and `paidAt` of a payment for `orders`. */
export default function PaymentDetailFields({ form, orders, autoFocus = false }) {
  const now = useNow();
  const { paidAt } = form.values;
  const dateOptions = [...new Set([getNoon(subDays(now, 1)), paidAt])]
    .filter(Boolean)
    .map((value) => ({ value, label: capitalizeText(formatDay(value)) }));

  return (
    <>
      <TextField
        form={form}
        name="reference"
        label="Reference"
        hint="A check or transfer number. Optional."
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <View>
        <PickerChips
          label="Paid on"
          options={[TODAY_OPTION, ...dateOptions]}
          value={paidAt}
          pickerProps={{ title: 'Paid on', mode: 'date', value: new Date(paidAt ?? now) }}
          convertDate={(date) => (getNoon(date) === getNoon(now) ? null : getNoon(date))}
          onChange={(value) => form.setValue('paidAt', value)}
        />
        <FieldMessage error={findPaymentDateError(orders, paidAt)} />
      </View>
    </>
  );
}
