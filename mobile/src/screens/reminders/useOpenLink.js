import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { fetchOrder } from '../../actions/historyActions';
import { useAction } from '../../hooks/useAction';
import { selectOrder } from '../../store/recordSelectors';
import { showErrorToast } from '../../utils/toast';

/**
 * Returns `openLink({ orderId, customerId })`, which opens the order, or else the customer, or else the reminder list.
 * An order that is not cached is fetched first. When that fails, the customer opens instead.
 */
export function useOpenLink() {
  const navigation = useNavigation();
  const store = useStore();
  const isOrderCached = (orderId) => Boolean(selectOrder(store.getState(), orderId));

  const [openLink] = useAction(async ({ orderId, customerId }) => {
    if (orderId && !isOrderCached(orderId)) {
      await store.dispatch(fetchOrder(orderId)).catch(showErrorToast);
    }
    if (isOrderCached(orderId)) {
      navigation.navigate('Order', { orderId });
    } else if (customerId) {
      navigation.navigate('Customer', { customerId });
    } else {
      navigation.navigate('Drawer', { screen: 'Reminders' }, { pop: true });
    }
  });
  return openLink;
}
