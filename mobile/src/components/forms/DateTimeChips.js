import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';
import ChipGroup from './ChipGroup';

const PICK_OPTION = { value: 'pick', label: 'Pick…' };

/**
 * Chooses a time from `presets`, each `{ value, label? }`, or with the system's picker. Values are ISO strings or null.
 * The picker starts at `value`, or else at the last preset.
 */
export default function DateTimeChips({ label, presets, value, onChange }) {
  const { DateTimePicker } = useServices();
  const openOverlay = useOverlay();
  const choices = presets.some((preset) => preset.value === value) ? presets : [...presets, { value }];
  const options = choices.map((choice) => ({
    ...choice,
    label: choice.label ?? capitalizeText(formatDayAndTime(choice.value)),
  }));

  async function handleChange(chosenValue) {
    if (chosenValue !== PICK_OPTION.value) {
      onChange(chosenValue);
      return;
    }
    const pickerProps = { title: label, mode: 'datetime', value: new Date(value ?? presets.at(-1).value) };
    const date = await openOverlay(DateTimePicker, pickerProps);
    if (date) {
      onChange(date.toISOString());
    }
  }

  return <ChipGroup label={label} options={[...options, PICK_OPTION]} value={value} onChange={handleChange} />;
}
