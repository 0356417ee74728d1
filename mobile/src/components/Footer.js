import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import { useKeyboardVisibility } from '../hooks/useKeyboardVisibility';

export default function Footer({ children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardVisibility() ? 0 : insets.bottom;
  return <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.card,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
