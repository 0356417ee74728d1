import { StyleSheet } from 'react-native';

import { RADII, SPACING, TOUCH_SIZE } from '../../constants/theme';
import Icon from '../Icon';
import { Fill } from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

const LIGHT_COLORS = { checked: 'primary', label: 'text', hint: 'secondaryText' };
const DARK_COLORS = { checked: 'white', label: 'white', hint: 'outline' };

/** Calls `onChange(isChecked)`. `isOnDark` is for a black screen. */
export default function Checkbox({ label, hint, isChecked, isOnDark = false, onChange }) {
  const colors = isOnDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChecked ? colors.checked : colors.hint}
      />
      <Fill>
        <Text color={colors.label}>{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color={colors.hint}>
            {hint}
          </Text>
        )}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE,
    borderRadius: RADII.control,
  },
});
