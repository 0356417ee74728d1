import { StyleSheet, View } from 'react-native';

import Row, { Fill } from '../../components/Row';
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
          <Fill>
            <Text variant="small" weight="medium" selectable>
              {text}
            </Text>
            {Boolean(winningText) && (
              <Text variant="small" color="secondaryText">
                Saved now: {winningText}
              </Text>
            )}
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { gap: SPACING.xs },
  value: { alignItems: 'flex-start' },
  label: { width: '36%' },
});
