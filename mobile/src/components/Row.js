import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** Lays out its children horizontally, centered on the cross axis. */
export default function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

/** Takes the remaining width of a Row. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
