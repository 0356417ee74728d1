import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { SPACING } from '../../constants/theme';
import Chip from './Chip';

/** Converts `{ part: 'Part' }` to `[{ value: 'part', label: 'Part' }]`. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

// A keystroke renders the whole form, but not its chips.
const OptionChip = memo(function OptionChip({ value, onSelect, ...chipProps }) {
  return <Chip {...chipProps} onPress={() => onSelect(value)} />;
});

/**
 * A choice among `options`, each `{ value, label }`. Without `value`, the chips are suggestions and none is selected.
 * With `isSingleLine`, chips that do not fit scroll instead of wrapping. With `fillsWidth`, a few short options share
 * the group's width, so that they all fit on a small phone.
 */
export default function ChipGroup({ label, options, value, isSingleLine = false, fillsWidth = false, onChange }) {
  const isChoice = value !== undefined;
  const handleSelect = useLatestCallback(onChange);
  const chips = (
    <View
      role={isChoice ? 'radiogroup' : undefined}
      aria-label={label}
      style={[styles.group, fillsWidth && styles.fullWidthGroup]}
    >
      {options.map((option) => (
        <OptionChip
          key={option.value}
          value={option.value}
          label={option.label}
          isSelected={isChoice ? option.value === value : undefined}
          fillsWidth={fillsWidth}
          onSelect={handleSelect}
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
  fullWidthGroup: { columnGap: SPACING.xs },
});
