import { addDaysToLocalDate, createOrderSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { setHold } from '../../actions/orderActions';
import ChipGroup from '../../components/forms/ChipGroup';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { convertToLocalDate, formatUpcomingDay, parseLocalDate } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';

const REASONS = ['Waiting for parts', 'Waiting for the customer', 'At another shop'];
const REASON_OPTIONS = REASONS.map((reason) => ({ value: reason, label: reason }));
const PICK_OPTION = { value: 'pick', label: 'Pick…' };

const holdSchema = createOrderSchema
  .pick({ holdReason: true, holdUntil: true })
  .refine(({ holdReason }) => holdReason, { path: ['holdReason'], error: 'Say what the order is waiting for.' });

/** `value` is a `YYYY-MM-DD` date or null. */
function HoldDateChips({ value, onChange }) {
  const { DateTimePicker } = useServices();
  const openOverlay = useOverlay();
  const today = convertToLocalDate(useNow());
  const tomorrow = addDaysToLocalDate(today, 1);
  const dateOptions = [...new Set([tomorrow, value ?? tomorrow])].map((date) => ({
    value: date,
    label: capitalizeText(formatUpcomingDay(parseLocalDate(date))),
  }));

  async function pickDate() {
    const date = await openOverlay(DateTimePicker, {
      title: 'On hold until',
      mode: 'date',
      value: parseLocalDate(value >= today ? value : tomorrow),
      minimumDate: parseLocalDate(today),
    });
    if (date) {
      onChange(convertToLocalDate(date));
    }
  }

  return (
    <ChipGroup
      label="Until"
      options={[{ value: null, label: 'No date' }, ...dateOptions, PICK_OPTION]}
      value={value}
      onChange={(chosenValue) => (chosenValue === PICK_OPTION.value ? pickDate() : onChange(chosenValue))}
    />
  );
}

/** Puts `order` on hold, or edits its hold. */
export default function HoldSheet({ order, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    schema: holdSchema,
    initialValues: { holdReason: order.holdReason ?? REASONS[0], holdUntil: order.holdUntil },
    async onSubmit(hold) {
      await dispatch(setHold(order, hold));
      onClose();
    },
  });

  return (
    <Sheet
      title="On hold"
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>{order.holdReason ? 'Save' : 'Put on hold'}</SubmitButton>}
    >
      <TextField form={form} name="holdReason" label="Reason" />
      <ChipGroup
        label="Common reasons"
        options={REASON_OPTIONS}
        value={form.values.holdReason}
        onChange={(reason) => form.setValue('holdReason', reason)}
      />
      <Text variant="heading">Until</Text>
      <HoldDateChips value={form.values.holdUntil} onChange={(date) => form.setValue('holdUntil', date)} />
    </Sheet>
  );
}
