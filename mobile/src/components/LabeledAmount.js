import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/theme';
import Text from './Text';

/**
 * Takes the remaining width of a row for `children` and the formatted `amount`. The amount wraps under them when they
 * would get less than `minLabelWidth` dp, at the default font size.
 */
export default function LabeledAmount({ amount, minLabelWidth = 120, labelStyle, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis: minLabelWidth * fontScale }, labelStyle]}>{children}</View>
      <Text weight="medium">{amount}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
