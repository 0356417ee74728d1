import { Pressable, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING, TOUCH_SIZE } from '../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';

/** With `isSelected` it is one option of a choice, and without it a button. Its touch target is taller than it looks. */
export default function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  trailingIcon,
  fillsWidth = false,
  onPress,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, fillsWidth && styles.growingTarget]}
      {...props}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            fillsWidth && styles.growingChip,
            isSelected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <Text
            variant="small"
            weight={isSelected ? 'bold' : 'medium'}
            color={isSelected ? 'primaryPressed' : 'text'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
          {Boolean(trailingIcon) && <Icon name={trailingIcon} size={18} color="text" style={styles.trailingIcon} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  growingTarget: { flexGrow: 1 },
  growingChip: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
  trailingIcon: { marginRight: -SPACING.xs },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  pressed: { backgroundColor: COLORS.border },
});
