import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';

/** The floating "+" button. */
export default function AddButton({ label, onPress }) {
  const insets = useSafeAreaInsets();
  return (
    <FAB
      icon="plus"
      customSize={60}
      color={COLORS.white}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.lg, backgroundColor: COLORS.primary },
});
