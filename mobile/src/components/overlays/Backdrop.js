import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import KeyboardSafeView from '../KeyboardSafeView';
import ToastMessage from '../ToastMessage';
import { useSheetToast } from '../toastPlacement';

/** Dims the screen behind a sheet. A tap on it and Android's back button call `onDismiss`. */
export default function Backdrop({ onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const toast = useSheetToast();
  useBackButton(onDismiss);
  return (
    <KeyboardSafeView style={[styles.backdrop, { paddingTop: insets.top + SPACING.sm }]}>
      <Pressable accessible={false} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      {toast && (
        <View style={styles.toast}>
          <ToastMessage {...toast} />
        </View>
      )}
      {children}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: COLORS.backdrop },
  toast: { marginBottom: SPACING.sm },
});
