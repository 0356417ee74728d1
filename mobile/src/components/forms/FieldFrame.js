import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import Text from '../Text';
import FieldMessage from './FieldMessage';

/** Gives a control that is not a text input the outline, label and message of a TextField. */
export default function FieldFrame({ label, error, children }) {
  return (
    <View>
      <View style={[styles.outline, Boolean(error) && styles.invalid]}>{children}</View>
      <Text variant="caption" color={error ? 'primaryPressed' : 'secondaryText'} aria-hidden style={styles.label}>
        {label}
      </Text>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    justifyContent: 'center',
    marginTop: 6,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: COLORS.outline,
    overflow: 'hidden',
  },
  invalid: { borderColor: COLORS.primaryPressed },
  label: {
    position: 'absolute',
    top: -2,
    left: SPACING.md,
    paddingHorizontal: SPACING.xs,
    backgroundColor: COLORS.card,
  },
});
