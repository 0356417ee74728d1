import { isOrderOpen } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectOrderVehicle, selectOtherOpenOrder } from '../../store/recordSelectors';
import { formatOrderTitle, formatVehicleLabel } from '../../utils/textFormat';

export function describeSecondOrder(vehicle, otherOrder) {
  return `${formatVehicleLabel(vehicle)} is also on the board as ${formatOrderTitle(otherOrder)}.`;
}

/** Returns the notice for a vehicle that has another open order, or null. */
export function useSecondOrderNotice(order) {
  const navigation = useNavigation();
  const otherOrder = useSelector((state) => isOrderOpen(order) && selectOtherOpenOrder(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  if (!otherOrder) {
    return null;
  }
  return {
    icon: 'content-duplicate',
    message: describeSecondOrder(vehicle, otherOrder),
    action: { label: 'Open', onPress: () => navigation.push('Order', { orderId: otherOrder.id }) },
  };
}
