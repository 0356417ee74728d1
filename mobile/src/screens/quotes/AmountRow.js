import { StyleSheet } from 'react-native';

import { RowFrame } from '../../components/lists/ListRow';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';

/** The last row of a list card, with the sum of its rows. */
export default function AmountRow({ label, amountText }) {
  return (
    <RowFrame accessible aria-label={`${label} ${amountText}`} style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      <Text variant="headline" style={styles.amount}>
        {amountText}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  amount: { flexGrow: 1, textAlign: 'right' },
});
