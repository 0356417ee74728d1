import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** A figure on a slate tile, or on a red one when `isSelected`. With `onPress` it is a filter. */
export default function StatTile({ value, label, isSelected = false, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      aria-selected={onPress && isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text variant="headline" color="white" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" weight="medium" color="white" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: {
    // A tile with a longer label gets more width, so that the label stays on one line.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.slate,
  },
  selected: { backgroundColor: COLORS.primary },
});
