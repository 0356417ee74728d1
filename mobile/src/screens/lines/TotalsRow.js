import { calculateDiscountTotal, calculateTotals, negateAmount } from '@hoistbook/domain';
import { StyleSheet, View } from 'react-native';

import { RowFrame } from '../../components/lists/ListRow';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { formatMoney } from '../../utils/numberFormat';

export default function TotalsRow({ lines, currency, taxLabel, badge }) {
  const totals = calculateTotals(lines);
  const discountTotal = calculateDiscountTotal(lines);
  const total = formatMoney(totals.total, currency);
  return (
    <RowFrame style={styles.row}>
      <View>
        {Number(discountTotal) > 0 && (
          <Text variant="small" color="secondaryText">
            Discount {formatMoney(negateAmount(discountTotal), currency)}
          </Text>
        )}
        <Text variant="small" color="secondaryText">
          Subtotal {formatMoney(totals.subtotal, currency)}
        </Text>
        <Text variant="small" color="secondaryText">
          {taxLabel} {formatMoney(totals.taxTotal, currency)}
        </Text>
      </View>
      <View style={styles.total}>
        <Text variant="headline" aria-label={`Total ${total}`}>
          {total}
        </Text>
        {badge}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  total: { flexGrow: 1, alignItems: 'flex-end' },
});
