import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { areFootersLocked, subscribeToFooterLock } from './footerLock';

export default function Footer({ children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  const isLocked = useSyncExternalStore(subscribeToFooterLock, areFootersLocked);
  return (
    <View style={[styles.footer, isLocked && styles.locked, { paddingBottom: bottomInset + SPACING.md }]}>
      {children}
    </View>
  );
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
  locked: { pointerEvents: 'box-only' },
});
