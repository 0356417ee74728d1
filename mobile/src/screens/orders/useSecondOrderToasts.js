import { findCreationEvent } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';

import { useNewItemListener } from '../../hooks/useNewItemListener';
import { selectOpenOrders, selectOrderVehicle, selectOtherOpenOrder } from '../../store/recordSelectors';
import { selectUserId } from '../../store/sessionSelectors';
import { showWarningToast } from '../../utils/toast';
import { describeSecondOrder } from './useSecondOrderNotice';

/** True for an order from another phone, when the user has also checked its vehicle in. */
function isSecondOrder(state, order, knownOrders) {
  const isUsersOrder = (knownOrder) => findCreationEvent(knownOrder)?.actorId === selectUserId(state);
  const vehicleOrders = knownOrders.filter(({ vehicleId }) => vehicleId === order.vehicleId);
  return !order.isPending && vehicleOrders.some(isUsersOrder) && Boolean(selectOtherOpenOrder(state, order));
}

/** Shows a toast when a sync brings a second open order for a vehicle that the user checked in. */
export function useSecondOrderToasts() {
  const navigation = useNavigation();
  useNewItemListener(selectOpenOrders, ({ state, newItems, knownItems }) => {
    const order = newItems.find((newOrder) => isSecondOrder(state, newOrder, knownItems));
    if (order) {
      showWarningToast(describeSecondOrder(selectOrderVehicle(state, order), order), {
        label: 'Open',
        onPress: () => navigation.navigate('Order', { orderId: order.id }),
      });
    }
  });
}
