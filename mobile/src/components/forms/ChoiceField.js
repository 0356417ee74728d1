import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { COLORS, SPACING, TEXT_STYLES, TOUCH_SIZE } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import Button from '../Button';
import Sheet from '../overlays/Sheet';
import FieldFrame from './FieldFrame';
import SelectField from './SelectField';

function renderItems(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => <Picker.Item key={value} value={value} label={label} />);
}

function WheelSheet({ label, labelsByValue, initialValue, onClose }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={label} onClose={onClose} footer={<Button onPress={() => onClose(value)}>Done</Button>}>
      <Picker accessibilityLabel={label} selectedValue={value} onValueChange={setValue} itemStyle={styles.wheelItem}>
        {renderItems(labelsByValue)}
      </Picker>
    </Sheet>
  );
}

/** The iOS picker is a wheel, which is too tall for a form, so it opens in a sheet. */
function WheelField({ form, name, label, labelsByValue }) {
  const openOverlay = useOverlay();

  async function handlePress() {
    const value = await openOverlay(WheelSheet, { label, labelsByValue, initialValue: form.values[name] });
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
        {renderItems(labelsByValue)}
      </Picker>
    </FieldFrame>
  );
}

/** The field `name` of a `useForm` form, for a short choice. Props: `form`, `name`, `label`, `labelsByValue`. */
export default Platform.select({ ios: WheelField, default: DropdownField });

const styles = StyleSheet.create({
  wheelItem: { color: COLORS.text },
  dropdown: {
    minHeight: TOUCH_SIZE,
    marginHorizontal: SPACING.md - 1,
    borderWidth: 0,
    backgroundColor: COLORS.card,
    color: COLORS.text,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
