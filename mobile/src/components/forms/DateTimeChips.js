import { formatDayAndTime } from '../../utils/dateFormat';
import { capitalizeText } from '../../utils/textFormat';
import PickerChips from './PickerChips';

/**
 * Chooses a time from `presets`, each `{ value, label? }`, or with the system's picker. Values are ISO strings or null.
 * The picker starts at `value`, or else at the last preset.
 */
export default function DateTimeChips({ label, presets, value, onChange }) {
  const choices = presets.some((preset) => preset.value === value) ? presets : [...presets, { value }];
  const options = choices.map((choice) => ({
    ...choice,
    label: choice.label ?? capitalizeText(formatDayAndTime(choice.value)),
  }));

  return (
    <PickerChips
      label={label}
      options={options}
      value={value}
      pickerProps={{ title: label, mode: 'datetime', value: new Date(value ?? presets.at(-1).value) }}
      convertDate={(date) => date.toISOString()}
      onChange={onChange}
    />
  );
}
