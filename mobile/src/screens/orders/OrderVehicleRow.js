import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { useCompany } from '../../hooks/useCompany';
import { useOrderHistory } from '../../hooks/useOrderHistory';
import { selectOrderVehicle } from '../../store/recordSelectors';
import { formatCount, formatMileage } from '../../utils/numberFormat';
import { formatVehicleName, joinDetails } from '../../utils/textFormat';

/** Renders nothing until the vehicle's whole history is cached, because the count would be too low. */
function VisitCount({ order }) {
  const { orders, loadState } = useOrderHistory('vehicleId', order.vehicleId);
  const visitCount = orders.filter((other) => other.status === 'delivered' && other.openedAt < order.openedAt).length;
  return loadState === 'complete' && visitCount > 0 && ` · ${formatCount(visitCount, 'earlier visit')}`;
}

export default function OrderVehicleRow({ order, showsVisitCount }) {
  const navigation = useNavigation();
  const { distanceUnit } = useCompany();
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));

  return (
    <Touchable onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })} style={styles.row}>
      <Text variant="small" color="secondaryText" style={styles.text}>
        {joinDetails(formatVehicleName(vehicle), formatMileage(order.intakeMileage, distanceUnit))}
        {showsVisitCount && <VisitCount order={order} />}
      </Text>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1 },
});
