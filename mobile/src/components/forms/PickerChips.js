import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import ChipGroup from './ChipGroup';

const PICK_OPTION = { value: 'pick', label: 'Pick…' };

/**
 * A ChipGroup whose last chip opens the system's date picker with `pickerProps`. `onChange` then gets the result of
 * `convertDate(date)`.
 */
export default function PickerChips({ label, options, value, pickerProps, convertDate, onChange }) {
  const { DateTimePicker } = useServices();
  const openOverlay = useOverlay();

  async function handleChange(chosenValue) {
    if (chosenValue !== PICK_OPTION.value) {
      onChange(chosenValue);
      return;
    }
    const date = await openOverlay(DateTimePicker, pickerProps);
    if (date) {
      onChange(convertDate(date));
    }
  }

  return <ChipGroup label={label} options={[...options, PICK_OPTION]} value={value} onChange={handleChange} />;
}
