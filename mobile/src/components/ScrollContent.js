import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import SyncRefreshControl from './SyncRefreshControl';

/** The scrolling column of cards on a detail or form screen. */
export default function ScrollContent({ canRefresh = false, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? <SyncRefreshControl onRefresh={onRefresh} /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
