import { STATUS_FLOW } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';

/** One segment for each status of the flow. It is decorative: the status pill beside it names the status. */
export default function StatusProgress({ status }) {
  const currentIndex = STATUS_FLOW.indexOf(status);
  return (
    <View style={styles.bar} aria-hidden>
      {STATUS_FLOW.map((step, index) => (
        <View key={step} style={[styles.segment, index <= currentIndex && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 8, borderRadius: RADII.round, backgroundColor: COLORS.border },
  reached: { backgroundColor: COLORS.primary },
});
