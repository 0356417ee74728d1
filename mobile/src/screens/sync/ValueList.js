import { StyleSheet, View } from 'react-native';

import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';

/** `values` are `{ label, text, winningText? }`. */
export default function ValueList({ values }) {
  if (values.length === 0) {
    return null;
  }
  return (
    <View style={styles.values}>
      {values.map(({ label, text, winningText }, index) => (
        <Row key={index} style={styles.value}>
          <Text variant="small" color="secondaryText" style={styles.label}>
            {label}
          </Text>
          <View style={styles.texts}>
            <Text variant="small" weight="medium" selectable>
              {text}
            </Text>
            {Boolean(winningText) && winningText !== text && (
              <Text variant="small" color="secondaryText">
                Saved now: {winningText}
              </Text>
            )}
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { gap: SPACING.xs },
  value: { flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 0 },
  label: { minWidth: '36%' },
  // A text that does not fit beside its label wraps under it, at full width.
  texts: { maxWidth: '100%' },
});
