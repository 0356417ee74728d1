import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';

const SHOW_DELAY_MS = 400;

/** Marks rows that are loading. It keeps its height and spins only after a delay, so that nothing flashes during typing. */
export default function ListSpinner({ label, isLoading = true }) {
  const isShown = useDelayedFlag(isLoading, SHOW_DELAY_MS);
  return (
    <View accessible={isLoading} aria-label={isLoading ? label : undefined} style={styles.frame}>
      {isShown && <ActivityIndicator color={COLORS.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 68, justifyContent: 'center' },
});
