import { isOrderUnpaid } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { selectOrderVehicle } from '../../store/recordSelectors';
import { formatDate } from '../../utils/dateFormat';
import { formatMileage } from '../../utils/numberFormat';
import { getOrderDate } from '../../utils/orderTiming';
import { formatVehicleLabel, joinDetails } from '../../utils/textFormat';
import { getStatusDisplay } from './statusDisplay';

/** An order in the history of a vehicle or, with `showsPlate`, of a customer. */
function OrderRow({ order, showsPlate }) {
  const navigation = useNavigation();
  const { distanceUnit } = useCompany();
  const formatAmount = useAmountFormat();
  const vehicleLabel = useSelector((state) => formatVehicleLabel(selectOrderVehicle(state, order)));

  return (
    <ListRow
      title={order.complaint}
      subtitle={joinDetails(
        formatDate(getOrderDate(order)),
        showsPlate ? vehicleLabel : formatMileage(order.intakeMileage, distanceUnit),
      )}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      trailing={
        <View style={styles.trailing}>
          {order.status !== 'cancelled' && <Text weight="medium">{formatAmount(order.total)}</Text>}
          {order.status !== 'delivered' && <Pill {...getStatusDisplay(order)} />}
          {isOrderUnpaid(order) && <Pill label="Unpaid" tone="warning" />}
        </View>
      }
    >
      <PendingBadge record={order} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: SPACING.xs },
});

export default memo(OrderRow);
