import { StyleSheet } from 'react-native';

import { RowFrame } from '../../components/lists/ListRow';
import PlateBadge from '../../components/PlateBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAmountFormat } from '../../hooks/useCompany';
import { useOpenOrder } from '../../hooks/useOpenOrder';
import { formatPlate } from '../../utils/textFormat';

/** Opens the order `orderId`, and fetches it first when it is too old to be cached. */
export default function ReportListRow({ orderId, customer, vehicle, amount, details }) {
  const formatAmount = useAmountFormat();
  const [handlePress] = useOpenOrder(orderId);

  return (
    <RowFrame onPress={handlePress} style={styles.row}>
      <Row>
        <PlateBadge plate={formatPlate(vehicle)} />
        <Fill>
          <Text weight="medium" numberOfLines={1}>
            {customer.name}
          </Text>
        </Fill>
        <Text weight="medium">{formatAmount(amount)}</Text>
      </Row>
      <Text variant="small" color="secondaryText">
        {details}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
});
