import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { TOUCH_SIZE } from '../../constants/theme';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { startPhoneCall } from '../../utils/contactLinks';
import { formatPlate, formatVehicleName, joinDetails } from '../../utils/textFormat';

/**
 * The first card of a quote or receipt: `totalText`, a Pill with the props `status`, `children`, and the customer and
 * vehicle of `snapshot`, or without one the current ones. The call goes to the customer's current number.
 */
export default function DocumentSummaryCard({ order, snapshot, totalText, status, children }) {
  const navigation = useNavigation();
  const currentCustomer = useSelector((state) => selectOrderCustomer(state, order));
  const currentVehicle = useSelector((state) => selectOrderVehicle(state, order));
  const { customer, vehicle } = snapshot ?? { customer: currentCustomer, vehicle: currentVehicle };

  return (
    <Card>
      <Row style={styles.totalRow}>
        <Text variant="display">{totalText}</Text>
        <Pill {...status} />
      </Row>
      {children}
      <Row>
        <Touchable
          accessibilityHint="Opens the order"
          onPress={() => navigation.popTo('Order', { orderId: order.id })}
          style={styles.orderLink}
        >
          <Text numberOfLines={2}>{customer.name}</Text>
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {joinDetails(formatPlate(vehicle), formatVehicleName(vehicle))}
          </Text>
        </Touchable>
        {Boolean(currentCustomer.phone) && (
          <IconButton
            variant="tinted"
            icon="phone-outline"
            label={`Call ${currentCustomer.name}`}
            onPress={() => startPhoneCall(currentCustomer.phone)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  totalRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  orderLink: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
});
