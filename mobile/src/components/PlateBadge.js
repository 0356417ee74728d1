import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import Text from './Text';

export default function PlateBadge({ plate }) {
  return (
    <View style={styles.badge}>
      <Text variant="small" weight="bold" style={styles.plate}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.plate,
    borderWidth: 1,
    borderColor: COLORS.slate,
  },
  plate: { letterSpacing: 0.5 },
});
