import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Chip from './Chip';

/** Converts `{ part: 'Part' }` to `[{ value: 'part', label: 'Part' }]`. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/**
 * A choice among `options`, each `{ value, label }`. Without `value`, the chips are suggestions and none is selected.
 * With `isSingleLine`, chips that do not fit scroll instead of wrapping.
 */
export default function ChipGroup({ label, options, value, isSingleLine = false, onChange }) {
  const isChoice = value !== undefined;
  const chips = (
    <View role={isChoice ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={isChoice ? option.value === value : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isSingleLine ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
