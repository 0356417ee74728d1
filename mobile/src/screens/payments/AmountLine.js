import { StyleSheet } from 'react-native';

import Row from '../../components/Row';
import Text from '../../components/Text';

/** A label and its formatted amount, which a screen reader reads as one. A long amount wraps below the label. */
export default function AmountLine({ label, value, isTotal = false }) {
  return (
    <Row accessible aria-label={`${label} ${value}`} style={styles.line}>
      <Text variant={isTotal ? 'heading' : 'small'} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'headline' : 'small'} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', rowGap: 0, paddingVertical: 2 },
  value: { flexGrow: 1, textAlign: 'right' },
});
