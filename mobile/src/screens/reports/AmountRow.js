import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import { RowFrame } from '../../components/lists/ListRow';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { formatNumber } from '../../utils/numberFormat';

/** A figure in a list card. `count` is the number of records behind it, which `onPress` lists. */
export default function AmountRow({ label, count, details, amount, isTotal = false, onPress }) {
  const formatAmount = useAmountFormat();
  const name = count ? `${label} (${count})` : label;
  return (
    <RowFrame
      accessible
      aria-label={[`${name}: ${formatAmount(amount)}`, details].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Fill>
        <Text weight={isTotal ? 'bold' : undefined}>
          {label}
          {count > 0 && (
            <Text variant="small" color="secondaryText">
              {`\u00a0\u00a0${formatNumber(count)}`}
            </Text>
          )}
        </Text>
        {Boolean(details) && (
          <Text variant="small" color="secondaryText">
            {details}
          </Text>
        )}
      </Fill>
      <Text weight={isTotal ? 'bold' : 'medium'}>{formatAmount(amount)}</Text>
      {onPress && <Icon name="chevron-right" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_SIZE },
});
