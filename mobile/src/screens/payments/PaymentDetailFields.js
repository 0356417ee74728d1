import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { View } from 'react-native';

import ChipGroup from '../../components/forms/ChipGroup';
import FieldMessage from '../../components/forms/FieldMessage';
import TextField from '../../components/forms/TextField';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/dateFormat';
import { capitalizeText, formatOrderTitle } from '../../utils/textFormat';

const TODAY_OPTION = { value: null, label: 'Paid today' };
const PICK_OPTION = { value: 'pick', label: 'Pick…' };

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
  const { DateTimePicker } = useServices();
  const openOverlay = useOverlay();
  const now = useNow();
  const { paidAt } = form.values;
  const dateOptions = [...new Set([getNoon(subDays(now, 1)), paidAt])]
    .filter(Boolean)
    .map((value) => ({ value, label: capitalizeText(formatDay(value)) }));

  async function handleDateChange(value) {
    if (value !== PICK_OPTION.value) {
      form.setValue('paidAt', value);
      return;
    }
    const date = await openOverlay(DateTimePicker, { title: 'Paid on', mode: 'date', value: new Date(paidAt ?? now) });
    if (date) {
      form.setValue('paidAt', getNoon(date) === getNoon(now) ? null : getNoon(date));
    }
  }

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
        <ChipGroup
          label="Paid on"
          options={[TODAY_OPTION, ...dateOptions, PICK_OPTION]}
          value={paidAt}
          onChange={handleDateChange}
        />
        <FieldMessage error={findPaymentDateError(orders, paidAt)} />
      </View>
    </>
  );
}
