import { addDaysToLocalDate, createOrderSchema } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { setHold } from '../../actions/orderActions';
import ChipGroup from '../../components/forms/ChipGroup';
import PickerChips from '../../components/forms/PickerChips';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { convertToLocalDate, formatUpcomingDay, parseLocalDate } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';

const REASONS = ['Waiting for parts', 'Waiting for the customer', 'At another shop'];
const REASON_OPTIONS = REASONS.map((reason) => ({ value: reason, label: reason }));

const holdSchema = createOrderSchema
  .pick({ holdReason: true, holdUntil: true })
  .refine(({ holdReason }) => holdReason, { path: ['holdReason'], error: 'Say what the order is waiting for.' });

/** `value` is a `YYYY-MM-DD` date or null. */
function HoldDateChips({ value, onChange }) {
  const today = convertToLocalDate(useNow());
  const tomorrow = addDaysToLocalDate(today, 1);
  const dateOptions = [...new Set([tomorrow, value ?? tomorrow])].map((date) => ({
    value: date,
    label: capitalizeText(formatUpcomingDay(parseLocalDate(date))),
  }));

  return (
    <PickerChips
      label="Until"
      options={[{ value: null, label: 'No date' }, ...dateOptions]}
      value={value}
      pickerProps={{
        title: 'On hold until',
        mode: 'date',
        value: parseLocalDate(value >= today ? value : tomorrow),
        minimumDate: parseLocalDate(today),
      }}
      convertDate={convertToLocalDate}
      onChange={onChange}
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
        isSingleLine
        label="Common reasons"
        options={REASON_OPTIONS}
        value={form.values.holdReason}
        onChange={(reason) => form.setValue('holdReason', reason)}
      />
      <Text variant="small" color="secondaryText">
        Until
      </Text>
      <HoldDateChips value={form.values.holdUntil} onChange={(date) => form.setValue('holdUntil', date)} />
    </Sheet>
  );
}
