import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../constants/theme';
import Text from './Text';

/** `tone` is a key of TONES. */
export default function Pill({ label, tone }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="caption" weight="bold" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.round },
});
