import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet } from 'react-native';

import { COLORS, SPACING, TEXT_STYLES, TOUCH_SIZE } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import ListRow from '../lists/ListRow';
import Sheet from '../overlays/Sheet';
import SelectionMark from '../SelectionMark';
import { buildOptions } from './ChipGroup';
import FieldFrame from './FieldFrame';
import SelectField from './SelectField';

function ChoiceSheet({ title, labelsByValue, selectedValue, onClose }) {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {buildOptions(labelsByValue).map(({ value, label }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          trailing={<SelectionMark isSelected={value === selectedValue} />}
          onPress={() => onClose(value)}
        />
      ))}
    </Sheet>
  );
}

/** On iOS, Picker's wheel can crash the app: https://github.com/react-native-picker/picker/issues/627 */
function SheetField({ form, name, label, labelsByValue }) {
  const openOverlay = useOverlay();

  async function handlePress() {
    const value = await openOverlay(ChoiceSheet, { title: label, labelsByValue, selectedValue: form.values[name] });
    if (value) {
      form.setValue(name, value);
    }
  }

  return <SelectField label={label} text={labelsByValue[form.values[name]]} onPress={handlePress} />;
}

function DropdownField({ form, name, label, labelsByValue }) {
  return (
    <FieldFrame label={label}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={form.values[name]}
        onValueChange={(value) => form.setValue(name, value)}
        dropdownIconColor={COLORS.secondaryText}
        style={styles.dropdown}
      >
        {buildOptions(labelsByValue).map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

/** The field `name` of a `useForm` form, for a short choice. Props: `form`, `name`, `label`, `labelsByValue`. */
export default Platform.select({ ios: SheetField, default: DropdownField });

const styles = StyleSheet.create({
  dropdown: {
    minHeight: TOUCH_SIZE,
    marginHorizontal: SPACING.md - 1,
    borderWidth: 0,
    backgroundColor: COLORS.card,
    color: COLORS.text,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
